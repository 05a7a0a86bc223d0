import type { StoreApi } from 'zustand/vanilla';

import { DEFAULT_READER_SETTINGS, type ReaderSettings, readerSettingsSchema } from './reader-settings';
import { loadPersistedStore } from '../storage/persisted-store';
import type { StorageNamespace } from '../storage/storage-namespace';

export type ReaderSettingsStore = StoreApi<ReaderSettings>;

/** The settings suit one screen, so they belong to the device and are not synced. */
export function loadReaderSettings(deviceStorage: StorageNamespace): Promise<ReaderSettingsStore> {
  return loadPersistedStore(deviceStorage, 'readerSettings', readerSettingsSchema, DEFAULT_READER_SETTINGS);
}
