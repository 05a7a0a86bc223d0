import type { ReactElement } from 'react';

import { COVER_WIDTHS } from '@/constants/layout';
import type { CatalogItem } from '@/domain/catalog/catalog';

import { Cover } from '../catalog/Cover';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface ItemCardProps {
  item: CatalogItem;
  overline: string;
  description: string;
  isLocked?: boolean;
  onPress(item: CatalogItem): void;
}

/** A title or a course that a reply names. */
export function ItemCard({ item, overline, description, isLocked, onPress }: ItemCardProps): ReactElement {
  const color = isLocked ? 'goldText' : 'tertiaryText';
  return (
    <Touchable onPress={() => onPress(item)}>
      <Card padding="md">
        <Row gap="md">
          <Cover item={item} width={COVER_WIDTHS.sm} />
          <Column fill>
            <Text variant="label" color={color}>
              {overline}
            </Text>
            <Text variant="smallTitle" numberOfLines={2}>
              {item.name}
            </Text>
            <Text variant="caption" color="secondaryText">
              {description}
            </Text>
          </Column>
          <Icon name={isLocked ? 'lock-closed' : 'chevron-forward'} size="sm" color={color} />
        </Row>
      </Card>
    </Touchable>
  );
}
