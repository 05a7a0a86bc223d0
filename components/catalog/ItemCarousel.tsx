import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { COVER_WIDTHS, SPACING } from '@/constants/layout';
import { type CatalogItem, formatByline } from '@/domain/catalog/catalog';
import { useHasLargeText } from '@/hooks/theme/use-has-large-text';

import { Cover } from './Cover';
import { HorizontalScroll } from '../ui/HorizontalScroll';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const LARGE_TEXT_WIDTH_FACTOR = 1.4;

interface ItemCarouselProps {
  items: readonly CatalogItem[];
  /** The line under an item's name; by default its byline. */
  formatCaption?(item: CatalogItem): string;
  onOpenItem(item: CatalogItem): void;
}

export function ItemCarousel({ items, formatCaption = formatByline, onOpenItem }: ItemCarouselProps): ReactElement {
  const width = COVER_WIDTHS.xl * (useHasLargeText() ? LARGE_TEXT_WIDTH_FACTOR : 1);
  return (
    <HorizontalScroll hasShadows gap="lg">
      {items.map((item) => (
        <Touchable key={item.id} style={[styles.item, { width }]} onPress={() => onOpenItem(item)}>
          <Cover item={item} width={width} />
          <Column>
            <Text variant="captionStrong" numberOfLines={2}>
              {item.name}
            </Text>
            <Text variant="footnote" color="secondaryText" numberOfLines={1}>
              {formatCaption(item)}
            </Text>
          </Column>
        </Touchable>
      ))}
    </HorizontalScroll>
  );
}

const styles = StyleSheet.create({ item: { gap: SPACING.sm } });
