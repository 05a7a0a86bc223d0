import type { ReactElement } from 'react';

import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface FigureProps {
  label: string;
  value: string | number;
  unit: string;
}

export function Figure({ label, value, unit }: FigureProps): ReactElement {
  return (
    <Column>
      <Text isCompact variant="label" color="secondaryText">
        {label}
      </Text>
      <Row gap="xs" align="baseline">
        <Text isCompact variant="figure">
          {value}
        </Text>
        <Text isCompact variant="captionStrong" color="secondaryText">
          {unit}
        </Text>
      </Row>
    </Column>
  );
}
