import { format } from 'date-fns/format';
import type { ReactElement } from 'react';

import { COVER_WIDTHS } from '@/constants/layout';
import type { PathwayStep } from '@/services/pathway/pathway-status';

import { Cover } from '../catalog/Cover';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

function formatStepCaption({ completedAt, done, reason }: PathwayStep): string {
  if (completedAt !== null) return `Finished ${format(completedAt, 'MMM d')}`;
  return done ? 'Skipped' : reason;
}

export function PathwayStepRow({ step, onPress }: { step: PathwayStep; onPress(): void }): ReactElement {
  return (
    <Touchable onPress={onPress}>
      <Row gap="md">
        <Cover item={step.item} width={COVER_WIDTHS.sm} />
        <Column fill>
          <Text variant="smallTitle" color={step.done ? 'secondaryText' : 'primaryText'} numberOfLines={3}>
            {step.item.name}
          </Text>
          <Text variant="caption" color="secondaryText">
            {formatStepCaption(step)}
          </Text>
        </Column>
      </Row>
    </Touchable>
  );
}
