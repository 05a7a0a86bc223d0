import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '@/constants/layout';
import { clampNumber } from '@/domain/common/math';
import { createStylesHook } from '@/hooks/theme/create-styles-hook';

interface ProgressBarProps {
  label: string;
  percent: number;
}

export function ProgressBar({ label, percent }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const clampedPercent = clampNumber(percent, 0, 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(clampedPercent)}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${clampedPercent}%` }]} />
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  track: { alignSelf: 'stretch', height: SPACING.xs, borderRadius: RADII.round, backgroundColor: palette.controlFill },
  fill: { height: '100%', borderRadius: RADII.round, backgroundColor: palette.accent },
}));
