import { useServices } from '@/contexts/ServicesContext';
import type { Highlight } from '@/domain/sync/records';

import { useDraft } from '../drafts/use-draft';
import { type EditedText, useEditedText } from '../drafts/use-edited-text';

interface NoteEditor extends EditedText {
  saveNote(): void;
}

/** Empty unless a changed note was neither saved nor discarded. */
export function useNoteDraft({ id }: Highlight): ReturnType<typeof useDraft> {
  return useDraft(`note/${id}`);
}

/** `highlight` is the record as it was when editing began. */
export function useNoteEditor(highlight: Highlight): NoteEditor {
  const { records } = useServices();
  const note = useEditedText(`note/${highlight.id}`, highlight.note ?? '');

  function writeNote(text: string | null): void {
    const currentHighlight = records.store.getState().highlight.get(highlight.id);
    // If another device deleted the highlight while its note was being written, the note is kept on a new one.
    if (currentHighlight) records.updateRecord(currentHighlight, { note: text });
    else records.addRecord({ ...highlight, note: text });
  }

  return {
    ...note,
    saveNote() {
      if (note.isChanged) writeNote(note.text.trim() || null);
      note.discardDraft();
    },
  };
}
