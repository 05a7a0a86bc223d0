import { calculateSum } from '@/domain/common/math';
import type { LocalDate } from '@/domain/common/primitives';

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
