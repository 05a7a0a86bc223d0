import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import type { TitleOrCourse } from '@/domain/catalog/catalog';
import { summarizeProgress } from '@/services/progress/progress-summary';

import { useIsItemAvailable } from '../catalog/use-is-item-available';
import { useItem } from '../catalog/use-item';

/** Returns the first of `itemIds` that is unfinished and available, once the device holds it and those before it. */
export function useResumableItem(itemIds: readonly string[]): TitleOrCourse | undefined {
  const { itemCache, records } = useServices();
  const detailById = useStore(itemCache.detailStore);
  const isItemAvailable = useIsItemAvailable();
  const itemId = useStore(records.store, ({ progress }) =>
    itemIds.find((id) => {
      const item = detailById.get(id);
      return !item || (isItemAvailable(item) && summarizeProgress(item, progress)?.completedAt === null);
    }),
  );
  return useItem(itemId).item;
}
