import { z } from 'zod';

import { type RawRecord, rawRecordSchema } from '@/domain/sync/record-envelope';
import { getRecordKey } from '@/domain/sync/records';

import type { StorageNamespace } from '../storage/storage-namespace';

const SHARD_PREFIX = 'records/';
const WEEK_MS = 7 * 24 * 60 * 60 * 1000;
const FIRST_MONDAY_MS = Date.parse('1970-01-05');

const recordRowSchema = z.object({
  record: rawRecordSchema,
  /** True until the server has acknowledged this version. */
  isPending: z.boolean().catch(true),
  /** The server clock offset with which a pending record was dated. */
  clockOffsetMs: z.int().optional().catch(undefined),
  /** True when the app could not read `record` as it arrived. Any other unreadable record is corrupt. */
  isUnknown: z.boolean().optional().catch(undefined),
});
export type RecordRow = z.infer<typeof recordRowSchema>;

/** A corrupt row is null, and does not affect the rest of its shard. Compiled, because a launch parses every row. */
const shardSchema = z.compile(z.array(recordRowSchema.nullable().catch(null)));

/** Shards keep both the number of storage keys and the size of one write small, however long the history is. */
function selectShardName(record: RawRecord): string {
  switch (record.kind) {
    case 'session':
      return `session:week-${Math.floor((Date.parse(String(record.localDate)) - FIRST_MONDAY_MS) / WEEK_MS)}`;
    case 'commitment':
    case 'highlight':
    case 'bookmark':
    case 'review':
      return `${record.kind}:${record.id.slice(-2)}`;
    default:
      return getRecordKey(record);
  }
}

/** Holds rows by record key and stores them, several to a value. */
export class RecordShards {
  private readonly rowsByShardName = new Map<string, Map<string, RecordRow>>();
  /** A row stays in the shard that it was read from, which an earlier release may have selected by another rule. */
  private readonly shardNameByKey = new Map<string, string>();
  private readonly dirtyShardNames = new Set<string>();

  constructor(private readonly storage: StorageNamespace) {}

  /** A shard that has lost rows is written again, without them, by the next `writeDirtyShards`. */
  async loadRows(): Promise<{ rows: RecordRow[]; hasLostRows: boolean }> {
    for (const [shardName, storedRows = [null]] of await this.storage.readValues(SHARD_PREFIX, shardSchema)) {
      for (const row of storedRows) {
        if (row) this.indexRow(row, shardName);
        else this.dirtyShardNames.add(shardName);
      }
    }
    const rows = [...this.rowsByShardName.values()].flatMap((rowByKey) => [...rowByKey.values()]);
    return { rows, hasLostRows: this.dirtyShardNames.size > 0 };
  }

  getRow(key: string): RecordRow | undefined {
    const shardName = this.shardNameByKey.get(key);
    return shardName === undefined ? undefined : this.rowsByShardName.get(shardName)?.get(key);
  }

  setRow(row: RecordRow): void {
    const shardName = this.shardNameByKey.get(getRecordKey(row.record)) ?? selectShardName(row.record);
    this.indexRow(row, shardName);
    this.dirtyShardNames.add(shardName);
  }

  /** Resolves to whether every shard is stored. A shard whose write fails stays dirty, so the next write retries it. */
  async writeDirtyShards(): Promise<boolean> {
    const shardNames = [...this.dirtyShardNames];
    if (shardNames.length === 0) return true;
    this.dirtyShardNames.clear();

    const entries = shardNames.map((shardName) => [
      SHARD_PREFIX + shardName,
      [...(this.rowsByShardName.get(shardName)?.values() ?? [])],
    ]);
    const isWritten = await this.storage.writeValues(Object.fromEntries(entries));
    if (!isWritten) for (const shardName of shardNames) this.dirtyShardNames.add(shardName);
    return isWritten;
  }

  async deleteShards(kinds: readonly string[]): Promise<void> {
    const names = [...this.rowsByShardName.keys()].filter((name) => kinds.some((kind) => name.startsWith(`${kind}:`)));
    await Promise.all(names.map((name) => this.storage.deleteValue(SHARD_PREFIX + name)));
  }

  private indexRow(row: RecordRow, shardName: string): void {
    const key = getRecordKey(row.record);
    const rowByKey = this.rowsByShardName.get(shardName) ?? new Map<string, RecordRow>();
    this.rowsByShardName.set(shardName, rowByKey.set(key, row));
    this.shardNameByKey.set(key, shardName);
  }
}
