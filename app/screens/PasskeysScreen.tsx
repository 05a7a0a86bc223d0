import type { ReactElement } from 'react';

import { PasskeyList } from '@/components/auth/PasskeyList';
import { ReauthenticationSheet } from '@/components/auth/ReauthenticationSheet';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { FixedContent } from '@/components/ui/FixedContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useAddPasskey, usePasskeys } from '@/hooks/auth/use-passkeys';
import { getAccountErrorMessage } from '@/services/account/account-error-messages';

import type { StackScreenProps } from '../navigation/routes';

export function PasskeysScreen({ navigation }: StackScreenProps<'Passkeys'>): ReactElement {
  const isListLoaded = usePasskeys().data !== undefined;
  const addMutation = useAddPasskey();
  return (
    <Screen>
      <ScreenHeader title="Passkeys" onBack={navigation.goBack} />
      <ScrollContent gap="md">
        <PasskeyList />
      </ScrollContent>
      {isListLoaded && (
        <FixedContent>
          <ErrorText message={getAccountErrorMessage(addMutation.error)} />
          <Button icon="add" label="Add a passkey" isLoading={addMutation.isPending} onPress={addMutation.mutate} />
        </FixedContent>
      )}
      <ReauthenticationSheet mutation={addMutation} />
    </Screen>
  );
}
