import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { SIZES } from '@/constants/layout';
import { formatCount } from '@/domain/common/format';
import { type Highlight, MAX_NOTE_LENGTH } from '@/domain/sync/records';
import { useNoteEditor } from '@/hooks/library/use-note-editor';

import { Button } from '../ui/Button';
import { DiscardQuestion } from '../ui/DiscardQuestion';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

interface NoteSheetProps {
  highlight: Highlight;
  onClose(): void;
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
