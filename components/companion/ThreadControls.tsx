import { type ReactElement, useState } from 'react';

import type { ScopeSelection, ThreadSummary } from '@/domain/companion/companion';
import type { Thread } from '@/hooks/companion/use-thread';

import { ThreadHistorySheet } from './ThreadHistorySheet';
import { IconButton } from '../ui/IconButton';

interface ThreadControlsProps {
  thread: Thread;
  onSelectionChange(selection: ScopeSelection): void;
}

/** The header's buttons for past conversations and a new one. */
export function ThreadControls({ thread, onSelectionChange }: ThreadControlsProps): ReactElement {
  const [isHistoryOpen, setIsHistoryOpen] = useState(false);
  const { id: threadId, isSending } = thread;

  function openThread({ id, scope, scopeId }: ThreadSummary): void {
    setIsHistoryOpen(false);
    thread.selectThread({ scope, scopeId }, id);
    onSelectionChange({ scope, scopeId });
  }

  return (
    <>
      <IconButton
        icon="time-outline"
        label="Past conversations"
        disabled={isSending}
        onPress={() => setIsHistoryOpen(true)}
      />
      <IconButton
        icon="create-outline"
        label="New conversation"
        disabled={isSending}
        onPress={() => threadId !== undefined && thread.closeThread(threadId)}
      />
      {isHistoryOpen && (
        <ThreadHistorySheet
          onOpen={openThread}
          onDeleted={({ id }) => thread.closeThread(id)}
          onClose={() => setIsHistoryOpen(false)}
        />
      )}
    </>
  );
}
