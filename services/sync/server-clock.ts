import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import type { Clock } from '@/domain/common/clock';

import { loadPersistedStore } from '../storage/persisted-store';
import type { StorageNamespace } from '../storage/storage-namespace';

const stateSchema = z.object({ offsetMs: z.int() });

/** The device clock, corrected by its last known offset from the server's. */
export class ServerClock implements Clock {
  constructor(
    private readonly deviceClock: Clock,
    private readonly store: StoreApi<z.infer<typeof stateSchema>>,
  ) {}

  getNowMs(): number {
    return this.deviceClock.getNowMs() + this.getOffsetMs();
  }

  getOffsetMs(): number {
    return this.store.getState().offsetMs;
  }

  /**
   * The server read `serverTime` between `sentAt` and now, which bounds the true offset. An offset within the bounds
   * is kept, so a slow response does not shift an accurate clock. The lower bound never dates a record in the future.
   */
  updateOffset(serverTime: number, sentAt: number): { maxOffsetMs: number } {
    const minOffsetMs = serverTime - this.deviceClock.getNowMs();
    const maxOffsetMs = serverTime - sentAt;
    const offsetMs = this.getOffsetMs();
    if (offsetMs < minOffsetMs || offsetMs > maxOffsetMs) this.store.setState({ offsetMs: minOffsetMs });
    return { maxOffsetMs };
  }
}

export async function loadServerClock(deviceStorage: StorageNamespace, deviceClock: Clock): Promise<ServerClock> {
  return new ServerClock(deviceClock, await loadPersistedStore(deviceStorage, 'clock', stateSchema, { offsetMs: 0 }));
}
