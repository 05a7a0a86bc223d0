import { useServices } from '@/contexts/ServicesContext';
import type { Progress } from '@/domain/sync/records';

/** Returns an action that marks records as unfinished and offers Undo, which restores each `completedAt`. */
export function useClearCompletion(): (progressRecords: readonly Progress[]) => void {
  const { records, toasts } = useServices();

  return (progressRecords) => {
    function restoreCompletion(): void {
      for (const progress of progressRecords) {
        records.updateRecord(progress, { completed: progress.completed, completedAt: progress.completedAt });
      }
    }

    for (const progress of progressRecords) records.setCompleted(progress, false);
    toasts.showToast({ message: 'Marked as unfinished', action: { label: 'Undo', onPress: restoreCompletion } });
  };
}
