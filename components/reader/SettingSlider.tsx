import type { ReactElement } from 'react';

import { Column, Row } from '../ui/Stack';
import { StepperSlider, type StepperSliderProps } from '../ui/StepperSlider';
import { Text } from '../ui/Text';

export function SettingSlider(props: StepperSliderProps): ReactElement {
  const { label, valueText } = props;
  return (
    <Column gap="xs">
      <Row aria-hidden justify="space-between">
        <Text variant="bodyStrong">{label}</Text>
        <Text variant="caption" color="secondaryText">
          {valueText}
        </Text>
      </Row>
      <StepperSlider {...props} />
    </Column>
  );
}
