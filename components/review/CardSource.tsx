import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { COVER_WIDTHS, SIZES, SPACING } from '@/constants/layout';
import { type CatalogItem, formatAuthorNames } from '@/domain/catalog/catalog';

import { Cover } from '../catalog/Cover';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface CardSourceProps {
  /** Undefined until the device has fetched it. */
  item: CatalogItem | undefined;
  sectionName: string;
  onPress(): void;
}

/** The link to a card's passage. */
export function CardSource({ item, sectionName, onPress }: CardSourceProps): ReactElement {
  const [heading, ...origin] = [sectionName, item?.name, item && formatAuthorNames(item)].filter(Boolean);
  return (
    <Touchable aria-label={`Open the passage in ${item?.name ?? sectionName}`} onPress={onPress}>
      <Row gap="md" style={styles.row}>
        {item && <Cover item={item} width={COVER_WIDTHS.xs + SPACING.xs} />}
        <Column fill>
          <Text variant="captionStrong" numberOfLines={2}>
            {heading}
          </Text>
          <Text variant="caption" color="secondaryText" numberOfLines={2}>
            {origin.join(' · ')}
          </Text>
        </Column>
        <Icon name="chevron-forward" size="sm" color="tertiaryText" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { minHeight: SIZES.touchTarget } });
