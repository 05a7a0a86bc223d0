import { createStore } from 'zustand/vanilla';

import type { Progress } from '@/domain/sync/records';

import type { PlaybackService } from './playback-service';
import { isLongJump } from './playback-settings';
import { getStoredPosition, type PlaybackSource } from './playback-source';
import { type PlaybackState, selectSourceState, type SourcePosition } from './playback-state';
import { subscribeToNewerProgress } from '../progress/newer-progress';
import type { ReadonlyStore } from '../storage/readonly-store';
import type { RecordService } from '../sync/record-service';

interface RemotePositionDependencies {
  playback: PlaybackService;
  records: RecordService;
}

/** Seeks the loaded source to a newer position from another device, or offers that position after a local seek. */
export class RemotePosition {
  private readonly state = createStore<{ offer: SourcePosition | null }>(() => ({ offer: null }));
  readonly store: ReadonlyStore<{ offer: SourcePosition | null }> = this.state;

  private subscription: { source: PlaybackSource; unsubscribe(): void } | null = null;

  constructor(private readonly dependencies: RemotePositionDependencies) {}

  /** Returns the function that stops it. */
  startFollowing(): () => void {
    const { store } = this.dependencies.playback;
    const unsubscribe = store.subscribe((state) => this.followSource(state));
    this.followSource(store.getState());
    return () => {
      unsubscribe();
      this.subscription?.unsubscribe();
    };
  }

  dismissOffer(): void {
    this.state.setState({ offer: null });
  }

  private followSource(state: PlaybackState): void {
    if (this.subscription && selectSourceState(state, this.subscription.source)) return;
    this.subscription?.unsubscribe();
    this.subscription = null;
    this.dismissOffer();
    if (state.status === 'idle') return;

    const unsubscribe = subscribeToNewerProgress(this.dependencies.records, state.source, (progress) =>
      this.handleNewerProgress(progress),
    );
    this.subscription = { source: state.source, unsubscribe };
  }

  private handleNewerProgress(progress: Progress): void {
    const { playback } = this.dependencies;
    const state = playback.store.getState();
    // Converting ebook progress needs the sync map, which the Player loads.
    if (state.status === 'idle' || progress.itemType === 'ebook') return;

    const position = { source: state.source, positionSec: getStoredPosition(state.source, progress) };
    const isAdopted = playback.adoptPosition(position);
    const isOffered =
      position.positionSec < state.source.durationSec && isLongJump(state.positionSec, position.positionSec);
    this.state.setState({ offer: !isAdopted && isOffered ? position : null });
  }
}
