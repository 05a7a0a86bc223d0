import { type ImageStyle, StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

import { type Palette, PALETTES } from '@/constants/palettes';
import { usePalette } from '@/contexts/PaletteContext';

type NamedStyles = Record<string, ViewStyle | TextStyle | ImageStyle>;

/** Builds a style sheet once per theme and returns the hook that selects the current one. */
export function createStylesHook<Styles extends NamedStyles>(buildStyles: (palette: Palette) => Styles): () => Styles {
  const stylesByTheme = {
    light: StyleSheet.create(buildStyles(PALETTES.light)),
    dark: StyleSheet.create(buildStyles(PALETTES.dark)),
  };
  return function useStyles() {
    return stylesByTheme[usePalette().name];
  };
}
