import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';
import { FONT_FAMILIES, TEXT_VARIANTS } from '@/constants/typography';
import { useServices } from '@/contexts/ServicesContext';
import { codeSignInSchema, SIGN_IN_CODE_LIFETIME_MIN } from '@/domain/auth/sign-in';
import { useAccountForm } from '@/hooks/account/use-account-form';
import { useCodeRequest } from '@/hooks/auth/use-code-request';
import { getAccountErrorMessage } from '@/services/account/account-error-messages';

import { Button } from '../ui/Button';
import { ErrorText } from '../ui/ErrorText';
import { FormField } from '../ui/FormField';
import { Column } from '../ui/Stack';

interface CodeFormProps {
  /** The address to which a code has been sent. */
  email: string;
  onSignedIn?(): void;
}

export function CodeForm({ email, onSignedIn }: CodeFormProps): ReactElement {
  const { signIn } = useServices();
  const codeRequest = useCodeRequest();
  const form = useAccountForm(codeSignInSchema, { email, code: '' }, (values) =>
    signIn.signInWithCode(values).then(onSignedIn),
  );
  const lifetimeHint = `It works once, for ${SIGN_IN_CODE_LIFETIME_MIN} minutes.`;

  return (
    <>
      <FormField
        autoFocus
        control={form.control}
        name="code"
        label="Six-digit code"
        inputMode="numeric"
        autoComplete="one-time-code"
        hint={codeRequest.isSuccess ? `A new code is on its way. ${lifetimeHint}` : lifetimeHint}
        errorMessage={form.errorMessage}
        style={styles.input}
        onSubmitEditing={form.submitForm}
      />
      <Column gap="sm">
        <Button label="Continue" isLoading={form.isSubmitting} onPress={form.submitForm} />
        <Button
          variant="secondary"
          label="Send a new code"
          isLoading={codeRequest.isPending}
          onPress={() => codeRequest.mutate(email, { onSuccess: () => form.reset() })}
        />
        <ErrorText message={getAccountErrorMessage(codeRequest.error)} />
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    fontFamily: FONT_FAMILIES.semiBold,
    fontSize: TEXT_VARIANTS.title.fontSize,
    letterSpacing: SPACING.sm,
    textAlign: 'center',
  },
});
