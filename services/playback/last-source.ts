import { z } from 'zod';

import type { TitleOrCourse } from '@/domain/catalog/catalog';

import type { PlaybackService } from './playback-service';
import { createAudiobookSource, createLessonSource, type PlaybackSource } from './playback-source';
import type { CoreServices } from '../core-services';
import type { MediaServices } from '../media/media-services';
import { loadPersistedStore } from '../storage/persisted-store';

/** `itemId` is null when no unfinished source is loaded. */
const sourceIdsSchema = z.object({ itemId: z.string().nullable(), courseId: z.string().nullable() });
const NO_SOURCE_IDS = { itemId: null, courseId: null };

function findSource(item: TitleOrCourse, itemId: string): PlaybackSource | undefined {
  if (item.kind === 'title') return item.hasAudio ? createAudiobookSource(item) : undefined;
  const lesson = item.lessons.find(({ id }) => id === itemId);
  return lesson && createLessonSource(item, lesson);
}

/** Restores the source that was loaded when the previous session ended, and stores the loaded one for the next. */
export async function persistLastSource(core: CoreServices & MediaServices, playback: PlaybackService): Promise<void> {
  const store = await loadPersistedStore(core.storage, 'lastPlaybackSource', sourceIdsSchema, NO_SOURCE_IDS);
  const storedIds = store.getState();

  if (storedIds.itemId !== null) {
    const catalogItemId = storedIds.courseId ?? storedIds.itemId;
    const item =
      core.downloads.getDownloadedItem(catalogItemId) ?? core.itemCache.details.store.getState().get(catalogItemId);
    const source = item && findSource(item, storedIds.itemId);
    if (source) playback.restoreSource(source);
  }

  const unsubscribe = playback.store.subscribe((state) => {
    const { itemId, courseId } = state.status === 'idle' || state.status === 'finished' ? NO_SOURCE_IDS : state.source;
    if (itemId !== store.getState().itemId) store.setState({ itemId, courseId });
  });
  core.registerCleanup(unsubscribe);
}
