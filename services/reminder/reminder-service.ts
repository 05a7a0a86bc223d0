import { Mutex } from 'async-mutex';
import { minutesInDay } from 'date-fns/constants';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Clock } from '@/domain/common/clock';
import { areJsonValuesEqual } from '@/domain/common/json';

import type { CommitmentReminder, PushPermission, PushService } from './push-service';
import { listCommitmentReminders, listReminderTimes } from './reminders';
import { type DeviceStatusStore, subscribeToResume } from '../device/device-status';
import type { Logger } from '../logging/logger';
import { sumSessionsByDate } from '../progress/streaks';
import { loadPersistedStore } from '../storage/persisted-store';
import type { ReadonlyStore } from '../storage/readonly-store';
import type { StorageNamespace } from '../storage/storage-namespace';
import type { RecordService } from '../sync/record-service';

const settingsSchema = z.object({ isEnabled: z.boolean(), minuteOfDay: z.int().min(0).lt(minutesInDay) });
type ReminderSettings = z.infer<typeof settingsSchema>;

const DEFAULT_SETTINGS: ReminderSettings = { isEnabled: false, minuteOfDay: 19 * 60 + 30 };

type ReminderKind = 'streak' | 'commitment';

/** The phone has one schedule, so replacements run in turn, also across sessions. */
const scheduleMutex = new Mutex();

interface ReminderDependencies {
  clock: Clock;
  deviceStatus: DeviceStatusStore;
  logger: Logger;
  push: PushService;
  records: RecordService;
  storage: StorageNamespace;
}

/** Updates the phone's scheduled reminders when the settings, sessions, commitments or permission change. */
export class ReminderService {
  private readonly permissionState = createStore<{ permission: PushPermission }>(() => ({
    permission: 'undetermined',
  }));
  readonly permissionStore: ReadonlyStore<{ permission: PushPermission }> = this.permissionState;
  readonly settingsStore: ReadonlyStore<ReminderSettings>;

  /** What `push` was last given. An entry is absent before the first call and after a failed one. */
  private readonly scheduleByKind = new Map<ReminderKind, unknown>();

  constructor(
    private readonly dependencies: ReminderDependencies,
    private readonly settings: StoreApi<ReminderSettings>,
  ) {
    this.settingsStore = settings;
  }

  /** Resolves to the function that unsubscribes and cancels the scheduled reminders. */
  async startScheduling(): Promise<() => void> {
    const { records, deviceStatus } = this.dependencies;
    await this.refreshPermission();

    const unsubscribeFunctions = [
      subscribeToResume(deviceStatus, () => void this.refreshPermission()),
      this.settings.subscribe(() => this.updateStreakReminders()),
      records.store.subscribe((state, previous) => {
        if (state.session !== previous.session) this.updateStreakReminders();
        if (state.commitment !== previous.commitment) this.updateCommitmentReminders();
      }),
    ];
    return () => {
      for (const unsubscribe of unsubscribeFunctions) unsubscribe();
      this.replaceStreakReminders([]);
      this.replaceCommitmentReminders([]);
    };
  }

  /** Shows the system prompt if it has not been answered. */
  async requestPermission(): Promise<PushPermission> {
    const permission = await this.dependencies.push.requestPermission();
    this.setPermission(permission);
    return permission;
  }

  async enableReminders(): Promise<void> {
    await this.requestPermission();
    this.settings.setState({ isEnabled: true });
  }

  disableReminders(): void {
    this.settings.setState({ isEnabled: false });
  }

  setReminderTime(minuteOfDay: number): void {
    this.settings.setState({ minuteOfDay });
  }

  private async refreshPermission(): Promise<void> {
    try {
      this.setPermission(await this.dependencies.push.getPermission());
    } catch (error) {
      this.dependencies.logger.logBackgroundError('notification permission check', error);
    }
  }

  private setPermission(permission: PushPermission): void {
    this.permissionState.setState({ permission });
    this.updateStreakReminders();
    this.updateCommitmentReminders();
  }

  private updateStreakReminders(): void {
    const { isEnabled, minuteOfDay } = this.settingsStore.getState();
    if (!isEnabled || this.permissionStore.getState().permission !== 'granted') return this.replaceStreakReminders([]);

    const durationSecByDate = sumSessionsByDate(this.dependencies.records.store.getState().session.values());
    this.replaceStreakReminders(listReminderTimes(minuteOfDay, durationSecByDate, this.dependencies.clock.getNowMs()));
  }

  private updateCommitmentReminders(): void {
    const { clock, records } = this.dependencies;
    const isGranted = this.permissionStore.getState().permission === 'granted';
    const commitments = isGranted ? records.store.getState().commitment.values() : [];
    this.replaceCommitmentReminders(listCommitmentReminders(commitments, clock.getNowMs()));
  }

  private replaceStreakReminders(timesMs: readonly number[]): void {
    this.replaceSchedule('streak', timesMs, () => this.dependencies.push.scheduleStreakReminder(timesMs));
  }

  private replaceCommitmentReminders(reminders: readonly CommitmentReminder[]): void {
    this.replaceSchedule('commitment', reminders, () => this.dependencies.push.scheduleCommitmentReminders(reminders));
  }

  private replaceSchedule(kind: ReminderKind, schedule: unknown, applySchedule: () => Promise<void>): void {
    if (areJsonValuesEqual(schedule, this.scheduleByKind.get(kind))) return;
    this.scheduleByKind.set(kind, schedule);
    scheduleMutex.runExclusive(applySchedule).catch((error: unknown) => {
      this.scheduleByKind.delete(kind);
      this.dependencies.logger.logBackgroundError('reminder scheduling', error);
    });
  }
}

export async function loadReminderService(dependencies: ReminderDependencies): Promise<ReminderService> {
  const settings = await loadPersistedStore(dependencies.storage, 'reminder', settingsSchema, DEFAULT_SETTINGS);
  return new ReminderService(dependencies, settings);
}
