import type { Clock } from '@/domain/common/clock';

import type { LearningTimeService } from './learning-time-service';

const IDLE_TIMEOUT_MS = 3 * 60 * 1000;
const RECORD_INTERVAL_MS = 15_000;

interface ReadingTimeDependencies {
  clock: Clock;
  learningTime: LearningTimeService;
}

export interface ReadingTimer {
  recordActivity(): void;
  stopCounting(): void;
}

/** Counts learning time for a book or a transcript until `IDLE_TIMEOUT_MS` after the last `recordActivity` call. */
export function startCountingReadingTime(
  { clock, learningTime }: ReadingTimeDependencies,
  itemId: string,
): ReadingTimer {
  let countedUntilMs = clock.getNowMs();
  let idleAtMs = countedUntilMs + IDLE_TIMEOUT_MS;

  function recordElapsedTime(): void {
    const nowMs = clock.getNowMs();
    const endMs = Math.min(nowMs, idleAtMs);
    if (endMs > countedUntilMs) learningTime.recordInterval(itemId, { startMs: countedUntilMs, endMs });
    countedUntilMs = nowMs;
  }

  const timer = setInterval(recordElapsedTime, RECORD_INTERVAL_MS);
  return {
    recordActivity() {
      if (clock.getNowMs() > idleAtMs) recordElapsedTime();
      idleAtMs = clock.getNowMs() + IDLE_TIMEOUT_MS;
    },
    stopCounting() {
      clearInterval(timer);
      recordElapsedTime();
    },
  };
}
