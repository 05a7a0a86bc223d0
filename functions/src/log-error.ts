import * as logger from 'firebase-functions/logger';

import { describeError } from '@/domain/common/describe-error';

/** `summary` is logged as it is, so it must hold no value from a request. */
export function logError(summary: string, error: unknown): void {
  const { stackFrames, ...description } = describeError(error);
  // `logger.error` prints every property of an Error argument, and without one it records this function's stack.
  logger.write({
    severity: 'ERROR',
    message: [`${description.name}: ${summary}`, ...stackFrames].join('\n'),
    error: description,
  });
}
