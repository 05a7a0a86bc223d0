import type { ReactElement } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { MIN_PASSWORD_LENGTH, signUpSchema } from '@/domain/account/account-inputs';
import { useAccountForm } from '@/hooks/account/use-account-form';

import { NAME_INPUT_PROPS, NEXT_KEY_PROPS, USERNAME_INPUT_PROPS } from './input-props';
import { PasswordField } from './PasswordField';
import type { SignInStepProps } from './sign-in-step';
import { StepLayout } from './StepLayout';
import { Button } from '../ui/Button';
import { ErrorText } from '../ui/ErrorText';
import { FormField } from '../ui/FormField';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';

interface SignUpStepProps extends SignInStepProps {
  isPurchase: boolean;
  onOpenLegal(document: 'terms' | 'privacy'): void;
}

export function SignUpStep({ email, onStepChange, isPurchase, onOpenLegal }: SignUpStepProps): ReactElement {
  const { signIn } = useServices();
  const form = useAccountForm(signUpSchema, { displayName: '', email, password: '' }, (values) =>
    signIn.signUp(values),
  );

  return (
    <StepLayout
      title="Create an account"
      message={isPurchase ? 'It keeps what you buy. Payment comes after.' : 'Your place and notes, on every device.'}
      footer={{
        prompt: 'Have an account?',
        label: 'Sign in',
        onPress: () => onStepChange({ name: 'password', email: form.getValues('email') }),
      }}
    >
      <FormField
        {...NAME_INPUT_PROPS}
        {...NEXT_KEY_PROPS}
        control={form.control}
        name="displayName"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <FormField
        {...USERNAME_INPUT_PROPS}
        control={form.control}
        name="email"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        autoComplete="new-password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
        onSubmitEditing={form.submitForm}
      />
      <ErrorText message={form.errorMessage} />
      <Button label="Create account" isLoading={form.isSubmitting} onPress={form.submitForm} />
      <Column>
        <Text variant="caption" color="tertiaryText" align="center">
          By creating an account, you agree to our
        </Text>
        <Row wrap gap="xs" justify="center">
          <TextButton isSmall role="link" label="Terms of Use" onPress={() => onOpenLegal('terms')} />
          <Text variant="caption" color="tertiaryText">
            and
          </Text>
          <TextButton isSmall role="link" label="Privacy Policy" onPress={() => onOpenLegal('privacy')} />
        </Row>
      </Column>
    </StepLayout>
  );
}
