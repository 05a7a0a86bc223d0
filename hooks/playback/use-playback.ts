import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import { formatDuration } from '@/domain/common/format';
import { findSentenceIndex, type TimedSentence } from '@/domain/media/timed-text';
import {
  getTrack,
  getTrackAtPosition,
  type LocatedTrack,
  type PlaybackSource,
} from '@/services/playback/playback-source';
import { isPlaybackActive, type PlaybackStatus, selectSourceState } from '@/services/playback/playback-state';

export function useLoadedSource(): PlaybackSource | null {
  return useStore(useServices().playback.store, (state) => (state.status === 'idle' ? null : state.source));
}

/** Returns the ID of the title or lesson that is playing, or null. */
export function usePlayingItemId(): string | null {
  return useStore(useServices().playback.store, (state) =>
    state.status !== 'idle' && isPlaybackActive(state.status) ? state.source.itemId : null,
  );
}

/** Returns `idle` unless `source` is the loaded one. */
export function usePlaybackStatus(source: PlaybackSource): PlaybackStatus {
  return useStore(useServices().playback.store, (state) => selectSourceState(state, source)?.status ?? 'idle');
}

/** Returns null unless `source` has failed. */
export function usePlaybackError(source: PlaybackSource): unknown {
  return useStore(useServices().playback.store, (state) => {
    const sourceState = selectSourceState(state, source);
    return sourceState?.status === 'failed' ? sourceState.error : null;
  });
}

/** Derives a value from the live or stored position of `source`, and re-renders only when that value changes. */
export function usePlaybackPosition<Value extends number | string | boolean>(
  source: PlaybackSource,
  selectValue: (positionSec: number) => Value,
): Value {
  const { playback, records } = useServices();
  const getValue = (): Value => selectValue(playback.getPosition(source));
  // The position of a source that is not loaded changes in the record store.
  useStore(records.store, getValue);
  return useStore(playback.store, getValue);
}

/** Returns the stored position of `source` during a visit, and null otherwise. */
export function useVisitReturnSec(source: PlaybackSource): number | null {
  const { playback, records } = useServices();
  const getReturnSec = (): number | null =>
    playback.isVisiting(source) ? playback.getListeningPosition(source) : null;
  useStore(records.store, getReturnSec);
  useStore(playback.store, getReturnSec);
  return useStore(playback.visitStore, getReturnSec);
}

export function useCurrentTrack(source: PlaybackSource): LocatedTrack {
  const index = usePlaybackPosition(source, (positionSec) => getTrackAtPosition(source, positionSec).index);
  return getTrack(source, index);
}

/** Returns -1 before the first sentence. */
export function useCurrentSentenceIndex(source: PlaybackSource, sentences: readonly TimedSentence[] = []): number {
  return usePlaybackPosition(source, (positionSec) => findSentenceIndex(sentences, positionSec));
}

export function usePlaybackRate(source: PlaybackSource): number {
  const { playback } = useServices();
  return useStore(playback.rateStore, () => playback.getRate(source));
}

export function useIsPlaybackFinished(source: PlaybackSource): boolean {
  return useStore(useServices().playback.store, (state) => selectSourceState(state, source)?.status === 'finished');
}

/** Returns the real time until `endSec` at the chosen rate: "11 min". */
export function useRemainingTimeText(source: PlaybackSource, endSec: number = source.durationSec): string {
  const rate = usePlaybackRate(source);
  return usePlaybackPosition(source, (positionSec) => formatDuration((endSec - positionSec) / rate));
}
