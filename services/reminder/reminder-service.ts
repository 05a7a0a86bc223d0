import { Mutex } from 'async-mutex';
import { minutesInDay } from 'date-fns/constants';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { Clock } from '@/domain/common/clock';

import type { PushPermission, PushService } from './push-service';
import { listReminderTimes } from './reminders';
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

/** Keeps the phone's scheduled reminders in step with the member's settings, learning time and permission. */
export class ReminderService {
  private readonly permissionState = createStore<{ permission: PushPermission }>(() => ({
    permission: 'undetermined',
  }));
  readonly permissionStore: ReadonlyStore<{ permission: PushPermission }> = this.permissionState;
  readonly settingsStore: ReadonlyStore<ReminderSettings>;

  private scheduledTimesMs: readonly number[] | null = null;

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
      this.settings.subscribe(() => this.updateSchedule()),
      records.store.subscribe((state, previous) => {
        if (state.session !== previous.session) this.updateSchedule();
      }),
    ];
    return () => {
      for (const unsubscribe of unsubscribeFunctions) unsubscribe();
      this.replaceSchedule([]);
    };
  }

  /** Shows the system prompt if it has not been answered. */
  async enableReminders(): Promise<void> {
    const permission = await this.dependencies.push.requestPermission();
    this.permissionState.setState({ permission });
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
      this.permissionState.setState({ permission: await this.dependencies.push.getPermission() });
      this.updateSchedule();
    } catch (error) {
      this.dependencies.logger.logBackgroundError('notification permission check', error);
    }
  }

  private updateSchedule(): void {
    const { isEnabled, minuteOfDay } = this.settingsStore.getState();
    if (!isEnabled || this.permissionStore.getState().permission !== 'granted') return this.replaceSchedule([]);

    const durationSecByDate = sumSessionsByDate(this.dependencies.records.store.getState().session.values());
    this.replaceSchedule(listReminderTimes(minuteOfDay, durationSecByDate, this.dependencies.clock.getNowMs()));
  }

  private replaceSchedule(timesMs: readonly number[]): void {
    if (shallow(timesMs, this.scheduledTimesMs)) return;
    this.scheduledTimesMs = timesMs;
    scheduleMutex
      .runExclusive(() => this.dependencies.push.scheduleStreakReminder(timesMs))
      .catch((error: unknown) => {
        this.scheduledTimesMs = null;
        this.dependencies.logger.logBackgroundError('reminder scheduling', error);
      });
  }
}

export async function loadReminderService(dependencies: ReminderDependencies): Promise<ReminderService> {
  const settings = await loadPersistedStore(dependencies.storage, 'reminder', settingsSchema, DEFAULT_SETTINGS);
  return new ReminderService(dependencies, settings);
}
