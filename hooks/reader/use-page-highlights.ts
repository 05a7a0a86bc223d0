import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { HIGHLIGHT_COLORS } from '@/constants/highlight-colors';
import { getSectionIndex } from '@/domain/reader/cfi';
import type { Passage } from '@/domain/reader/reader-protocol';
import type { Highlight } from '@/domain/sync/records';
import type { ReaderSession } from '@/services/reader/reader-session';

import { useIsBookOpen, usePageEvents } from './use-reader-session';
import { useReaderTheme } from './use-reader-theme';
import { useRecords } from '../sync/use-records';

function getPassageKey({ cfiRange, text }: Passage): string {
  return cfiRange + text;
}

export function useTitleHighlights(titleId: string): Highlight[] {
  const highlights = useRecords('highlight');
  return useMemo(() => highlights.filter((highlight) => highlight.titleId === titleId), [highlights, titleId]);
}

/**
 * Returns the title's highlights with the ranges that they have in the open content version. The new ranges are not
 * stored, because that write could replace a newer note from another device.
 */
function useAnchoredHighlights(session: ReaderSession): Highlight[] {
  const { title, page } = session;
  const highlights = useTitleHighlights(title.id);
  const isOpen = useIsBookOpen(session);
  const [cfiRangeByKey, setCfiRangeByKey] = useState<ReadonlyMap<string, string>>(new Map());

  useEffect(() => {
    const passages = highlights
      .filter(({ contentVersion }) => contentVersion !== title.contentVersion)
      .map(({ cfiRange, text }) => ({ cfiRange, text }));
    if (isOpen && passages.length > 0) page.sendCommand({ type: 'anchorPassages', passages });
  }, [page, title, highlights, isOpen]);

  usePageEvents(session, (event) => {
    if (event.type !== 'passagesAnchored') return;
    setCfiRangeByKey(new Map(event.anchors.map(({ passage, cfiRange }) => [getPassageKey(passage), cfiRange])));
  });

  return useMemo(
    () =>
      highlights.flatMap((highlight) => {
        if (highlight.contentVersion === title.contentVersion) return highlight;
        const cfiRange = cfiRangeByKey.get(getPassageKey(highlight));
        return cfiRange ? { ...highlight, cfiRange } : [];
      }),
    [highlights, title, cfiRangeByKey],
  );
}

/** Draws the highlights of the displayed section. */
export function usePageHighlights(session: ReaderSession): void {
  const { page, position } = session;
  const highlights = useAnchoredHighlights(session);
  const isOpen = useIsBookOpen(session);
  const sectionIndex = useStore(position.store, ({ location }) => getSectionIndex(location?.cfi ?? ''));
  const { highlightAlpha } = useReaderTheme();

  useEffect(() => {
    if (!isOpen) return;
    const sectionHighlights = highlights
      .filter(({ cfiRange }) => getSectionIndex(cfiRange) === sectionIndex)
      .map(({ id, cfiRange, color, note }) => ({
        id,
        cfiRange,
        fill: HIGHLIGHT_COLORS[color] + highlightAlpha,
        hasNote: note !== null,
      }));
    page.sendCommand({ type: 'setHighlights', highlights: sectionHighlights });
  }, [page, highlights, isOpen, sectionIndex, highlightAlpha]);
}
