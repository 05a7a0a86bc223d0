import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { ICON_SIZES } from '@/constants/layout';
import type { ForegroundColor } from '@/constants/palettes';
import { usePalette } from '@/contexts/PaletteContext';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: keyof typeof ICON_SIZES;
  color?: ForegroundColor;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, size = 'md', color = 'primaryText' }: IconProps): ReactElement {
  return <Ionicons aria-hidden name={name} size={ICON_SIZES[size]} color={usePalette()[color]} />;
}
