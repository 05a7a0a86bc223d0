import { z } from 'zod';

export const apiErrorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  fieldPaths: z.array(z.string()).optional().describe('The refused fields of the body, such as "rules.2.itemId".'),
});

/**
 * A refused or failed API request: thrown by route handlers, sent as `{ code, message }`, and thrown again by clients.
 * `message` is for developers. Screens choose their text from `code`.
 */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly status: number;
  readonly code: string;
  readonly fieldPaths?: string[];

  constructor(status: number, code: string, message: string, fieldPaths?: string[]) {
    super(message);
    this.status = status;
    this.code = code;
    this.fieldPaths = fieldPaths;
  }
}

/** A request that received no response: the device is offline, the server is unreachable, or the timeout elapsed. */
export class NetworkError extends Error {
  override readonly name = 'NetworkError';
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

/** True when the requested item is gone or unlisted, so that no retry can succeed. */
export function isItemGoneError(error: unknown): boolean {
  return hasErrorCode(error, 'not_found') || hasErrorCode(error, 'item_unlisted');
}
