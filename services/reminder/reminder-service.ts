import { Mutex } from 'async-mutex';
import { minutesInDay } from 'date-fns/constants';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { logBackgroundError } from '../api/log-background-error';
import type { CoreServices } from '../core-services';
import type { PushPermission } from './push-service';
import { listReminderTimes } from './reminders';
import { subscribeToResume } from '../device/device-status';
import { sumSessionsByDate } from '../progress/streaks';
import { loadPersistedStore } from '../storage/persisted-store';

const settingsSchema = z.object({ isEnabled: z.boolean(), minuteOfDay: z.int().min(0).lt(minutesInDay) });
type ReminderSettings = z.infer<typeof settingsSchema>;

const DEFAULT_SETTINGS: ReminderSettings = { isEnabled: false, minuteOfDay: 19 * 60 + 30 };

/** The phone has one schedule, so replacements run in turn, also across sessions. */
const scheduleMutex = new Mutex();

/** Keeps the phone's scheduled reminders in step with the member's settings, learning time and permission. */
export class ReminderService {
  readonly permissionStore = createStore<{ permission: PushPermission }>(() => ({ permission: 'undetermined' }));
  private scheduledTimesMs: readonly number[] | null = null;

  constructor(
    readonly settingsStore: StoreApi<ReminderSettings>,
    private readonly core: Pick<CoreServices, 'push' | 'records' | 'clock' | 'deviceStatus' | 'registerCleanup'>,
  ) {}

  async startScheduling(): Promise<void> {
    const { records, deviceStatus, registerCleanup } = this.core;
    await this.refreshPermission();

    registerCleanup(() => this.replaceSchedule([]));
    registerCleanup(subscribeToResume(deviceStatus, () => void this.refreshPermission()));
    registerCleanup(this.settingsStore.subscribe(() => this.updateSchedule()));
    registerCleanup(
      records.store.subscribe((state, previous) => {
        if (state.session !== previous.session) this.updateSchedule();
      }),
    );
  }

  /** Shows the system prompt if it has not been answered. */
  async enableReminders(): Promise<void> {
    const permission = await this.core.push.requestPermission();
    this.permissionStore.setState({ permission });
    this.settingsStore.setState({ isEnabled: true });
  }

  private async refreshPermission(): Promise<void> {
    try {
      this.permissionStore.setState({ permission: await this.core.push.getPermission() });
      this.updateSchedule();
    } catch (error) {
      logBackgroundError('notification permission check', error);
    }
  }

  private updateSchedule(): void {
    const { isEnabled, minuteOfDay } = this.settingsStore.getState();
    if (!isEnabled || this.permissionStore.getState().permission !== 'granted') return this.replaceSchedule([]);

    const durationSecByDate = sumSessionsByDate(this.core.records.store.getState().session.values());
    this.replaceSchedule(listReminderTimes(minuteOfDay, durationSecByDate, this.core.clock.getNowMs()));
  }

  private replaceSchedule(timesMs: readonly number[]): void {
    if (shallow(timesMs, this.scheduledTimesMs)) return;
    this.scheduledTimesMs = timesMs;
    scheduleMutex
      .runExclusive(() => this.core.push.scheduleStreakReminder(timesMs))
      .catch((error: unknown) => {
        this.scheduledTimesMs = null;
        logBackgroundError('reminder scheduling', error);
      });
  }
}

export async function loadReminderService(core: CoreServices): Promise<ReminderService> {
  const service = new ReminderService(
    await loadPersistedStore(core.storage, 'reminder', settingsSchema, DEFAULT_SETTINGS),
    core,
  );
  await service.startScheduling();
  return service;
}
