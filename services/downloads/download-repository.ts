import { createStore } from 'zustand/vanilla';

import type { CatalogItem } from '@/domain/catalog/catalog';

import type { DownloadFiles } from './download-files';
import { type Download, getCompleteContent } from './downloads';
import type { FilePath, FileStore } from '../files/file-store';
import type { Logger } from '../logging/logger';
import type { PersistedCollection } from '../storage/persisted-collection';
import type { ReadonlyStore } from '../storage/readonly-store';

export type CoverUris = Partial<Record<string, string>>;

/** Keeps the download records and the files on the device in agreement. */
export class DownloadRepository {
  readonly store: ReadonlyStore<ReadonlyMap<string, Download>>;
  /** Local cover URIs by item ID. They are absolute, so they are resolved at each launch and never stored. */
  private readonly coverUriState = createStore<CoverUris>(() => ({}));
  readonly coverUris: ReadonlyStore<CoverUris> = this.coverUriState;

  constructor(
    private readonly collection: PersistedCollection<Download>,
    private readonly files: DownloadFiles,
    private readonly fileStore: FileStore,
    private readonly logger: Logger,
  ) {
    this.store = collection.store;
  }

  /** Repairs whatever a killed app or a restored backup left behind, and resolves the covers. */
  async loadFiles(): Promise<void> {
    await this.detectMissingFiles();
    const contents = this.listDownloads().flatMap((download) => getCompleteContent(download) ?? []);
    await Promise.all(contents.map(({ item }) => this.resolveCoverUri(item)));
    void this.deleteUnusedFiles();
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
    void this.deleteUnusedFiles();
  }

  deleteDownload(itemId: string): void {
    this.coverUriState.setState({ [itemId]: undefined });
    void this.collection.deleteValue(itemId);
    void this.deleteUnusedFiles();
  }

  async resolveCoverUri(item: CatalogItem): Promise<void> {
    const path = this.files.getCoverPath(item);
    const hasCover = path !== null && (await this.fileStore.getFileBytes(path)) !== null;
    this.coverUriState.setState({ [item.id]: hasCover ? await this.fileStore.getUri(path) : undefined });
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

  private async deleteUnusedFiles(): Promise<void> {
    try {
      const bytesByPath = await this.files.measureStoredFiles();
      const usedPaths = new Set(this.listDownloads().flatMap((download) => this.listUsedPaths(download)));
      const unusedPaths = [...bytesByPath.keys()].filter((path) => !usedPaths.has(path));
      await Promise.all(unusedPaths.map((path) => this.fileStore.deleteFile(path)));
    } catch (error) {
      this.logger.logBackgroundError('deletion of unused download files', error);
    }
  }

  private listUsedPaths(download: Download): FilePath[] {
    const previousPaths = download.previousContent ? this.files.listRequiredPaths(download.previousContent) : [];
    return [...this.files.listRequiredPaths(download), ...previousPaths];
  }
}
