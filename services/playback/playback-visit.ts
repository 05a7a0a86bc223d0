import { createStore } from 'zustand/vanilla';

import type { Clock } from '@/domain/common/clock';

import { VISIT_THRESHOLD } from '../progress/visit-threshold';
import type { ReadonlyStore } from '../storage/readonly-store';

/** Tracks whether the loaded source plays a citation or a bookmark, which writes no progress, and for how long. */
export class PlaybackVisit {
  private readonly state = createStore(() => ({ isVisiting: false }));
  readonly store: ReadonlyStore<{ isVisiting: boolean }> = this.state;

  private playedMs = 0;
  /** Null while nothing plays. */
  private countedUntilMs: number | null = null;

  constructor(private readonly clock: Clock) {}

  isVisiting(): boolean {
    return this.store.getState().isVisiting;
  }

  startVisit(): void {
    this.playedMs = 0;
    this.countedUntilMs = null;
    this.state.setState({ isVisiting: true });
  }

  endVisit(): void {
    if (this.isVisiting()) this.state.setState({ isVisiting: false });
  }

  recordStatus(isPlaying: boolean): void {
    const nowMs = this.clock.getNowMs();
    this.playedMs += Math.max(0, nowMs - (this.countedUntilMs ?? nowMs));
    this.countedUntilMs = isPlaying ? nowMs : null;
  }

  isThresholdReached(): boolean {
    return this.isVisiting() && this.playedMs >= VISIT_THRESHOLD.durationSec * 1000;
  }
}
