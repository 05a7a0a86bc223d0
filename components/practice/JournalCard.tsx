import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SPACING } from '@/constants/layout';
import type { Commitment } from '@/domain/practice/commitment';
import { useItemSummaries } from '@/hooks/catalog/use-item-summaries';
import { useCurrentDate } from '@/hooks/progress/use-current-date';
import { createStylesHook } from '@/hooks/theme/create-styles-hook';

import { JournalRow } from './JournalRow';
import { Card } from '../ui/Card';

interface JournalCardProps {
  commitments: readonly Commitment[];
  onOpen(commitment: Commitment): void;
}

/** A few commitments in one card. It is not virtualized. */
export function JournalCard({ commitments, onOpen }: JournalCardProps): ReactElement {
  const { itemById } = useItemSummaries(commitments.map(({ source }) => source.itemId));
  const styles = useStyles();
  const currentDate = useCurrentDate();
  return (
    <Card padding="xs">
      {commitments.map((commitment, index) => (
        <View key={commitment.id} style={[styles.row, index > 0 && styles.divided]}>
          <JournalRow
            commitment={commitment}
            item={itemById.get(commitment.source.itemId)}
            currentDate={currentDate}
            onOpen={onOpen}
          />
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStylesHook((palette) => ({
  row: { marginHorizontal: SPACING.md },
  divided: { borderTopWidth: 1, borderTopColor: palette.cardBorder },
}));
