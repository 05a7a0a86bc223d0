import type { CatalogItem } from './catalog';
import { getMondayDate, shiftDate } from './local-date';
import { calculateSum } from './math';
import type { LocalDate } from './primitives';
import type { Progress } from './records';
import type { DurationSecByDate } from './streaks';

export interface DayTotal {
  date: LocalDate;
  weekdayName: string;
  durationSec: number;
}

const WEEKDAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

/** Returns Monday to Sunday of the week that contains `date`. */
export function getWeekTotals(durationSecByDate: DurationSecByDate, date: LocalDate): DayTotal[] {
  const mondayDate = getMondayDate(date);
  return WEEKDAY_NAMES.map((weekdayName, index) => {
    const dayDate = shiftDate(mondayDate, index);
    return { date: dayDate, weekdayName, durationSec: durationSecByDate.get(dayDate) ?? 0 };
  });
}

/** Formats the sum of `durationsSec` as hours with one decimal place. */
export function formatHours(durationsSec: Iterable<number>): string {
  const tenthsOfAnHour = Math.round(calculateSum([...durationsSec]) / 360);
  return (tenthsOfAnHour / 10).toFixed(1);
}

/** A title counts once, whichever of its formats were finished. */
export function getFinishedTitleIds(progressRecords: readonly Progress[]): Set<string> {
  return new Set(
    progressRecords.filter(({ completed, courseId }) => completed && courseId === null).map(({ itemId }) => itemId),
  );
}

export function isCourseCompleted(
  course: Pick<CatalogItem, 'id' | 'lessonCount'>,
  progressRecords: readonly Progress[],
): boolean {
  return (
    progressRecords.filter(({ completed, courseId }) => completed && courseId === course.id).length >=
    course.lessonCount
  );
}
