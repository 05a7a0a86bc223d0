import type { Clock } from '@/domain/common/clock';

import type { PageConnection } from './page-connection';
import type { LearningTimeService } from '../progress/learning-time-service';

const IDLE_TIMEOUT_MS = 3 * 60 * 1000;
const RECORD_INTERVAL_MS = 15_000;

interface ReadingTimeDependencies {
  clock: Clock;
  learningTime: LearningTimeService;
}

/** Counts learning time until `IDLE_TIMEOUT_MS` after the member's last action. Returns the function that stops it. */
export function startCountingReadingTime(
  { clock, learningTime }: ReadingTimeDependencies,
  page: PageConnection,
  titleId: string,
): () => void {
  let countedUntilMs = clock.getNowMs();
  let idleAtMs = countedUntilMs + IDLE_TIMEOUT_MS;

  function recordElapsedTime(): void {
    const nowMs = clock.getNowMs();
    const endMs = Math.min(nowMs, idleAtMs);
    if (endMs > countedUntilMs) learningTime.recordInterval(titleId, { startMs: countedUntilMs, endMs });
    countedUntilMs = nowMs;
  }

  const timer = setInterval(recordElapsedTime, RECORD_INTERVAL_MS);
  const unsubscribe = page.subscribeToEvents(() => {
    if (clock.getNowMs() > idleAtMs) recordElapsedTime();
    idleAtMs = clock.getNowMs() + IDLE_TIMEOUT_MS;
  });

  return () => {
    clearInterval(timer);
    unsubscribe();
    recordElapsedTime();
  };
}
