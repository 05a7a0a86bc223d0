import type { ReactElement } from 'react';

import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

/** Marks text that comes from a study guide and not from the author. */
export function GuideLabel({ isAiDrafted }: { isAiDrafted: boolean }): ReactElement {
  return (
    <Row gap="xs">
      <Icon name="school-outline" size="xs" color="tertiaryText" />
      <Text isCompact variant="label" color="tertiaryText">
        {isAiDrafted ? 'Study guide · AI-drafted' : 'Study guide'}
      </Text>
    </Row>
  );
}
