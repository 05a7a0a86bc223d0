import { useServices } from '@/contexts/ServicesContext';
import type { DeletableRecord } from '@/domain/sync/records';

const MESSAGE_BY_KIND: Record<DeletableRecord['kind'], string> = {
  highlight: 'Highlight deleted',
  bookmark: 'Bookmark deleted',
  savedTitle: 'Removed from Saved',
  follow: 'No longer following',
  commitment: 'Commitment deleted',
};

export function useDeleteWithUndo(): (record: DeletableRecord) => void {
  const { records, toasts } = useServices();

  return (record) => {
    records.deleteRecord(record);
    toasts.showToast({
      message: MESSAGE_BY_KIND[record.kind],
      action: { label: 'Undo', onPress: () => records.restoreRecord(record) },
    });
  };
}
