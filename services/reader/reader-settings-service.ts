import { DEFAULT_READER_SETTINGS, type ReaderSettings, readerSettingsSchema } from './reader-settings';
import { loadPersistedStore } from '../storage/persisted-store';
import type { ReadonlyStore } from '../storage/readonly-store';
import type { StorageNamespace } from '../storage/storage-namespace';

export interface ReaderSettingsService {
  store: ReadonlyStore<ReaderSettings>;
  updateSettings(changes: Partial<ReaderSettings>): void;
}

/** The settings depend on the screen, so they are stored in `deviceStorage` and are not synced. */
export async function loadReaderSettingsService(deviceStorage: StorageNamespace): Promise<ReaderSettingsService> {
  const store = await loadPersistedStore(
    deviceStorage,
    'readerSettings',
    readerSettingsSchema,
    DEFAULT_READER_SETTINGS,
  );
  return { store, updateSettings: (changes) => store.setState(changes) };
}
