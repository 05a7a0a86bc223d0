import { type ReactElement, useState } from 'react';

import { useOpenCommitmentSheet } from '@/contexts/CommitmentSheetContext';
import type { Title } from '@/domain/catalog/catalog';
import { useItemSuggestion } from '@/hooks/practice/use-item-suggestion';
import { useTitleCompletion } from '@/hooks/progress/use-title-completion';

import { Button } from '../ui/Button';
import { Celebration } from '../ui/Celebration';
import { Dialog } from '../ui/Dialog';

interface FinishedDialogProps {
  title: Title;
  onClose(): void;
  onUndo(): void;
}

function FinishedDialog({ title, onClose, onUndo }: FinishedDialogProps): ReactElement {
  const openCommitmentSheet = useOpenCommitmentSheet();
  const { isLoading, getSuggestion } = useItemSuggestion(title);

  function startCommitment(): void {
    onClose();
    openCommitmentSheet(getSuggestion());
  }

  return (
    <Dialog
      illustration={<Celebration />}
      title="One more finished"
      message={`${title.name} now counts toward your progress.`}
      action={{ isAdvancing: true, icon: 'flag', label: 'Try an idea', isLoading, onPress: startCommitment }}
      closeLabel="Done"
      onClose={onClose}
      onUndo={onUndo}
    />
  );
}

export function MarkFinishedButton({ title }: { title: Title }): ReactElement {
  const { completedAt, markAsFinished, markAsUnfinished } = useTitleCompletion(title);
  const [isCelebrating, setIsCelebrating] = useState(false);

  function finishTitle(): void {
    markAsFinished();
    setIsCelebrating(true);
  }

  function undoFinishing(): void {
    setIsCelebrating(false);
    markAsUnfinished();
  }

  const action =
    completedAt === null
      ? ({ icon: 'checkmark-circle-outline', label: 'Mark as finished', onPress: finishTitle } as const)
      : ({ icon: 'arrow-undo-outline', label: 'Mark as unfinished', onPress: markAsUnfinished } as const);
  return (
    <>
      <Button isAdvancing variant="secondary" {...action} />
      {isCelebrating && <FinishedDialog title={title} onClose={() => setIsCelebrating(false)} onUndo={undoFinishing} />}
    </>
  );
}
