import { type ReactElement, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useAndroidBack } from '@/hooks/device/use-android-back';
import { type MenuSubject, useHighlightMenu } from '@/hooks/reader/use-highlight-menu';
import type { ReaderSession } from '@/services/reader/reader-session';

import { HighlightMenu } from './HighlightMenu';
import { NoteSheet } from './NoteSheet';

interface HighlightEditorProps {
  session: ReaderSession;
  isFocused: boolean;
  onAsk(passage: string): void;
}

/** The Highlight menu over the page, and the note sheet that it opens. */
export function HighlightEditor({ session, isFocused, onAsk }: HighlightEditorProps): ReactElement | null {
  const { shareSheet, toasts } = useServices();
  const { subject, closeMenu, checkLength, saveHighlight, deleteHighlight } = useHighlightMenu(session);
  const [noteSubject, setNoteSubject] = useState<MenuSubject | null>(null);
  useAndroidBack(isFocused && subject !== null, closeMenu);

  if (noteSubject) {
    return (
      <NoteSheet
        passage={noteSubject.fields.text}
        initialNote={noteSubject.fields.note ?? ''}
        onSave={(note) => saveHighlight(noteSubject, { note })}
        onClose={() => setNoteSubject(null)}
      />
    );
  }
  if (!subject) return null;

  function runAction(action: () => void): void {
    closeMenu();
    action();
  }

  function copyText(text: string): void {
    shareSheet.copyText(text).then(
      () => toasts.showToast({ message: 'Copied' }),
      () => toasts.showError('Couldn’t copy that. Please try again.'),
    );
  }

  return (
    <HighlightMenu
      bounds={subject.bounds}
      currentColor={subject.highlightId === null ? null : subject.fields.color}
      onPickColor={(color) => checkLength(subject) && runAction(() => saveHighlight(subject, { color }))}
      onNote={() => checkLength(subject) && runAction(() => setNoteSubject(subject))}
      onDelete={() => runAction(() => deleteHighlight(subject))}
      onAsk={() => runAction(() => onAsk(subject.text))}
      onCopy={() => runAction(() => copyText(subject.text))}
      onClose={closeMenu}
    />
  );
}
