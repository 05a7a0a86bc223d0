import type { RawRecord } from '@/domain/sync/record-envelope';

import type { RecordUsage } from './record-limits';

/** The stored versions of some records, and the member's latest revision, usage and limits. */
export interface RecordSnapshot {
  revision: number;
  usage: RecordUsage;
  limits: RecordUsage;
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
  /** In one transaction, reads `keys` and stores the `writes`, which are in revision order, and the `usage` that `update` returns. */
  updateRecords<Update extends { writes: readonly RecordWrite[]; usage: RecordUsage }>(
    keys: readonly string[],
    update: (snapshot: RecordSnapshot) => Update,
  ): Promise<Update>;
  /** Returns up to `limit` changes whose revision is above `cursor`, in revision order. */
  listChanges(cursor: number, limit: number): Promise<RecordChange[]>;
}
