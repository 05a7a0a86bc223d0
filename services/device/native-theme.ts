import { Appearance } from 'react-native';

import type { ThemePreference } from './appearance';

export function setNativeTheme(themePreference: ThemePreference): void {
  Appearance.setColorScheme(themePreference === 'system' ? 'auto' : themePreference);
}
