import { createStore } from 'zustand/vanilla';

import type { Clock } from '@/domain/common/clock';
import type { RawRecord } from '@/domain/sync/record-envelope';
import { getRecordKey } from '@/domain/sync/records';
import { MAX_SYNC_RECORD_COUNT, syncEndpoint } from '@/domain/sync/sync';

import { reconcileRows } from './reconcile-rows';
import type { RecordTable } from './record-table';
import { selectBatch } from './select-batch';
import type { ServerClock } from './server-clock';
import type { ApiClient } from '../api/api-client';
import { getRetryDelayMs } from '../api/retry-policy';
import { type DeviceStatusStore, subscribeToBackground, subscribeToResume } from '../device/device-status';
import type { Logger } from '../logging/logger';
import type { ReadonlyStore } from '../storage/readonly-store';

const SYNC_INTERVAL_MS = 10_000;

interface SyncDependencies {
  api: ApiClient;
  table: RecordTable;
  clock: Clock;
  serverClock: ServerClock;
  deviceStatus: DeviceStatusStore;
  logger: Logger;
}

interface SyncStatus {
  /** `done` once this device has received all of the member's records, and for a guest. */
  firstSync: 'loading' | 'failed' | 'done';
  /** Null unless `firstSync` is `failed`. */
  error: Error | null;
  /** Whether the server has refused a record with `limit_exceeded`. */
  isLimitExceeded: boolean;
}

/** Sends pending records and receives other devices' changes, one request at a time. */
export class SyncService {
  private readonly state = createStore<SyncStatus>(() => ({ firstSync: 'done', error: null, isLimitExceeded: false }));
  readonly store: ReadonlyStore<SyncStatus> = this.state;

  private isStarted = false;
  private activeRun: Promise<void> | null = null;
  private isRunRequested = false;
  private lastSentAt = 0;
  /** Consecutive runs that failed. */
  private failureCount = 0;
  private firstSyncTimer?: ReturnType<typeof setTimeout>;
  /** Versions that the server refused as invalid. They stay on the device and are offered again at the next launch. */
  private rejectedRecords = new WeakSet<RawRecord>();

  constructor(private readonly dependencies: SyncDependencies) {}

  /** Syncs now, on reconnecting, and on leaving or entering the foreground. Returns the function that stops it. */
  startSyncing(): () => void {
    const { deviceStatus, table } = this.dependencies;
    const unsubscribeFromResume = subscribeToResume(deviceStatus, () => void this.syncRecords());
    const unsubscribeFromBackground = subscribeToBackground(deviceStatus, () => void this.flushPendingRecords());
    // Only a retry for the foreground. During background playback each save calls `syncIfDue`.
    const retryTimer = setInterval(() => this.syncIfDue(), SYNC_INTERVAL_MS);

    this.isStarted = true;
    this.state.setState({ firstSync: table.getSyncState().isFirstSyncDone ? 'done' : 'loading' });
    void this.syncRecords();

    return () => {
      this.isStarted = false;
      unsubscribeFromResume();
      unsubscribeFromBackground();
      clearInterval(retryTimer);
      clearTimeout(this.firstSyncTimer);
    };
  }

  /** Sends and receives. It never rejects: after a failure the records stay pending for the next attempt. */
  syncRecords(): Promise<void> {
    this.isRunRequested = true;
    this.activeRun ??= this.runUntilIdle();
    return this.activeRun;
  }

  /** Syncs at the member's request. Unlike an automatic retry, it shows as loading. */
  retryFirstSync(): void {
    if (this.store.getState().firstSync === 'failed') this.state.setState({ firstSync: 'loading', error: null });
    void this.syncRecords();
  }

  retryRejectedRecords(): void {
    this.rejectedRecords = new WeakSet();
    this.state.setState({ isLimitExceeded: false });
    void this.syncRecords();
  }

  /** Syncs only if there is something to send. */
  async flushPendingRecords(): Promise<void> {
    if (this.getSendableRecords().length > 0) await this.syncRecords();
  }

  /** Flushes, or repeats a later sync that failed, at most once per `SYNC_INTERVAL_MS`. */
  syncIfDue(): void {
    // The absolute value covers a clock that was set back.
    const elapsedMs = Math.abs(this.dependencies.clock.getNowMs() - this.lastSentAt);
    if (elapsedMs < SYNC_INTERVAL_MS) return;
    const isRetryNeeded = this.failureCount > 0 && this.store.getState().firstSync === 'done';
    void (isRetryNeeded ? this.syncRecords() : this.flushPendingRecords());
  }

  private getSendableRecords(): RawRecord[] {
    return this.dependencies.table.getPendingRecords().filter((record) => !this.rejectedRecords.has(record));
  }

  private async runUntilIdle(): Promise<void> {
    // Yields once, so that records saved in the same task join the first batch.
    await Promise.resolve();
    clearTimeout(this.firstSyncTimer);
    try {
      while (this.isStarted && this.isRunRequested) {
        this.isRunRequested = false;
        const hasMoreWork = await this.exchangeBatch();
        this.isRunRequested ||= hasMoreWork;
      }
      this.failureCount = 0;
    } catch (error) {
      this.handleFailure(error);
    }
    this.activeRun = null;
  }

  private handleFailure(error: unknown): void {
    this.dependencies.logger.logBackgroundError('sync', error);
    this.failureCount += 1;
    if (!this.isStarted || this.store.getState().firstSync === 'done') return;

    this.state.setState({ firstSync: 'failed', error: error instanceof Error ? error : new Error(String(error)) });
    this.firstSyncTimer = setTimeout(() => void this.syncRecords(), getRetryDelayMs(this.failureCount));
  }

  /** Resolves to whether another request is needed. */
  private async exchangeBatch(): Promise<boolean> {
    const { api, table, clock, logger, serverClock } = this.dependencies;
    const sendableRecords = this.getSendableRecords();
    const records = selectBatch(sendableRecords, MAX_SYNC_RECORD_COUNT);

    this.lastSentAt = clock.getNowMs();
    const { cursor, isFirstSyncDone } = table.getSyncState();
    const response = await api.sendRequest(syncEndpoint, { body: { cursor, records } });
    // After sign-out or account deletion nothing more may be written to the member's storage.
    if (!this.isStarted) return false;

    for (const [index, record] of records.entries()) {
      const result = response.results[index];
      if (!result || result.status === 'merged' || result.status === 'future_timestamp') continue;
      this.rejectedRecords.add(record);
      if (result.code === 'limit_exceeded') this.state.setState({ isLimitExceeded: true });
      logger.logWarning(`server rejected record "${getRecordKey(record)}": ${result.message ?? result.status}`);
    }

    const { maxOffsetMs } = serverClock.updateOffset(response.serverTime, this.lastSentAt);
    // A lower offset could date a refused write before the one that it replaced, which would then win.
    await table.saveRows(reconcileRows(table, records, response, maxOffsetMs));
    await table.saveSyncState({ cursor: response.cursor, isFirstSyncDone: isFirstSyncDone || !response.hasMore });
    if (!isFirstSyncDone && !response.hasMore) this.state.setState({ firstSync: 'done', error: null });

    const hasCorrectedRecords = response.results.some((result) => result.status === 'future_timestamp');
    return response.hasMore || hasCorrectedRecords || records.length < sendableRecords.length;
  }
}
