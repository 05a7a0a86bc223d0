import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';

import { getLocalDate } from './local-date';
import { type DurationSecByDate, isStreakDate } from './streaks';

/** A member who stays away for this long gets no further reminders. */
const SCHEDULED_DAY_COUNT = 14;

/** Returns `minuteOfDay` on the wall clock of the local date that contains `timeMs`. */
function getTimeOnDate(timeMs: number | Date, minuteOfDay: number): Date {
  return set(timeMs, { hours: Math.floor(minuteOfDay / 60), minutes: minuteOfDay % 60, seconds: 0, milliseconds: 0 });
}

/** Returns the coming reminder times, leaving out any day that already counts toward the streak. */
export function listReminderTimes(minuteOfDay: number, durationSecByDate: DurationSecByDate, nowMs: number): number[] {
  return Array.from({ length: SCHEDULED_DAY_COUNT }, (_, dayIndex) =>
    getTimeOnDate(addDays(nowMs, dayIndex), minuteOfDay).getTime(),
  ).filter((timeMs) => timeMs > nowMs && !isStreakDate(durationSecByDate, getLocalDate(timeMs)));
}

/** Formats a time of day as the phone's locale does: "7:30 PM" or "19:30". */
export function formatMinuteOfDay(minuteOfDay: number): string {
  return getTimeOnDate(0, minuteOfDay).toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
}
