import type { ReactElement } from 'react';

import { useCodeRequest } from '@/hooks/auth/use-code-request';

import { CodeForm } from './CodeForm';
import { EmailForm } from './EmailForm';
import type { SignInStepProps } from './sign-in-step';
import { StepLayout } from './StepLayout';
import { Text } from '../ui/Text';

export function CodeStep({ email, onStepChange }: SignInStepProps): ReactElement {
  const codeRequest = useCodeRequest();

  if (codeRequest.isSuccess) {
    return (
      <StepLayout
        icon="mail-open-outline"
        title="Enter your code"
        message={`We sent an email to ${codeRequest.variables}.`}
        footer={{ label: 'Use another email', onPress: codeRequest.reset }}
      >
        <CodeForm email={codeRequest.variables} />
      </StepLayout>
    );
  }
  return (
    <StepLayout
      icon="mail-outline"
      title="Sign in with a code"
      message="We’ll email you six digits. No password needed."
      footer={{ label: 'Back to sign in', onPress: () => onStepChange({ name: 'password', email }) }}
    >
      <EmailForm defaultEmail={email} submitLabel="Send code" onSubmit={codeRequest.mutateAsync} />
      <Text variant="caption" color="secondaryText" align="center">
        Haven’t verified your email yet? The code verifies it, and removes your password and passkeys for your safety.
      </Text>
    </StepLayout>
  );
}
