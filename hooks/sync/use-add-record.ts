import { useServices } from '@/contexts/ServicesContext';
import type { NewRecord } from '@/services/sync/record-service';

/** Returns an action that adds a record and confirms it with `message` and Undo. */
export function useAddRecord(): (fields: NewRecord, message: string) => void {
  const { records, toasts } = useServices();

  return (fields, message) => {
    const recordId = records.addRecord(fields);

    function deleteRecord(): void {
      const record = records.store.getState()[fields.kind].get(recordId);
      if (record) records.deleteRecord(record);
    }

    toasts.showToast({ message, action: { label: 'Undo', onPress: deleteRecord } });
  };
}
