import type { QueryClient } from '@tanstack/react-query';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import { clampNumber } from '@/domain/common/math';
import { syncMapSchema, type TimedSentence, transcriptSchema } from '@/domain/media/timed-text';

import { getTrackAtPosition, type PlaybackSource } from './playback-source';
import { isPlaybackActive, type PlaybackState, type SourcePosition } from './playback-state';
import { getRewindSec, MAX_REWIND_SEC, type RewindRange, snapToSentenceStart } from './rewind-rules';
import type { QueryKeys } from '../api/query-keys';
import type { Logger } from '../logging/logger';
import type { ContentFiles } from '../media/content-files';
import { loadPersistedStore } from '../storage/persisted-store';
import type { StorageNamespace } from '../storage/storage-namespace';
import type { RecordService } from '../sync/record-service';
import type { ServerClock } from '../sync/server-clock';

/** `itemId` is set from Play until the next pause, so after a launch it names the item that a kill interrupted. */
const unpausedItemSchema = z.object({ itemId: z.string().nullable() });

interface ResumeRewindDependencies {
  contentFiles: ContentFiles;
  logger: Logger;
  queryClient: QueryClient;
  queryKeys: QueryKeys;
  records: RecordService;
  serverClock: ServerClock;
}

/** Measures a pause, also across a relaunch, and finds the position at which playback resumes after it. */
export class ResumeRewind {
  private lastPlayed: { itemId: string; timeMs: number } | null = null;

  constructor(
    private readonly dependencies: ResumeRewindDependencies,
    private readonly unpausedItem: StoreApi<z.infer<typeof unpausedItemSchema>>,
  ) {}

  handleState(state: PlaybackState): void {
    if (state.status === 'idle') return;
    const { itemId } = state.source;
    if (state.status === 'playing') {
      this.lastPlayed = { itemId, timeMs: this.dependencies.serverClock.getNowMs() };
      this.setUnpausedItemId(itemId);
    } else if (!isPlaybackActive(state.status) && this.lastPlayed?.itemId === itemId) {
      this.setUnpausedItemId(null);
    }
  }

  /** For a position from another device, whose pause began at its record's `updatedAt`. */
  clearLastPlayed(): void {
    this.lastPlayed = null;
  }

  /**
   * Returns null after a short pause, or with nothing to rewind. The range is measured from `furthestSec`, the
   * position before an earlier rewind, so that repeated pauses do not add up. It stays within the track.
   */
  findRange({ source, positionSec }: SourcePosition, furthestSec: number): RewindRange | null {
    const rewindSec = getRewindSec(this.measurePauseSec(source));
    if (rewindSec === 0) return null;

    const wasKilled = this.unpausedItem.getState().itemId === source.itemId;
    const maxRewindSec = wasKilled ? MAX_REWIND_SEC.afterKill : MAX_REWIND_SEC.afterPause;
    const trackStartSec = getTrackAtPosition(source, positionSec).startSec;
    const earliestSec = clampNumber(furthestSec - maxRewindSec, trackStartSec, positionSec);
    const preferredSec = clampNumber(furthestSec - rewindSec, earliestSec, positionSec);
    return earliestSec < positionSec ? { earliestSec, preferredSec, latestSec: positionSec } : null;
  }

  /** Resolves to `range.preferredSec` when the source has no timed text, or it cannot be loaded. */
  async findSentenceStartSec(source: PlaybackSource, range: RewindRange): Promise<number> {
    try {
      return snapToSentenceStart(await this.loadSentences(source), range);
    } catch (error) {
      this.dependencies.logger.logBackgroundError(`loading the sentences of itemId "${source.itemId}"`, error);
      return range.preferredSec;
    }
  }

  private measurePauseSec({ itemId, itemType }: PlaybackSource): number {
    const { records, serverClock } = this.dependencies;
    const savedAtMs = records.getProgress(itemType, itemId)?.updatedAt ?? 0;
    const playedAtMs = this.lastPlayed?.itemId === itemId ? this.lastPlayed.timeMs : 0;
    return (serverClock.getNowMs() - Math.max(savedAtMs, playedAtMs)) / 1000;
  }

  /** Shares the Player's query, so that a sync map is fetched and parsed once. */
  private async loadSentences({ itemType, timedTextKey }: PlaybackSource): Promise<readonly TimedSentence[]> {
    const { contentFiles, queryClient, queryKeys } = this.dependencies;
    if (timedTextKey === null) return [];
    const schema: z.ZodType<TimedSentence[]> = itemType === 'audio' ? syncMapSchema : transcriptSchema;
    return queryClient.ensureQueryData({
      queryKey: queryKeys.getFilesKey([timedTextKey]),
      queryFn: () => contentFiles.readJson(timedTextKey, schema),
      retry: false,
    });
  }

  private setUnpausedItemId(itemId: string | null): void {
    if (itemId !== this.unpausedItem.getState().itemId) this.unpausedItem.setState({ itemId });
  }
}

export async function loadResumeRewind(
  dependencies: ResumeRewindDependencies,
  storage: StorageNamespace,
): Promise<ResumeRewind> {
  const unpausedItem = await loadPersistedStore(storage, 'unpausedItem', unpausedItemSchema, { itemId: null });
  return new ResumeRewind(dependencies, unpausedItem);
}
