export class InsufficientStorageError extends Error {
  override readonly name = 'InsufficientStorageError';
}
