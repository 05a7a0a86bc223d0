import { useColorScheme } from 'react-native';
import { type StoreApi, useStore } from 'zustand';

import { type Palette, PALETTES } from '@/constants/palettes';
import type { Appearance } from '@/services/device/appearance';

export function usePreferredPalette(appearance: StoreApi<Appearance>): Palette {
  const { themePreference } = useStore(appearance);
  const systemTheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return PALETTES[themePreference === 'system' ? systemTheme : themePreference];
}
