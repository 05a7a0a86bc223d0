import type { ReactElement } from 'react';

import { RADII, SIZES, SPACING } from '@/constants/layout';
import { createStylesHook } from '@/hooks/theme/create-styles-hook';

import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Partial<TouchableProps> {
  label: string;
  icon?: IconName;
  trailingIcon?: IconName;
  isSelected?: boolean;
}

/** A control when it has `onPress`, otherwise a tag. With the role `tab` or `radio` it reports `isSelected`. */
export function Chip({ label, icon, trailingIcon, isSelected = false, onPress, ...props }: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'onAccent' : 'primaryText';
  const pill = (
    <Row gap="sm" style={[styles.pill, trailingIcon && styles.pillWithTrailingIcon, isSelected && styles.selected]}>
      {icon && <Icon name={icon} size="sm" color={color} />}
      <Text variant="captionStrong" color={color}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size="xs" color={color} />}
    </Row>
  );
  if (!onPress) return pill;

  return (
    <Touchable
      aria-label={label}
      aria-selected={props.role === 'tab' ? isSelected : undefined}
      aria-checked={props.role === 'radio' ? isSelected : undefined}
      style={styles.touchArea}
      onPress={onPress}
      {...props}
    >
      {pill}
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  touchArea: { minHeight: SIZES.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  pill: {
    minHeight: SIZES.touchTarget - SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.card,
    backgroundColor: palette.controlFill,
  },
  pillWithTrailingIcon: { paddingRight: SPACING.md },
  selected: { backgroundColor: palette.accent },
}));
