import { useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { SyncMap } from '@/domain/media/timed-text';
import { getErrorMessage } from '@/services/api/error-messages';
import { isPlaybackActive } from '@/services/playback/playback-state';
import { StalledStreamError } from '@/services/playback/stall-timeout';
import type { ReaderSession } from '@/services/reader/reader-session';

import { usePlaybackError, usePlaybackStatus } from '../playback/use-playback';
import { useSyncMap } from '../playback/use-sync-map';

export interface Narration {
  isPlaying: boolean;
  /** Resolves to an empty map when the title has none or it cannot be loaded. Positions then convert by percent. */
  loadSyncMap(): Promise<SyncMap>;
  toggleReadAlong(): Promise<void>;
}

/** Connects the Reader to the title's audiobook. Read-along runs whenever the audiobook plays while `isReading`. */
export function useNarration({ title, readAlong }: ReaderSession, isReading: boolean): Narration {
  const { playback, toasts } = useServices();
  const { data: syncMap, isEnabled, refetch } = useSyncMap(title);
  const isPlaying = isPlaybackActive(usePlaybackStatus(readAlong.source));
  const playbackError = usePlaybackError(readAlong.source);

  useEffect(
    () => (syncMap && isPlaying && isReading ? readAlong.startMarking(syncMap) : undefined),
    [readAlong, syncMap, isPlaying, isReading],
  );

  useEffect(() => {
    if (!playbackError || !isReading) return;
    const reason =
      playbackError instanceof StalledStreamError ? 'The audio isn’t loading.' : getErrorMessage(playbackError);
    const action = { label: 'Retry', onPress: () => playback.playSource(readAlong.source) };
    toasts.showToast({ message: `The narration stopped. ${reason}`, isError: true, action });
  }, [playbackError, isReading, playback, readAlong, toasts]);

  async function loadSyncMap(): Promise<SyncMap> {
    if (syncMap || !isEnabled) return syncMap ?? [];
    const { data, isError } = await refetch({ cancelRefetch: false });
    if (isError) toasts.showError('The narration’s timing didn’t load, so it starts near this page.');
    return data ?? [];
  }

  async function toggleReadAlong(): Promise<void> {
    if (isPlaying) playback.pausePlayback();
    else readAlong.playFromPage(await loadSyncMap());
  }

  return { isPlaying, loadSyncMap, toggleReadAlong };
}
