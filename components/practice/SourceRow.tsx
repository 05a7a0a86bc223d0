import type { ReactElement } from 'react';

import { COVER_WIDTHS } from '@/constants/layout';
import { type CatalogItem, formatAuthorNames } from '@/domain/catalog/catalog';
import type { CommitmentSource } from '@/domain/practice/commitment';

import { SourceCover } from './SourceCover';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface SourceRowProps {
  source: CommitmentSource;
  /** Undefined while the device lacks the item's list entry. */
  item: CatalogItem | undefined;
  hasChevron: boolean;
}

/** The chapter, lesson or title that a passage comes from. */
export function SourceRow({ source, item, hasChevron }: SourceRowProps): ReactElement {
  const names = [source.sectionName, item?.name ?? source.itemName, item && formatAuthorNames(item)];
  const [heading, ...origin] = names.filter(Boolean);
  return (
    <Row gap="md">
      <SourceCover source={source} item={item} width={COVER_WIDTHS.xs} />
      <Column fill>
        <Text variant="captionStrong" numberOfLines={2}>
          {heading}
        </Text>
        <Text variant="caption" color="secondaryText" numberOfLines={1}>
          {origin.join(' · ')}
        </Text>
      </Column>
      {hasChevron && <Icon name="chevron-forward" size="sm" color="secondaryText" />}
    </Row>
  );
}
