import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type SettingRange, snapToRange } from '@/services/reader/reader-settings';

import { IconButton } from './IconButton';
import { Slider } from './Slider';
import { Row } from './Stack';

export interface StepperSliderProps {
  label: string;
  decrementLabel?: string;
  incrementLabel?: string;
  range: SettingRange;
  value: number;
  valueText: string;
  onChange(value: number): void;
}

/** A slider between two buttons that move it by one step of `range`. */
export function StepperSlider({
  label,
  decrementLabel = `Decrease ${label.toLowerCase()}`,
  incrementLabel = `Increase ${label.toLowerCase()}`,
  range,
  value,
  valueText,
  onChange,
}: StepperSliderProps): ReactElement {
  const { minimum, maximum, step } = range;
  const changeValue = (nextValue: number): void => onChange(snapToRange(nextValue, range));

  return (
    <Row gap="md">
      <IconButton
        icon="remove"
        label={decrementLabel}
        disabled={value <= minimum}
        onPress={() => changeValue(value - step)}
      />
      <Slider
        label={label}
        minimumValue={minimum}
        maximumValue={maximum}
        step={step}
        value={value}
        valueText={valueText}
        style={styles.slider}
        onValueChange={changeValue}
      />
      <IconButton
        icon="add"
        label={incrementLabel}
        disabled={value >= maximum}
        onPress={() => changeValue(value + step)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ slider: { flex: 1 } });
