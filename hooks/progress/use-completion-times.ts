import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useServices } from '@/contexts/ServicesContext';
import { getCompletionTimes, listCompletionCandidateIds } from '@/services/progress/completion';

import { type CoursesStatus, useCourses } from '../course/use-courses';

/** Returns when each title and course was finished. `courseIds` limits the courses that are fetched and included. */
export function useCompletionTimes(
  courseIds?: readonly string[],
): CoursesStatus & { completedAtByItemId: Record<string, number> } {
  const { records } = useServices();
  const candidateIds = useStore(
    records.store,
    useShallow(({ progress }) => listCompletionCandidateIds(progress).filter((id) => courseIds?.includes(id) ?? true)),
  );
  const { courses, ...status } = useCourses(candidateIds);
  const completedAtByItemId = useStore(
    records.store,
    useShallow(({ progress }) => getCompletionTimes(courses, progress)),
  );
  return { ...status, completedAtByItemId };
}
