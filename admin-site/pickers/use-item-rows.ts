import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type ItemRow, lookUpItemRowsEndpoint } from '@/domain/admin/item-endpoints';
import { formatCount } from '@/domain/common/format';

import { useSession } from '../session/SessionContext';

/** A deleted item maps to null. An ID that was just added is absent until its row has loaded. */
export type ItemRowMap = ReadonlyMap<string, ItemRow | null>;

export function useItemRows(itemIds: readonly string[]): UseQueryResult<ItemRowMap> {
  const session = useSession();
  const body = { itemIds: [...new Set(itemIds)].sort() };
  return useQuery({
    queryKey: ['item-row-map', body],
    queryFn: async (): Promise<ItemRowMap> => {
      const { rows } = await session.sendRequest(lookUpItemRowsEndpoint, { body });
      const rowById = new Map(rows.map((row) => [row.id, row]));
      return new Map(body.itemIds.map((itemId) => [itemId, rowById.get(itemId) ?? null]));
    },
    placeholderData: keepPreviousData,
  });
}

/** False while the row of `itemId` loads. */
export function isItemHidden(rowById: ItemRowMap, itemId: string): boolean {
  return rowById.has(itemId) && rowById.get(itemId)?.status !== 'listed';
}

/** "4 items", or "4 items · 1 not shown" when an entry of `itemIds` is a draft or unlisted. */
export function describeVisibility(rowById: ItemRowMap, itemIds: readonly string[], noun: string): string {
  const hiddenCount = itemIds.filter((itemId) => isItemHidden(rowById, itemId)).length;
  return formatCount(itemIds.length, noun) + (hiddenCount > 0 ? ` · ${hiddenCount} not shown` : '');
}
