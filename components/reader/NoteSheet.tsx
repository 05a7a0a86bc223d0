import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { SIZES } from '@/constants/layout';
import { formatCount } from '@/domain/format';
import { MAX_NOTE_LENGTH } from '@/domain/records';

import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

interface NoteSheetProps {
  passage: string;
  initialNote: string;
  /** `note` is null when the member has emptied it. */
  onSave(note: string | null): void;
  onClose(): void;
}

export function NoteSheet({ passage, initialNote, onSave, onClose }: NoteSheetProps): ReactElement {
  const [text, setText] = useState(initialNote);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const note = text.trim();
  const excessLength = note.length - MAX_NOTE_LENGTH;

  function saveNote(): void {
    onSave(note || null);
    onClose();
  }

  return (
    <Sheet
      isTitleHidden
      title="Note"
      gap="md"
      onClose={note === initialNote ? onClose : () => setIsConfirmingDiscard(true)}
    >
      <Text variant="quotation" color="secondaryText" numberOfLines={2}>
        “{passage}”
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
      <Button label="Save note" disabled={excessLength > 0} onPress={saveNote} />
      {/* Inside the sheet, because iOS cannot present two sibling modals. */}
      {isConfirmingDiscard && (
        <Dialog
          title="Discard this note?"
          message="What you wrote hasn’t been saved."
          action={{ label: 'Discard', variant: 'danger', onPress: onClose }}
          closeLabel="Keep writing"
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 2 * SIZES.control, maxHeight: 3 * SIZES.control } });
