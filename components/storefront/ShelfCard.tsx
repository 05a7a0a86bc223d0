import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { COVER_WIDTHS } from '@/constants/layout';
import type { CatalogItem } from '@/domain/catalog/catalog';
import { formatCount } from '@/domain/common/format';
import type { Shelf } from '@/domain/storefront/storefront';

import { CoverFan } from './CoverFan';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface ShelfCardProps {
  shelf: Shelf;
  coverItems: readonly CatalogItem[];
  onPress(): void;
}

export function ShelfCard({ shelf: { name, items }, coverItems, onPress }: ShelfCardProps): ReactElement {
  return (
    <Touchable aria-label={`${name}, ${formatCount(items.length, 'title')}`} style={styles.link} onPress={onPress}>
      <Card padding="md" gap="sm" style={styles.card}>
        <CoverFan items={coverItems} coverWidth={COVER_WIDTHS.sm} />
        <Text variant="captionStrong" align="center">
          {name}
          <Text variant="caption" color="secondaryText">{`\u00a0·\u00a0${items.length}`}</Text>
        </Text>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({ link: { flexGrow: 1 }, card: { flexGrow: 1, alignItems: 'center' } });
