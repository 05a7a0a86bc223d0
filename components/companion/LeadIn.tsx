import type { ReactElement } from 'react';

import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

/** The companion's own words, as distinct from a quotation. */
export function LeadIn({ text }: { text: string }): ReactElement {
  return (
    <Row gap="sm" align="flex-start">
      <Icon name="sparkles" color="accent" />
      <Text>{text}</Text>
    </Row>
  );
}
