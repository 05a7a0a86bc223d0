import { NetworkError } from '@/domain/api/api-error';

export const REQUEST_TIMEOUT_MS = 10_000;

/** Rejects with `NetworkError` when `signal` aborts. Racing it bounds a request that takes no abort signal. */
export function rejectOnAbort(signal: AbortSignal, message: string): Promise<never> {
  return new Promise((_resolve, reject) => signal.addEventListener('abort', () => reject(new NetworkError(message))));
}
