import { notifyManager, QueryClient } from '@tanstack/react-query';

// With the default `setTimeout`, the second click of a double click can precede the render in which `isPending`
// disables the button.
notifyManager.setScheduler(queueMicrotask);

/** A failure is shown at once with Retry, also offline, where the default `networkMode` would wait without a word. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { retry: false, networkMode: 'always', refetchOnReconnect: true },
      mutations: { networkMode: 'always' },
    },
  });
}
