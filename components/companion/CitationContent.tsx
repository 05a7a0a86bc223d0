import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { COVER_WIDTHS, SPACING } from '@/constants/layout';
import { type CatalogItem, formatAuthorNames } from '@/domain/catalog/catalog';
import { type Citation, formatQuotation } from '@/domain/companion/companion';
import { createStylesHook } from '@/hooks/theme/create-styles-hook';

import { Cover } from '../catalog/Cover';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface CitationContentProps {
  citation: Citation;
  item: CatalogItem;
  /** Shown at the end of the line that names the source. */
  accessory?: ReactNode;
}

/** A quotation above the chapter or lesson that it comes from. */
export function CitationContent({ citation, item, accessory }: CitationContentProps): ReactElement {
  const origin =
    item.kind === 'course' ? [`Lesson ${citation.chapter + 1}`, item.name] : [item.name, formatAuthorNames(item)];
  return (
    <Column gap="md">
      <View style={useStyles().quotation}>
        <Text variant="quotation">{formatQuotation(citation)}</Text>
      </View>
      <Row gap="md">
        <Cover item={item} width={COVER_WIDTHS.xs - SPACING.xs} />
        <Column fill>
          <Text variant="captionStrong" numberOfLines={2}>
            {citation.chapterName}
          </Text>
          <Text variant="caption" color="secondaryText" numberOfLines={2}>
            {origin.join(' · ')}
          </Text>
        </Column>
        {accessory}
      </Row>
    </Column>
  );
}

const useStyles = createStylesHook((palette) => ({
  quotation: { paddingLeft: SPACING.md, borderLeftWidth: 2, borderLeftColor: palette.accent },
}));
