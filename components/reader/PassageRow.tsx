import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '@/constants/layout';
import { createStylesHook } from '@/hooks/theme/create-styles-hook';

import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const MAX_LINE_COUNT = 4;

interface PassageRowProps {
  caption: string;
  note?: string | null;
  barColor?: string;
  onPress(): void;
  /** The book's text. */
  children: ReactNode;
}

/** A search result, a bookmark or a highlight. */
export function PassageRow({ caption, note, barColor, onPress, children }: PassageRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable style={styles.row} onPress={onPress}>
      {barColor !== undefined && <View style={[styles.bar, { backgroundColor: barColor }]} />}
      <Column fill gap="xs">
        <Text variant="footnoteStrong" color="secondaryText" numberOfLines={1}>
          {caption}
        </Text>
        <Text variant="quotation" numberOfLines={MAX_LINE_COUNT}>
          {children}
        </Text>
        {Boolean(note) && (
          <Text variant="caption" color="secondaryText" numberOfLines={MAX_LINE_COUNT}>
            {note}
          </Text>
        )}
      </Column>
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  row: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    borderBottomWidth: 1,
    borderColor: palette.cardBorder,
  },
  bar: { width: SPACING.xs, borderRadius: RADII.round },
}));
