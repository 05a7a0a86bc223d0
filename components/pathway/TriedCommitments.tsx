import type { ReactElement } from 'react';

import { formatCount } from '@/domain/common/format';
import { useItemSummaries } from '@/hooks/catalog/use-item-summaries';
import { useCommitments } from '@/hooks/practice/use-commitments';
import { useCurrentDate } from '@/hooks/progress/use-current-date';
import { selectTriedCommitments } from '@/services/pathway/tried-commitments';
import type { TimeInterval } from '@/services/progress/local-date';

import type { SeasonActions } from './season-actions';
import { JournalRow } from '../practice/JournalRow';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';

const SHOWN_COMMITMENT_COUNT = 3;

interface TriedCommitmentsProps {
  seasonInterval: TimeInterval;
  actions: SeasonActions;
}

/** The latest commitments that the member acted on during a season. */
export function TriedCommitments({ seasonInterval, actions }: TriedCommitmentsProps): ReactElement {
  const commitments = selectTriedCommitments(useCommitments(), seasonInterval);
  const shownCommitments = commitments.slice(0, SHOWN_COMMITMENT_COUNT);
  const { itemById } = useItemSummaries(shownCommitments.map(({ source }) => source.itemId));
  const currentDate = useCurrentDate();
  const hiddenCount = commitments.length - shownCommitments.length;

  return (
    <Column gap="xs">
      <Text role="heading" variant="label" color="secondaryText">
        {commitments.length > 0 ? `Tried · ${formatCount(commitments.length, 'idea')}` : 'Tried'}
      </Text>
      {commitments.length === 0 && (
        <Text variant="caption" color="secondaryText">
          Nothing in this season. “Try this” turns an idea into a plan for a day.
        </Text>
      )}
      {shownCommitments.map((commitment) => (
        <JournalRow
          key={commitment.id}
          commitment={commitment}
          item={itemById.get(commitment.source.itemId)}
          currentDate={currentDate}
          onOpen={actions.onOpenCommitment}
        />
      ))}
      {hiddenCount > 0 && (
        <TextButton isSmall label={`${hiddenCount} more in your journal`} onPress={actions.onOpenJournal} />
      )}
    </Column>
  );
}
