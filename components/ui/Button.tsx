import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { RADII, SIZES, SPACING } from '@/constants/layout';
import { usePalette } from '@/contexts/PaletteContext';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANT_COLORS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'controlFill', foreground: 'primaryText' },
  /** For anything paid. */
  gold: { background: 'goldFill', foreground: 'onGold' },
  danger: { background: 'danger', foreground: 'onDanger' },
} as const;

export interface ButtonProps extends TouchableProps {
  label: string;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  isSmall?: boolean;
  /** Limits text scaling, for a bar of fixed height. */
  isCompact?: boolean;
  isLoading?: boolean;
  /** Shares the width of a row with its siblings. */
  fill?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isSmall,
  isCompact,
  isLoading,
  fill,
  disabled,
  style,
  ...props
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const { background, foreground } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        isSmall && styles.small,
        fill && styles.fill,
        { backgroundColor: palette[background] },
        style,
      ]}
      {...props}
    >
      {isLoading && <ActivityIndicator aria-hidden color={palette[foreground]} />}
      {icon && !isLoading && <Icon name={icon} color={foreground} size={isSmall ? 'sm' : 'md'} />}
      <Text variant={isSmall ? 'captionStrong' : 'button'} color={foreground} align="center" isCompact={isCompact}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
  },
  small: { minHeight: SIZES.touchTarget, borderRadius: RADII.small },
  fill: { flex: 1 },
});
