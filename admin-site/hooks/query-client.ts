import { QueryClient } from '@tanstack/react-query';

/** A failure is shown at once with Retry, also offline, where the default `networkMode` would wait without a word. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { retry: false, networkMode: 'always', refetchOnReconnect: true },
      mutations: { networkMode: 'always' },
    },
  });
}
