import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { SIZES } from '@/constants/layout';
import type { CommitmentSheetSubject } from '@/contexts/CommitmentSheetContext';
import { useItemSummaries } from '@/hooks/catalog/use-item-summaries';
import { useCommitmentEditor } from '@/hooks/practice/use-commitment-editor';
import { useIsNarrowWindow } from '@/hooks/theme/use-is-narrow-window';
import { formatDayInSentence } from '@/services/practice/practice-wording';

import { DayPicker } from './DayPicker';
import { ReminderPicker } from './ReminderPicker';
import { SourceCard } from './SourceCard';
import { GuideLabel } from '../companion/GuideLabel';
import { Button } from '../ui/Button';
import { DiscardQuestion } from '../ui/DiscardQuestion';
import { Sheet } from '../ui/Sheet';
import { Column } from '../ui/Stack';
import { TextField } from '../ui/TextField';

interface CommitmentSheetProps {
  subject: CommitmentSheetSubject;
  onClose(): void;
}

export function CommitmentSheet({ subject, onClose }: CommitmentSheetProps): ReactElement {
  const { source } = subject;
  const { action, actionError, currentDate, schedule, changeSchedule, saveCommitment } = useCommitmentEditor(subject);
  const item = useItemSummaries([source.itemId]).itemById.get(source.itemId);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isNarrowWindow = useIsNarrowWindow();
  const isNew = !('id' in subject);

  function discardInput(): void {
    action.discardDraft();
    onClose();
  }

  const footer = isConfirmingDiscard ? (
    <DiscardQuestion onKeep={() => setIsConfirmingDiscard(false)} onDiscard={discardInput} />
  ) : (
    <Button
      isAdvancing
      label={isNew ? `Commit for ${formatDayInSentence(schedule.localDate, currentDate)}` : 'Save changes'}
      onPress={() => saveCommitment() && onClose()}
    />
  );

  return (
    <Sheet
      title={isNew ? 'Try this' : 'Edit commitment'}
      gap={isNarrowWindow ? 'md' : 'lg'}
      footer={footer}
      onClose={() => (action.isChanged ? setIsConfirmingDiscard(true) : onClose())}
    >
      {/* On a small phone only the text field fits above the keyboard. */}
      {!isKeyboardVisible && (
        <SourceCard source={source} item={item} maxLineCount={isNarrowWindow ? 2 : 4} isPassageOnly={isNarrowWindow} />
      )}
      <Column gap="sm">
        <TextField
          multiline
          label="What will you do?"
          placeholder="One small thing, in your own words"
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
          value={action.text}
          errorMessage={actionError}
          style={styles.input}
          onChangeText={action.setText}
        />
        {isNew && subject.guide && !action.isChanged && <GuideLabel isAiDrafted={subject.guide.isAiDrafted} />}
      </Column>
      {(isNew || subject.outcome === null) && (
        <>
          <DayPicker
            label="When?"
            value={schedule.localDate}
            currentDate={currentDate}
            onChange={(localDate) => changeSchedule({ localDate })}
          />
          <ReminderPicker
            schedule={schedule}
            currentDate={currentDate}
            onChange={(reminderMinute) => changeSchedule({ reminderMinute })}
          />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 1.75 * SIZES.control, maxHeight: 3 * SIZES.control } });
