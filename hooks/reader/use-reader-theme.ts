import { useStore } from 'zustand';

import { READER_THEMES, type ReaderTheme } from '@/constants/reader';
import { useServices } from '@/contexts/ServicesContext';

import { usePreferredPalette } from '../theme/use-preferred-palette';

export function useReaderTheme(): ReaderTheme {
  const { appearance, readerSettings } = useServices();
  const appPalette = usePreferredPalette(appearance);
  return READER_THEMES[useStore(readerSettings, ({ themeName }) => themeName) ?? appPalette.name];
}
