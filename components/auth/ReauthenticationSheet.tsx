import type { UseMutationResult } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { Account } from '@/domain/account/account';
import { passwordSignInSchema } from '@/domain/account/account-inputs';
import { hasErrorCode } from '@/domain/api/api-error';
import { useAccount } from '@/hooks/account/use-account';
import { useAccountForm } from '@/hooks/account/use-account-form';
import { useCodeRequest } from '@/hooks/auth/use-code-request';
import { getAccountErrorMessage } from '@/services/account/account-error-messages';

import { CodeForm } from './CodeForm';
import { PasswordField } from './PasswordField';
import { PasswordlessButtons } from './PasswordlessButtons';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ErrorText } from '../ui/ErrorText';
import { Sheet } from '../ui/Sheet';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

const UNVERIFIED_WARNING =
  'Your email isn’t verified yet. The code verifies it, removes your password and passkeys, and signs out your other ' +
  'devices. You can choose a new password with “Forgot password?”.';

function CredentialForms({ account, onSignedIn }: { account: Account; onSignedIn(): void }): ReactElement {
  const { email, emailVerified } = account;
  const { auth } = useServices();
  const [isWarningShown, setIsWarningShown] = useState(false);
  const codeRequest = useCodeRequest();
  const form = useAccountForm(passwordSignInSchema, { email, password: '' }, ({ password }) =>
    auth.signInWithPassword(email, password).then(onSignedIn),
  );

  if (codeRequest.isSuccess) {
    return (
      <>
        <Text color="secondaryText">Enter the code we sent to {email}.</Text>
        <CodeForm email={email} onSignedIn={onSignedIn} />
      </>
    );
  }
  if (isWarningShown) {
    return (
      <>
        <Banner icon="key-outline" title="A code removes your password" message={UNVERIFIED_WARNING} />
        <Column gap="sm">
          <Button label="Use my password" onPress={() => setIsWarningShown(false)} />
          <Button
            variant="secondary"
            label="Email me a code anyway"
            isLoading={codeRequest.isPending}
            onPress={() => codeRequest.mutate(email)}
          />
          <ErrorText message={getAccountErrorMessage(codeRequest.error)} />
        </Column>
      </>
    );
  }
  return (
    <>
      <Text color="secondaryText">To keep your account safe, sign in once more as {email}.</Text>
      <PasswordField
        control={form.control}
        name="password"
        autoComplete="current-password"
        errorMessage={form.errorMessage}
        onSubmitEditing={form.submitForm}
      />
      <Button label="Continue" isLoading={form.isSubmitting} onPress={form.submitForm} />
      <PasswordlessButtons
        isSendingCode={codeRequest.isPending}
        onCodePress={() => (emailVerified ? codeRequest.mutate(email) : setIsWarningShown(true))}
        onSignedIn={onSignedIn}
      />
      <ErrorText message={getAccountErrorMessage(codeRequest.error)} />
    </>
  );
}

interface ReauthenticationSheetProps<Variables> {
  mutation: UseMutationResult<void, Error, Variables>;
}

/** Opens when `mutation` fails for lack of a recent sign-in, and runs it again once the member has signed in. */
export function ReauthenticationSheet<Variables>({
  mutation,
}: ReauthenticationSheetProps<Variables>): ReactElement | null {
  const account = useAccount();
  if (!account || !mutation.isError || !hasErrorCode(mutation.error, 'recent_sign_in_required')) return null;

  return (
    <Sheet title="Confirm it’s you" gap="lg" onClose={mutation.reset}>
      <CredentialForms account={account} onSignedIn={() => mutation.mutate(mutation.variables)} />
    </Sheet>
  );
}
