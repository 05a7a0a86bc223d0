import type { ReactElement } from 'react';

import { RADII, SPACING } from '@/constants/layout';
import { createStylesHook } from '@/hooks/theme/create-styles-hook';

import { Icon } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';

interface StepMarkerProps {
  isDone: boolean;
  isCurrent?: boolean;
  /** Shown until the step is done. */
  label?: string | number;
}

/** The circle beside a day, a lesson or a pathway step. Decorative: the text beside it states the same. */
export function StepMarker({ isDone, isCurrent, label }: StepMarkerProps): ReactElement {
  const styles = useStyles();
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={[styles.marker, isCurrent && styles.current, isDone && styles.done]}
    >
      {isDone ? (
        <Icon name="checkmark" size="sm" color="onAccent" />
      ) : (
        <Text variant="captionStrong" color={isCurrent ? 'accent' : 'secondaryText'} allowFontScaling={false}>
          {label}
        </Text>
      )}
    </Column>
  );
}

const useStyles = createStylesHook((palette) => ({
  marker: {
    width: SPACING.xxxl - 2,
    height: SPACING.xxxl - 2,
    borderRadius: RADII.round,
    backgroundColor: palette.controlFill,
  },
  current: { borderWidth: 2, borderColor: palette.accent, backgroundColor: palette.accentTint },
  done: { backgroundColor: palette.accent },
}));
