import { shallow } from 'zustand/shallow';
import { createStore } from 'zustand/vanilla';

import type { Title } from '@/domain/catalog/catalog';

import type { ItemCache } from '../catalog/item-cache';
import type { DownloadService } from '../downloads/download-service';
import type { ReadonlyStore } from '../storage/readonly-store';

interface OpenVersionsDependencies {
  downloads: DownloadService;
  itemCache: ItemCache;
}

/**
 * Selects the content version of each title that the device opens: the playing one, else the downloaded, else the
 * latest.
 */
export class OpenVersions {
  private readonly state = createStore<ReadonlyMap<string, string>>(() => new Map());
  /** The `contentVersion` of each title that the device knows. */
  readonly store: ReadonlyStore<ReadonlyMap<string, string>> = this.state;

  private playingTitle: Title | undefined;

  constructor(private readonly dependencies: OpenVersionsDependencies) {}

  /** Returns the function that unsubscribes. */
  startTracking(): () => void {
    const { downloads, itemCache } = this.dependencies;
    const stores: ReadonlyStore<unknown>[] = [downloads.store, itemCache.detailStore, itemCache.summaryStore];
    const unsubscribeFunctions = stores.map((store) => store.subscribe(() => this.updateVersions()));
    this.updateVersions();
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }

  /** The version that plays stays open, so that a new one does not interrupt it. */
  setPlayingTitle(title: Title | undefined): void {
    if (title === this.playingTitle) return;
    this.playingTitle = title;
    this.updateVersions();
  }

  /** Returns undefined when the device holds only the title's list entry. */
  getTitle(titleId: string): Title | undefined {
    if (this.playingTitle?.id === titleId) return this.playingTitle;
    const { downloads, itemCache } = this.dependencies;
    const item = downloads.getDownloadedItem(titleId) ?? itemCache.detailStore.getState().get(titleId);
    return item?.kind === 'title' ? item : undefined;
  }

  private updateVersions(): void {
    const { detailStore, summaryStore } = this.dependencies.itemCache;
    const versionByTitleId = new Map<string, string>();
    for (const item of [...summaryStore.getState().values(), ...detailStore.getState().values()]) {
      const { contentVersion } = this.getTitle(item.id) ?? item;
      if (item.kind === 'title' && contentVersion) versionByTitleId.set(item.id, contentVersion);
    }
    if (!shallow(versionByTitleId, this.store.getState())) this.state.setState(versionByTitleId, true);
  }
}
