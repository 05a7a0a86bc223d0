import { type Query, QueryClient } from '@tanstack/react-query';

import { retryFailedQueries } from './query-retry';
import { type DeviceStatusStore, subscribeToResume } from '../device/device-status';

const STALE_TIME_MS = 60_000;

/** The filter `stale: true` waits for each observer's timer, which does not run while the app is suspended. */
export function isQueryStale(query: Query): boolean {
  return query.observers.some(({ options: { staleTime } }) =>
    query.isStaleByTime(typeof staleTime === 'function' ? staleTime(query) : staleTime),
  );
}

export function createQueryClient(deviceStatus: DeviceStatusStore): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      // An offline request must fail, not pause, so that screens can show "You're offline" with Retry.
      queries: { networkMode: 'always', retry: false, staleTime: STALE_TIME_MS, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always' },
    },
  });
  retryFailedQueries(queryClient.getQueryCache(), deviceStatus);
  subscribeToResume(deviceStatus, () => void queryClient.refetchQueries({ type: 'active', predicate: isQueryStale }));
  return queryClient;
}
