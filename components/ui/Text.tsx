import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ForegroundColor } from '@/constants/palettes';
import { FONT_FAMILIES, MAX_FONT_SCALE, TEXT_VARIANTS, type TextVariant } from '@/constants/typography';
import { usePalette } from '@/contexts/PaletteContext';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ForegroundColor;
  align?: 'left' | 'center' | 'right';
  /** Limits text scaling, for bars and controls that cannot wrap. */
  isCompact?: boolean;
}

function getMaxFontScale(variant: TextVariant): number {
  return TEXT_VARIANTS[variant].fontFamily === FONT_FAMILIES.display ? MAX_FONT_SCALE.display : MAX_FONT_SCALE.standard;
}

export function Text({
  variant = 'body',
  color = 'primaryText',
  align,
  isCompact,
  style,
  ...props
}: TextProps): ReactElement {
  const palette = usePalette();
  return (
    <NativeText
      maxFontSizeMultiplier={isCompact ? MAX_FONT_SCALE.compact : getMaxFontScale(variant)}
      style={[TEXT_VARIANTS[variant], { color: palette[color], textAlign: align, flexShrink: 1 }, style]}
      {...props}
    />
  );
}
