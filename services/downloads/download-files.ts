import { NetworkError } from '@/domain/api/api-error';
import type { CatalogItem } from '@/domain/catalog/catalog';
import { calculateSum } from '@/domain/common/math';

import { calculateContentBytes, type ContentFile, type DownloadContent, listContentFiles } from './downloads';
import type { FilePath, FileStore, PartialFile, TransferOptions } from '../files/file-store';
import { InsufficientStorageError } from '../files/insufficient-storage-error';
import { getMemberDirectories } from '../files/member-directories';
import { type FileTransfer, TransferStalledError } from '../files/transfer-file';
import type { MediaStore } from '../media/media-store';

/** Left free so that a download cannot stop the phone from saving progress and notes. */
const RESERVED_BYTES = 100_000_000;

type BytesByPath = ReadonlyMap<FilePath, number>;

interface DownloadFilesDependencies {
  fileStore: FileStore;
  mediaStore: MediaStore;
  uid: string | null;
  transferFile: FileTransfer;
}

/** The files of one member's downloads. A file is at its path only once it is complete, and beside it until then. */
export class DownloadFiles {
  private readonly directory: FilePath;

  constructor(private readonly dependencies: DownloadFilesDependencies) {
    this.directory = getMemberDirectories(dependencies.uid).downloads;
  }

  getFilePath(fileKey: string): FilePath {
    return `${this.directory}/${fileKey}`;
  }

  private getPartialPath(fileKey: string): FilePath {
    return `${this.getFilePath(fileKey)}.partial`;
  }

  private getCoverPath({ id, coverUrl }: CatalogItem): FilePath | null {
    return coverUrl === null ? null : `${this.directory}/covers/${id}/${coverUrl.split('/').at(-1)}`;
  }

  listRequiredPaths(content: DownloadContent): FilePath[] {
    const filePaths = listContentFiles(content).map(({ fileKey }) => this.getFilePath(fileKey));
    return [this.getCoverPath(content.item), ...filePaths].filter((path) => path !== null);
  }

  listPartialPaths(content: DownloadContent): FilePath[] {
    return listContentFiles(content).map(({ fileKey }) => this.getPartialPath(fileKey));
  }

  async findCoverUri(item: CatalogItem): Promise<string | undefined> {
    const { fileStore } = this.dependencies;
    const path = this.getCoverPath(item);
    return path !== null && (await fileStore.getFileBytes(path)) !== null ? fileStore.getUri(path) : undefined;
  }

  async measureStoredFiles(): Promise<BytesByPath> {
    const entries = await this.dependencies.fileStore.listFiles(this.directory);
    return new Map(entries.map(({ path, bytes }) => [path, bytes]));
  }

  /** A stored file of the wrong size counts as missing. */
  listMissingFiles(content: DownloadContent, bytesByPath: BytesByPath): ContentFile[] {
    return listContentFiles(content).filter(
      ({ fileKey, bytes }) => bytesByPath.get(this.getFilePath(fileKey)) !== bytes,
    );
  }

  /** Fetches the bytes of `content` that the device lacks. `onProgress` also counts those that it already has. */
  async fetchContent(
    content: DownloadContent,
    signal: AbortSignal,
    onProgress: (receivedBytes: number) => void,
  ): Promise<void> {
    const bytesByPath = await this.measureStoredFiles();
    const getPartialBytes = ({ fileKey }: ContentFile): number => bytesByPath.get(this.getPartialPath(fileKey)) ?? 0;
    const missingFiles = this.listMissingFiles(content, bytesByPath);
    const missingBytes = calculateSum(missingFiles.map((file) => file.bytes - getPartialBytes(file)));
    let storedBytes = calculateContentBytes(content) - missingBytes;
    onProgress(storedBytes);
    if (missingFiles.length > 0) await this.assertFreeSpace(missingBytes);

    for (const file of missingFiles) {
      const otherBytes = storedBytes - getPartialBytes(file);
      await this.fetchFile(file, { signal, onProgress: ({ receivedBytes }) => onProgress(otherBytes + receivedBytes) });
      storedBytes = otherBytes + file.bytes;
    }
  }

  /** Resolves to false for an item without a cover. */
  async fetchCover(item: CatalogItem, signal: AbortSignal): Promise<boolean> {
    const coverPath = this.getCoverPath(item);
    if (!item.coverUrl || !coverPath) return false;
    const temporaryPath = await this.dependencies.transferFile(item.coverUrl, { signal, continuesInBackground: true });
    await this.dependencies.fileStore.moveFile(temporaryPath, coverPath);
    return true;
  }

  private async assertFreeSpace(requiredBytes: number): Promise<void> {
    const freeBytes = await this.dependencies.fileStore.getFreeBytes();
    if (freeBytes < requiredBytes + RESERVED_BYTES) {
      throw new InsufficientStorageError(`freeBytes ${freeBytes} is too low for requiredBytes ${requiredBytes}`);
    }
  }

  private async fetchFile({ fileKey, bytes }: ContentFile, options: TransferOptions): Promise<void> {
    const { fileStore } = this.dependencies;
    const path = this.getPartialPath(fileKey);
    await this.completePartialFile(fileKey, { path, totalBytes: bytes }, options);
    const receivedBytes = await fileStore.getFileBytes(path);
    if (receivedBytes !== bytes) {
      await fileStore.deleteFile(path);
      throw new Error(`fileKey "${fileKey}" has ${receivedBytes} bytes, expected ${bytes}`);
    }
    await fileStore.moveFile(path, this.getFilePath(fileKey));
  }

  /** A transfer that breaks off after adding bytes, as when its URL expires, continues with a newly signed URL. */
  private async completePartialFile(
    fileKey: string,
    partialFile: PartialFile,
    options: TransferOptions,
  ): Promise<void> {
    const { fileStore, mediaStore } = this.dependencies;
    const startBytes = await fileStore.getFileBytes(partialFile.path);
    if (startBytes !== null && startBytes >= partialFile.totalBytes) return;
    try {
      await mediaStore.download(fileKey, { ...options, partialFile, continuesInBackground: true });
    } catch (error) {
      const isInterruption = error instanceof NetworkError && !(error instanceof TransferStalledError);
      const hasGrown = ((await fileStore.getFileBytes(partialFile.path)) ?? 0) > (startBytes ?? 0);
      if (!isInterruption || !hasGrown || options.signal?.aborted) throw error;
      await this.completePartialFile(fileKey, partialFile, options);
    }
  }
}
