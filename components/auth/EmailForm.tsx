import type { ReactElement } from 'react';

import { emailInputSchema } from '@/domain/account/account-inputs';
import { useAccountForm } from '@/hooks/account/use-account-form';

import { EMAIL_INPUT_PROPS } from './input-props';
import { Button } from '../ui/Button';
import { FormField } from '../ui/FormField';

interface EmailFormProps {
  defaultEmail: string;
  submitLabel: string;
  onSubmit(email: string): Promise<unknown>;
}

export function EmailForm({ defaultEmail, submitLabel, onSubmit }: EmailFormProps): ReactElement {
  const form = useAccountForm(emailInputSchema, { email: defaultEmail }, ({ email }) => onSubmit(email));
  return (
    <>
      <FormField
        {...EMAIL_INPUT_PROPS}
        control={form.control}
        name="email"
        enterKeyHint="send"
        errorMessage={form.errorMessage}
        onSubmitEditing={form.submitForm}
      />
      <Button label={submitLabel} isLoading={form.isSubmitting} onPress={form.submitForm} />
    </>
  );
}
