import { areJsonValuesEqual } from '@/domain/common/json';
import { mergeRecords } from '@/domain/sync/merge-records';
import { getRecordKey, type MemberRecord, type RecordKind, type RecordOfKind } from '@/domain/sync/records';
import type { SyncResponse } from '@/domain/sync/sync';
import { validateRecords } from '@/functions/src/sync/validate-records';

/** One member's records on the fake server. tests/api/sync.test.ts checks the same behaviour on Firestore. */
export class FakeSyncStore {
  private readonly rowByKey = new Map<string, { record: MemberRecord; revision: number }>();
  private revision = 0;

  saveRecords(records: readonly MemberRecord[]) {
    for (const record of records) {
      const stored = this.rowByKey.get(getRecordKey(record))?.record;
      const merged = mergeRecords(stored, record);
      if (areJsonValuesEqual(stored, merged)) continue;
      this.revision += 1;
      this.rowByKey.set(getRecordKey(record), { record: merged, revision: this.revision });
    }
  }

  /** Includes tombstones. */
  getRecords<Kind extends RecordKind>(kind: Kind) {
    return [...this.rowByKey.values()]
      .map((row) => row.record)
      .filter((record): record is RecordOfKind<Kind> => record.kind === kind);
  }

  handleSync({ records, cursor }: { records: unknown[]; cursor: number }, serverTime: number): SyncResponse {
    const { results, acceptedRecords } = validateRecords(records, serverTime);
    this.saveRecords(acceptedRecords);
    const mergedKeys = new Set(acceptedRecords.map(getRecordKey));
    const changes = [...this.rowByKey]
      .filter(([key, row]) => row.revision > cursor || mergedKeys.has(key))
      .map(([, row]) => row.record);
    return { results, changes, cursor: this.revision, hasMore: false, serverTime };
  }
}
