import { createStore } from 'zustand/vanilla';

import { calculateSum } from '@/domain/common/math';

import type { DownloadFiles } from './download-files';
import { type Download, getCompleteContent } from './downloads';
import type { FilePath, FileStore } from '../files/file-store';
import type { Logger } from '../logging/logger';
import type { PersistedCollection } from '../storage/persisted-collection';
import type { ReadonlyStore } from '../storage/readonly-store';

/** Keeps the download records and the files on the device in agreement. */
export class DownloadRepository {
  readonly store: ReadonlyStore<ReadonlyMap<string, Download>>;
  /** The bytes of every file in the download directory, partial ones included. Null until they have been measured. */
  private readonly usageState = createStore<{ storedBytes: number | null }>(() => ({ storedBytes: null }));
  readonly usageStore: ReadonlyStore<{ storedBytes: number | null }> = this.usageState;

  constructor(
    private readonly collection: PersistedCollection<Download>,
    private readonly files: DownloadFiles,
    private readonly fileStore: FileStore,
    private readonly logger: Logger,
  ) {
    this.store = collection.store;
  }

  /** Repairs whatever a killed app or a restored backup left behind. */
  async loadFiles(): Promise<void> {
    await this.detectMissingFiles();
    void this.reconcileFiles();
  }

  getDownload(itemId: string): Download | undefined {
    return this.store.getState().get(itemId);
  }

  /** Lists downloads in the order in which they were requested. */
  listDownloads(): Download[] {
    return [...this.store.getState().values()].sort((left, right) => left.requestedAt - right.requestedAt);
  }

  saveDownload(download: Download): void {
    void this.collection.setValues({ [download.item.id]: download });
  }

  /** As `saveDownload`, for a change that may leave files unused. A download without formats is deleted. */
  replaceDownload(download: Download): void {
    if (download.formats.length === 0) return this.deleteDownload(download.item.id);
    this.saveDownload(download);
    void this.reconcileFiles();
  }

  deleteDownload(itemId: string): void {
    void this.collection.deleteValue(itemId);
    void this.reconcileFiles();
  }

  /** Keeps `usageStore` current during a transfer without listing the directory. */
  addStoredBytes(bytes: number): void {
    this.usageState.setState(({ storedBytes }) => ({ storedBytes: storedBytes === null ? null : storedBytes + bytes }));
  }

  /** Deletes the files that no download uses, and measures the rest. */
  async reconcileFiles(): Promise<void> {
    try {
      const storedFiles = [...(await this.files.measureStoredFiles())];
      const usedPaths = new Set(this.listDownloads().flatMap((download) => this.listUsedPaths(download)));
      const usedFiles = storedFiles.filter(([path]) => usedPaths.has(path));
      const unusedFiles = storedFiles.filter(([path]) => !usedPaths.has(path));
      this.usageState.setState({ storedBytes: calculateSum(usedFiles.map(([, bytes]) => bytes)) });
      await Promise.all(unusedFiles.map(([path]) => this.fileStore.deleteFile(path)));
    } catch (error) {
      this.logger.logBackgroundError('deletion of unused download files', error);
    }
  }

  /** Marks a download as failed when a file is truncated, or gone as after restoring a backup without the files. */
  private async detectMissingFiles(): Promise<void> {
    const bytesByPath = await this.files.measureStoredFiles();
    for (const download of this.listDownloads()) {
      const content = getCompleteContent(download);
      if (content && this.files.listMissingFiles(content, bytesByPath).length > 0) {
        this.saveDownload({ ...download, state: 'failed', failure: 'unknown', previousContent: null });
      }
    }
  }

  private listUsedPaths(download: Download): FilePath[] {
    const previousPaths = download.previousContent ? this.files.listRequiredPaths(download.previousContent) : [];
    const partialPaths = download.state === 'done' ? [] : this.files.listPartialPaths(download);
    return [...this.files.listRequiredPaths(download), ...partialPaths, ...previousPaths];
  }
}
