import type { StoreApi } from 'zustand/vanilla';

import type { FetchFunction } from '@/domain/api/endpoint-request';
import type { Clock } from '@/domain/common/clock';

import type { PhotoPicker } from '../account/photo-picker';
import type { AuthService } from '../auth/auth-service';
import type { PasskeyClient } from '../auth/passkey-client';
import type { BillingServiceFactory } from '../billing/billing-service';
import type { ThemePreference } from '../device/appearance';
import type { DateTimePicker } from '../device/date-time-picker';
import type { DeviceStatus } from '../device/device-status';
import type { FileStore } from '../files/file-store';
import type { Logger } from '../logging/logger';
import type { MediaStoreFactory } from '../media/media-store';
import type { AudioEngine } from '../playback/audio-engine';
import type { ReaderView } from '../reader/reader-view';
import type { PushService } from '../reminder/push-service';
import type { ShareSheet } from '../share/share-sheet';
import type { KeyValueStorage } from '../storage/key-value-storage';

/** Adapters that are the same in production and in development. Only tests replace them. */
export interface DeviceAdapters {
  audioEngine: AudioEngine;
  /** The device's own clock. */
  clock: Clock;
  /** Returns a random UUID. */
  createId(): string;
  deviceStatus: StoreApi<DeviceStatus>;
  fetch: FetchFunction;
  keyValueStorage: KeyValueStorage;
  passkeyClient: PasskeyClient;
  photoPicker: PhotoPicker;
}

/** Everything that an entry point hands in. Services reach the platform only through these. */
export interface Adapters extends DeviceAdapters {
  apiUrl: string;
  auth: AuthService;
  createBillingService: BillingServiceFactory;
  createMediaStore: MediaStoreFactory;
  DateTimePicker: DateTimePicker;
  fileStore: FileStore;
  logger: Logger;
  push: PushService;
  ReaderView: ReaderView;
  /** Applies the theme to the system's own controls, such as pickers, share sheets and selection menus. */
  setNativeTheme(themePreference: ThemePreference): void;
  shareSheet: ShareSheet;
  /** Where the app is updated. */
  storeUrl: string;
}
