import { isSameSource, type PlaybackSource } from './playback-source';
import { getOpenSample } from '../sample/edition';

export interface SourcePosition {
  source: PlaybackSource;
  positionSec: number;
}

type LoadedState = SourcePosition &
  ({ status: 'buffering' | 'playing' | 'paused' | 'finished' } | { status: 'failed'; error: unknown });

export type PlaybackState = { status: 'idle' } | LoadedState;
export type PlaybackStatus = PlaybackState['status'];

/** True while audio is playing or will play as soon as it has loaded. */
export function isPlaybackActive(status: PlaybackStatus): boolean {
  return status === 'playing' || status === 'buffering';
}

/** Returns null unless `source` is the loaded one. A sample and its whole item are different sources. */
export function selectSourceState(state: PlaybackState, source: PlaybackSource): LoadedState | null {
  if (state.status === 'idle' || !isSameSource(state.source, source)) return null;
  return Boolean(getOpenSample(state.source.item)) === Boolean(getOpenSample(source.item)) ? state : null;
}
