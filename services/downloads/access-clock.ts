import { millisecondsInHour } from 'date-fns/constants';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import type { Clock } from '@/domain/common/clock';

import { loadPersistedStore } from '../storage/persisted-store';
import type { StorageNamespace } from '../storage/storage-namespace';

/** A backward change of the device clock up to this size is treated as a correction. */
const ROLLBACK_TOLERANCE_MS = millisecondsInHour;

const accessTimeSchema = z.object({
  nowMs: z.number(),
  /** False after the device clock was set back, which hides how much time passed since the previous reading. */
  isReliable: z.boolean(),
});
export type AccessTime = z.infer<typeof accessTimeSchema>;

const stateSchema = accessTimeSchema.extend({
  /** The device clock at `nowMs`. */
  deviceTimeMs: z.number(),
  /** The last time that the server stated. */
  serverTimeMs: z.number().nullable(),
});

/** The time by which offline access ends: the server's last stated time, plus each advance of the device clock since. */
export class AccessClock {
  constructor(
    private readonly deviceClock: Clock,
    private readonly store: StoreApi<z.infer<typeof stateSchema>>,
  ) {}

  getTime(): AccessTime {
    const { deviceTimeMs, isReliable, nowMs } = this.store.getState();
    const elapsedMs = this.deviceClock.getNowMs() - deviceTimeMs;
    return { nowMs: nowMs + Math.max(0, elapsedMs), isReliable: isReliable && elapsedMs >= -ROLLBACK_TOLERANCE_MS };
  }

  /** Stores the current time for later launches. A `serverTimeMs` that differs from the stored one replaces it. */
  saveTime(serverTimeMs: number | null): void {
    const isNewServerTime = serverTimeMs !== null && serverTimeMs !== this.store.getState().serverTimeMs;
    const time = isNewServerTime ? { nowMs: serverTimeMs, isReliable: true } : this.getTime();
    this.store.setState({ ...time, deviceTimeMs: this.deviceClock.getNowMs(), serverTimeMs });
  }
}

/** `initialTimeMs` is the time of a device that has stored none. */
export async function loadAccessClock(
  storage: StorageNamespace,
  deviceClock: Clock,
  initialTimeMs: number,
): Promise<AccessClock> {
  const initialState = {
    nowMs: initialTimeMs,
    isReliable: true,
    deviceTimeMs: deviceClock.getNowMs(),
    serverTimeMs: null,
  };
  return new AccessClock(deviceClock, await loadPersistedStore(storage, 'accessClock', stateSchema, initialState));
}
