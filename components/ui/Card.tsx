import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADII, SPACING, type SpacingName } from '@/constants/layout';
import { createStylesHook } from '@/hooks/theme/create-styles-hook';

interface CardProps extends ViewProps {
  padding?: SpacingName;
  gap?: SpacingName;
  /** Marks the card as selected or current. */
  outline?: 'accent' | 'gold';
}

/** A raised surface. Wrap it in `Touchable` to make it a control. */
export function Card({ padding = 'lg', gap = 'none', outline, style, ...props }: CardProps): ReactElement {
  const styles = useStyles();
  const spacing = { padding: SPACING[padding], gap: SPACING[gap] };
  return <View style={[styles.card, styles[outline ?? 'plain'], spacing, style]} {...props} />;
}

const useStyles = createStylesHook((palette) => ({
  card: {
    borderRadius: RADII.card,
    borderWidth: 1,
    backgroundImage: `linear-gradient(135deg, ${palette.cardGradient.join(', ')})`,
    boxShadow: palette.cardShadow,
  },
  plain: {
    borderColor: palette.cardBorder,
    borderTopColor: palette.cardHighlightBorder,
    borderLeftColor: palette.cardHighlightBorder,
  },
  accent: { borderColor: palette.accent },
  gold: { borderColor: palette.goldText },
}));
