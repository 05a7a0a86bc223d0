/** An EPUB that cannot be published. The message names the entry and the cause. */
export class EpubError extends Error {
  override readonly name = 'EpubError';
}
