import { z } from 'zod';

const MAX_CAUSE_DEPTH = 3;
const STACK_FRAME_PATTERN = /^ {4}at .+:\d+:\d+\)?$/;

/** A constant such as `TypeError`, `ECONNRESET` or `auth/internal-error`. */
const identifierSchema = z.string().regex(/^[\w/-]{1,64}$/);

/** The properties that are read from a thrown value. One with an unexpected type or format is dropped. */
const errorSchema = z
  .object({
    name: identifierSchema.catch('Error'),
    code: z.union([identifierSchema, z.number()]).optional().catch(undefined),
    /** An HTTP status. */
    status: z.number().optional().catch(undefined),
    /** An SMTP reply code. */
    responseCode: z.number().optional().catch(undefined),
    message: z.string().catch(''),
    stack: z.string().catch(''),
    cause: z.unknown().optional(),
  })
  .catch({ name: 'NonError', message: '', stack: '' });

export interface ErrorDescription {
  name: string;
  code?: string | number;
  status?: number;
  responseCode?: number;
  stackFrames: string[];
  cause?: ErrorDescription;
}

/**
 * Returns what may be logged of `error` and of its causes. `error.message` and all other properties are omitted,
 * because libraries put recipients, request URLs and parsed input in them.
 */
export function describeError(error: unknown, causeDepth = 0): ErrorDescription {
  const { message, stack, cause, ...identifiers } = errorSchema.parse(error);
  // `stack` starts with `message`, whose own lines can have the format of a frame.
  const stackLines = stack.replace(message, '').split('\n');
  return {
    ...identifiers,
    stackFrames: stackLines.filter((line) => STACK_FRAME_PATTERN.test(line)),
    cause: cause !== undefined && causeDepth < MAX_CAUSE_DEPTH ? describeError(cause, causeDepth + 1) : undefined,
  };
}
