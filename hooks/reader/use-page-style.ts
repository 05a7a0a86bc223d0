import { useEffect } from 'react';
import { useStore } from 'zustand';

import { READER_FONT_FAMILIES } from '@/constants/reader';
import { useServices } from '@/contexts/ServicesContext';
import { READER_FONT_FILES } from '@/reader/generated/font-files';
import type { PageConnection } from '@/services/reader/page-connection';

import { useReaderTheme } from './use-reader-theme';

/** Applies the member's settings to the page, and sends it the files of the chosen font only. */
export function usePageStyle(page: PageConnection): void {
  const { fontName, fontSizePt, lineSpacing, mode } = useStore(useServices().readerSettings.store);
  const { colors } = useReaderTheme();
  const fontFamilies = READER_FONT_FAMILIES[fontName];

  useEffect(() => {
    const fontStacks = Object.values<string>(fontFamilies ?? {});
    const files = READER_FONT_FILES.filter(({ family }) => fontStacks.some((stack) => stack.startsWith(family)));
    page.sendRetainedCommand({ type: 'setFonts', files });
  }, [page, fontFamilies]);

  useEffect(() => {
    const style = { fontFamilies, fontSizePt, lineSpacing, colors, isScrolled: mode === 'scroll' };
    page.sendRetainedCommand({ type: 'setStyle', style });
  }, [page, fontFamilies, fontSizePt, lineSpacing, colors, mode]);
}
