import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { UNLISTED_LABEL } from '@/constants/catalog-labels';
import type { TitleOrCourse } from '@/domain/catalog/catalog';
import { useIsItemAvailable } from '@/hooks/catalog/use-is-item-available';
import { useProgressSummary } from '@/hooks/progress/use-progress-summary';

import { Cover } from '../catalog/Cover';
import { Card } from '../ui/Card';
import { IconCircle } from '../ui/IconCircle';
import { ProgressBar } from '../ui/ProgressBar';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const RESUME_ICONS = { ebook: 'book', audio: 'play', lesson: 'school' } as const;

interface ContinueCardProps {
  item: TitleOrCourse;
  width: number;
  onPress(): void;
}

export function ContinueCard({ item, width, onPress }: ContinueCardProps): ReactElement | null {
  const summary = useProgressSummary(item);
  const isAvailable = useIsItemAvailable()(item);
  if (!summary) return null;
  const { itemType, percent, completedAt, isResumable, sectionName } = summary;
  const isFinished = completedAt !== null;
  const statusText = isAvailable || isFinished ? summary.statusText : UNLISTED_LABEL;
  const resumeIcon = isAvailable ? RESUME_ICONS[itemType] : 'archive-outline';

  return (
    <Touchable
      aria-label={`${isResumable && isAvailable ? 'Continue' : 'Open'} ${item.name}, ${statusText}`}
      style={{ width }}
      onPress={onPress}
    >
      <Card padding="md" gap="md" style={styles.card}>
        <Cover item={item} />
        <Column fill gap="sm">
          <Column>
            <Text variant="smallTitle" numberOfLines={2}>
              {item.name}
            </Text>
            {sectionName !== '' && (
              <Text variant="caption" color="secondaryText" numberOfLines={1}>
                {sectionName}
              </Text>
            )}
          </Column>
          <Column gap="xs">
            <ProgressBar label={`Progress in ${item.name}`} percent={percent} />
            <Text variant="footnote" color="tertiaryText">
              {statusText}
            </Text>
          </Column>
        </Column>
        <IconCircle icon={isFinished ? 'checkmark' : resumeIcon} tone={isFinished || !isAvailable ? 'gold' : 'solid'} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, flexDirection: 'row', alignItems: 'center' } });
