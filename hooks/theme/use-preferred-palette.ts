import { useColorScheme } from 'react-native';

import { type Palette, PALETTES } from '@/constants/palettes';
import type { ThemePreference } from '@/services/device/appearance';

export function usePreferredPalette(themePreference: ThemePreference): Palette {
  const systemTheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return PALETTES[themePreference === 'system' ? systemTheme : themePreference];
}
