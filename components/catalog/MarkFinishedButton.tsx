import { type ReactElement, useState } from 'react';

import type { Title } from '@/domain/catalog/catalog';
import { useTitleCompletion } from '@/hooks/progress/use-title-completion';

import { Button } from '../ui/Button';
import { Celebration } from '../ui/Celebration';
import { Dialog } from '../ui/Dialog';

/** Asks first, because finishing cannot be undone, and then celebrates in the same dialog. */
export function MarkFinishedButton({ title }: { title: Title }): ReactElement {
  const { isFinished, markAsFinished } = useTitleCompletion(title);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  const dialogContent = isFinished
    ? {
        illustration: <Celebration />,
        title: 'One more finished',
        message: `${title.name} now counts toward your progress.`,
        closeLabel: 'Done',
      }
    : {
        title: 'Mark as finished?',
        message: 'It will count among your finished titles from now on.',
        action: { label: 'Yes, I’ve finished it', onPress: markAsFinished },
      };

  return (
    <>
      {!isFinished && (
        <Button
          variant="secondary"
          icon="checkmark-circle-outline"
          label="Mark as finished"
          onPress={() => setIsDialogOpen(true)}
        />
      )}
      {isDialogOpen && <Dialog {...dialogContent} onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}
