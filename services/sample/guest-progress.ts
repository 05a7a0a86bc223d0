import { createStore } from 'zustand/vanilla';

import { writeRecord } from '@/domain/sync/edit-record';
import type { RawRecord } from '@/domain/sync/record-envelope';
import { getCatalogItemId, NO_POSITION_TIME, type Progress } from '@/domain/sync/records';

import { deleteLastSource } from '../playback/last-source';
import type { ReadonlyStore } from '../storage/readonly-store';
import type { StorageNamespace } from '../storage/storage-namespace';
import { RecordTable } from '../sync/record-table';
import type { SyncService } from '../sync/sync-service';

interface GuestProgressDependencies {
  guestStorage: StorageNamespace;
  sync: SyncService;
  table: RecordTable;
}

/** Moves the positions, the learning time and the completed steps of a guest's samples into the account that signs in. */
export class GuestProgress {
  private readonly state = createStore(() => ({ isAdopting: false }));
  /** While `isAdopting`, an adopted position can still change. */
  readonly store: ReadonlyStore<{ isAdopting: boolean }> = this.state;

  constructor(private readonly dependencies: GuestProgressDependencies) {}

  /** Resolves once the records have left the guest's storage, and waits for no request. */
  async adoptRecords(): Promise<void> {
    const { guestStorage, table } = this.dependencies;
    const guestTable = new RecordTable(guestStorage);
    await Promise.all([guestTable.loadRows(), deleteLastSource(guestStorage)]);
    const positions = [...guestTable.store.getState().progress.values()];
    const sessions = [...guestTable.store.getState().session.values()];
    const stepCompletions = [...guestTable.store.getState().stepCompletion.values()];
    if (positions.length + sessions.length + stepCompletions.length === 0) return;

    const isStored = await table.importRecords([
      ...sessions,
      ...stepCompletions,
      ...positions.map((record) => this.backdateRecord(record)),
    ]);
    if (isStored) await guestTable.deleteRowsOfKinds(['progress', 'session', 'stepCompletion']);
    void this.restoreDates(positions);
  }

  /**
   * Backdates `record`, so that it loses a merge with a further position or with one that this device has not received.
   */
  private backdateRecord(record: Progress): RawRecord {
    const stored = this.dependencies.table.store.getState().progress.get(record.id);
    const replacedTime = stored && !this.hasFurtherPosition(record) ? stored.updatedAt : NO_POSITION_TIME;
    return writeRecord(record, {}, { updatedAt: replacedTime + 1, deviceId: record.deviceId });
  }

  /** A row that is still pending after the sync has not been merged with the server's, so it stays backdated. */
  private async restoreDates(positions: readonly Progress[]): Promise<void> {
    const { sync, table } = this.dependencies;
    this.state.setState({ isAdopting: true });
    await sync.syncRecords();
    await table.importRecords(
      positions.filter((record) => !table.getRow(record)?.isPending && !this.hasFurtherPosition(record)),
    );
    this.state.setState({ isAdopting: false });
    await sync.flushPendingRecords();
  }

  /** A sample is the start of its item, so progress with another `itemId` is that of a later lesson. */
  private hasFurtherPosition(record: Progress): boolean {
    return [...this.dependencies.table.store.getState().progress.values()]
      .filter((other) => getCatalogItemId(other) === getCatalogItemId(record))
      .some((other) => other.itemId !== record.itemId || other.percent > record.percent);
  }
}
