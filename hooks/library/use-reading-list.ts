import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import {
  buildReadingList,
  listStartedCourseIds,
  listStartedItemIds,
  type ReadingList,
} from '@/services/library/reading-list';

import { useItemSummaries } from '../catalog/use-item-summaries';
import { useCourses } from '../course/use-courses';
import { type FirstSync, useFirstSync } from '../sync/use-first-sync';

interface ReadingListResult extends ReadingList {
  isLoading: boolean;
  /** Set when entries are missing because the records, a title or a course could not be fetched. */
  failure: FirstSync['failure'];
}

export function useReadingList(): ReadingListResult {
  const { playback, records } = useServices();
  const progressById = useStore(records.store, (state) => state.progress);
  const playbackRateById = useStore(playback.rateStore);
  const firstSync = useFirstSync();
  const { itemById, ...summaries } = useItemSummaries(listStartedItemIds(progressById));
  const { courses, ...details } = useCourses(listStartedCourseIds(progressById));
  const { error, refetch } = summaries.error ? summaries : details;

  return {
    ...buildReadingList(progressById, { itemById, courses, playbackRateById }),
    isLoading: firstSync.isLoading || summaries.isLoading || details.isLoading,
    failure: firstSync.failure ?? (error && { error, onRetry: refetch }),
  };
}
