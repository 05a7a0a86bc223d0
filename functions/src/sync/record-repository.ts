import type { RawRecord } from '@/domain/sync/record-envelope';

/** The stored versions of some records, and the member's latest revision. */
export interface RecordSnapshot {
  revision: number;
  recordByKey: ReadonlyMap<string, RawRecord>;
}

export interface RecordWrite {
  record: RawRecord;
  revision: number;
}

export interface RecordChange {
  /** Undefined for a corrupt document. */
  record: RawRecord | undefined;
  revision: number;
}

/** One member's stored records, each with the revision at which it last changed. */
export interface RecordRepository {
  /** In one transaction, reads `keys` and stores the `writes` that `update` returns, which are in revision order. */
  updateRecords<Update extends { writes: readonly RecordWrite[] }>(
    keys: readonly string[],
    update: (snapshot: RecordSnapshot) => Update,
  ): Promise<Update>;
  /** Returns up to `limit` changes whose revision is above `cursor`, in revision order. */
  listChanges(cursor: number, limit: number): Promise<RecordChange[]>;
}
