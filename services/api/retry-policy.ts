import { ApiError, NetworkError } from '@/domain/api/api-error';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 30_000;
/** Request Timeout and Too Many Requests. */
const TRANSIENT_CLIENT_STATUSES = [408, 429];

/** True when the same request can succeed later without an action by the member. */
export function isTransientError(error: unknown): boolean {
  if (error instanceof NetworkError) return true;
  return error instanceof ApiError && (error.status >= 500 || TRANSIENT_CLIENT_STATUSES.includes(error.status));
}

/** Doubles with each consecutive failure. `failureCount` starts at 1. */
export function getRetryDelayMs(failureCount: number): number {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
}
