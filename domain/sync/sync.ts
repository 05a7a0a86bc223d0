import { z } from 'zod';

import { memberRecordSchema } from './records';
import type { Endpoint } from '../api/endpoint';
import { timestampSchema } from '../common/primitives';

export const MAX_SYNC_RECORD_COUNT = 200;

const recordResultSchema = z.discriminatedUnion('status', [
  /** Merged with the stored record, whichever of the two won. */
  z.object({ status: z.literal('merged') }),
  /** `updatedAt` is later than the server time. The device corrects it and sends the record again. */
  z.object({ status: z.literal('future_timestamp') }),
  z.object({ status: z.literal('invalid'), message: z.string() }),
]);
export type RecordResult = z.infer<typeof recordResultSchema>;

const syncResponseSchema = z.object({
  /** One result per record of the request, in the same order. */
  results: z.array(recordResultSchema),
  /** The records changed after the request's cursor, and the stored version of every record that was merged. */
  changes: z.array(memberRecordSchema),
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
