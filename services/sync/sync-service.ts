import { createStore } from 'zustand/vanilla';

import type { Clock } from '@/domain/common/clock';
import { getRecordKey, type MemberRecord } from '@/domain/sync/records';
import { syncEndpoint } from '@/domain/sync/sync';

import { reconcileRows } from './reconcile-rows';
import type { RecordTable } from './record-table';
import { selectBatch } from './select-batch';
import type { ServerClock } from './server-clock';
import type { ApiClient } from '../api/api-client';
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

/** Sends pending records and receives other devices' changes, one request at a time. */
export class SyncService {
  /** `isFirstSync` is true while a device that holds no records yet is fetching them. */
  private readonly state = createStore(() => ({ isFirstSync: false }));
  readonly store: ReadonlyStore<{ isFirstSync: boolean }> = this.state;

  private isStarted = false;
  private activeRun: Promise<void> | null = null;
  private isRunRequested = false;
  private lastSentAt = 0;
  /** Versions that the server refused as invalid. They stay on the device and are offered again at the next launch. */
  private readonly rejectedRecords = new WeakSet<MemberRecord>();

  constructor(private readonly dependencies: SyncDependencies) {}

  /** Syncs now, on reconnecting, and on leaving or entering the foreground. Returns the function that stops it. */
  startSyncing(): () => void {
    const { deviceStatus, table } = this.dependencies;
    const unsubscribeFromResume = subscribeToResume(deviceStatus, () => void this.syncRecords());
    const unsubscribeFromBackground = subscribeToBackground(deviceStatus, () => void this.flushPendingRecords());
    // Only a retry for the foreground. During background playback each save calls `syncIfDue`.
    const retryTimer = setInterval(() => this.syncIfDue(), SYNC_INTERVAL_MS);

    this.isStarted = true;
    this.state.setState({ isFirstSync: table.getCursor() === 0 });
    void this.syncRecords();

    return () => {
      this.isStarted = false;
      unsubscribeFromResume();
      unsubscribeFromBackground();
      clearInterval(retryTimer);
    };
  }

  /** Sends and receives. It never rejects: after a failure the records stay pending for the next attempt. */
  syncRecords(): Promise<void> {
    this.isRunRequested = true;
    this.activeRun ??= this.runUntilIdle();
    return this.activeRun;
  }

  /** Syncs only if there is something to send. */
  async flushPendingRecords(): Promise<void> {
    if (this.getSendableRecords().length > 0) await this.syncRecords();
  }

  /** Flushes at most once per `SYNC_INTERVAL_MS`. */
  syncIfDue(): void {
    // The absolute value covers a clock that was set back.
    const elapsedMs = Math.abs(this.dependencies.clock.getNowMs() - this.lastSentAt);
    if (elapsedMs >= SYNC_INTERVAL_MS) void this.flushPendingRecords();
  }

  private getSendableRecords(): MemberRecord[] {
    return this.dependencies.table.getPendingRecords().filter((record) => !this.rejectedRecords.has(record));
  }

  private async runUntilIdle(): Promise<void> {
    // Records that the caller saves in the same task join the first batch.
    await Promise.resolve();
    try {
      while (this.isStarted && this.isRunRequested) {
        this.isRunRequested = false;
        const hasMoreWork = await this.exchangeBatch();
        this.isRunRequested ||= hasMoreWork;
      }
    } catch (error) {
      this.dependencies.logger.logBackgroundError('sync', error);
    }
    this.activeRun = null;
    this.state.setState({ isFirstSync: false });
  }

  /** Resolves to whether another request is needed. */
  private async exchangeBatch(): Promise<boolean> {
    const { api, table, clock, logger, serverClock } = this.dependencies;
    const sendableRecords = this.getSendableRecords();
    const records = selectBatch(sendableRecords);

    this.lastSentAt = clock.getNowMs();
    const response = await api.sendRequest(syncEndpoint, { body: { cursor: table.getCursor(), records } });
    // After sign-out or account deletion nothing more may be written to the member's storage.
    if (!this.isStarted) return false;

    for (const [index, record] of records.entries()) {
      const result = response.results[index];
      if (result?.status !== 'invalid') continue;
      this.rejectedRecords.add(record);
      logger.logWarning(`server rejected record "${getRecordKey(record)}": ${result.message}`);
    }

    serverClock.updateOffset(response.serverTime, this.lastSentAt);
    await table.saveRows(reconcileRows(table, records, response, serverClock.getOffsetMs()));
    await table.saveCursor(response.cursor);

    const hasCorrectedRecords = response.results.some((result) => result.status === 'future_timestamp');
    return response.hasMore || hasCorrectedRecords || records.length < sendableRecords.length;
  }
}
