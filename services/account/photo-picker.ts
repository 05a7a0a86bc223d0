/** A JPEG that is already resized for use as an avatar. */
export interface PickedPhoto {
  /** A local address for the preview. */
  uri: string;
  content: Uint8Array<ArrayBuffer>;
}

export interface PhotoPicker {
  /** Returns null when the member cancels. */
  pickPhoto(): Promise<PickedPhoto | null>;
}
