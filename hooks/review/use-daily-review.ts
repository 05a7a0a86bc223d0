import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import { type DailyReview, listCards, selectDailyReview } from '@/services/review/daily-review';

import { useKeyIdeas } from './use-key-ideas';
import { useCurrentDate } from '../progress/use-current-date';
import { type FirstSync, useFirstSync } from '../sync/use-first-sync';

/** While `isLoading` or `failure` is set, cards may be missing. */
export type DailyReviewResult = DailyReview & Pick<FirstSync, 'isLoading' | 'failure'>;

/** Selects today's cards from what the device holds. It reads all highlights only when a card or the date changes. */
export function useDailyReview(): DailyReviewResult {
  const firstSync = useFirstSync();
  const { citations, isLoading, error, refetch } = useKeyIdeas();
  const { records } = useServices();
  const highlightById = useStore(records.store, (state) => state.highlight);
  const reviewById = useStore(records.store, (state) => state.review);
  const currentDate = useCurrentDate();
  const allCards = useMemo(() => listCards(citations, highlightById), [citations, highlightById]);
  const review = useMemo(
    () => selectDailyReview(allCards, reviewById, currentDate),
    [allCards, reviewById, currentDate],
  );

  return {
    ...review,
    // Before the first sync has ended, the answers that another device gave today are unknown.
    cards: firstSync.isDone ? review.cards : [],
    isLoading: firstSync.isLoading || isLoading,
    failure: firstSync.failure ?? (error && { error, onRetry: refetch }),
  };
}
