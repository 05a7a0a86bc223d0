import type { ReactElement } from 'react';

import { RADII, SPACING } from '@/constants/layout';
import type { CatalogItem } from '@/domain/catalog/catalog';
import type { CommitmentSource } from '@/domain/practice/commitment';
import { createStylesHook } from '@/hooks/theme/create-styles-hook';

import { SourceRow } from './SourceRow';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface SourceCardProps {
  source: CommitmentSource;
  item: CatalogItem | undefined;
  maxLineCount?: number;
  /** Leaves out the cover and the names, unless there is no passage. */
  isPassageOnly?: boolean;
  onPress?(): void;
}

/** A commitment's passage above the chapter, lesson or title that it comes from. */
export function SourceCard({ source, item, maxLineCount, isPassageOnly, onPress }: SourceCardProps): ReactElement {
  const styles = useStyles();
  const content = (
    <Column gap="md" style={styles.card}>
      {source.passage !== '' && (
        <Text variant="quotation" numberOfLines={maxLineCount}>
          “{source.passage}”
        </Text>
      )}
      {(!isPassageOnly || source.passage === '') && (
        <SourceRow source={source} item={item} hasChevron={onPress !== undefined} />
      )}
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
