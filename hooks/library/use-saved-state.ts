import { useServices } from '@/contexts/ServicesContext';
import type { CatalogItem } from '@/domain/catalog/catalog';

import { useDeleteWithUndo } from '../sync/use-delete-with-undo';
import { useRecord } from '../sync/use-records';

export function useIsSaved(itemId: string): boolean {
  return useRecord('savedTitle', itemId) !== undefined;
}

export function useSetSaved(): (item: CatalogItem, isSaved: boolean) => void {
  const { records, itemCache } = useServices();
  const deleteWithUndo = useDeleteWithUndo();

  return (item, isSaved) => {
    const record = records.store.getState().savedTitle.get(item.id);
    if (isSaved) {
      itemCache.storeSummaries([item]);
      records.addRecord({ kind: 'savedTitle', titleId: item.id });
    } else if (record) {
      deleteWithUndo(record);
    }
  };
}
