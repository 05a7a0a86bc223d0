import type { ReactElement, ReactNode } from 'react';

import { Column } from './Stack';
import { Text } from './Text';

export interface CenteredMessageProps {
  illustration: ReactNode;
  title: string;
  titleVariant?: 'title' | 'largeTitle';
  message: string;
}

export function CenteredMessage({
  illustration,
  title,
  titleVariant = 'title',
  message,
}: CenteredMessageProps): ReactElement {
  return (
    <Column gap="md">
      {illustration && <Column align="center">{illustration}</Column>}
      <Text role="heading" variant={titleVariant} align="center">
        {title}
      </Text>
      <Text color="secondaryText" align="center">
        {message}
      </Text>
    </Column>
  );
}
