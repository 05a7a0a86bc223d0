import { useQueries } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import type { Course } from '@/domain/catalog/catalog';

import { selectOpenedVersion } from '../catalog/use-item';

export interface CoursesStatus {
  /** True while a course that the device does not hold is being fetched. */
  isLoading: boolean;
  /** Set only when a course is missing because of it. */
  error: Error | null;
  refetch(): void;
}

/** Returns those of `courseIds` that the device holds at once, and refreshes all of them from the server. */
export function useCourses(courseIds: readonly string[]): CoursesStatus & { courses: Course[] } {
  const { downloads, itemCache, queryKeys } = useServices();
  const detailById = useStore(itemCache.detailStore);
  const queries = useQueries({
    queries: courseIds.map((id) => ({
      queryKey: queryKeys.getItemKey(id),
      queryFn: () => itemCache.fetchDetail(id),
    })),
  });

  const items = courseIds.map((id) => selectOpenedVersion(detailById.get(id), downloads.getDownloadedItem(id)));
  const missingQueries = queries.filter((_query, index) => !items[index]);
  return {
    courses: items.filter((item) => item?.kind === 'course'),
    isLoading: missingQueries.some((query) => query.isPending),
    error: missingQueries.find((query) => query.error)?.error ?? null,
    refetch: () => missingQueries.forEach((query) => void query.refetch()),
  };
}
