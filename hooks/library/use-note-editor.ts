import { useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { Highlight } from '@/domain/sync/records';

import { useDraft } from '../drafts/use-draft';

interface NoteEditor {
  text: string;
  isChanged: boolean;
  setText(text: string): void;
  saveNote(): void;
  discardDraft(): void;
}

/** Empty unless a changed note was neither saved nor discarded. */
export function useNoteDraft({ id }: Highlight): ReturnType<typeof useDraft> {
  return useDraft(`note/${id}`);
}

/** `highlight` is the record as it was when editing began. */
export function useNoteEditor(highlight: Highlight): NoteEditor {
  const { records } = useServices();
  const initialNote = highlight.note ?? '';
  const [draft, setDraft] = useNoteDraft(highlight);
  const [text, setText] = useState(draft || initialNote);
  const isChanged = text.trim() !== initialNote;

  function writeNote(note: string | null): void {
    const currentHighlight = records.store.getState().highlight.get(highlight.id);
    // If another device deleted the highlight while its note was being written, the note is kept on a new one.
    if (currentHighlight) records.updateRecord(currentHighlight, { note });
    else records.addRecord({ ...highlight, note });
  }

  return {
    text,
    isChanged,
    setText(newText) {
      setText(newText);
      setDraft(newText.trim() === initialNote ? '' : newText);
    },
    saveNote() {
      if (isChanged) writeNote(text.trim() || null);
      setDraft('');
    },
    discardDraft: () => setDraft(''),
  };
}
