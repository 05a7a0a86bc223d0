import type { Clock } from '@/domain/common/clock';
import type { LearningSession } from '@/domain/sync/records';

import { getLocalDate, splitAtLocalMidnight, type TimeInterval } from './local-date';
import type { RecordService } from '../sync/record-service';

/** After a shorter pause the previous session continues, which keeps the number of records low. */
const MAX_SESSION_GAP_MS = 30 * 60 * 1000;

interface OpenSession extends Pick<LearningSession, 'id' | 'itemId' | 'startedAt' | 'localDate'> {
  durationMs: number;
}

/** Turns real time spent reading or listening into learning sessions. */
export class LearningTimeService {
  private session: OpenSession | null = null;
  private recordedUntilMs = 0;

  constructor(
    private readonly records: RecordService,
    private readonly clock: Clock,
    private readonly createId: () => string,
  ) {}

  /** `interval` is in device time. Time that is already recorded is skipped, so reading along counts once. */
  recordInterval(itemId: string, { startMs, endMs }: TimeInterval): void {
    const isClockSetBack = this.recordedUntilMs > this.clock.getNowMs() && endMs < this.recordedUntilMs;
    if (isClockSetBack) this.recordedUntilMs = startMs;

    const newInterval = { startMs: Math.max(startMs, this.recordedUntilMs), endMs };
    for (const interval of splitAtLocalMidnight(newInterval)) this.extendSession(itemId, interval);
  }

  private extendSession(itemId: string, { startMs, endMs }: TimeInterval): void {
    const localDate = getLocalDate(startMs);
    const isAfterLongGap = startMs - this.recordedUntilMs > MAX_SESSION_GAP_MS;
    if (this.session?.itemId !== itemId || this.session.localDate !== localDate || isAfterLongGap) {
      this.session = { id: this.createId(), itemId, startedAt: Math.round(startMs), localDate, durationMs: 0 };
    }

    this.session.durationMs += endMs - startMs;
    this.recordedUntilMs = endMs;
    const { durationMs, ...fields } = this.session;
    this.records.saveRecord({ ...fields, kind: 'session', seconds: Math.floor(durationMs / 1000) });
  }
}
