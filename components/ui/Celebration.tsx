import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { DURATIONS_MS } from '@/constants/motion';
import { usePalette } from '@/contexts/PaletteContext';
import { useEntranceProgress } from '@/hooks/theme/use-entrance-progress';
import { playSuccessHaptic } from '@/services/feedback/haptics';

import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';

const SIZE = 148;
const PARTICLE_COUNT = 14;

const PARTICLES = Array.from({ length: PARTICLE_COUNT }, (_, index) => {
  const angle = (2 * Math.PI * index) / PARTICLE_COUNT;
  const isOuter = index % 2 === 0;
  const distance = isOuter ? 68 : 57;
  return { cx: SIZE / 2 + distance * Math.cos(angle), cy: SIZE / 2 + distance * Math.sin(angle), isOuter };
});

interface CelebrationProps {
  icon?: IconName;
  /** Omits the haptic, for a lasting state whose screen is mounted again at each launch. */
  isSilent?: boolean;
}

/** The emblem for a finished title, course, season or purchase: it bursts once, with a success haptic. */
export function Celebration({ icon = 'trophy', isSilent }: CelebrationProps): ReactElement {
  const palette = usePalette();
  const progress = useEntranceProgress(DURATIONS_MS.celebration);
  const particlesStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: interpolate(progress.get(), [0, 1], [0.3, 1]) }, { rotate: `${progress.get() * 40}deg` }],
  }));
  const emblemStyle = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(progress.get(), [0, 0.7, 1], [0.5, 1.12, 1]) }],
  }));

  useEffect(() => {
    if (!isSilent) playSuccessHaptic();
  }, [isSilent]);

  return (
    <View aria-hidden style={styles.container}>
      <Animated.View style={[StyleSheet.absoluteFill, particlesStyle]}>
        <Svg width={SIZE} height={SIZE}>
          {PARTICLES.map(({ cx, cy, isOuter }, index) => (
            <Circle
              key={index}
              cx={cx}
              cy={cy}
              r={isOuter ? 4 : 2.5}
              fill={isOuter ? palette.goldFill : palette.accent}
            />
          ))}
        </Svg>
      </Animated.View>
      <Animated.View style={emblemStyle}>
        <IconCircle isLarge icon={icon} tone="gold" />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    width: SIZE,
    height: SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
