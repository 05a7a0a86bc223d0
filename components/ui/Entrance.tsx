import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { SPACING } from '@/constants/layout';
import { DURATIONS_MS, STAGGER_DELAY_MS } from '@/constants/motion';
import { useEntranceProgress } from '@/hooks/theme/use-entrance-progress';

interface EntranceProps extends ViewProps {
  /** The index among sections that enter one after another. */
  index?: number;
}

/** Fades and lifts its children in when it mounts. */
export function Entrance({ index = 0, style, ...props }: EntranceProps): ReactElement {
  const progress = useEntranceProgress(DURATIONS_MS.slow, index * STAGGER_DELAY_MS);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * SPACING.md }],
  }));
  return <Animated.View style={[style, animatedStyle]} {...props} />;
}
