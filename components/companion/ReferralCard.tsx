import type { ReactElement } from 'react';

import { Card } from '../ui/Card';
import { IconCircle } from '../ui/IconCircle';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

/** The not-found reply to a message about someone's safety, with its `referral`. */
export function ReferralCard({ text, referral }: { text: string; referral: string }): ReactElement {
  return (
    <Card gap="md" outline="accent">
      <Row gap="md">
        <IconCircle icon="heart-outline" />
        <Column fill>
          <Text role="heading" variant="smallTitle">
            This needs a person, not a book
          </Text>
          <Text variant="caption" color="secondaryText">
            {text}
          </Text>
        </Column>
      </Row>
      <Text selectable>{referral}</Text>
    </Card>
  );
}
