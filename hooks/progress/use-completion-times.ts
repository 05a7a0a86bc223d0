import { useQueries } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import { getCompletionTimes, listCompletionCandidateIds } from '@/services/progress/completion';

import { selectOpenedVersion } from '../catalog/use-item';

export interface CompletionStatus {
  /** True while a course that the device does not hold is being fetched. */
  isLoading: boolean;
  /** Set only when a course's completion is unknown because of it. */
  error: Error | null;
  refetch(): void;
}

/** Returns when each title and course was finished. `courseIds` limits the courses that are fetched and included. */
export function useCompletionTimes(
  courseIds?: readonly string[],
): CompletionStatus & { completedAtByItemId: Record<string, number> } {
  const { downloads, itemCache, queryKeys, records } = useServices();
  const progressById = useStore(records.store, (state) => state.progress);
  const detailById = useStore(itemCache.detailStore);
  const candidateIds = listCompletionCandidateIds(progressById).filter((id) => courseIds?.includes(id) ?? true);
  const queries = useQueries({
    queries: candidateIds.map((id) => ({
      queryKey: queryKeys.getItemKey(id),
      queryFn: () => itemCache.fetchDetail(id),
    })),
  });

  const items = candidateIds.map((id) => selectOpenedVersion(detailById.get(id), downloads.getDownloadedItem(id)));
  const courses = items.filter((item) => item?.kind === 'course');
  const missingQueries = queries.filter((_query, index) => !items[index]);
  return {
    completedAtByItemId: getCompletionTimes(courses, progressById),
    isLoading: missingQueries.some((query) => query.isPending),
    error: missingQueries.find((query) => query.error)?.error ?? null,
    refetch: () => missingQueries.forEach((query) => void query.refetch()),
  };
}
