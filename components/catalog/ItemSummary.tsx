import type { ReactElement, ReactNode } from 'react';

import { COVER_WIDTHS } from '@/constants/layout';
import { type CatalogItem, formatByline } from '@/domain/catalog/catalog';

import { Cover } from './Cover';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

/** A small cover beside the item's name. `children` replace the byline. */
export function ItemSummary({ item, children }: { item: CatalogItem; children?: ReactNode }): ReactElement {
  return (
    <Row gap="md">
      <Cover item={item} width={COVER_WIDTHS.sm} />
      <Column fill gap="xs">
        <Text variant="smallTitle" numberOfLines={2}>
          {item.name}
        </Text>
        {children ?? (
          <Text variant="caption" color="secondaryText" numberOfLines={1}>
            {formatByline(item)}
          </Text>
        )}
      </Column>
    </Row>
  );
}
