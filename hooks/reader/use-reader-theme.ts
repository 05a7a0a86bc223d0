import { useStore } from 'zustand';

import { READER_THEMES, type ReaderTheme } from '@/constants/reader';
import { usePalette } from '@/contexts/PaletteContext';
import { useServices } from '@/contexts/ServicesContext';

export function useReaderTheme(): ReaderTheme {
  const themeName = useStore(useServices().readerSettings.store, (settings) => settings.themeName);
  const palette = usePalette();
  return READER_THEMES[themeName ?? palette.name];
}
