/**
 * A path relative to the app's document or cache directory.
 * iOS moves both directories on an app update, so an absolute path must never be stored.
 */
export type FilePath = `${'documents' | 'cache'}/${string}`;

export interface FileEntry {
  path: FilePath;
  bytes: number;
  modifiedAtMs: number;
}

export interface TransferProgress {
  receivedBytes: number;
  /** Null when the response has no Content-Length. */
  totalBytes: number | null;
}

export interface TransferOptions {
  signal?: AbortSignal;
  onProgress?(progress: TransferProgress): void;
  /** Keeps the transfer running while iOS suspends the app, at the cost of a slower start. */
  continuesInBackground?: boolean;
}

/** The first bytes of a remote file of `totalBytes`. No file exists at `path` before the first byte. */
export interface PartialFile {
  path: FilePath;
  totalBytes: number;
}

export type FileEncoding = 'utf8' | 'base64';

/** The app's private files. A write creates missing directories and replaces an existing file. */
export interface FileStore {
  /** Rejects on a status other than 2xx. A failed or aborted transfer may leave a partial file at `path`. */
  downloadFile(url: string, path: FilePath, options: TransferOptions): Promise<void>;
  /**
   * As `downloadFile`, but requests only the bytes that `partialFile` lacks, and starts over if the server ignores the
   * range. After a failure, an abort or a kill the file is still a prefix of the remote one. Progress includes the bytes
   * that it had. `segmentPath` is temporary space, which the caller deletes.
   */
  resumeDownload(url: string, partialFile: PartialFile, segmentPath: FilePath, options: TransferOptions): Promise<void>;
  /** Resolves to null when the file does not exist. */
  getFileBytes(path: FilePath): Promise<number | null>;
  getFreeBytes(): Promise<number>;
  /** Resolves to a URI for the audio player, an image or the share sheet. It is valid for this launch only. */
  getUri(path: FilePath): Promise<string>;
  /** Lists the files of `directory` and its subdirectories. A missing directory has none. */
  listFiles(directory: FilePath): Promise<FileEntry[]>;
  /** Resolves to fewer than `length` bytes at the end of the file. */
  readBytes(path: FilePath, offset: number, length: number): Promise<Uint8Array>;
  readText(path: FilePath): Promise<string>;
  writeFile(path: FilePath, content: string, encoding: FileEncoding): Promise<void>;
  copyFile(sourcePath: FilePath, destinationPath: FilePath): Promise<void>;
  moveFile(sourcePath: FilePath, destinationPath: FilePath): Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteFile(path: FilePath): Promise<void>;
  /** Does nothing when the directory does not exist. */
  deleteDirectory(directory: FilePath): Promise<void>;
}
