import type { TimedSentence } from '@/domain/media/timed-text';

/** Ordered by `minPauseSec`. A shorter pause than the first, such as a navigation prompt, rewinds nothing. */
const REWIND_STEPS = [
  { minPauseSec: 30, rewindSec: 2 },
  { minPauseSec: 5 * 60, rewindSec: 4 },
  { minPauseSec: 60 * 60, rewindSec: 7 },
];

/** A relaunch must resume within 10 s of the last word heard. After a kill the stored position is up to 6 s older. */
export const MAX_REWIND_SEC = { afterPause: 9, afterKill: 4 } as const;

/** The positions at which playback may resume. */
export interface RewindRange {
  earliestSec: number;
  preferredSec: number;
  latestSec: number;
}

export function getRewindSec(pauseDurationSec: number): number {
  return REWIND_STEPS.findLast(({ minPauseSec }) => pauseDurationSec >= minPauseSec)?.rewindSec ?? 0;
}

/** Returns the sentence start within the range that is nearest to `preferredSec`, or else `preferredSec`. */
export function snapToSentenceStart(
  sentences: readonly TimedSentence[],
  { earliestSec, preferredSec, latestSec }: RewindRange,
): number {
  const [nearestSec = preferredSec] = sentences
    .map(({ startSec }) => startSec)
    .filter((startSec) => startSec >= earliestSec && startSec <= latestSec)
    .sort((left, right) => Math.abs(left - preferredSec) - Math.abs(right - preferredSec));
  return nearestSec;
}
