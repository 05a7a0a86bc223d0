import { getFinishedTitleIds } from '@/services/progress/completion';

import { type CompletionStatus, useCompletionTimes } from './use-completion-times';
import { useRecords } from '../sync/use-records';

interface FinishedIds extends CompletionStatus {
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
