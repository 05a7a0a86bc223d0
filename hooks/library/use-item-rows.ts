import type { CatalogItem } from '@/domain/catalog/catalog';

import { useItemSummaries } from '../catalog/use-item-summaries';

interface ItemRows<ItemRecord> {
  rows: { id: string; record: ItemRecord; item: CatalogItem }[];
  isLoading: boolean;
  /** Set when rows are missing because their records or their items could not be fetched. */
  failure: { error: Error; onRetry(): void } | null;
}

interface RecordSource<ItemRecord> {
  records: readonly ItemRecord[];
  isLoading: boolean;
  failure?: ItemRows<ItemRecord>['failure'];
}

/** Pairs each record with its title or course. */
export function useItemRows<ItemRecord extends { id: string }>(
  { records, isLoading, failure }: RecordSource<ItemRecord>,
  getItemId: (record: ItemRecord) => string,
): ItemRows<ItemRecord> {
  const summaries = useItemSummaries(records.map(getItemId));
  const rows = records.flatMap((record) => {
    const item = summaries.itemById.get(getItemId(record));
    return item ? [{ id: record.id, record, item }] : [];
  });
  const summaryFailure = summaries.error && { error: summaries.error, onRetry: summaries.refetch };
  return { rows, isLoading: isLoading || summaries.isLoading, failure: failure ?? summaryFailure };
}
