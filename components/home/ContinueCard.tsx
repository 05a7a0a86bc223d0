import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { UNLISTED_LABEL } from '@/constants/catalog-labels';
import { COVER_WIDTHS } from '@/constants/layout';
import type { TitleOrCourse } from '@/domain/catalog/catalog';
import { useIsItemAvailable } from '@/hooks/catalog/use-is-item-available';
import { useProgressSummary } from '@/hooks/progress/use-progress-summary';

import { Cover } from '../catalog/Cover';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface ContinueCardProps {
  item: TitleOrCourse;
  width: number;
  onPress(): void;
}

export function ContinueCard({ item, width, onPress }: ContinueCardProps): ReactElement | null {
  const summary = useProgressSummary(item);
  const isAvailable = useIsItemAvailable()(item);
  if (!summary) return null;
  const { percent, completedAt, isResumable } = summary;
  const isFinished = completedAt !== null;
  const statusText = isAvailable || isFinished ? summary.statusText : UNLISTED_LABEL;

  return (
    <Touchable
      aria-label={`${isResumable && isAvailable ? 'Continue' : 'Open'} ${item.name}, ${statusText}`}
      style={{ width }}
      onPress={onPress}
    >
      <Card padding="md" gap="md" style={styles.card}>
        <Cover item={item} width={COVER_WIDTHS.sm} />
        <Column fill gap="xs">
          <Text variant="captionStrong" numberOfLines={2}>
            {item.name}
          </Text>
          <ProgressBar label={`Progress in ${item.name}`} percent={percent} />
          <Text variant="footnote" color={isFinished ? 'goldText' : 'secondaryText'}>
            {statusText}
          </Text>
        </Column>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, flexDirection: 'row', alignItems: 'center' } });
