import { type ReactElement, useState } from 'react';

import { useOpenCommitmentSheet } from '@/contexts/CommitmentSheetContext';
import { useServices } from '@/contexts/ServicesContext';
import type { Highlight } from '@/domain/sync/records';
import { useAndroidBack } from '@/hooks/device/use-android-back';
import { type MenuSubject, useHighlightMenu } from '@/hooks/reader/use-highlight-menu';
import { useAccountAction } from '@/hooks/sample/use-account-action';
import { suggestFromHighlight } from '@/services/practice/suggestions';
import type { ReaderSession } from '@/services/reader/reader-session';

import { HighlightMenu } from './HighlightMenu';
import { NoteSheet } from './NoteSheet';

interface HighlightEditorProps {
  session: ReaderSession;
  isFocused: boolean;
  onAsk(passage: string): void;
}

/** The Highlight menu over the page, and the note sheet that it opens. A note's draft needs a saved highlight. */
export function HighlightEditor({ session, isFocused, onAsk }: HighlightEditorProps): ReactElement | null {
  const { shareSheet, toasts } = useServices();
  const openCommitmentSheet = useOpenCommitmentSheet();
  const { subject, closeMenu, checkLength, saveHighlight, deleteHighlight } = useHighlightMenu(session);
  const [annotatedHighlight, setAnnotatedHighlight] = useState<Highlight>();
  const applyColor = useAccountAction('highlight', saveHighlight);
  const openNote = useAccountAction('note', (annotated: MenuSubject) =>
    setAnnotatedHighlight(saveHighlight(annotated, {})),
  );
  useAndroidBack(isFocused && subject !== null, closeMenu);

  if (annotatedHighlight) {
    return <NoteSheet highlight={annotatedHighlight} onClose={() => setAnnotatedHighlight(undefined)} />;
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
      onPickColor={(color) => checkLength(subject) && runAction(() => applyColor(subject, { color }))}
      onNote={() => checkLength(subject) && runAction(() => openNote(subject))}
      onDelete={() => runAction(() => deleteHighlight(subject))}
      onAsk={() => runAction(() => onAsk(subject.text))}
      onCopy={() => runAction(() => copyText(subject.text))}
      onTry={() => runAction(() => openCommitmentSheet(suggestFromHighlight(subject.fields, session.title.name)))}
      onClose={closeMenu}
    />
  );
}
