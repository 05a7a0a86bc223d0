import type { ReactElement } from 'react';

import { RADII, SIZES } from '@/constants/layout';
import { type Tone, TONE_COLORS } from '@/constants/palettes';
import { usePalette } from '@/contexts/PaletteContext';

import { Icon, type IconName } from './Icon';
import { Column } from './Stack';

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  isLarge?: boolean;
}

export function IconCircle({ icon, tone = 'accent', isLarge }: IconCircleProps): ReactElement {
  const { background, foreground } = TONE_COLORS[tone];
  const diameter = isLarge ? 2 * SIZES.touchTarget : SIZES.touchTarget;
  const style = {
    width: diameter,
    height: diameter,
    borderRadius: RADII.round,
    backgroundColor: usePalette()[background],
  };
  return (
    <Column align="center" justify="center" style={style}>
      <Icon name={icon} size={isLarge ? 'xl' : 'md'} color={foreground} />
    </Column>
  );
}
