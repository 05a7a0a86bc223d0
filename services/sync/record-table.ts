import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { areJsonValuesEqual } from '@/domain/common/json';
import { mergeRecords } from '@/domain/sync/merge-records';
import { readRecord } from '@/domain/sync/read-record';
import type { RawRecord } from '@/domain/sync/record-envelope';
import {
  getRecordKey,
  isRecordVisible,
  type MemberRecord,
  RECORD_KINDS,
  type RecordKind,
  type RecordOfKind,
} from '@/domain/sync/records';

import { type RecordRow, RecordShards } from './record-shards';
import type { ReadonlyStore } from '../storage/readonly-store';
import type { StorageNamespace } from '../storage/storage-namespace';

const SYNC_STATE_NAME = 'syncState';
/** Release 1.0 kept only the kinds and fields that it knew, so its cursor is not continued. */
const FIRST_RELEASE_CURSOR_NAME = 'syncCursor';

const syncStateSchema = z.object({
  cursor: z.int(),
  /** True once the device has received the last page of changes. */
  isFirstSyncDone: z.boolean(),
});
export type SyncState = z.infer<typeof syncStateSchema>;

/** Records by ID, for which `isRecordVisible` is true. A map is replaced whenever its kind changes. */
export type RecordsByKind = { readonly [Kind in RecordKind]: ReadonlyMap<string, RecordOfKind<Kind>> };

function createEmptyMaps(): RecordsByKind {
  return Object.fromEntries(RECORD_KINDS.map((kind) => [kind, new Map()])) as Record<RecordKind, Map<string, never>>;
}

/** One member's records and sync state. Rows hold records whole; `store` holds what this release can read of them. */
export class RecordTable {
  private readonly state = createStore(createEmptyMaps);
  readonly store: ReadonlyStore<RecordsByKind> = this.state;

  private syncState: SyncState = { cursor: 0, isFirstSyncDone: false };
  private readonly shards: RecordShards;
  private readonly pendingRecordByKey = new Map<string, RawRecord>();

  constructor(private readonly storage: StorageNamespace) {
    this.shards = new RecordShards(storage);
  }

  async loadRows(): Promise<void> {
    const { rows, hasLostRows } = await this.shards.loadRows();
    this.syncState = (await this.storage.readValue(SYNC_STATE_NAME, syncStateSchema)) ?? {
      cursor: 0,
      isFirstSyncDone: (await this.storage.readValue(FIRST_RELEASE_CURSOR_NAME, z.int())) !== undefined,
    };

    for (const row of rows) this.indexPendingRow(row);
    const corruptRows = this.showRows(rows).filter((row) => !row.isUnknown);
    if (!hasLostRows && corruptRows.length === 0) return;

    // A `cursor` of 0 fetches the corrupt records again. It is stored before any corrupt shard is rewritten.
    this.syncState = { ...this.syncState, cursor: 0 };
    if (await this.storage.writeValues({ [SYNC_STATE_NAME]: this.syncState })) await this.saveRows(corruptRows);
  }

  getRow(identity: Pick<RawRecord, 'kind' | 'id'>): RecordRow | undefined {
    return this.shards.getRow(getRecordKey(identity));
  }

  getPendingRecords(): RawRecord[] {
    return [...this.pendingRecordByKey.values()];
  }

  getSyncState(): SyncState {
    return this.syncState;
  }

  /** Shows the rows at once and resolves when the write to storage has ended. */
  async saveRows(rows: readonly RecordRow[]): Promise<void> {
    const changedRows = rows.filter(({ record }) => this.getRow(record)?.record !== record);
    for (const row of rows) {
      this.shards.setRow({ ...row, isUnknown: readRecord(row.record) ? undefined : true });
      this.indexPendingRow(row);
    }
    this.showRows(changedRows);
    await this.shards.writeDirtyShards();
  }

  /** Merges records from outside the table as pending, with their own versions. Resolves to whether they are stored. */
  async importRecords(records: readonly RawRecord[]): Promise<boolean> {
    for (const record of records) {
      await this.saveRows([{ record: mergeRecords(this.getRow(record)?.record, record), isPending: true }]);
    }
    return this.shards.writeDirtyShards();
  }

  /** Deletes the stored rows of `kinds`. The table is not used afterwards. */
  deleteRowsOfKinds(kinds: readonly RecordKind[]): Promise<void> {
    return this.shards.deleteShards(kinds);
  }

  /** The stored cursor never passes records that failed to be stored. */
  async saveSyncState(syncState: SyncState): Promise<void> {
    if (areJsonValuesEqual(syncState, this.syncState)) return;
    this.syncState = syncState;
    if (await this.shards.writeDirtyShards()) await this.storage.writeValues({ [SYNC_STATE_NAME]: syncState });
  }

  private indexPendingRow({ record, isPending }: RecordRow): void {
    if (isPending) this.pendingRecordByKey.set(getRecordKey(record), record);
    else this.pendingRecordByKey.delete(getRecordKey(record));
  }

  /** Updates `store`, and returns the rows that it could not read. */
  private showRows(rows: readonly RecordRow[]): RecordRow[] {
    const changedMaps: Partial<Record<RecordKind, Map<string, MemberRecord>>> = {};
    const unreadableRows: RecordRow[] = [];
    for (const row of rows) {
      const record = readRecord(row.record);
      if (!record) unreadableRows.push(row);
      const kind = RECORD_KINDS.find((knownKind) => knownKind === row.record.kind);
      if (!kind) continue;

      const recordById = (changedMaps[kind] ??= new Map<string, MemberRecord>(this.store.getState()[kind]));
      if (record && isRecordVisible(record)) recordById.set(record.id, record);
      else recordById.delete(row.record.id);
    }
    if (Object.keys(changedMaps).length > 0) this.state.setState(changedMaps as Partial<RecordsByKind>);
    return unreadableRows;
  }
}
