import type { LocalDate } from '@/domain/common/primitives';
import type { LearningSession } from '@/domain/sync/records';

import { shiftDate } from './local-date';

export const STREAK_MINIMUM_SEC = 300;

export type DurationSecByDate = ReadonlyMap<LocalDate, number>;

export function sumSessionsByDate(sessions: Iterable<LearningSession>): DurationSecByDate {
  const durationSecByDate = new Map<LocalDate, number>();
  for (const { localDate, seconds } of sessions) {
    durationSecByDate.set(localDate, (durationSecByDate.get(localDate) ?? 0) + seconds);
  }
  return durationSecByDate;
}

export function isStreakDate(durationSecByDate: DurationSecByDate, date: LocalDate): boolean {
  return (durationSecByDate.get(date) ?? 0) >= STREAK_MINIMUM_SEC;
}

/** Counts adjacent streak dates from `firstDate`, moving `stepDayCount` days at a time. */
function countAdjacentStreakDates(
  durationSecByDate: DurationSecByDate,
  firstDate: LocalDate,
  stepDayCount: 1 | -1,
): number {
  let dateCount = 0;
  while (isStreakDate(durationSecByDate, shiftDate(firstDate, dateCount * stepDayCount))) dateCount += 1;
  return dateCount;
}

/** `currentDate` extends the streak once it reaches the minimum, and does not break it before then. */
export function calculateStreak(durationSecByDate: DurationSecByDate, currentDate: LocalDate): number {
  const earlierDateCount = countAdjacentStreakDates(durationSecByDate, shiftDate(currentDate, -1), -1);
  return earlierDateCount + (isStreakDate(durationSecByDate, currentDate) ? 1 : 0);
}

export function calculateLongestStreak(durationSecByDate: DurationSecByDate): number {
  const firstDates = [...durationSecByDate.keys()].filter(
    (date) => !isStreakDate(durationSecByDate, shiftDate(date, -1)),
  );
  return Math.max(0, ...firstDates.map((date) => countAdjacentStreakDates(durationSecByDate, date, 1)));
}
