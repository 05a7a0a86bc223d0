import { type ReactElement, useEffect } from 'react';

import { AccountLoader } from '@/components/account/AccountLoader';
import { AvatarPicker } from '@/components/account/AvatarPicker';
import { ProfileFields } from '@/components/account/ProfileFields';
import { ReauthenticationSheet } from '@/components/auth/ReauthenticationSheet';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorText } from '@/components/ui/ErrorText';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import type { Account } from '@/domain/account/account';
import { useAccount } from '@/hooks/account/use-account';
import { useProfileEditor } from '@/hooks/account/use-profile-editor';
import { getAccountErrorMessage } from '@/services/account/account-error-messages';

import { DiscardGuard } from '../navigation/DiscardGuard';
import type { StackScreenProps } from '../navigation/routes';

function ProfileForm({ account, onDone }: { account: Account; onDone(): void }): ReactElement {
  const { form, saveMutation, unconfirmedEmail, previewUrl, hasUnsavedInput, setPhoto } = useProfileEditor(account);
  const isDone = saveMutation.isSuccess && unconfirmedEmail === null;

  // In an effect, so that `DiscardGuard` has released the screen before it closes.
  useEffect(() => {
    if (isDone) onDone();
  }, [isDone, onDone]);

  if (unconfirmedEmail !== null) {
    return (
      <EmptyState
        icon="mail-open-outline"
        title="Confirm your new email"
        message={`Open the link we sent to ${unconfirmedEmail}, then sign in with that address. Until then, your current one still works.`}
        action={{ label: 'Done', onPress: onDone }}
      />
    );
  }
  return (
    <>
      <AvatarPicker name={account.displayName} imageUrl={previewUrl} onChange={setPhoto} />
      <ProfileFields form={form} />
      <ErrorText message={getAccountErrorMessage(saveMutation.error)} />
      <Button label="Save changes" isLoading={saveMutation.isPending} onPress={form.submitForm} />
      <ReauthenticationSheet mutation={saveMutation} />
      <DiscardGuard title="Discard your changes?" hasUnsavedInput={hasUnsavedInput} />
    </>
  );
}

export function EditProfileScreen({ navigation }: StackScreenProps<'EditProfile'>): ReactElement {
  const account = useAccount();
  return (
    <Screen>
      <ScreenHeader title="Edit profile" onBack={navigation.goBack} />
      <ScrollContent>
        {account ? <ProfileForm account={account} onDone={navigation.goBack} /> : <AccountLoader />}
      </ScrollContent>
    </Screen>
  );
}
