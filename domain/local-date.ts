import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { startOfDay } from 'date-fns/startOfDay';

import type { LocalDate } from './primitives';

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
