import { MAX_MEMBER_BODY_BYTES } from '@/domain/api/endpoint';
import type { RawRecord } from '@/domain/sync/record-envelope';
import { MAX_SYNC_RECORD_COUNT } from '@/domain/sync/sync';

/** Well below the body limit, so that a batch also uploads within the timeout on a slow connection. */
const MAX_BATCH_BYTES = MAX_MEMBER_BODY_BYTES / 4;

/** Returns the longest prefix of `records` that fits in one sync request. */
export function selectBatch(records: readonly RawRecord[]): RawRecord[] {
  const encoder = new TextEncoder();
  const batch: RawRecord[] = [];
  let batchBytes = 0;
  for (const record of records.slice(0, MAX_SYNC_RECORD_COUNT)) {
    batchBytes += encoder.encode(JSON.stringify(record)).length;
    if (batchBytes > MAX_BATCH_BYTES) break;
    batch.push(record);
  }
  return batch;
}
