import { type ReactElement, useState } from 'react';

import type { Title } from '@/domain/catalog/catalog';
import { useTitleCompletion } from '@/hooks/progress/use-title-completion';

import { Button } from '../ui/Button';
import { Celebration } from '../ui/Celebration';
import { Dialog } from '../ui/Dialog';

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
      {isCelebrating && (
        <Dialog
          illustration={<Celebration />}
          title="One more finished"
          message={`${title.name} now counts toward your progress.`}
          closeLabel="Done"
          onClose={() => setIsCelebrating(false)}
          onUndo={undoFinishing}
        />
      )}
    </>
  );
}
