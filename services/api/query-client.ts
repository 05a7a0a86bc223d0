import { QueryClient } from '@tanstack/react-query';

import { retryFailedQueries } from './query-retry';
import { type DeviceStatusStore, subscribeToResume } from '../device/device-status';

const STALE_TIME_MS = 60_000;

export function createQueryClient(deviceStatus: DeviceStatusStore): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      // An offline request must fail, not pause, so that screens can show "You're offline" with Retry.
      queries: { networkMode: 'always', retry: false, staleTime: STALE_TIME_MS, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always' },
    },
  });
  retryFailedQueries(queryClient.getQueryCache(), deviceStatus);
  subscribeToResume(deviceStatus, () => void queryClient.refetchQueries({ type: 'active', stale: true }));
  return queryClient;
}
