import { type QueryClient, QueryObserver, type QueryObserverOptions } from '@tanstack/react-query';

import type { Logger } from '../logging/logger';

/**
 * Fetches a query now and keeps it observed without a screen, so that it is retried after a transient error and
 * refetched on resume when stale. Returns the function that stops it.
 */
export function startBackgroundQuery<Data>(
  { logger, queryClient }: { logger: Logger; queryClient: QueryClient },
  operationName: string,
  options: QueryObserverOptions<Data>,
): () => void {
  const observer = new QueryObserver(queryClient, {
    ...options,
    refetchOnMount: 'always',
    notifyOnChangeProps: ['errorUpdateCount'],
  });
  return observer.subscribe(({ error }) => error && logger.logBackgroundError(operationName, error));
}
