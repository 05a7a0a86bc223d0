import type { ReactElement } from 'react';

import type { ForegroundColor } from '@/constants/palettes';
import type { PathwayStep } from '@/services/pathway/pathway-status';

import { Cover } from '../catalog/Cover';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface StepSummaryProps {
  step: PathwayStep;
  label: string;
  labelColor: ForegroundColor;
  coverWidth?: number;
}

/** A recommended item with the reason for it. */
export function StepSummary({ step, label, labelColor, coverWidth }: StepSummaryProps): ReactElement {
  return (
    <Row gap="md">
      <Cover item={step.item} width={coverWidth} />
      <Column fill gap="xs">
        <Text variant="label" color={labelColor} numberOfLines={2}>
          {label}
        </Text>
        <Text variant="smallTitle" numberOfLines={3}>
          {step.item.name}
        </Text>
        <Text variant="caption" color="secondaryText">
          {step.reason}
        </Text>
      </Column>
    </Row>
  );
}
