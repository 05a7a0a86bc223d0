import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import type { TitleOrCourse } from '@/domain/catalog/catalog';
import { summarizeProgress } from '@/services/progress/progress-summary';

import { useContinueLearningIds } from '../progress/use-continue-learning-ids';

/** Returns the most recent unfinished title of Continue Learning that continues as an ebook. It sends no request. */
export function useLastReadEbook(): TitleOrCourse | undefined {
  const { itemCache, records } = useServices();
  const detailById = useStore(itemCache.detailStore);
  const items = useContinueLearningIds().flatMap((itemId) => detailById.get(itemId) ?? []);
  return useStore(records.store, ({ progress }) =>
    items.find((item) => {
      const summary = summarizeProgress(item, progress);
      return summary?.itemType === 'ebook' && summary.completedAt === null;
    }),
  );
}
