import { useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { formatCount } from '@/domain/common/format';
import type { HighlightOverlap, TextSelection, VerticalBounds } from '@/domain/reader/reader-protocol';
import { type Highlight, MAX_HIGHLIGHT_TEXT_LENGTH, MAX_NOTE_LENGTH } from '@/domain/sync/records';
import {
  type HighlightChanges,
  type HighlightFields,
  joinNotes,
  saveMergedHighlight,
} from '@/services/reader/merge-highlights';
import type { ReaderSession } from '@/services/reader/reader-session';
import { getChapterName } from '@/services/reader/reading-position';

import { usePageEvents } from './use-reader-session';
import { useDeleteWithUndo } from '../sync/use-delete-with-undo';

/** Selected text, or a tapped highlight. */
export interface MenuSubject {
  /** Null for text that is not highlighted yet. */
  highlightId: string | null;
  /** The selected or tapped words. */
  text: string;
  /** The highlights that share words with them, which a save merges into one. */
  overlappingIds: string[];
  /** The highlight that a save would leave. */
  fields: HighlightFields;
  bounds: VerticalBounds;
}

interface HighlightMenuState {
  subject: MenuSubject | null;
  closeMenu(): void;
  /** Shows an error and returns false for a text or a joined note that is too long. */
  checkLength(subject: MenuSubject): boolean;
  /** Returns the stored record. */
  saveHighlight(subject: MenuSubject, changes: HighlightChanges): Highlight | undefined;
  deleteHighlight(subject: MenuSubject): void;
}

function describeSelection({ title }: ReaderSession, { cfiRange, text, offset }: TextSelection): HighlightFields {
  const { id: titleId, contentVersion, ebook } = title;
  const chapterName = getChapterName(ebook, offset);
  return { kind: 'highlight', titleId, contentVersion, cfiRange, text, chapterName, color: 'yellow', note: null };
}

function findLengthError({ text, note }: HighlightFields): string | null {
  if (text.length > MAX_HIGHLIGHT_TEXT_LENGTH) {
    return `A highlight holds up to ${formatCount(MAX_HIGHLIGHT_TEXT_LENGTH, 'character')}. Select less text.`;
  }
  if ((note?.length ?? 0) <= MAX_NOTE_LENGTH) return null;
  return `These highlights’ notes would join to more than ${formatCount(MAX_NOTE_LENGTH, 'character')}. Select less text.`;
}

export function useHighlightMenu(session: ReaderSession): HighlightMenuState {
  const { records, toasts } = useServices();
  const deleteWithUndo = useDeleteWithUndo();
  const [subject, setSubject] = useState<MenuSubject | null>(null);
  const findHighlight = (id: string | null): Highlight | undefined => records.store.getState().highlight.get(id ?? '');
  const findHighlights = (ids: readonly string[]): Highlight[] => ids.flatMap((id) => findHighlight(id) ?? []);

  function addOverlap(menuSubject: MenuSubject, overlap: HighlightOverlap | undefined): MenuSubject {
    if (!overlap) return menuSubject;
    const { highlightIds, cfiRange, text } = overlap;
    const note = joinNotes(findHighlights(highlightIds));
    const fields = { ...menuSubject.fields, contentVersion: session.title.contentVersion, cfiRange, text, note };
    return { ...menuSubject, overlappingIds: highlightIds, fields };
  }

  function createSelectionSubject(selection: TextSelection): MenuSubject {
    const { text, bounds, overlap } = selection;
    const fields = describeSelection(session, selection);
    return addOverlap({ highlightId: null, text, overlappingIds: [], fields, bounds }, overlap);
  }

  /** Highlights that are too long to merge stay editable one by one. */
  function createTapSubject(highlight: Highlight, bounds: VerticalBounds, overlap?: HighlightOverlap): MenuSubject {
    const { id, text } = highlight;
    const single = { highlightId: id, text, overlappingIds: [id], fields: highlight, bounds };
    const merged = addOverlap(single, overlap);
    return merged.overlappingIds.length > 1 && findLengthError(merged.fields) === null ? merged : single;
  }

  usePageEvents(session, (event) => {
    if (event.type === 'selectionChanged') {
      setSubject(event.selection && createSelectionSubject(event.selection));
    } else if (event.type === 'highlightTapped') {
      const highlight = findHighlight(event.id);
      if (highlight) setSubject(createTapSubject(highlight, event.bounds, event.overlap));
    } else if (event.type === 'locationChanged' && event.cause !== 'reflow') {
      setSubject((current) => (current?.highlightId ? null : current));
    }
  });

  return {
    subject,
    closeMenu() {
      setSubject(null);
      session.page.sendCommand({ type: 'clearSelection' });
    },
    checkLength({ fields }) {
      const message = findLengthError(fields);
      if (message !== null) toasts.showError(message);
      return message === null;
    },
    saveHighlight({ overlappingIds, fields }, changes) {
      return findHighlight(saveMergedHighlight(records, findHighlights(overlappingIds), fields, changes));
    },
    deleteHighlight({ highlightId }) {
      const highlight = findHighlight(highlightId);
      if (highlight) deleteWithUndo(highlight);
    },
  };
}
