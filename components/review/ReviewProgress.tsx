import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '@/constants/layout';
import { createStylesHook } from '@/hooks/theme/create-styles-hook';

import { FixedContent } from '../ui/FixedContent';
import { Row } from '../ui/Stack';

/** One segment per card, filled up to `cardNumber`. The header gives the same numbers as text. */
export function ReviewProgress({ cardNumber, cardCount }: { cardNumber: number; cardCount: number }): ReactElement {
  const styles = useStyles();
  return (
    <FixedContent aria-hidden>
      <Row gap="xs">
        {Array.from({ length: cardCount }, (_, index) => (
          <View key={index} style={[styles.segment, index < cardNumber && styles.filledSegment]} />
        ))}
      </Row>
    </FixedContent>
  );
}

const useStyles = createStylesHook((palette) => ({
  segment: { flex: 1, height: SPACING.xs, borderRadius: RADII.round, backgroundColor: palette.controlFill },
  filledSegment: { backgroundColor: palette.accent },
}));
