import { addDays } from 'date-fns/addDays';
import { daysInWeek, millisecondsInDay } from 'date-fns/constants';
import { lightFormat } from 'date-fns/lightFormat';
import { startOfDay } from 'date-fns/startOfDay';

import type { LocalDate } from '@/domain/common/primitives';

export interface TimeInterval {
  startMs: number;
  endMs: number;
}

/** Returns the date of `timeMs` in the device's current time zone. */
export function getLocalDate(timeMs: number): LocalDate {
  return lightFormat(timeMs, 'yyyy-MM-dd');
}

/** Returns no interval when `endMs` is not after `startMs`. */
export function splitAtLocalMidnight({ startMs, endMs }: TimeInterval): TimeInterval[] {
  if (endMs <= startMs) return [];
  const midnightMs = startOfDay(addDays(startMs, 1)).getTime();
  return [{ startMs, endMs: Math.min(endMs, midnightMs) }, ...splitAtLocalMidnight({ startMs: midnightMs, endMs })];
}

/** Calendar arithmetic runs in UTC, where every day is equally long. */
export function shiftDate(date: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(date) + dayCount * millisecondsInDay).toISOString().slice(0, 10);
}

/** Returns the first date of the week that contains `date`. */
export function getMondayDate(date: LocalDate): LocalDate {
  const daysSinceMonday = (new Date(date).getUTCDay() + daysInWeek - 1) % daysInWeek;
  return shiftDate(date, -daysSinceMonday);
}

/** The inverse of `shiftDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;
}
