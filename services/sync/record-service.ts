import { writeElement, writeFields, writeRecord } from '@/domain/sync/edit-record';
import { getLastWriteTime } from '@/domain/sync/field-versions';
import { mergeRecords } from '@/domain/sync/merge-records';
import type { RawRecord, Version } from '@/domain/sync/record-envelope';
import {
  buildProgressId,
  type DeletableRecord,
  getFieldSchemas,
  type ItemType,
  type MemberRecord,
  NO_POSITION_TIME,
  type Progress,
  type RecordKind,
} from '@/domain/sync/records';
import { validateWrite } from '@/domain/sync/validate-write';

import type { RecordsByKind, RecordTable } from './record-table';
import type { ServerClock } from './server-clock';
import type { SyncService } from './sync-service';
import type { AnchorService } from '../anchors/anchor-service';
import type { ReadonlyStore } from '../storage/readonly-store';

type OmitFromEach<Union, Key extends PropertyKey> = Union extends unknown ? Omit<Union, Key> : never;

type RecordDraft = OmitFromEach<MemberRecord, 'updatedAt' | 'deviceId'>;
export type NewRecord = OmitFromEach<DeletableRecord, 'id' | 'updatedAt' | 'deviceId' | 'createdAt' | 'deletedAt'>;

export type ProgressUpdate = Pick<Progress, 'itemId' | 'itemType' | 'position' | 'percent'> &
  Partial<Pick<Progress, 'courseId' | 'completed' | 'contentVersion'>>;

type CompletionTarget = Pick<Progress, 'itemId' | 'itemType'> & { courseId?: string | null; startPosition?: string };

type SetFieldName<R> = { [Name in keyof R & string]: R[Name] extends string[] ? Name : never }[keyof R & string];

const NO_COMPLETION = { completed: false, completedAt: null };

/** Sets each known field of `kind` to undefined, so that a write which omits an optional field removes it. */
function buildBlankFields(kind: RecordKind): Record<string, undefined> {
  return Object.fromEntries(Object.keys(getFieldSchemas(kind) ?? {}).map((name) => [name, undefined]));
}

/** Completing a completed item keeps its `completedAt`. */
function writeCompletion(record: RawRecord, completed: boolean, version: Version): RawRecord {
  const completedAt = completed ? (record.completedAt ?? version.updatedAt) : null;
  return writeFields(record, { completed, completedAt }, version);
}

interface RecordServiceDependencies {
  anchors: AnchorService;
  table: RecordTable;
  sync: SyncService;
  serverClock: ServerClock;
  deviceId: string;
  createId(): string;
}

/** Reads and changes the member's records. A change shows at once, is stored as pending, and syncs by itself. */
export class RecordService {
  /** Each anchor is in the version of its title that the device opens, once `anchors` has moved it. */
  readonly store: ReadonlyStore<RecordsByKind>;

  constructor(private readonly dependencies: RecordServiceDependencies) {
    this.store = dependencies.anchors.recordStore;
  }

  /** Resolves when `store` shows the other devices' changes, or the requests for them have failed. */
  async pullRecords(): Promise<void> {
    await this.dependencies.sync.syncRecords();
    await this.dependencies.anchors.waitForMoves();
  }

  getProgress(itemType: ItemType, itemId: string): Progress | undefined {
    return this.store.getState().progress.get(buildProgressId(itemType, itemId));
  }

  isRemoteRecord(record: MemberRecord): boolean {
    return record.deviceId !== this.dependencies.deviceId;
  }

  /** Saves the position. `completed: true` also completes the item, and only `setCompleted` clears a completion. */
  saveProgress({ courseId = null, completed = false, ...location }: ProgressUpdate): void {
    const identity = { kind: 'progress', id: buildProgressId(location.itemType, location.itemId) };
    const { completed: _completed, completedAt: _completedAt, ...blankLocation } = buildBlankFields('progress');
    this.editRecord(identity, (record, version) => {
      const previous = record ?? { ...identity, ...version, ...NO_COMPLETION };
      const moved = writeRecord(previous, { ...blankLocation, ...identity, ...location, courseId }, version);
      return completed ? writeCompletion(moved, true, version) : moved;
    });
  }

  /**
   * Sets or clears the completion, and leaves the position and `updatedAt` alone. An item without progress is stored
   * at `startPosition`, dated `NO_POSITION_TIME`.
   */
  setCompleted(
    { itemId, itemType, courseId = null, startPosition = '0' }: CompletionTarget,
    isCompleted: boolean,
  ): void {
    if (!isCompleted && !this.getProgress(itemType, itemId)) return;
    const identity = { kind: 'progress', id: buildProgressId(itemType, itemId) };
    const start = { ...identity, itemId, itemType, courseId, position: startPosition, percent: 0, ...NO_COMPLETION };
    this.editRecord(identity, (record, version) =>
      writeCompletion(record ?? { ...start, ...version, updatedAt: NO_POSITION_TIME }, isCompleted, version),
    );
  }

  /** Adds a highlight, bookmark, saved title, follow or commitment, and returns its ID. */
  addRecord(fields: NewRecord): string {
    const id = this.createRecordId(fields);
    this.saveRecord({ ...fields, id, createdAt: this.dependencies.serverClock.getNowMs(), deletedAt: null });
    return id;
  }

  deleteRecord(target: DeletableRecord): void {
    this.editRecord(target, (record, version) =>
      writeFields(record ?? target, { deletedAt: version.updatedAt }, version),
    );
  }

  /** Undoes `deleteRecord`. A record whose deletion is final returns under a new ID. */
  restoreRecord(target: DeletableRecord): void {
    const id = this.createRecordId(target);
    this.editRecord(target, (record, version) => writeRecord(record ?? target, { id, deletedAt: null }, version));
  }

  /** Writes every field, over any edit from another device. Throws when `draft` breaks a limit of its schema. */
  saveRecord(draft: RecordDraft): void {
    this.editRecord(draft, (record, version) =>
      writeRecord(record ?? { ...draft, ...version }, { ...buildBlankFields(draft.kind), ...draft }, version),
    );
  }

  /**
   * Writes only the fields in `changes`, so that another device's edits of other fields survive. Fields that must
   * stay consistent, such as a CFI and its content version, belong in one call.
   */
  updateRecord<R extends MemberRecord>(target: R, changes: Partial<NoInfer<R>>): void {
    this.editRecord(target, (record, version) => writeFields(record ?? target, changes, version));
  }

  /** Adds an ID to the array in the field `name`, or removes it. Each ID merges separately. */
  updateSet<R extends MemberRecord>(target: R, name: SetFieldName<R>, element: string, isIncluded: boolean): void {
    this.editRecord(target, (record, version) =>
      writeElement(record ?? target, { name, element, isIncluded }, version),
    );
  }

  private editRecord(
    identity: Pick<RawRecord, 'kind' | 'id'>,
    applyEdit: (record: RawRecord | undefined, version: Version) => RawRecord,
  ): void {
    const { table, sync, serverClock, deviceId } = this.dependencies;
    const previous = table.getRow(identity)?.record;
    // `updatedAt` must exceed the last write time of `previous`, also within one millisecond.
    const updatedAt = Math.max(serverClock.getNowMs(), (previous ? getLastWriteTime(previous) : 0) + 1);
    const { data: edited, error } = validateWrite(previous, applyEdit(previous, { updatedAt, deviceId }));
    if (error) throw error;
    const record = mergeRecords(table.getRow(edited)?.record, edited);
    void table.saveRows([{ record, isPending: true, clockOffsetMs: serverClock.getOffsetMs() }]);

    const isFrequentWrite = record.updatedAt === updatedAt && (record.kind === 'progress' || record.kind === 'session');
    if (isFrequentWrite) sync.syncIfDue();
    else void sync.syncRecords();
  }

  private createRecordId(fields: NewRecord): string {
    if (fields.kind === 'savedTitle') return fields.titleId;
    if (fields.kind === 'follow') return fields.authorId;
    return this.dependencies.createId();
  }
}
