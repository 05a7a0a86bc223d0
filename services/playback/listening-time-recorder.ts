import type { Clock } from '@/domain/common/clock';

import type { PlaybackState } from './playback-state';
import type { LearningTimeService } from '../progress/learning-time-service';
import type { TimeInterval } from '../progress/local-date';

const RECORD_INTERVAL_MS = 10_000;
/** Statuses arrive every second or faster, so a longer gap is a changed clock or a suspended app. */
const MAX_STATUS_GAP_MS = 60_000;

interface ListeningTimeDependencies {
  clock: Clock;
  learningTime: LearningTimeService;
}

/** Records the real time that audio plays as learning time. */
export class ListeningTimeRecorder {
  private openInterval: (TimeInterval & { itemId: string }) | null = null;

  constructor(private readonly dependencies: ListeningTimeDependencies) {}

  handleState(state: PlaybackState): void {
    const nowMs = this.dependencies.clock.getNowMs();
    const interval = this.openInterval;
    if (interval) {
      const gapMs = nowMs - interval.endMs;
      const isContinuous = gapMs >= 0 && gapMs <= MAX_STATUS_GAP_MS;
      if (isContinuous) interval.endMs = nowMs;
      const isDue = interval.endMs - interval.startMs >= RECORD_INTERVAL_MS;
      if (isDue || !isContinuous || state.status !== 'playing') this.closeInterval();
    }
    if (state.status === 'playing') {
      this.openInterval ??= { itemId: state.source.item.id, startMs: nowMs, endMs: nowMs };
    }
  }

  /** Records the time so far and keeps counting. */
  flushInterval(): void {
    if (!this.openInterval) return;
    const { itemId, startMs, endMs } = this.openInterval;
    this.dependencies.learningTime.recordInterval(itemId, { startMs, endMs });
    this.openInterval.startMs = endMs;
  }

  private closeInterval(): void {
    this.flushInterval();
    this.openInterval = null;
  }
}
