import { notifyManager, type Query, type QueryCache } from '@tanstack/react-query';

import { getRetryDelayMs, isTransientError } from './retry-policy';
import type { DeviceStatusStore } from '../device/device-status';

interface ScheduledRetry {
  failureCount: number;
  timer: ReturnType<typeof setTimeout>;
}

function repeatFailedFetch(query: Query): void {
  const { error, fetchMeta } = query.state;
  notifyManager.batch(() => {
    // `fetchMeta` names the page of an infinite query. A rejection is also reported as the query's `error`.
    void Promise.allSettled([query.fetch(undefined, { meta: fetchMeta ?? undefined })]);
    // A fetch without data resets `error`, which would replace the error state with a skeleton at every attempt.
    // Unless `fetchStatus` is idle, Retry would join this attempt, which may hang, and appear to do nothing.
    query.setState({ status: 'error', error, fetchStatus: 'idle' });
  });
}

/**
 * Fetches an observed query again after each transient error, with back-off. The library's `retry` option would hide
 * the error until its last attempt. Offline and in the background, the refetch on resume takes over.
 */
export function retryFailedQueries(queryCache: QueryCache, deviceStatus: DeviceStatusStore): void {
  const retryByQuery = new Map<Query, ScheduledRetry>();

  function cancelRetry(query: Query): void {
    clearTimeout(retryByQuery.get(query)?.timer);
    retryByQuery.delete(query);
  }

  function runRetry(query: Query): void {
    const { isOnline, isForeground } = deviceStatus.getState();
    if (!isOnline || !isForeground || !query.isActive()) cancelRetry(query);
    else if (query.state.fetchStatus === 'idle') repeatFailedFetch(query);
  }

  function scheduleRetry(query: Query): void {
    const failureCount = (retryByQuery.get(query)?.failureCount ?? 0) + 1;
    cancelRetry(query);
    if (!isTransientError(query.state.error)) return;
    retryByQuery.set(query, { failureCount, timer: setTimeout(() => runRetry(query), getRetryDelayMs(failureCount)) });
  }

  queryCache.subscribe((event) => {
    const change = event.type === 'updated' ? event.action.type : event.type;
    if (change === 'error') scheduleRetry(event.query);
    else if (change === 'success' || change === 'removed') cancelRetry(event.query);
    // The event precedes the new request, so this drops only an automatic attempt that is still in flight.
    else if (change === 'fetch' && retryByQuery.has(event.query)) void event.query.cancel({ silent: true });
  });
}
