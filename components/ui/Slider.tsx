import NativeSlider, { type SliderProps as NativeSliderProps } from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { type AccessibilityActionEvent, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { SIZES, SPACING } from '@/constants/layout';
import { usePalette } from '@/contexts/PaletteContext';
import { clampNumber } from '@/domain/common/math';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
/** The number of screen reader increments across a slider that has no `step`. */
const DEFAULT_INCREMENT_COUNT = 20;

interface SliderProps extends Pick<
  NativeSliderProps,
  'step' | 'onValueChange' | 'onSlidingStart' | 'onSlidingComplete'
> {
  label: string;
  value: number;
  /** The value as a screen reader should speak it. */
  valueText: string;
  minimumValue: number;
  maximumValue: number;
  style?: StyleProp<ViewStyle>;
}

/**
 * The outer view is the accessible control, because the native slider drops its label on iOS and never calls
 * `onSlidingComplete` for a screen reader.
 */
export function Slider({ label, valueText, style, ...props }: SliderProps): ReactElement {
  const palette = usePalette();
  const { value, minimumValue, maximumValue, step, onValueChange, onSlidingComplete } = props;
  const rangeLength = maximumValue - minimumValue;
  // Native accessibility values are integers, so the range is reported as a percentage.
  const percent = Math.round(((value - minimumValue) / rangeLength) * 100);

  function handleAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    const increment = step ?? rangeLength / DEFAULT_INCREMENT_COUNT;
    const delta = actionName === 'increment' ? increment : -increment;
    const nextValue = clampNumber(value + delta, minimumValue, maximumValue);
    onValueChange?.(nextValue);
    onSlidingComplete?.(nextValue);
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      aria-valuetext={valueText}
      style={style}
      onAccessibilityAction={handleAccessibilityAction}
    >
      <View aria-hidden>
        <NativeSlider
          tapToSeek
          minimumTrackTintColor={palette.accent}
          maximumTrackTintColor={palette.controlFill}
          thumbTintColor={palette.accent}
          thumbSize={SPACING.xl}
          style={styles.slider}
          {...props}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ slider: { minHeight: SIZES.touchTarget } });
