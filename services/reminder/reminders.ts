import { addDays } from 'date-fns/addDays';
import { millisecondsInMinute } from 'date-fns/constants';
import { parseISO } from 'date-fns/parseISO';
import { set } from 'date-fns/set';

import { clampNumber } from '@/domain/common/math';
import type { Commitment } from '@/domain/practice/commitment';

import type { CommitmentReminder } from './push-service';
import { getLocalDate } from '../progress/local-date';
import { type DurationSecByDate, isStreakDate } from '../progress/streaks';

/** Reminders are scheduled this many days ahead, so they end after that many days without a launch. */
const SCHEDULED_DAY_COUNT = 14;
/** iOS keeps 64 pending notifications per app, and drops the rest. */
const MAX_COMMITMENT_REMINDER_COUNT = 64 - SCHEDULED_DAY_COUNT;

/** Android may deliver a reminder an hour late, which must still be on its date. */
export const LATEST_REMINDER_MINUTE = 22 * 60 + 45;

export function limitReminderMinute(minuteOfDay: number): number {
  return clampNumber(minuteOfDay, 0, LATEST_REMINDER_MINUTE);
}

/** Returns `minuteOfDay` on the wall clock of the local date that contains `timeMs`. */
export function getTimeOnDate(timeMs: number | Date, minuteOfDay: number): Date {
  return set(timeMs, { hours: Math.floor(minuteOfDay / 60), minutes: minuteOfDay % 60, seconds: 0, milliseconds: 0 });
}

export function getMinuteOfDay(time: Date): number {
  return time.getHours() * 60 + time.getMinutes();
}

/** Returns the coming reminder times, leaving out any day that already counts toward the streak. */
export function listReminderTimes(minuteOfDay: number, durationSecByDate: DurationSecByDate, nowMs: number): number[] {
  return Array.from({ length: SCHEDULED_DAY_COUNT }, (_, dayIndex) =>
    getTimeOnDate(addDays(nowMs, dayIndex), limitReminderMinute(minuteOfDay)).getTime(),
  ).filter((timeMs) => timeMs > nowMs && !isStreakDate(durationSecByDate, getLocalDate(timeMs)));
}

/** Returns the earliest coming reminders of the open commitments, in the device's current time zone. */
export function listCommitmentReminders(commitments: Iterable<Commitment>, nowMs: number): CommitmentReminder[] {
  return [...commitments]
    .flatMap(({ id, localDate, reminderMinute, outcome }) =>
      outcome === null && reminderMinute !== null
        ? { commitmentId: id, timeMs: getTimeOnDate(parseISO(localDate), reminderMinute).getTime() }
        : [],
    )
    .filter(({ timeMs }) => timeMs > nowMs)
    .sort((left, right) => left.timeMs - right.timeMs)
    .slice(0, MAX_COMMITMENT_REMINDER_COUNT);
}

/** Formats a time of day as the phone's locale does: "7:30 PM" or "19:30". */
export function formatMinuteOfDay(minuteOfDay: number): string {
  // In UTC, because Hermes's `Date` and the platform's `Intl` need not agree on a time zone's past offsets.
  const options = { hour: 'numeric', minute: '2-digit', timeZone: 'UTC' } as const;
  return new Date(minuteOfDay * millisecondsInMinute).toLocaleTimeString(undefined, options);
}
