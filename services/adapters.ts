import type { Clock } from '@/domain/clock';
import type { FetchFunction } from '@/domain/endpoint-request';

import type { AuthService } from './auth/auth-service';
import type { DeviceStatusStore } from './device/device-status';
import type { KeyValueStorage } from './storage/key-value-storage';

/** Adapters that are the same in production and in development. Only tests replace them. */
export interface DeviceAdapters {
  /** The device's own clock. */
  clock: Clock;
  /** Returns a random UUID. */
  createId(): string;
  deviceStatus: DeviceStatusStore;
  fetch: FetchFunction;
  keyValueStorage: KeyValueStorage;
}

/** Everything that an entry point hands in. Services reach the platform only through these. */
export interface Adapters extends DeviceAdapters {
  apiUrl: string;
  auth: AuthService;
}
