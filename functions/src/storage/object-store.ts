/** Storage for EPUBs, audio, images and indexes. Clients reach objects by URL, never through a function. */
export interface ObjectStore {
  createDownloadUrl(key: string, lifetimeSec: number): Promise<string>;
  /** Signs a PUT request. The uploader's `Content-Type` header is stored with the object. */
  createUploadUrl(key: string, lifetimeSec: number): Promise<string>;
  /** `key` must start with `PUBLIC_KEY_PREFIX`. */
  getPublicUrl(key: string): string;
  /** Returns null when the object does not exist. */
  getObjectSize(key: string): Promise<number | null>;
  /** Returns null when the object does not exist. */
  readObject(key: string): Promise<Uint8Array | null>;
  writeObject(key: string, content: Uint8Array | string, contentType: string): Promise<void>;
  /** Succeeds when the object does not exist. */
  deleteObject(key: string): Promise<void>;
  listKeys(prefix: string): Promise<string[]>;
}
