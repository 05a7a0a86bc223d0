import type { ReactElement } from 'react';

import { RADII, SIZES, SPACING } from '@/constants/layout';
import { type Tone, TONE_COLORS } from '@/constants/palettes';
import { usePalette } from '@/contexts/PaletteContext';

import { Icon, type IconName } from './Icon';
import { Column } from './Stack';

const SMALL_SIZE = { diameter: SIZES.touchTarget - SPACING.sm, iconSize: 'sm' } as const;
const MEDIUM_SIZE = { diameter: SIZES.touchTarget, iconSize: 'md' } as const;
const LARGE_SIZE = { diameter: 2 * SIZES.touchTarget, iconSize: 'xl' } as const;

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  isSmall?: boolean;
  isLarge?: boolean;
}

export function IconCircle({ icon, tone = 'accent', isSmall, isLarge }: IconCircleProps): ReactElement {
  const { background, foreground } = TONE_COLORS[tone];
  const { diameter, iconSize } = (isLarge && LARGE_SIZE) || (isSmall && SMALL_SIZE) || MEDIUM_SIZE;
  const style = {
    width: diameter,
    height: diameter,
    borderRadius: RADII.round,
    backgroundColor: usePalette()[background],
  };
  return (
    <Column align="center" justify="center" style={style}>
      <Icon name={icon} size={iconSize} color={foreground} />
    </Column>
  );
}
