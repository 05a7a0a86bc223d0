import { ApiError, NetworkError } from '@/domain/api/api-error';

/** For work that retries by itself and shows no error. Being offline or signed out is not logged. */
export function logBackgroundError(operationName: string, error: unknown): void {
  const isExpected = error instanceof NetworkError || (error instanceof ApiError && error.status === 401);
  if (!isExpected) console.warn(`${operationName} failed`, error);
}
