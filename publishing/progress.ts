/** In the order in which a source passes them. A source skips the steps that it has no files for. */
export const PUBLISH_STEPS = ['checking', 'encoding', 'aligning', 'uploading', 'indexing'] as const;

export interface PublishProgress {
  step: (typeof PUBLISH_STEPS)[number];
  message: string;
  /** The completed share of `step`, from 0 to 1, when it is known. */
  fraction?: number;
}
