import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { COVER_ASPECT_RATIO, COVER_WIDTHS, SIZES, SPACING } from '@/constants/layout';
import type { TitleOrCourse } from '@/domain/catalog/catalog';
import { useItem } from '@/hooks/catalog/use-item';
import { useIsWideWindow } from '@/hooks/theme/use-is-wide-window';
import { getErrorMessage } from '@/services/api/error-messages';

import { ContinueCard } from './ContinueCard';
import { Card } from '../ui/Card';
import { HorizontalScroll } from '../ui/HorizontalScroll';
import { Section } from '../ui/Section';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';

const CARD_HEIGHT = COVER_WIDTHS.md / COVER_ASPECT_RATIO + 2 * SPACING.md;
const MAX_CARD_WIDTH = 360;

interface ContinueLearningProps {
  itemIds: readonly string[];
  onResume(item: TitleOrCourse): void;
}

interface ContinueItemProps extends Pick<ContinueLearningProps, 'onResume'> {
  itemId: string;
  width: number;
}

function ContinueItem({ itemId, width, onResume }: ContinueItemProps): ReactElement {
  const { item, error, refetch } = useItem(itemId);
  if (item) return <ContinueCard item={item} width={width} onPress={() => onResume(item)} />;
  if (error) {
    return (
      <Card style={{ width }}>
        <Text variant="caption" color="secondaryText" align="center">
          {getErrorMessage(error)}
        </Text>
        <TextButton label="Retry" onPress={refetch} />
      </Card>
    );
  }
  return (
    <Skeleton>
      <SkeletonBlock width={width} height={CARD_HEIGHT} radius="card" />
    </Skeleton>
  );
}

export function ContinueLearning({ itemIds, onResume }: ContinueLearningProps): ReactElement {
  const contentWidth = Math.min(useWindowDimensions().width, SIZES.maxContentWidth) - 2 * SIZES.screenMargin;
  const maxCardWidth = useIsWideWindow() ? (contentWidth - SPACING.md) / 2 : MAX_CARD_WIDTH;
  // With several cards, the edge of the next one shows that the row scrolls.
  const cardWidth = itemIds.length === 1 ? contentWidth : Math.min(contentWidth - SPACING.xxl, maxCardWidth);

  return (
    <Section title="Continue learning">
      <HorizontalScroll
        key={itemIds[0]}
        hasShadows
        gap="md"
        snapToInterval={cardWidth + SPACING.md}
        decelerationRate="fast"
      >
        {itemIds.map((itemId) => (
          <ContinueItem key={itemId} itemId={itemId} width={cardWidth} onResume={onResume} />
        ))}
      </HorizontalScroll>
    </Section>
  );
}
