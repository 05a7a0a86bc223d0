import { useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { formatCount } from '@/domain/common/format';
import type { TextSelection, VerticalBounds } from '@/domain/reader/reader-protocol';
import { type Highlight, MAX_HIGHLIGHT_TEXT_LENGTH } from '@/domain/sync/records';
import type { ReaderSession } from '@/services/reader/reader-session';
import { getChapterName } from '@/services/reader/reading-position';

import { usePageEvents } from './use-reader-session';
import { useDeleteWithUndo } from '../sync/use-delete-with-undo';

type HighlightFields = Omit<Highlight, 'id' | 'updatedAt' | 'deviceId' | 'createdAt' | 'deletedAt'>;

/** Selected text, or a tapped highlight. */
export interface MenuSubject {
  /** Null for text that is not highlighted yet. */
  highlightId: string | null;
  fields: HighlightFields;
  bounds: VerticalBounds;
}

interface HighlightMenuState {
  subject: MenuSubject | null;
  closeMenu(): void;
  /** Shows an error and returns false for text that is too long to highlight. */
  checkLength(subject: MenuSubject): boolean;
  saveHighlight(subject: MenuSubject, changes: Partial<Pick<Highlight, 'color' | 'note'>>): void;
  deleteHighlight(subject: MenuSubject): void;
}

function describeSelection({ title }: ReaderSession, { cfiRange, text, offset }: TextSelection): HighlightFields {
  const { id: titleId, contentVersion, ebook } = title;
  const chapterName = getChapterName(ebook, offset);
  return { kind: 'highlight', titleId, contentVersion, cfiRange, text, chapterName, color: 'yellow', note: null };
}

export function useHighlightMenu(session: ReaderSession): HighlightMenuState {
  const { records, toasts } = useServices();
  const deleteWithUndo = useDeleteWithUndo();
  const [subject, setSubject] = useState<MenuSubject | null>(null);
  const findHighlight = (id: string | null): Highlight | undefined => records.store.getState().highlight.get(id ?? '');

  usePageEvents(session, (event) => {
    if (event.type === 'selectionChanged') {
      const { selection } = event;
      setSubject(
        selection && { highlightId: null, fields: describeSelection(session, selection), bounds: selection.bounds },
      );
    } else if (event.type === 'highlightTapped') {
      const highlight = findHighlight(event.id);
      if (highlight) setSubject({ highlightId: highlight.id, fields: highlight, bounds: event.bounds });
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
      if (fields.text.length <= MAX_HIGHLIGHT_TEXT_LENGTH) return true;
      toasts.showError(
        `A highlight holds up to ${formatCount(MAX_HIGHLIGHT_TEXT_LENGTH, 'character')}. Select less text.`,
      );
      return false;
    },
    saveHighlight({ highlightId, fields }, changes) {
      // If another device deleted the highlight while its note was being written, the note is kept on a new one.
      const highlight = findHighlight(highlightId);
      if (highlight) records.updateRecord(highlight, changes);
      else records.addRecord({ ...fields, ...changes });
    },
    deleteHighlight({ highlightId }) {
      const highlight = findHighlight(highlightId);
      if (highlight) deleteWithUndo(highlight);
    },
  };
}
