import type { ReactElement } from 'react';

import type { Commitment } from '@/domain/practice/commitment';
import { useItemSummaries } from '@/hooks/catalog/use-item-summaries';
import { useCurrentDate } from '@/hooks/progress/use-current-date';

import { JournalRow } from './JournalRow';
import { RowGroup } from '../account/RowGroup';

interface JournalCardProps {
  commitments: readonly Commitment[];
  onOpen(commitment: Commitment): void;
}

/** A few commitments in one card. It is not virtualized. */
export function JournalCard({ commitments, onOpen }: JournalCardProps): ReactElement {
  const { itemById } = useItemSummaries(commitments.map(({ source }) => source.itemId));
  const currentDate = useCurrentDate();
  return (
    <RowGroup>
      {commitments.map((commitment) => (
        <JournalRow
          key={commitment.id}
          commitment={commitment}
          item={itemById.get(commitment.source.itemId)}
          currentDate={currentDate}
          onOpen={onOpen}
        />
      ))}
    </RowGroup>
  );
}
