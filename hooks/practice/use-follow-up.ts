import { useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { LocalDate } from '@/domain/common/primitives';
import { type Commitment, commitmentSchema, type Outcome } from '@/domain/practice/commitment';
import { playSuccessHaptic } from '@/services/feedback/haptics';
import { selectChangedFields } from '@/services/practice/commitments';
import { formatDayInSentence } from '@/services/practice/practice-wording';
import { shiftDate } from '@/services/progress/local-date';

import { type EditedText, useEditedText } from '../drafts/use-edited-text';
import { useCurrentDate } from '../progress/use-current-date';

export interface FollowUp {
  currentDate: LocalDate;
  outcome: Outcome | null;
  setOutcome(outcome: Outcome): void;
  note: EditedText;
  /** The two methods below must not be called while it is set. */
  noteError: string | undefined;
  newDate: LocalDate;
  setNewDate(date: LocalDate): void;
  saveOutcome(): void;
  /** Opens the commitment again on `newDate`. */
  rescheduleCommitment(): void;
}

export function useFollowUp(commitment: Commitment): FollowUp {
  const { records, toasts } = useServices();
  const currentDate = useCurrentDate();
  const [selectedOutcome, setOutcome] = useState<Outcome | null>(null);
  const [newDate, setNewDate] = useState(shiftDate(currentDate, 1));
  const note = useEditedText(`outcome/${commitment.id}`, commitment.note);
  const outcome = selectedOutcome ?? commitment.outcome;

  function saveFields(fields: Partial<Commitment>, message: string): void {
    records.updateRecord(commitment, selectChangedFields(commitment, { ...fields, note: note.text.trim() }));
    note.discardDraft();
    toasts.showToast({ message });
  }

  return {
    currentDate,
    outcome,
    setOutcome,
    note,
    noteError: commitmentSchema.shape.note.safeParse(note.text.trim()).error?.issues[0]?.message,
    newDate,
    setNewDate,
    saveOutcome() {
      saveFields({ outcome }, 'Saved to your journal');
      playSuccessHaptic();
    },
    rescheduleCommitment: () =>
      saveFields({ localDate: newDate, outcome: null }, `Moved to ${formatDayInSentence(newDate, currentDate)}`),
  };
}
