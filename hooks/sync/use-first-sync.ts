import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';

export interface FirstSync {
  /** Until it is true, the absence of a record means nothing. It is always true for a guest. */
  isDone: boolean;
  isLoading: boolean;
  /** The props of an `ErrorState` or `ErrorBanner`, while the first sync has failed. */
  failure: { error: Error; onRetry(): void } | null;
}

/** Whether this device has received the member's records. */
export function useFirstSync(): FirstSync {
  const { sync } = useServices();
  const { firstSync, error } = useStore(sync.store);
  return {
    isDone: firstSync === 'done',
    isLoading: firstSync === 'loading',
    failure: error && { error, onRetry: () => sync.retryFirstSync() },
  };
}
