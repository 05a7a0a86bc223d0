import { createStore } from 'zustand/vanilla';

import type { CatalogItem } from '@/domain/catalog/catalog';

import type { DownloadFiles } from './download-files';
import type { DownloadRepository } from './download-repository';
import { getCompleteContent } from './downloads';
import type { Logger } from '../logging/logger';
import type { ReadonlyStore } from '../storage/readonly-store';

export type CoverUris = Partial<Record<string, string>>;

/** The covers of complete downloads. A download opens without its cover, so a failure here only delays the cover. */
export class DownloadCovers {
  /** Local cover URIs by item ID. They are absolute, so they are resolved at each launch and never stored. */
  private readonly state = createStore<CoverUris>(() => ({}));
  readonly store: ReadonlyStore<CoverUris> = this.state;

  private readonly fetchingItemIds = new Set<string>();
  private readonly controller = new AbortController();

  constructor(
    private readonly files: DownloadFiles,
    private readonly repository: DownloadRepository,
    private readonly logger: Logger,
  ) {}

  async loadCovers(): Promise<void> {
    await Promise.all(this.listCompleteItems().map((item) => this.resolveUri(item)));
  }

  /** Drops the URI of each download that is deleted. Returns the function that stops this and any transfer. */
  startFollowing(): () => void {
    const unsubscribe = this.repository.store.subscribe((downloadByItemId, previous) => {
      for (const itemId of previous.keys()) {
        if (!downloadByItemId.has(itemId)) this.state.setState({ [itemId]: undefined });
      }
    });
    return () => {
      unsubscribe();
      this.controller.abort();
    };
  }

  fetchMissingCovers(): void {
    for (const item of this.listCompleteItems()) {
      if (!this.state.getState()[item.id]) void this.fetchCover(item);
    }
  }

  /** Also replaces the URI of an earlier version's cover. */
  async fetchCover(item: CatalogItem): Promise<void> {
    if (this.fetchingItemIds.has(item.id)) return;
    this.fetchingItemIds.add(item.id);
    try {
      if (await this.resolveUri(item)) return;
      if (!(await this.files.fetchCover(item, this.controller.signal))) return;
      await this.repository.reconcileFiles();
      await this.resolveUri(item);
    } catch (error) {
      this.logger.logBackgroundError(`download of the cover of itemId "${item.id}"`, error);
    } finally {
      this.fetchingItemIds.delete(item.id);
    }
  }

  private listCompleteItems(): CatalogItem[] {
    return this.repository.listDownloads().flatMap((download) => getCompleteContent(download)?.item ?? []);
  }

  /** Resolves to whether the cover is on the device. */
  private async resolveUri(item: CatalogItem): Promise<boolean> {
    const uri = await this.files.findCoverUri(item);
    if (uri !== this.state.getState()[item.id]) this.state.setState({ [item.id]: uri });
    return uri !== undefined;
  }
}
