import type { ReactElement } from 'react';

import { NetworkError } from '@/domain/api/api-error';
import type { Thread } from '@/hooks/companion/use-thread';
import { useAnnouncement } from '@/hooks/feedback/use-announcement';
import { getErrorMessage } from '@/services/api/error-messages';

import { Banner } from '../ui/Banner';
import { FixedContent } from '../ui/FixedContent';

/** Reports a question that was not sent or, failing that, a stored thread that could not be refreshed. */
export function ThreadErrorBanner({ thread }: { thread: Thread }): ReactElement | null {
  const { failure, conversation, loadError, isSending } = thread;
  const error = failure?.error ?? (conversation && !isSending ? loadError : null);
  const isOffline = error instanceof NetworkError;
  const errorTitle = failure ? 'That didn’t send' : 'That didn’t refresh';
  const title = isOffline ? 'You’re offline' : errorTitle;
  useAnnouncement(error && title);
  if (!error) return null;

  const offlineMessage = failure ? 'Your question is still here.' : 'You can still read this conversation.';
  return (
    <FixedContent>
      <Banner
        icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
        title={title}
        message={isOffline ? offlineMessage : getErrorMessage(error)}
        action={{ label: 'Retry', onPress: failure ? () => thread.sendQuestion(failure.prompt) : thread.refetch }}
      />
    </FixedContent>
  );
}
