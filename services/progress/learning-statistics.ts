import type { CatalogItem } from '@/domain/catalog/catalog';
import { calculateSum } from '@/domain/common/math';
import type { LocalDate } from '@/domain/common/primitives';
import { getCatalogItemId, type Progress } from '@/domain/sync/records';

import { getMondayDate, shiftDate } from './local-date';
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

/** Returns when a title was first finished in either format, or a course's last lesson was completed; else null. */
export function getCompletedAt(
  item: Pick<CatalogItem, 'id' | 'kind' | 'lessonCount'>,
  progressRecords: readonly Progress[],
): number | null {
  const completionTimes = progressRecords
    .filter((progress) => getCatalogItemId(progress) === item.id)
    .flatMap((progress) => progress.completedAt ?? []);
  if (item.kind === 'course') return completionTimes.length >= item.lessonCount ? Math.max(...completionTimes) : null;
  return completionTimes.length > 0 ? Math.min(...completionTimes) : null;
}
