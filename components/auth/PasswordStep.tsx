import type { ReactElement } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { passwordSignInSchema } from '@/domain/account/account-inputs';
import { useAccountForm } from '@/hooks/account/use-account-form';

import { USERNAME_INPUT_PROPS } from './input-props';
import { PasswordField } from './PasswordField';
import { PasswordlessButtons } from './PasswordlessButtons';
import type { SignInStep, SignInStepProps } from './sign-in-step';
import { StepLayout } from './StepLayout';
import { Button } from '../ui/Button';
import { FormField } from '../ui/FormField';

export function PasswordStep({ email, onStepChange }: SignInStepProps): ReactElement {
  const { auth } = useServices();
  const form = useAccountForm(passwordSignInSchema, { email, password: '' }, (values) =>
    auth.signInWithPassword(values.email, values.password),
  );
  const openStep = (name: SignInStep['name']): void => onStepChange({ name, email: form.getValues('email') });

  return (
    <StepLayout
      title="Welcome back"
      message="Pick up exactly where you left off."
      footer={{ prompt: 'New here?', label: 'Create an account', onPress: () => openStep('signUp') }}
    >
      <FormField
        {...USERNAME_INPUT_PROPS}
        control={form.control}
        name="email"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        autoComplete="current-password"
        labelAction={{ label: 'Forgot password?', onPress: () => openStep('passwordReset') }}
        errorMessage={form.errorMessage}
        onSubmitEditing={form.submitForm}
      />
      <Button label="Sign in" isLoading={form.isSubmitting} onPress={form.submitForm} />
      <PasswordlessButtons onCodePress={() => openStep('code')} />
    </StepLayout>
  );
}
