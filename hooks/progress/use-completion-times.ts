import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import { getCompletionTimes, listCompletionCandidateIds } from '@/services/progress/completion';

import { type CoursesStatus, useCourses } from '../course/use-courses';

/** Returns when each title and course was finished. `courseIds` limits the courses that are fetched and included. */
export function useCompletionTimes(
  courseIds?: readonly string[],
): CoursesStatus & { completedAtByItemId: Record<string, number> } {
  const progressById = useStore(useServices().records.store, (state) => state.progress);
  const candidateIds = listCompletionCandidateIds(progressById).filter((id) => courseIds?.includes(id) ?? true);
  const { courses, ...status } = useCourses(candidateIds);
  return { ...status, completedAtByItemId: getCompletionTimes(courses, progressById) };
}
