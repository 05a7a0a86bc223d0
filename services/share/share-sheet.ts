/** The ways in which text and files leave the app. Dismissing the sheet is not an error. */
export interface ShareSheet {
  shareFile(uri: string, fileName: string): Promise<void>;
  /** Shares plain text, which may contain a link. */
  shareText(text: string): Promise<void>;
  copyText(text: string): Promise<void>;
}
