import type { ReactElement } from 'react';

import { RADII, SIZES } from '@/constants/layout';
import type { ForegroundColor } from '@/constants/palettes';
import { createStylesHook } from '@/hooks/theme/create-styles-hook';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  variant?: 'filled' | 'plain' | 'accent';
  color?: ForegroundColor;
}

export function IconButton({ icon, label, variant = 'filled', color, style, ...props }: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[styles.button, styles[variant], style]} {...props}>
      <Icon name={icon} color={variant === 'accent' ? 'onAccent' : color} />
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
  },
  filled: { backgroundColor: palette.controlFill },
  accent: { backgroundColor: palette.accent },
  plain: {},
}));
