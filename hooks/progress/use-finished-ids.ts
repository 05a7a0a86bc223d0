import { getFinishedTitleIds } from '@/services/progress/completion';

import { useCompletionTimes } from './use-completion-times';
import type { CoursesStatus } from '../course/use-courses';
import { useRecords } from '../sync/use-records';

interface FinishedIds extends CoursesStatus {
  titleIds: string[];
  /** May be incomplete while `isLoading` or `error` is set. */
  courseIds: string[];
}

export function useFinishedIds(): FinishedIds {
  const titleIds = getFinishedTitleIds(useRecords('progress'));
  const { completedAtByItemId, ...status } = useCompletionTimes();
  const courseIds = Object.keys(completedAtByItemId).filter((itemId) => !titleIds.has(itemId));
  return { ...status, titleIds: [...titleIds], courseIds };
}
