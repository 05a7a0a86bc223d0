import { areJsonValuesEqual } from '@/domain/common/json';
import { correctRecordTimes } from '@/domain/sync/edit-record';
import { mergeRecords } from '@/domain/sync/merge-records';
import type { RawRecord } from '@/domain/sync/record-envelope';
import { getRecordKey } from '@/domain/sync/records';
import type { SyncResponse } from '@/domain/sync/sync';

import type { RecordRow } from './record-shards';
import type { RecordTable } from './record-table';

/** Dates a refused record again, as if the current clock offset had been known when it was written. */
function correctTimestamp(row: RecordRow, clockOffsetMs: number, serverTime: number): RecordRow {
  const shiftMs = clockOffsetMs - (row.clockOffsetMs ?? 0);
  // A time up to `serverTime` may belong to a write that the server already holds.
  const correctTime = (time: number): number => (time > serverTime ? Math.min(time + shiftMs, serverTime) : time);
  return { record: correctRecordTimes(row.record, correctTime), isPending: true, clockOffsetMs };
}

/** Returns the rows that a sync response changes. */
export function reconcileRows(
  table: RecordTable,
  sentRecords: readonly RawRecord[],
  { results, changes, serverTime }: SyncResponse,
  clockOffsetMs: number,
): RecordRow[] {
  const changedRowByKey = new Map<string, RecordRow>();

  for (const [index, record] of sentRecords.entries()) {
    const row = table.getRow(record);
    // A record that was edited while the request was in flight stays pending.
    if (row?.record !== record) continue;

    const status = results[index]?.status;
    if (status === 'merged') changedRowByKey.set(getRecordKey(record), { record, isPending: false });
    if (status === 'future_timestamp') {
      changedRowByKey.set(getRecordKey(record), correctTimestamp(row, clockOffsetMs, serverTime));
    }
  }

  for (const change of changes) {
    const key = getRecordKey(change);
    const row = changedRowByKey.get(key) ?? table.getRow(change);
    if (row?.isPending) changedRowByKey.set(key, { ...row, record: mergeRecords(change, row.record) });
    else if (!areJsonValuesEqual(row?.record, change)) changedRowByKey.set(key, { record: change, isPending: false });
  }

  return [...changedRowByKey.values()];
}
