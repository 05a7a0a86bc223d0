import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { COVER_ASPECT_RATIO, COVER_WIDTHS, SIZES, SPACING } from '@/constants/layout';
import type { TitleOrCourse } from '@/domain/catalog/catalog';
import { clampNumber } from '@/domain/common/math';
import { useItem } from '@/hooks/catalog/use-item';
import { getErrorMessage } from '@/services/api/error-messages';

import { ContinueCard } from './ContinueCard';
import { Card } from '../ui/Card';
import { HorizontalScroll } from '../ui/HorizontalScroll';
import { Section } from '../ui/Section';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';

const CARD_HEIGHT = COVER_WIDTHS.sm / COVER_ASPECT_RATIO + 2 * SPACING.md;
const MIN_CARD_WIDTH = 164;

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

/** The cards that fit share `contentWidth`. When more follow, the edge of the next one shows that the row scrolls. */
function calculateCardWidth(contentWidth: number, minCardWidth: number, cardCount: number): number {
  const columnCount = clampNumber(Math.floor((contentWidth + SPACING.md) / (minCardWidth + SPACING.md)), 1, cardCount);
  const rowWidth = cardCount > columnCount ? contentWidth - SPACING.lg : contentWidth;
  return (rowWidth + SPACING.md) / columnCount - SPACING.md;
}

export function ContinueLearning({ itemIds, onResume }: ContinueLearningProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const contentWidth = Math.min(width, SIZES.maxContentWidth) - 2 * SIZES.screenMargin;
  const cardWidth = calculateCardWidth(contentWidth, MIN_CARD_WIDTH * fontScale, itemIds.length);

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
