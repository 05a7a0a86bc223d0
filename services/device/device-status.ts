import type { ReadonlyStore } from '../storage/readonly-store';

export interface DeviceStatus {
  isOnline: boolean;
  isMetered: boolean;
  isForeground: boolean;
}

export type DeviceStatusStore = ReadonlyStore<DeviceStatus>;

/** Calls `listener` when the connection returns or the app returns to the foreground. */
export function subscribeToResume(deviceStatus: DeviceStatusStore, listener: () => void): () => void {
  return deviceStatus.subscribe((status, previous) => {
    if ((status.isOnline && !previous.isOnline) || (status.isForeground && !previous.isForeground)) listener();
  });
}

/** Calls `listener` when the app leaves the foreground, which is the last event before the system may terminate it. */
export function subscribeToBackground(deviceStatus: DeviceStatusStore, listener: () => void): () => void {
  return deviceStatus.subscribe((status, previous) => {
    if (!status.isForeground && previous.isForeground) listener();
  });
}
