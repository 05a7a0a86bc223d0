import { ApiError, NetworkError } from '@/domain/api/api-error';
import { describeError, type ErrorDescription } from '@/domain/common/describe-error';

export interface LogEntry {
  level: 'warn' | 'error';
  summary: string;
  error?: ErrorDescription;
}

/** A `summary` is logged as it is, so it must hold no token, email address or member's text. */
export class Logger {
  constructor(private readonly writeEntry: (entry: LogEntry) => void) {}

  logWarning(summary: string, error?: unknown): void {
    this.writeEntry({ level: 'warn', summary, error: error === undefined ? undefined : describeError(error) });
  }

  logError(summary: string, error: unknown): void {
    this.writeEntry({ level: 'error', summary, error: describeError(error) });
  }

  /** For work that retries by itself and shows no error. `NetworkError` and status 401 are not logged. */
  logBackgroundError(operationName: string, error: unknown): void {
    const isExpected = error instanceof NetworkError || (error instanceof ApiError && error.status === 401);
    if (!isExpected) this.logWarning(`${operationName} failed`, error);
  }
}
