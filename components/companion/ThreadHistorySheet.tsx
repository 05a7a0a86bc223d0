import type { ReactElement } from 'react';

import { SIZES } from '@/constants/layout';
import type { ThreadSummary } from '@/domain/companion/companion';
import { listThreadsEndpoint } from '@/domain/companion/companion-endpoints';
import { useEndpointQuery } from '@/hooks/api/use-endpoint-query';

import { ThreadRow } from './ThreadRow';
import { EmptyState } from '../ui/EmptyState';
import { ErrorState } from '../ui/ErrorState';
import { Sheet } from '../ui/Sheet';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';

interface ThreadHistorySheetProps {
  onOpen(thread: ThreadSummary): void;
  onDeleted(thread: ThreadSummary): void;
  onClose(): void;
}

export function ThreadHistorySheet({ onOpen, onDeleted, onClose }: ThreadHistorySheetProps): ReactElement {
  const { data, error, refetch } = useEndpointQuery(listThreadsEndpoint, {}, { gcTime: 0, staleTime: 0 });

  async function handleDeleted(thread: ThreadSummary): Promise<void> {
    onDeleted(thread);
    await refetch();
  }

  return (
    <Sheet title="Conversations" onClose={onClose}>
      {!data && error && <ErrorState error={error} onRetry={refetch} />}
      {!data && !error && (
        <Skeleton gap="md">
          <SkeletonBlock height={SIZES.touchTarget} />
          <SkeletonBlock height={SIZES.touchTarget} />
        </Skeleton>
      )}
      {data?.threads.length === 0 && (
        <EmptyState
          icon="chatbubbles-outline"
          title="No conversations yet"
          message="Ask a question, and you can come back to it here."
        />
      )}
      {data?.threads.map((thread) => (
        <ThreadRow
          key={thread.id}
          thread={thread}
          onOpen={() => onOpen(thread)}
          onDeleted={() => handleDeleted(thread)}
        />
      ))}
    </Sheet>
  );
}
