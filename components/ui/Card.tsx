import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';

import { RADII, SPACING, type SpacingName } from '@/constants/layout';
import { usePalette } from '@/contexts/PaletteContext';
import { createStylesHook } from '@/hooks/theme/create-styles-hook';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

interface CardProps extends ViewProps {
  padding?: SpacingName;
  gap?: SpacingName;
  /** Marks the card as selected or current. */
  outline?: 'accent' | 'gold';
}

/** A surface lit from the top left. Wrap it in `Touchable` to make it a control. */
export function Card({ padding = 'lg', gap = 'none', outline, style, ...props }: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <LinearGradient
      colors={usePalette().cardGradient}
      start={TOP_LEFT}
      end={BOTTOM_RIGHT}
      style={[styles.card, styles[outline ?? 'lit'], { padding: SPACING[padding], gap: SPACING[gap] }, style]}
      {...props}
    />
  );
}

const useStyles = createStylesHook((palette) => ({
  card: { borderRadius: RADII.card, borderWidth: 1, boxShadow: palette.cardShadow },
  lit: {
    borderColor: palette.cardBorder,
    borderTopColor: palette.cardLitBorder,
    borderLeftColor: palette.cardLitBorder,
  },
  accent: { borderColor: palette.accent },
  gold: { borderColor: palette.goldText },
}));
