import type { ReactElement, ReactNode } from 'react';
import { type DimensionValue, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { RADII, SPACING, type SpacingName } from '@/constants/layout';
import { DURATIONS_MS } from '@/constants/motion';
import { usePalette } from '@/contexts/PaletteContext';

const PULSE_ANIMATION = {
  animationName: { to: { opacity: 0.5 } },
  animationDuration: DURATIONS_MS.skeletonPulse,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  radius?: keyof typeof RADII;
}

/** One shape of a `Skeleton`; by default a line of text. */
export function SkeletonBlock({
  width = '100%',
  height = SPACING.lg,
  radius = 'badge',
}: SkeletonBlockProps): ReactElement {
  return <View style={{ width, height, borderRadius: RADII[radius], backgroundColor: usePalette().controlFill }} />;
}

interface SkeletonProps {
  gap?: SpacingName;
  /** Takes the remaining height of the parent. */
  fill?: boolean;
  children: ReactNode;
}

/** A pulsing placeholder, made of `SkeletonBlock`s in the shape of the content that is loading. */
export function Skeleton({ gap = 'lg', fill, children }: SkeletonProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[{ gap: SPACING[gap] }, fill && { flexGrow: 1 }, !isMotionReduced && PULSE_ANIMATION]}
    >
      {children}
    </Animated.View>
  );
}
