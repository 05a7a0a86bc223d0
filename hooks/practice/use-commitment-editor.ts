import { useState } from 'react';

import type { CommitmentSheetSubject } from '@/contexts/CommitmentSheetContext';
import { useServices } from '@/contexts/ServicesContext';
import type { LocalDate } from '@/domain/common/primitives';
import { commitmentSchema, type Schedule } from '@/domain/practice/commitment';
import type { DraftKey } from '@/services/drafts/draft-service';
import { playSuccessHaptic } from '@/services/feedback/haptics';
import { DEFAULT_REMINDER_MINUTE, selectChangedFields } from '@/services/practice/commitments';
import { formatDayInSentence } from '@/services/practice/practice-wording';
import { shiftDate } from '@/services/progress/local-date';

import { type EditedText, useEditedText } from '../drafts/use-edited-text';
import { useCurrentDate } from '../progress/use-current-date';
import { useReminder } from '../reminder/use-reminder';
import { useAddRecord } from '../sync/use-add-record';

interface CommitmentEditor {
  action: EditedText;
  actionError: string | undefined;
  currentDate: LocalDate;
  schedule: Schedule;
  changeSchedule(changes: Partial<Schedule>): void;
  /** Returns false, and sets `actionError`, when the action is invalid. */
  saveCommitment(): boolean;
}

function getDraftKey(subject: CommitmentSheetSubject): DraftKey {
  if ('id' in subject) return `action/${subject.id}`;
  const { itemId, location } = subject.source;
  return `action/${[itemId, ...Object.values(location ?? {})].join('/')}`;
}

/** A new commitment is for tomorrow, and has a reminder if that needs no permission prompt. */
export function useCommitmentEditor(subject: CommitmentSheetSubject): CommitmentEditor {
  const { records } = useServices();
  const addRecord = useAddRecord();
  const currentDate = useCurrentDate();
  const { permission } = useReminder();
  const action = useEditedText(getDraftKey(subject), subject.action);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [schedule, setSchedule] = useState<Schedule>(() =>
    'id' in subject
      ? { localDate: subject.localDate, reminderMinute: subject.reminderMinute }
      : {
          localDate: shiftDate(currentDate, 1),
          reminderMinute: permission === 'granted' ? DEFAULT_REMINDER_MINUTE : null,
        },
  );
  const parsedAction = commitmentSchema.shape.action.safeParse(action.text);

  function saveCommitment(): boolean {
    setIsSubmitted(true);
    if (!parsedAction.success) return false;

    const fields = { action: parsedAction.data, ...schedule };
    if ('id' in subject) {
      records.updateRecord(subject, selectChangedFields(subject, fields));
    } else {
      addRecord(
        { kind: 'commitment', source: subject.source, promptedDate: null, outcome: null, note: '', ...fields },
        `Committed for ${formatDayInSentence(schedule.localDate, currentDate)}`,
      );
      playSuccessHaptic();
    }
    action.discardDraft();
    return true;
  }

  return {
    action,
    actionError: isSubmitted || action.text.trim() !== '' ? parsedAction.error?.issues[0]?.message : undefined,
    currentDate,
    schedule,
    changeSchedule: (changes) => setSchedule((current) => ({ ...current, ...changes })),
    saveCommitment,
  };
}
