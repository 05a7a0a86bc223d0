import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type ItemRow, lookUpItemRowsEndpoint } from '@/domain/admin/item-endpoints';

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

export function isItemListed(rowById: ItemRowMap, itemId: string): boolean {
  return rowById.get(itemId)?.status === 'listed';
}
