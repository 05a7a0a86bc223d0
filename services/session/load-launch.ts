import { idSchema } from '@/domain/common/primitives';

import type { Adapters } from './adapters';
import type { LaunchServices } from './services';
import { StoredAccounts } from '../account/stored-accounts';
import { createQueryClient } from '../api/query-client';
import { AppUpdateService } from '../app-update/app-update-service';
import { loadAppearanceService } from '../device/appearance';
import { ToastService } from '../feedback/toast-service';
import { loadReaderSettingsService } from '../reader/reader-settings-service';
import { StorageNamespace } from '../storage/storage-namespace';
import { loadStorefrontCache } from '../storefront/storefront-cache';
import { loadServerClock } from '../sync/server-clock';

/** What every session of one launch shares. */
export interface Launch {
  adapters: Adapters;
  deviceId: string;
  /** Settings that belong to the phone and not to an account. */
  deviceStorage: StorageNamespace;
  storedAccounts: StoredAccounts;
  services: LaunchServices;
}

async function loadDeviceId(deviceStorage: StorageNamespace, createId: () => string): Promise<string> {
  const storedId = await deviceStorage.readValue('deviceId', idSchema);
  if (storedId) return storedId;

  const deviceId = createId();
  await deviceStorage.writeValues({ deviceId });
  return deviceId;
}

export async function loadLaunch(adapters: Adapters): Promise<Launch> {
  const { clock, createId, deviceStatus, fileStore, keyValueStorage, logger, setNativeTheme } = adapters;
  const toasts = new ToastService();

  function createStorage(namespace: string): StorageNamespace {
    const onWriteError = (): void => toasts.showError('Couldn’t save on this phone. Free up some storage.');
    return new StorageNamespace({ keyValueStorage, logger, onWriteError }, namespace);
  }

  const deviceStorage = createStorage('device');
  const [deviceId, appearance, readerSettings, serverClock, storefrontCache] = await Promise.all([
    loadDeviceId(deviceStorage, createId),
    loadAppearanceService(deviceStorage, setNativeTheme),
    loadReaderSettingsService(deviceStorage),
    loadServerClock(deviceStorage, clock),
    loadStorefrontCache(deviceStorage),
  ]);

  return {
    adapters,
    deviceId,
    deviceStorage,
    storedAccounts: new StoredAccounts({ createStorage, fileStore }),
    services: {
      appearance,
      appUpdate: new AppUpdateService(),
      deviceStatus,
      queryClient: createQueryClient(deviceStatus),
      readerSettings,
      serverClock,
      storefrontCache,
      toasts,
    },
  };
}
