import { daysInWeek } from 'date-fns/constants';
import { createEmptyCard, fsrs, Rating, State } from 'ts-fsrs';

import { formatCount } from '@/domain/common/format';
import type { LocalDate } from '@/domain/common/primitives';
import type { ReviewSchedule } from '@/domain/review/review';

import { countDaysBetween, shiftDate } from '../progress/local-date';

export type Answer = 'again' | 'good';

const RATING_BY_ANSWER = { again: Rating.Again, good: Rating.Good } as const;
const MAX_INTERVAL_DAY_COUNT = 365;
const DAYS_IN_MONTH = 30;

/** Without `enable_short_term`, every interval is a whole number of days, so no card returns on the same date. */
const scheduler = fsrs({ enable_short_term: false, maximum_interval: MAX_INTERVAL_DAY_COUNT });

/** `schedule` is null for a card's first answer. */
export function calculateNextSchedule(
  schedule: ReviewSchedule | null,
  answer: Answer,
  currentDate: LocalDate,
): ReviewSchedule {
  const memoryState = schedule && {
    state: State.Review,
    stability: schedule.stability,
    difficulty: schedule.difficulty,
    last_review: new Date(schedule.reviewedDate),
  };
  const reviewTime = new Date(currentDate);
  const { card } = scheduler.next(
    { ...createEmptyCard(reviewTime), ...memoryState },
    reviewTime,
    RATING_BY_ANSWER[answer],
  );
  const { stability, difficulty, scheduled_days: intervalDayCount } = card;
  return { reviewedDate: currentDate, dueDate: shiftDate(currentDate, intervalDayCount), stability, difficulty };
}

/** Formats a later `date` for a sentence: "tomorrow", "in 3 days", "in 2 weeks", "in 5 months". */
export function formatInterval(currentDate: LocalDate, date: LocalDate): string {
  const dayCount = countDaysBetween(currentDate, date);
  if (dayCount === 1) return 'tomorrow';
  if (dayCount < 2 * daysInWeek) return `in ${formatCount(dayCount, 'day')}`;
  if (dayCount < 2 * DAYS_IN_MONTH) return `in ${formatCount(Math.round(dayCount / daysInWeek), 'week')}`;
  return `in ${formatCount(Math.round(dayCount / DAYS_IN_MONTH), 'month')}`;
}
