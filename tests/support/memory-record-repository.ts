import { readRecord } from '@/domain/sync/read-record';
import type { RawRecord } from '@/domain/sync/record-envelope';
import { getRecordKey, type MemberRecord, type RecordKind, type RecordOfKind } from '@/domain/sync/records';
import { mergeBatch, parseCandidate } from '@/functions/src/sync/merge-batch';
import { RECORD_LIMITS, type RecordUsage } from '@/functions/src/sync/record-limits';
import type { RecordRepository, RecordSnapshot, RecordWrite } from '@/functions/src/sync/record-repository';

/** Stands in for Firestore under the server's own merging and paging. */
export class MemoryRecordRepository implements RecordRepository {
  private readonly snapshot = {
    revision: 0,
    usage: { byteCount: 0, pathwayCount: 0 },
    limits: RECORD_LIMITS.verified,
    recordByKey: new Map<string, RawRecord>(),
  };
  private readonly revisionByKey = new Map<string, number>();

  async updateRecords<Update extends { writes: readonly RecordWrite[]; usage: RecordUsage }>(
    _keys: readonly string[],
    update: (snapshot: RecordSnapshot) => Update,
  ) {
    const result = update(this.snapshot);
    for (const { record, revision } of result.writes) this.writeRecord(record, revision);
    this.snapshot.usage = result.usage;
    return result;
  }

  async listChanges(cursor: number, limit: number) {
    return [...this.revisionByKey]
      .map(([key, revision]) => ({ record: this.snapshot.recordByKey.get(key), revision }))
      .filter(({ revision }) => revision > cursor)
      .sort((left, right) => left.revision - right.revision)
      .slice(0, limit);
  }

  /** Merges `records` as another device's request would, whatever their dates. */
  saveRecords(records: readonly MemberRecord[]) {
    const { results, writes } = mergeBatch(this.snapshot, records.map(parseCandidate), Infinity);
    const refusal = results.find(({ status }) => status !== 'merged');
    if (refusal) throw new Error(`a record was refused: ${JSON.stringify(refusal)}`);
    for (const { record, revision } of writes) this.writeRecord(record, revision);
  }

  /** Stores `record` without merging or validating it, as a later release of the server could. */
  writeRecord(record: RawRecord, revision = this.snapshot.revision + 1) {
    this.snapshot.recordByKey.set(getRecordKey(record), record);
    this.revisionByKey.set(getRecordKey(record), revision);
    this.snapshot.revision = revision;
  }

  setLimits(limits: RecordUsage) {
    this.snapshot.limits = limits;
  }

  getRawRecord(key: string) {
    return this.snapshot.recordByKey.get(key);
  }

  /** Includes tombstones. */
  getRecords<Kind extends RecordKind>(kind: Kind) {
    return [...this.snapshot.recordByKey.values()]
      .map(readRecord)
      .filter((record): record is RecordOfKind<Kind> => record?.kind === kind);
  }
}
