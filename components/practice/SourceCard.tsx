import type { ReactElement } from 'react';

import { COVER_WIDTHS, RADII, SPACING } from '@/constants/layout';
import { type CatalogItem, formatAuthorNames } from '@/domain/catalog/catalog';
import type { CommitmentSource } from '@/domain/practice/commitment';
import { createStylesHook } from '@/hooks/theme/create-styles-hook';

import { SourceCover } from './SourceCover';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface SourceCardProps {
  source: CommitmentSource;
  item: CatalogItem | undefined;
  maxLineCount?: number;
  onPress?(): void;
}

/** A commitment's passage above the chapter, lesson or title that it comes from. */
export function SourceCard({ source, item, maxLineCount, onPress }: SourceCardProps): ReactElement {
  const styles = useStyles();
  const names = [source.sectionName, item?.name ?? source.itemName, item && formatAuthorNames(item)];
  const [heading, ...origin] = names.filter(Boolean);
  const content = (
    <Column gap="md" style={styles.card}>
      {source.passage !== '' && (
        <Text variant="quotation" numberOfLines={maxLineCount}>
          “{source.passage}”
        </Text>
      )}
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
        {onPress && <Icon name="chevron-forward" size="sm" color="secondaryText" />}
      </Row>
    </Column>
  );
  if (!onPress) return content;

  return (
    <Touchable role="link" onPress={onPress}>
      {content}
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  card: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: palette.controlFill,
  },
}));
