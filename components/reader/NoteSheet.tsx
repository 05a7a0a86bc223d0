import { type ReactElement, useEffect, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { SIZES } from '@/constants/layout';
import { formatCount } from '@/domain/common/format';
import { type Highlight, MAX_NOTE_LENGTH } from '@/domain/sync/records';
import { useAnnouncement } from '@/hooks/feedback/use-announcement';
import { useNoteEditor } from '@/hooks/library/use-note-editor';

import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

interface NoteSheetProps {
  highlight: Highlight;
  onClose(): void;
}

function DiscardQuestion({ onKeep, onDiscard }: { onKeep(): void; onDiscard(): void }): ReactElement {
  const question = 'Discard what you wrote?';
  useAnnouncement(question);
  // On a small phone the keyboard would cover the question.
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <>
      <Text role="heading" variant="heading">
        {question}
      </Text>
      <Row gap="sm" align="stretch">
        <Button fill variant="danger" label="Discard" onPress={onDiscard} />
        <Button fill variant="secondary" label="Keep writing" onPress={onKeep} />
      </Row>
    </>
  );
}

export function NoteSheet({ highlight, onClose }: NoteSheetProps): ReactElement {
  const { text, isChanged, setText, saveNote, discardDraft } = useNoteEditor(highlight);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const excessLength = text.trim().length - MAX_NOTE_LENGTH;

  function closeAfter(action: () => void): void {
    action();
    onClose();
  }

  return (
    <Sheet
      isTitleHidden
      title="Note"
      gap="md"
      onClose={() => (isChanged ? setIsConfirmingDiscard(true) : closeAfter(discardDraft))}
    >
      <Text variant="quotation" color="secondaryText" numberOfLines={2}>
        “{highlight.text}”
      </Text>
      <TextField
        autoFocus
        multiline
        label="Your note"
        placeholder="What will you do with this?"
        value={text}
        errorMessage={excessLength > 0 ? `This note is ${formatCount(excessLength, 'character')} too long.` : undefined}
        style={styles.input}
        onChangeText={setText}
      />
      {isConfirmingDiscard ? (
        <DiscardQuestion onKeep={() => setIsConfirmingDiscard(false)} onDiscard={() => closeAfter(discardDraft)} />
      ) : (
        <Button label="Save note" disabled={excessLength > 0} onPress={() => closeAfter(saveNote)} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 2 * SIZES.control, maxHeight: 3 * SIZES.control } });
