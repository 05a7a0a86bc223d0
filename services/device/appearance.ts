import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import { loadPersistedStore } from '../storage/persisted-store';
import type { StorageNamespace } from '../storage/storage-namespace';

const appearanceSchema = z.object({ themePreference: z.enum(['system', 'light', 'dark']) });
export type Appearance = z.infer<typeof appearanceSchema>;

export function loadAppearance(deviceStorage: StorageNamespace): Promise<StoreApi<Appearance>> {
  return loadPersistedStore(deviceStorage, 'appearance', appearanceSchema, { themePreference: 'system' });
}
