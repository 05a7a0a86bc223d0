import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { RawRecord } from '@/domain/sync/record-envelope';
import {
  getRecordKey,
  isTombstone,
  type MemberRecord,
  memberRecordSchema,
  RECORD_KINDS,
  type RecordKind,
  type RecordOfKind,
} from '@/domain/sync/records';

import type { ReadonlyStore } from '../storage/readonly-store';
import type { StorageNamespace } from '../storage/storage-namespace';

const SHARD_PREFIX = 'records/';
const CURSOR_NAME = 'syncCursor';
const WEEK_MS = 7 * 24 * 60 * 60 * 1000;
const FIRST_MONDAY_MS = Date.parse('1970-01-05');

const recordRowSchema = z.object({
  record: memberRecordSchema,
  /** True until the server has acknowledged this version. */
  isPending: z.boolean(),
  /** The server clock offset with which a pending record was dated. */
  clockOffsetMs: z.int().optional(),
});
export type RecordRow = z.infer<typeof recordRowSchema>;

/** The records that screens show, by ID, without tombstones. A map is replaced whenever its kind changes. */
export type RecordsByKind = { readonly [Kind in RecordKind]: ReadonlyMap<string, RecordOfKind<Kind>> };

function createEmptyMaps(): RecordsByKind {
  return Object.fromEntries(RECORD_KINDS.map((kind) => [kind, new Map()])) as Record<RecordKind, Map<string, never>>;
}

/** Shards keep both the number of storage keys and the size of one write small, however long the history is. */
function getShardName(record: MemberRecord): string {
  switch (record.kind) {
    case 'session':
      return `session:week-${Math.floor((Date.parse(record.localDate) - FIRST_MONDAY_MS) / WEEK_MS)}`;
    case 'highlight':
    case 'bookmark':
      return `${record.kind}:${record.id.slice(-2)}`;
    default:
      return getRecordKey(record);
  }
}

/** One member's records and sync cursor, in memory and in storage. */
export class RecordTable {
  private readonly state = createStore(createEmptyMaps);
  readonly store: ReadonlyStore<RecordsByKind> = this.state;

  private cursor = 0;
  private readonly rowByKey = new Map<string, RecordRow>();
  private readonly keysByShardName = new Map<string, Set<string>>();
  private readonly dirtyShardNames = new Set<string>();

  constructor(private readonly storage: StorageNamespace) {}

  async loadRows(): Promise<void> {
    const rowsByShardName = await this.storage.readValues(SHARD_PREFIX, z.array(recordRowSchema));
    this.cursor = (await this.storage.readValue(CURSOR_NAME, z.int())) ?? 0;
    this.indexRows([...rowsByShardName.values()].flatMap((rows) => rows ?? []));

    // Syncing from the beginning restores the records of a corrupt shard.
    for (const [shardName, rows] of rowsByShardName) {
      if (rows) continue;
      await this.saveCursor(0);
      await this.storage.deleteValue(SHARD_PREFIX + shardName);
    }
  }

  getRow(identity: Pick<RawRecord, 'kind' | 'id'>): RecordRow | undefined {
    return this.rowByKey.get(getRecordKey(identity));
  }

  getPendingRecords(): MemberRecord[] {
    return [...this.rowByKey.values()].filter((row) => row.isPending).map((row) => row.record);
  }

  getCursor(): number {
    return this.cursor;
  }

  /** Shows the rows at once and resolves when the write to storage has ended. */
  async saveRows(rows: readonly RecordRow[]): Promise<void> {
    for (const { record } of rows) this.dirtyShardNames.add(getShardName(record));
    this.indexRows(rows);
    await this.writeDirtyShards();
  }

  /** The stored cursor never passes records that failed to be stored. */
  async saveCursor(cursor: number): Promise<void> {
    if (cursor === this.cursor) return;
    this.cursor = cursor;
    if (await this.writeDirtyShards()) await this.storage.writeValues({ [CURSOR_NAME]: cursor });
  }

  private indexRows(rows: readonly RecordRow[]): void {
    const changedMaps: Partial<Record<RecordKind, Map<string, MemberRecord>>> = {};
    for (const row of rows) {
      const { record } = row;
      const key = getRecordKey(record);
      const shardName = getShardName(record);
      const isChanged = this.rowByKey.get(key)?.record !== record;
      this.rowByKey.set(key, row);
      this.keysByShardName.set(shardName, (this.keysByShardName.get(shardName) ?? new Set<string>()).add(key));
      if (!isChanged) continue;

      const recordById = (changedMaps[record.kind] ??= new Map<string, MemberRecord>(
        this.store.getState()[record.kind],
      ));
      if (isTombstone(record)) recordById.delete(record.id);
      else recordById.set(record.id, record);
    }
    if (Object.keys(changedMaps).length > 0) this.state.setState(changedMaps as Partial<RecordsByKind>);
  }

  /** A shard whose write fails stays dirty, so the next write retries it. */
  private async writeDirtyShards(): Promise<boolean> {
    const shardNames = [...this.dirtyShardNames];
    if (shardNames.length === 0) return true;
    this.dirtyShardNames.clear();

    const entries = shardNames.map((shardName) => {
      const keys = [...(this.keysByShardName.get(shardName) ?? [])];
      return [SHARD_PREFIX + shardName, keys.map((key) => this.rowByKey.get(key))];
    });
    const isWritten = await this.storage.writeValues(Object.fromEntries(entries));
    if (!isWritten) for (const shardName of shardNames) this.dirtyShardNames.add(shardName);
    return isWritten;
  }
}
