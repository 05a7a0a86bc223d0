import type { Anchor } from '@/domain/anchors/anchor';
import { buildProgressId } from '@/domain/sync/records';

import { loadMoveCache, type MoveCache } from './move-cache';
import { MovedRecords, type PendingMove } from './moved-records';
import type { OpenVersions } from './open-versions';
import { getRecordAnchor, getTitleId } from './record-anchors';
import type { AccountService } from '../account/account-service';
import type { ApiClient } from '../api/api-client';
import { getRetryDelayMs, isTransientError } from '../api/retry-policy';
import { type DeviceStatusStore, subscribeToResume } from '../device/device-status';
import type { Logger } from '../logging/logger';
import type { ReadonlyStore } from '../storage/readonly-store';
import type { StorageNamespace } from '../storage/storage-namespace';
import type { RecordsByKind, RecordTable } from '../sync/record-table';

interface AnchorDependencies {
  account: AccountService;
  api: ApiClient;
  deviceStatus: DeviceStatusStore;
  logger: Logger;
  openVersions: OpenVersions;
  storage: StorageNamespace;
  table: RecordTable;
}

/** One request holds one format of one title, because the server refuses a format that the plan lacks. */
function getGroupKey({ title, anchor }: PendingMove): string {
  return [title.id, title.contentVersion, anchor.format].join(' ');
}

/** Moves the member's records into the version of each title that the device opens, in the background. */
export class AnchorService {
  /** The member's records, moved as far as `moves` knows how. */
  readonly recordStore: ReadonlyStore<RecordsByKind>;

  private readonly movedRecords: MovedRecords;
  private readonly failedGroupKeys = new Set<string>();
  private failureCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private activeRun: Promise<void> | null = null;
  private isStarted = false;

  constructor(
    private readonly dependencies: AnchorDependencies,
    readonly moves: MoveCache,
  ) {
    const { openVersions, table } = dependencies;
    this.movedRecords = new MovedRecords({ moves, openVersions, storedRecords: table.store });
    this.recordStore = this.movedRecords.store;
  }

  /** Returns the function that stops it. */
  startMoving(): () => void {
    const { account, deviceStatus } = this.dependencies;
    this.isStarted = true;
    const stopFunctions = [
      this.movedRecords.startUpdating(() => this.startRun()),
      subscribeToResume(deviceStatus, () => this.retryFailedGroups()),
      account.store.subscribe(() => this.retryFailedGroups()),
    ];
    return () => {
      this.isStarted = false;
      this.moves.stopStoring();
      clearTimeout(this.retryTimer);
      for (const stop of stopFunctions) stop();
    };
  }

  /** Resolves when every record has been moved or has failed to be. */
  async waitForMoves(): Promise<void> {
    await this.activeRun;
  }

  /** Returns the anchor of the stored position, as it was written. */
  findProgressAnchor(titleId: string, format: Anchor['format']): Anchor | null {
    const progress = this.dependencies.table.store.getState().progress.get(buildProgressId(format, titleId));
    return progress ? getRecordAnchor(progress) : null;
  }

  /** Returns the anchor of the bookmark or highlight at `position`, whose percent or text can identify its version. */
  findRecordAnchor(titleId: string, { position, contentVersion }: Anchor): Anchor | undefined {
    const { bookmark, highlight } = this.dependencies.table.store.getState();
    const records = [...bookmark.values(), ...highlight.values()];
    return records
      .filter((record) => getTitleId(record) === titleId && record.contentVersion === contentVersion)
      .flatMap((record) => getRecordAnchor(record) ?? [])
      .find((anchor) => anchor.position === position);
  }

  private retryFailedGroups(): void {
    this.failedGroupKeys.clear();
    this.startRun();
  }

  private findNextMove(): PendingMove | undefined {
    if (!this.isStarted || !this.dependencies.deviceStatus.getState().isOnline) return undefined;
    return this.movedRecords.listPendingMoves().find((move) => !this.failedGroupKeys.has(getGroupKey(move)));
  }

  private startRun(): void {
    if (!this.activeRun && this.findNextMove()) this.activeRun = this.runUntilIdle();
  }

  private async runUntilIdle(): Promise<void> {
    for (let move = this.findNextMove(); move; move = this.findNextMove()) await this.moveGroup(move);
    this.activeRun = null;
  }

  private async moveGroup(firstMove: PendingMove): Promise<void> {
    const groupKey = getGroupKey(firstMove);
    const group = this.movedRecords.listPendingMoves().filter((move) => getGroupKey(move) === groupKey);
    const anchors = group.map(({ anchor }) => anchor);
    try {
      await this.moves.fetchMoves(firstMove.title, anchors);
      this.failureCount = 0;
    } catch (error) {
      this.dependencies.logger.logBackgroundError('moving anchors', error);
      this.failedGroupKeys.add(groupKey);
      if (isTransientError(error)) this.scheduleRetry();
    }
  }

  private scheduleRetry(): void {
    clearTimeout(this.retryTimer);
    this.failureCount += 1;
    if (this.isStarted) {
      this.retryTimer = setTimeout(() => this.retryFailedGroups(), getRetryDelayMs(this.failureCount));
    }
  }
}

export async function loadAnchorService(dependencies: AnchorDependencies): Promise<AnchorService> {
  return new AnchorService(dependencies, await loadMoveCache(dependencies));
}
