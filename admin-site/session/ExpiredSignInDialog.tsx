import { Button, getDefaultZIndex, Modal, Text } from '@mantine/core';
import type { ReactElement } from 'react';

import { useAccount, useSession, useSessionState } from './SessionContext';
import { SignInForm } from './SignInForm';

export function ExpiredSignInDialog(): ReactElement {
  const session = useSession();
  const { status } = useSessionState();
  const { email } = useAccount();
  return (
    <Modal
      opened={status === 'expired'}
      title="Sign in again"
      withCloseButton={false}
      closeOnEscape={false}
      closeOnClickOutside={false}
      zIndex={getDefaultZIndex('overlay')}
      onClose={() => session.signOut()}
    >
      <Text c="dimmed" mb="md">
        Your sign-in has expired. Your work is still here, and you will carry on where you were.
      </Text>
      <SignInForm defaultEmail={email} />
      <Button variant="subtle" fullWidth onClick={() => session.signOut()}>
        Sign out
      </Button>
    </Modal>
  );
}
