import type { ReactElement } from 'react';

import { usePasswordReset } from '@/hooks/auth/use-password-reset';

import { EmailForm } from './EmailForm';
import type { SignInStepProps } from './sign-in-step';
import { StepLayout } from './StepLayout';
import { Button } from '../ui/Button';

export function PasswordResetStep({ email, onStepChange }: SignInStepProps): ReactElement {
  const request = usePasswordReset();
  const backAction = {
    label: 'Back to sign in',
    onPress: () => onStepChange({ name: 'password', email: request.variables ?? email }),
  };

  if (request.isSuccess) {
    return (
      <StepLayout
        icon="mail-open-outline"
        title="Check your inbox"
        message={`If ${request.variables} has an account, a link to choose a new password is on its way.`}
        footer={{ label: 'Use another email', onPress: request.reset }}
      >
        <Button {...backAction} />
      </StepLayout>
    );
  }
  return (
    <StepLayout
      icon="key-outline"
      title="Reset your password"
      message="We’ll email you a link to choose a new one."
      footer={backAction}
    >
      <EmailForm defaultEmail={email} submitLabel="Send reset link" onSubmit={request.mutateAsync} />
    </StepLayout>
  );
}
