import { z } from 'zod';

import { loadPersistedStore } from '../storage/persisted-store';
import type { ReadonlyStore } from '../storage/readonly-store';
import type { StorageNamespace } from '../storage/storage-namespace';

const appearanceSchema = z.object({ themePreference: z.enum(['system', 'light', 'dark']) });
type Appearance = z.infer<typeof appearanceSchema>;
export type ThemePreference = Appearance['themePreference'];

export interface AppearanceService {
  store: ReadonlyStore<Appearance>;
  setThemePreference(themePreference: ThemePreference): void;
}

export async function loadAppearanceService(
  deviceStorage: StorageNamespace,
  setNativeTheme: (themePreference: ThemePreference) => void,
): Promise<AppearanceService> {
  const store = await loadPersistedStore(deviceStorage, 'appearance', appearanceSchema, { themePreference: 'system' });
  setNativeTheme(store.getState().themePreference);
  store.subscribe(({ themePreference }) => setNativeTheme(themePreference));
  return { store, setThemePreference: (themePreference) => store.setState({ themePreference }) };
}
