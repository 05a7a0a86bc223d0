import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import type { CatalogItem } from '@/domain/catalog/catalog';

interface ItemSummaries {
  /** May also hold other items. */
  itemById: ReadonlyMap<string, CatalogItem>;
  /** True while an item that the device does not hold is being fetched. */
  isLoading: boolean;
  /** Set only when an item is missing because of it. */
  error: Error | null;
  refetch(): void;
}

/** Returns the device's list entries for `itemIds` at once, and refreshes them from the server. */
export function useItemSummaries(itemIds: readonly string[]): ItemSummaries {
  const { itemCache, queryKeys } = useServices();
  const itemById = useStore(itemCache.summaryStore);
  const uniqueIds = [...new Set(itemIds)].sort();
  const query = useQuery({
    queryKey: queryKeys.getItemSummariesKey(uniqueIds),
    queryFn: () => itemCache.fetchSummaries(uniqueIds),
  });

  const isItemMissing = uniqueIds.some((itemId) => !itemById.has(itemId));
  return {
    itemById,
    isLoading: isItemMissing && query.isPending,
    error: isItemMissing ? query.error : null,
    refetch: () => void query.refetch(),
  };
}
