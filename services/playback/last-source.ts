import { z } from 'zod';
import { shallow } from 'zustand/shallow';

import type { PlaybackService } from './playback-service';
import { findSource, type PlaybackSource } from './playback-source';
import type { ItemCache } from '../catalog/item-cache';
import type { DownloadService } from '../downloads/download-service';
import { createSampleEdition, getOpenSample } from '../sample/edition';
import { loadPersistedStore } from '../storage/persisted-store';
import type { StorageNamespace } from '../storage/storage-namespace';

const STORAGE_NAME = 'lastPlaybackSource';

/** `itemId` is null when no unfinished source is loaded. */
const sourceIdsSchema = z.object({
  itemId: z.string().nullable(),
  courseId: z.string().nullable(),
  isSample: z.boolean().default(false),
});
const NO_SOURCE_IDS = { itemId: null, courseId: null, isSample: false };

interface LastSourceDependencies {
  downloads: DownloadService;
  itemCache: ItemCache;
  playback: PlaybackService;
  storage: StorageNamespace;
}

function getSourceIds({ item, itemId, courseId }: PlaybackSource): z.infer<typeof sourceIdsSchema> {
  return { itemId, courseId, isSample: getOpenSample(item) !== null };
}

/**
 * Restores the source that was loaded when the previous session ended, and stores the loaded one for the next.
 * Resolves to the function that unsubscribes.
 */
export async function persistLastSource(dependencies: LastSourceDependencies): Promise<() => void> {
  const { downloads, itemCache, playback, storage } = dependencies;
  const store = await loadPersistedStore(storage, STORAGE_NAME, sourceIdsSchema, NO_SOURCE_IDS);
  const storedIds = store.getState();

  if (storedIds.itemId !== null) {
    const catalogItemId = storedIds.courseId ?? storedIds.itemId;
    const item = downloads.getDownloadedItem(catalogItemId) ?? itemCache.detailStore.getState().get(catalogItemId);
    const source = item && findSource(storedIds.isSample ? createSampleEdition(item) : item, storedIds.itemId);
    if (source) playback.restoreSource(source);
  }

  return playback.store.subscribe((state) => {
    const sourceIds =
      state.status === 'idle' || state.status === 'finished' ? NO_SOURCE_IDS : getSourceIds(state.source);
    if (!shallow(sourceIds, store.getState())) store.setState(sourceIds);
  });
}

export async function deleteLastSource(storage: StorageNamespace): Promise<void> {
  await storage.deleteValue(STORAGE_NAME);
}
