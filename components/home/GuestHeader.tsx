import type { ReactElement } from 'react';

import { SPACING } from '@/constants/layout';
import { useHasLargeText } from '@/hooks/theme/use-has-large-text';

import { Button } from '../ui/Button';
import { FixedContent } from '../ui/FixedContent';
import { Logo } from '../ui/Logo';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

export function GuestHeader({ onSignIn }: { onSignIn(): void }): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <FixedContent>
      <Row gap="md">
        <Row fill gap="md">
          {!hasLargeText && <Logo size={SPACING.xxxl + SPACING.xs} />}
          <Text isCompact role="heading" variant="title">
            Cairnway
          </Text>
        </Row>
        <Button isSmall variant="secondary" label="Sign in" onPress={onSignIn} />
      </Row>
    </FixedContent>
  );
}
