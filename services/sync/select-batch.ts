import { MAX_MEMBER_BODY_BYTES } from '@/domain/api/endpoint';

/** Well below the body limit, so that a batch also uploads within the timeout on a slow connection. */
const MAX_BATCH_BYTES = MAX_MEMBER_BODY_BYTES / 4;

/** Returns the longest prefix of `items` that fits in one request. */
export function selectBatch<Item>(items: readonly Item[], maxItemCount: number): Item[] {
  const encoder = new TextEncoder();
  const batch: Item[] = [];
  let batchBytes = 0;
  for (const item of items.slice(0, maxItemCount)) {
    batchBytes += encoder.encode(JSON.stringify(item)).length;
    if (batchBytes > MAX_BATCH_BYTES) break;
    batch.push(item);
  }
  return batch;
}
