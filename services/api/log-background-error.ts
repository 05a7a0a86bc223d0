import { NetworkError } from '@/domain/api-error';

/** For work that retries by itself and shows no error. Being offline is normal and is not logged. */
export function logBackgroundError(operationName: string, error: unknown): void {
  if (!(error instanceof NetworkError)) console.warn(`${operationName} failed`, error);
}
