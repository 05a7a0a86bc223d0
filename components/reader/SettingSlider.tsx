import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type SettingRange, snapToRange } from '@/domain/reader-settings';

import { IconButton } from '../ui/IconButton';
import { Slider } from '../ui/Slider';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface SettingSliderProps {
  label: string;
  range: SettingRange;
  value: number;
  valueText: string;
  onChange(value: number): void;
}

export function SettingSlider({ label, range, value, valueText, onChange }: SettingSliderProps): ReactElement {
  const { minimum, maximum, step } = range;
  const changeValue = (newValue: number): void => onChange(snapToRange(newValue, range));
  return (
    <Column gap="xs">
      <Row aria-hidden justify="space-between">
        <Text variant="bodyStrong">{label}</Text>
        <Text variant="caption" color="secondaryText">
          {valueText}
        </Text>
      </Row>
      <Row gap="md">
        <IconButton
          icon="remove"
          label={`Decrease ${label.toLowerCase()}`}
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
          label={`Increase ${label.toLowerCase()}`}
          disabled={value >= maximum}
          onPress={() => changeValue(value + step)}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ slider: { flex: 1 } });
