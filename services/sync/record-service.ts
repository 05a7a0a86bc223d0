import { mergeRecords } from '@/domain/sync/merge-records';
import {
  buildProgressId,
  type DeletableRecord,
  type ItemType,
  type MemberRecord,
  memberRecordSchema,
  type Progress,
} from '@/domain/sync/records';

import type { RecordsByKind, RecordTable } from './record-table';
import type { ServerClock } from './server-clock';
import type { SyncService } from './sync-service';
import type { ReadonlyStore } from '../storage/readonly-store';

type OmitFromEach<Union, Key extends PropertyKey> = Union extends unknown ? Omit<Union, Key> : never;

type RecordDraft = OmitFromEach<MemberRecord, 'updatedAt' | 'deviceId'>;
export type NewRecord = OmitFromEach<DeletableRecord, 'id' | 'updatedAt' | 'deviceId' | 'createdAt' | 'deletedAt'>;

export type ProgressUpdate = Pick<Progress, 'itemId' | 'itemType' | 'position' | 'percent'> &
  Partial<Pick<Progress, 'courseId' | 'completed'>>;

interface RecordServiceDependencies {
  table: RecordTable;
  sync: SyncService;
  serverClock: ServerClock;
  deviceId: string;
  createId(): string;
}

/** Reads and changes the member's records. A change shows at once, is stored as pending, and syncs by itself. */
export class RecordService {
  readonly store: ReadonlyStore<RecordsByKind>;

  constructor(private readonly dependencies: RecordServiceDependencies) {
    this.store = dependencies.table.store;
  }

  getProgress(itemType: ItemType, itemId: string): Progress | undefined {
    return this.store.getState().progress.get(buildProgressId(itemType, itemId));
  }

  isRemoteRecord(record: MemberRecord): boolean {
    return record.deviceId !== this.dependencies.deviceId;
  }

  /** Once an item is completed it stays completed, whatever later updates say. */
  saveProgress({ courseId = null, completed = false, ...location }: ProgressUpdate): void {
    const id = buildProgressId(location.itemType, location.itemId);
    const completedAt = completed ? this.dependencies.serverClock.getNowMs() : null;
    this.saveRecord({ ...location, kind: 'progress', id, courseId, completed, completedAt });
  }

  /** Adds a highlight, bookmark, saved title or follow, and returns its ID. */
  addRecord(fields: NewRecord): string {
    const id = this.createRecordId(fields);
    this.saveRecord({ ...fields, id, createdAt: this.dependencies.serverClock.getNowMs(), deletedAt: null });
    return id;
  }

  deleteRecord(record: DeletableRecord): void {
    this.saveRecord({ ...record, deletedAt: this.dependencies.serverClock.getNowMs() });
  }

  /** Undoes `deleteRecord`. A highlight or bookmark returns under a new ID, because its deletion is final. */
  restoreRecord(record: DeletableRecord): void {
    this.saveRecord({ ...record, id: this.createRecordId(record), deletedAt: null });
  }

  /** Throws when `draft` breaks a limit of `memberRecordSchema`. */
  saveRecord(draft: RecordDraft): void {
    const { table, sync, serverClock, deviceId } = this.dependencies;
    const previous = table.getRow(draft)?.record;
    // An edit must win over the version that it was made from, also within one millisecond.
    const updatedAt = Math.max(serverClock.getNowMs(), (previous?.updatedAt ?? 0) + 1);
    const record = mergeRecords(previous, memberRecordSchema.parse({ ...draft, updatedAt, deviceId }));
    void table.saveRows([{ record, isPending: true, clockOffsetMs: serverClock.getOffsetMs() }]);

    const isFrequentKind = record.kind === 'progress' || record.kind === 'session';
    if (isFrequentKind) sync.syncIfDue();
    else void sync.syncRecords();
  }

  private createRecordId(fields: NewRecord): string {
    if (fields.kind === 'savedTitle') return fields.titleId;
    if (fields.kind === 'follow') return fields.authorId;
    return this.dependencies.createId();
  }
}
