import type { ReactElement } from 'react';

import { Card } from '../ui/Card';
import { IconCircle } from '../ui/IconCircle';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const LABEL = 'Take the assessment';

export function AssessmentPrompt({ onStart }: { onStart(): void }): ReactElement {
  return (
    <Touchable aria-label={LABEL} onPress={onStart}>
      <Card>
        <Row gap="md">
          <Column fill gap="xs">
            <Text variant="smallTitle">{LABEL}</Text>
            <Text variant="caption" color="secondaryText">
              Not sure where to begin? Two minutes, and you have a free pathway for your role.
            </Text>
          </Column>
          <IconCircle icon="arrow-forward" tone="solid" />
        </Row>
      </Card>
    </Touchable>
  );
}
