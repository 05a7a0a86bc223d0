import type { CatalogItem } from '@/domain/catalog/catalog';
import { calculateSum } from '@/domain/common/math';

import { calculateContentBytes, type ContentFile, type DownloadContent, listContentFiles } from './downloads';
import type { FilePath, FileStore, TransferOptions } from '../files/file-store';
import { InsufficientStorageError } from '../files/insufficient-storage-error';
import { getMemberDirectories } from '../files/member-directories';
import type { FileTransfer } from '../files/transfer-file';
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

/** The files of one member's downloads. A file is at its path only once it is complete. */
export class DownloadFiles {
  private readonly directory: FilePath;

  constructor(private readonly dependencies: DownloadFilesDependencies) {
    this.directory = getMemberDirectories(dependencies.uid).downloads;
  }

  getFilePath(fileKey: string): FilePath {
    return `${this.directory}/${fileKey}`;
  }

  getCoverPath({ id, coverUrl }: CatalogItem): FilePath | null {
    return coverUrl === null ? null : `${this.directory}/covers/${id}/${coverUrl.split('/').at(-1)}`;
  }

  listRequiredPaths(content: DownloadContent): FilePath[] {
    const filePaths = listContentFiles(content).map(({ fileKey }) => this.getFilePath(fileKey));
    return [this.getCoverPath(content.item), ...filePaths].filter((path) => path !== null);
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

  /** Fetches the files of `content` that the device lacks. `onProgress` also counts those that it already has. */
  async fetchContent(
    content: DownloadContent,
    signal: AbortSignal,
    onProgress: (receivedBytes: number) => void,
  ): Promise<void> {
    const missingFiles = this.listMissingFiles(content, await this.measureStoredFiles());
    const missingBytes = calculateSum(missingFiles.map((file) => file.bytes));
    let storedBytes = calculateContentBytes(content) - missingBytes;
    onProgress(storedBytes);
    await this.assertFreeSpace(missingBytes);

    for (const file of missingFiles) {
      await this.fetchFile(file, {
        signal,
        onProgress: ({ receivedBytes }) => onProgress(storedBytes + receivedBytes),
      });
      storedBytes += file.bytes;
    }
    await this.fetchCover(content.item, signal);
  }

  private async assertFreeSpace(requiredBytes: number): Promise<void> {
    const freeBytes = await this.dependencies.fileStore.getFreeBytes();
    if (freeBytes < requiredBytes + RESERVED_BYTES) {
      throw new InsufficientStorageError(`freeBytes ${freeBytes} is too low for requiredBytes ${requiredBytes}`);
    }
  }

  private async fetchFile({ fileKey, bytes }: ContentFile, options: TransferOptions): Promise<void> {
    const { fileStore, mediaStore } = this.dependencies;
    const temporaryPath = await mediaStore.download(fileKey, { ...options, continuesInBackground: true });
    const receivedBytes = await fileStore.getFileBytes(temporaryPath);
    if (receivedBytes !== bytes) {
      await fileStore.deleteFile(temporaryPath);
      throw new Error(`fileKey "${fileKey}" has ${receivedBytes} bytes, expected ${bytes}`);
    }
    await fileStore.moveFile(temporaryPath, this.getFilePath(fileKey));
  }

  private async fetchCover(item: CatalogItem, signal: AbortSignal): Promise<void> {
    const coverPath = this.getCoverPath(item);
    if (!item.coverUrl || !coverPath) return;
    const temporaryPath = await this.dependencies.transferFile(item.coverUrl, { signal, continuesInBackground: true });
    await this.dependencies.fileStore.moveFile(temporaryPath, coverPath);
  }
}
