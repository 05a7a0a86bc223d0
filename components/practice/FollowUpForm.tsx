import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { COVER_WIDTHS, SIZES } from '@/constants/layout';
import type { CatalogItem } from '@/domain/catalog/catalog';
import type { Commitment } from '@/domain/practice/commitment';
import { useFollowUp } from '@/hooks/practice/use-follow-up';
import { useIsNarrowWindow } from '@/hooks/theme/use-is-narrow-window';
import { formatDayInSentence, formatFollowUpQuestion } from '@/services/practice/practice-wording';

import { DayPicker } from './DayPicker';
import { OutcomePicker } from './OutcomePicker';
import { SourceCard } from './SourceCard';
import { SourceCover } from './SourceCover';
import { Button } from '../ui/Button';
import { FixedContent } from '../ui/FixedContent';
import { ScrollContent } from '../ui/ScrollContent';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';
import { TextField } from '../ui/TextField';

interface FollowUpFormProps {
  commitment: Commitment;
  item: CatalogItem | undefined;
  onOpenSource(): void;
  onAsk(question: string): void;
  onDone(): void;
}

export function FollowUpForm({ commitment, item, onOpenSource, onAsk, onDone }: FollowUpFormProps): ReactElement {
  const { action, localDate, source } = commitment;
  const { currentDate, outcome, note, noteError, newDate, ...followUp } = useFollowUp(commitment);
  const isNarrowWindow = useIsNarrowWindow();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isUpcoming = outcome === null && localDate > currentDate;
  const wasTried = outcome === 'well' || outcome === 'mixed';
  const hasNoteField = wasTried || note.isChanged || note.text !== '';
  const buttonProps = { isAdvancing: true, disabled: noteError !== undefined };

  function saveAndClose(): void {
    followUp.saveOutcome();
    onDone();
  }

  function saveAndAsk(): void {
    followUp.saveOutcome();
    onAsk(formatFollowUpQuestion({ action, note: note.text }));
  }

  function rescheduleAndClose(): void {
    followUp.rescheduleCommitment();
    onDone();
  }

  const buttons = (
    <Column gap="xs">
      {outcome === 'skipped' && (
        <>
          <Button
            label={`Move to ${formatDayInSentence(newDate, currentDate)}`}
            onPress={rescheduleAndClose}
            {...buttonProps}
          />
          <TextButton label="Let it go" onPress={saveAndClose} {...buttonProps} />
        </>
      )}
      {wasTried && <Button label="Save to journal" onPress={saveAndClose} {...buttonProps} />}
      {outcome === 'mixed' && <TextButton label="Save and ask the companion" onPress={saveAndAsk} {...buttonProps} />}
    </Column>
  );

  return (
    <>
      <ScrollContent>
        <Column gap="sm" align="center">
          {!isNarrowWindow && <SourceCover source={source} item={item} width={COVER_WIDTHS.lg} />}
          <Text role="heading" variant={isNarrowWindow ? 'title' : 'largeTitle'} align="center">
            {isUpcoming ? `Planned for ${formatDayInSentence(localDate, currentDate)}` : 'How did it go?'}
          </Text>
          <Text color="secondaryText" align="center">
            {action}
          </Text>
        </Column>
        <OutcomePicker value={outcome} onChange={followUp.setOutcome} />
        {outcome === 'skipped' && (
          <DayPicker label="Pick a new day" value={newDate} currentDate={currentDate} onChange={followUp.setNewDate} />
        )}
        {hasNoteField && (
          <TextField
            multiline
            label="A note for next time"
            placeholder="Optional. What would you keep or change?"
            value={note.text}
            errorMessage={noteError}
            style={styles.note}
            onChangeText={note.setText}
          />
        )}
        {/* The keyboard covers the bottom of the screen. */}
        {isKeyboardVisible && buttons}
        <SourceCard source={source} item={item} onPress={onOpenSource} />
      </ScrollContent>
      {!isKeyboardVisible && <FixedContent>{buttons}</FixedContent>}
    </>
  );
}

const styles = StyleSheet.create({ note: { minHeight: 2 * SIZES.control, maxHeight: 4 * SIZES.control } });
