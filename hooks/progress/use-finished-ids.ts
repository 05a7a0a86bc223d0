import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useServices } from '@/contexts/ServicesContext';
import { getFinishedTitleIds } from '@/services/progress/completion';

import { useCompletionTimes } from './use-completion-times';
import type { CoursesStatus } from '../course/use-courses';

interface FinishedIds extends CoursesStatus {
  titleIds: string[];
  /** May be incomplete while `isLoading` or `error` is set. */
  courseIds: string[];
}

export function useFinishedIds(): FinishedIds {
  const titleIds = useStore(
    useServices().records.store,
    useShallow(({ progress }) => getFinishedTitleIds(progress.values())),
  );
  const { completedAtByItemId, ...status } = useCompletionTimes();
  const courseIds = Object.keys(completedAtByItemId).filter((itemId) => !titleIds.has(itemId));
  return { ...status, titleIds: [...titleIds], courseIds };
}
