import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import { loadPersistedStore } from '../storage/persisted-store';
import type { StorageNamespace } from '../storage/storage-namespace';

const appearanceSchema = z.object({ themePreference: z.enum(['system', 'light', 'dark']) });
export type Appearance = z.infer<typeof appearanceSchema>;
export type ThemePreference = Appearance['themePreference'];

export async function loadAppearance(
  deviceStorage: StorageNamespace,
  setNativeTheme: (themePreference: ThemePreference) => void,
): Promise<StoreApi<Appearance>> {
  const store = await loadPersistedStore(deviceStorage, 'appearance', appearanceSchema, { themePreference: 'system' });
  setNativeTheme(store.getState().themePreference);
  store.subscribe(({ themePreference }) => setNativeTheme(themePreference));
  return store;
}
