import type { ReactElement } from 'react';

import type { ProfileInput } from '@/domain/account/account-inputs';
import type { AccountForm } from '@/hooks/account/use-account-form';

import { EMAIL_INPUT_PROPS, NAME_INPUT_PROPS, NEXT_KEY_PROPS } from '../auth/input-props';
import { FormField } from '../ui/FormField';

export function ProfileFields({ form: { control, setFocus } }: { form: AccountForm<ProfileInput> }): ReactElement {
  return (
    <>
      <FormField
        {...NAME_INPUT_PROPS}
        {...NEXT_KEY_PROPS}
        control={control}
        name="displayName"
        onSubmitEditing={() => setFocus('email')}
      />
      <FormField
        {...EMAIL_INPUT_PROPS}
        {...NEXT_KEY_PROPS}
        control={control}
        name="email"
        hint="We’ll send a link to confirm a new address."
        onSubmitEditing={() => setFocus('phoneNumber')}
      />
      <FormField
        control={control}
        name="phoneNumber"
        label="Phone (optional)"
        inputMode="tel"
        autoComplete="tel"
        hint="Used only to reach you when you contact us."
      />
    </>
  );
}
