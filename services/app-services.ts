import type { QueryClient } from '@tanstack/react-query';
import type { StoreApi } from 'zustand/vanilla';

import { idSchema } from '@/domain/common/primitives';

import type { Adapters } from './adapters';
import { createQueryClient } from './api/query-client';
import { type Appearance, loadAppearance } from './device/appearance';
import { ToastService } from './feedback/toast-service';
import { loadReaderSettings, type ReaderSettingsStore } from './reader/reader-settings-store';
import { StorageNamespace } from './storage/storage-namespace';
import { loadServerClock, type ServerClock } from './sync/server-clock';

/** Services that last for the whole launch, whoever is signed in. */
export interface AppServices extends Adapters {
  deviceId: string;
  /** Settings that belong to the phone and not to an account. */
  deviceStorage: StorageNamespace;
  /** Returns a member's storage, or the guest's when `uid` is null. */
  getAccountStorage(uid: string | null): StorageNamespace;
  appearance: StoreApi<Appearance>;
  queryClient: QueryClient;
  readerSettings: ReaderSettingsStore;
  serverClock: ServerClock;
  toasts: ToastService;
}

async function loadDeviceId(deviceStorage: StorageNamespace, createId: () => string): Promise<string> {
  const storedId = await deviceStorage.readValue('deviceId', idSchema);
  if (storedId) return storedId;

  const deviceId = createId();
  await deviceStorage.writeValues({ deviceId });
  return deviceId;
}

export async function loadAppServices(adapters: Adapters): Promise<AppServices> {
  const toasts = new ToastService();

  function createStorage(namespace: string): StorageNamespace {
    return new StorageNamespace(adapters.keyValueStorage, namespace, (error) => {
      console.warn(`write to storage namespace "${namespace}" failed`, error);
      toasts.showError('Couldn’t save on this phone. Free up some storage.');
    });
  }

  const deviceStorage = createStorage('device');
  const [deviceId, appearance, readerSettings, serverClock] = await Promise.all([
    loadDeviceId(deviceStorage, adapters.createId),
    loadAppearance(deviceStorage, adapters.setNativeTheme),
    loadReaderSettings(deviceStorage),
    loadServerClock(deviceStorage, adapters.clock),
  ]);

  return {
    ...adapters,
    deviceId,
    deviceStorage,
    getAccountStorage: (uid) => createStorage(uid === null ? 'guest' : `members/${uid}`),
    appearance,
    queryClient: createQueryClient(adapters.deviceStatus),
    readerSettings,
    serverClock,
    toasts,
  };
}
