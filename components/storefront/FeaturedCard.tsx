import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { COVER_WIDTHS, SPACING } from '@/constants/layout';
import { formatByline } from '@/domain/catalog/catalog';
import { formatItemLength } from '@/domain/catalog/item-length';
import type { FeaturedItem } from '@/domain/storefront/storefront';

import { TintedCard } from './TintedCard';
import { Cover } from '../catalog/Cover';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

export function FeaturedCard({ item, tagline, onPress }: FeaturedItem & { onPress(): void }): ReactElement {
  return (
    <TintedCard item={item} style={styles.card} onPress={onPress}>
      <Cover item={item} width={COVER_WIDTHS.lg} />
      <Column fill gap="xs">
        <Text variant="label" color="secondaryText">
          {`Featured · ${formatItemLength(item)}`}
        </Text>
        <Text variant="title" numberOfLines={3}>
          {item.name}
        </Text>
        <Text variant="caption">{tagline}</Text>
        <Text variant="caption" color="secondaryText" numberOfLines={1}>
          {formatByline(item)}
        </Text>
      </Column>
    </TintedCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, padding: SPACING.md },
});
