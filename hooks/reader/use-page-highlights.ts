import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { HIGHLIGHT_COLORS } from '@/constants/highlight-colors';
import { getSectionIndex } from '@/domain/reader/cfi';
import type { Highlight } from '@/domain/sync/records';
import type { ReaderSession } from '@/services/reader/reader-session';

import { useIsBookOpen } from './use-reader-session';
import { useReaderTheme } from './use-reader-theme';
import { useRecords } from '../sync/use-records';

export function useTitleHighlights(titleId: string): Highlight[] {
  const highlights = useRecords('highlight');
  return useMemo(() => highlights.filter((highlight) => highlight.titleId === titleId), [highlights, titleId]);
}

/** Draws the highlights of the visible sections and of the adjacent ones, which a scroll can reveal. */
export function usePageHighlights(session: ReaderSession): void {
  const { title, page, position } = session;
  const highlights = useTitleHighlights(title.id);
  const isOpen = useIsBookOpen(session);
  const firstIndex = useStore(position.store, ({ location }) => getSectionIndex(location?.startCfi ?? '') - 1);
  const lastIndex = useStore(position.store, ({ location }) => getSectionIndex(location?.endCfi ?? '') + 1);
  const { highlightAlpha } = useReaderTheme();

  useEffect(() => {
    if (!isOpen) return;
    const sectionHighlights = highlights
      .filter(({ contentVersion }) => contentVersion === title.contentVersion)
      .filter(({ cfiRange }) => getSectionIndex(cfiRange) >= firstIndex && getSectionIndex(cfiRange) <= lastIndex)
      .map(({ id, cfiRange, color, note }) => ({
        id,
        cfiRange,
        fill: HIGHLIGHT_COLORS[color] + highlightAlpha,
        hasNote: note !== null,
      }));
    page.sendCommand({ type: 'setHighlights', highlights: sectionHighlights });
  }, [title, page, highlights, isOpen, firstIndex, lastIndex, highlightAlpha]);
}
