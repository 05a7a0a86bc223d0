import { daysInWeek } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { LocalDate } from '@/domain/common/primitives';
import { truncateText } from '@/domain/common/text';
import { MAX_QUESTION_LENGTH } from '@/domain/companion/companion';
import type { Commitment, Outcome } from '@/domain/practice/commitment';

import { shiftDate } from '../progress/local-date';

export const OUTCOME_NAMES: Record<Outcome, string> = { well: 'Went well', mixed: 'Mixed', skipped: 'Not tried' };

function findRelativeDayName(date: LocalDate, currentDate: LocalDate): string | undefined {
  if (date === currentDate) return 'Today';
  if (date === shiftDate(currentDate, 1)) return 'Tomorrow';
  return date === shiftDate(currentDate, -1) ? 'Yesterday' : undefined;
}

function formatCalendarDay(date: LocalDate, currentDate: LocalDate): string {
  const isWithinWeek = date > shiftDate(currentDate, -daysInWeek) && date < shiftDate(currentDate, daysInWeek);
  if (isWithinWeek) return format(parseISO(date), 'EEEE');
  return format(parseISO(date), date.slice(0, 4) === currentDate.slice(0, 4) ? 'MMM d' : 'PP');
}

/** "Today", "Thursday" within six days of `currentDate`, "Jan 6", or "Jan 6, 2026" in another year. */
export function formatDay(date: LocalDate, currentDate: LocalDate): string {
  return findRelativeDayName(date, currentDate) ?? formatCalendarDay(date, currentDate);
}

/** Like `formatDay`, for the middle of a sentence: "tomorrow", "Thursday". */
export function formatDayInSentence(date: LocalDate, currentDate: LocalDate): string {
  return findRelativeDayName(date, currentDate)?.toLowerCase() ?? formatCalendarDay(date, currentDate);
}

/** The companion's draft after a mixed outcome. */
export function formatFollowUpQuestion({ action, note }: Pick<Commitment, 'action' | 'note'>): string {
  const ending = ' What could I do differently?';
  const context = `I tried this: “${action}” It was mixed. ${note}`.replace(/\s+/g, ' ').trim();
  return truncateText(context, MAX_QUESTION_LENGTH - ending.length) + ending;
}
