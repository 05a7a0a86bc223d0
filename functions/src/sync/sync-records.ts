import { getRecordKey } from '@/domain/sync/records';
import type { SyncResponse } from '@/domain/sync/sync';

import { mergeBatch, type MergedBatch, parseCandidate } from './merge-batch';
import type { RecordRepository } from './record-repository';

const CHANGE_PAGE_SIZE = 500;

/** Merges `records` into the stored ones in one transaction. */
export function saveRecords(
  repository: RecordRepository,
  records: readonly unknown[],
  serverTime: number,
): Promise<MergedBatch> {
  const candidates = records.map(parseCandidate);
  const keys = candidates.flatMap(({ data: record }) => (record ? getRecordKey(record) : []));
  return repository.updateRecords(keys, (snapshot) => mergeBatch(snapshot, candidates, serverTime));
}

/** Saves `records` and returns the first page of changes after `cursor`. */
export async function syncRecords(
  repository: RecordRepository,
  { records, cursor }: { records: readonly unknown[]; cursor: number },
  serverTime: number,
  pageSize = CHANGE_PAGE_SIZE,
): Promise<SyncResponse> {
  const { results, mergedRecords, writes, previousRevision } = await saveRecords(repository, records, serverTime);

  // The device was up to date, so the only changes are its own and no query is needed.
  if (cursor === previousRevision) {
    return { results, changes: mergedRecords, cursor: cursor + writes.length, hasMore: false, serverTime };
  }

  // A cursor beyond the revision means that the database was restored from a backup.
  const startCursor = cursor > previousRevision ? 0 : cursor;
  const page = await repository.listChanges(startCursor, pageSize);
  const changes = [...mergedRecords, ...page.flatMap(({ record }) => record ?? [])];
  return {
    results,
    changes: [...new Map(changes.map((record) => [getRecordKey(record), record])).values()],
    cursor: page.at(-1)?.revision ?? startCursor,
    hasMore: page.length === pageSize,
    serverTime,
  };
}
