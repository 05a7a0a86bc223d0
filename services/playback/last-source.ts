import { z } from 'zod';

import type { TitleOrCourse } from '@/domain/catalog/catalog';

import type { PlaybackService } from './playback-service';
import { createAudiobookSource, createLessonSource, type PlaybackSource } from './playback-source';
import type { ItemCache } from '../catalog/item-cache';
import type { DownloadService } from '../downloads/download-service';
import { loadPersistedStore } from '../storage/persisted-store';
import type { StorageNamespace } from '../storage/storage-namespace';

/** `itemId` is null when no unfinished source is loaded. */
const sourceIdsSchema = z.object({ itemId: z.string().nullable(), courseId: z.string().nullable() });
const NO_SOURCE_IDS = { itemId: null, courseId: null };

interface LastSourceDependencies {
  downloads: DownloadService;
  itemCache: ItemCache;
  playback: PlaybackService;
  storage: StorageNamespace;
}

function findSource(item: TitleOrCourse, itemId: string): PlaybackSource | undefined {
  if (item.kind === 'title') return item.hasAudio ? createAudiobookSource(item) : undefined;
  const lesson = item.lessons.find(({ id }) => id === itemId);
  return lesson && createLessonSource(item, lesson);
}

/**
 * Restores the source that was loaded when the previous session ended, and stores the loaded one for the next.
 * Resolves to the function that unsubscribes.
 */
export async function persistLastSource(dependencies: LastSourceDependencies): Promise<() => void> {
  const { downloads, itemCache, playback, storage } = dependencies;
  const store = await loadPersistedStore(storage, 'lastPlaybackSource', sourceIdsSchema, NO_SOURCE_IDS);
  const storedIds = store.getState();

  if (storedIds.itemId !== null) {
    const catalogItemId = storedIds.courseId ?? storedIds.itemId;
    const item = downloads.getDownloadedItem(catalogItemId) ?? itemCache.detailStore.getState().get(catalogItemId);
    const source = item && findSource(item, storedIds.itemId);
    if (source) playback.restoreSource(source);
  }

  return playback.store.subscribe((state) => {
    const { itemId, courseId } = state.status === 'idle' || state.status === 'finished' ? NO_SOURCE_IDS : state.source;
    if (itemId !== store.getState().itemId) store.setState({ itemId, courseId });
  });
}
