import { type ReactElement, useState } from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { DISABLED_OPACITY } from '@/constants/layout';
import { DURATIONS_MS, PRESSED_OPACITY, PRESSED_SCALE } from '@/constants/motion';
import { playPressHaptic } from '@/services/feedback/haptics';

import { isSecondTap, recordAdvancingPress } from './double-tap-guard';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
  /** For a press that shows the next step at the same point. No control then takes the second tap of a double tap. */
  isAdvancing?: boolean;
  onPress(): void;
}

/** The base of every control: it dims and scales while pressed, and plays a light haptic. */
export function Touchable({
  style,
  isAdvancing,
  onPress,
  disabled,
  role = 'button',
  ...props
}: TouchableProps): ReactElement {
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useReducedMotion();
  const enabledOpacity = isPressed ? PRESSED_OPACITY : 1;
  // A busy control is disabled too, but its label and spinner must stay legible.
  const isDimmed = disabled && !props['aria-busy'];

  function handlePress(event: GestureResponderEvent): void {
    if (isSecondTap(event)) return;
    if (isAdvancing) recordAdvancingPress(event);
    playPressHaptic();
    onPress();
  }

  return (
    <AnimatedPressable
      role={role}
      disabled={disabled}
      onPress={handlePress}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[
        style,
        {
          opacity: isDimmed ? DISABLED_OPACITY : enabledOpacity,
          transform: [{ scale: isPressed && !isMotionReduced ? PRESSED_SCALE : 1 }],
          transitionProperty: 'transform',
          transitionDuration: DURATIONS_MS.fast,
        },
      ]}
      {...props}
    />
  );
}
