import { z } from 'zod';

import { rawRecordSchema } from './record-envelope';
import type { Endpoint } from '../api/endpoint';
import { timestampSchema } from '../common/primitives';

export const MAX_SYNC_RECORD_COUNT = 200;

export type RecordResult =
  /** Merged with the stored record, whichever of the two won. */
  | { status: 'merged' }
  /** A write is dated after the server time. The device corrects it and sends the record again. */
  | { status: 'future_timestamp' }
  /** The device keeps the record pending. A limit is a `code`, because release 1.0 fails on any other `status`. */
  | { status: 'invalid'; code?: 'limit_exceeded'; message: string };

const syncResponseSchema = z.object({
  /** One `RecordResult` per record of the request, in the same order. A status that is unknown counts as `invalid`. */
  results: z.array(z.object({ status: z.string(), code: z.string().optional(), message: z.string().optional() })),
  /** The records changed after the request's cursor, and the stored version of every record that was merged. */
  changes: z.array(rawRecordSchema),
  cursor: z.int(),
  hasMore: z.boolean(),
  serverTime: timestampSchema,
});
export type SyncResponse = z.infer<typeof syncResponseSchema>;

export const syncEndpoint = {
  method: 'post',
  path: '/v1/sync',
  access: 'member',
  summary: 'Merge pending records and return the changes after a cursor',
  request: z.object({
    body: z.strictObject({
      cursor: z.int().nonnegative(),
      // The handler validates each record separately, so that an invalid one does not block the others.
      records: z.array(z.unknown()).max(MAX_SYNC_RECORD_COUNT),
    }),
  }),
  response: syncResponseSchema,
} satisfies Endpoint;
