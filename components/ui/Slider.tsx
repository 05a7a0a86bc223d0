import NativeSlider, { type SliderProps as NativeSliderProps } from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SIZES, SPACING } from '@/constants/layout';
import { usePalette } from '@/contexts/PaletteContext';

interface SliderProps extends Pick<
  NativeSliderProps,
  'step' | 'disabled' | 'style' | 'onValueChange' | 'onSlidingStart' | 'onSlidingComplete'
> {
  label: string;
  value: number;
  /** The value as a screen reader should speak it. */
  valueText: string;
  minimumValue: number;
  maximumValue: number;
}

export function Slider({ label, valueText, style, ...props }: SliderProps): ReactElement {
  const palette = usePalette();
  return (
    <NativeSlider
      tapToSeek
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      aria-valuemin={props.minimumValue}
      aria-valuemax={props.maximumValue}
      aria-valuenow={props.value}
      aria-valuetext={valueText}
      minimumTrackTintColor={palette.accent}
      maximumTrackTintColor={palette.controlFill}
      thumbTintColor={palette.accent}
      thumbSize={SPACING.xl}
      style={[styles.slider, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ slider: { minHeight: SIZES.touchTarget } });
