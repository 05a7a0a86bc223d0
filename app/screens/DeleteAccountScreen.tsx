import { type ReactElement, useState } from 'react';

import { DeletionSummary } from '@/components/account/DeletionSummary';
import { ExportDataRow } from '@/components/account/ExportDataRow';
import { RowGroup } from '@/components/account/RowGroup';
import { ReauthenticationSheet } from '@/components/auth/ReauthenticationSheet';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { ErrorText } from '@/components/ui/ErrorText';
import { FixedContent } from '@/components/ui/FixedContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useDeleteAccount } from '@/hooks/account/use-account-data';
import { getAccountErrorMessage } from '@/services/account/account-error-messages';

import type { StackScreenProps } from '../navigation/routes';

export function DeleteAccountScreen({ navigation }: StackScreenProps<'DeleteAccount'>): ReactElement {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const deletion = useDeleteAccount(() => navigation.reset({ routes: [{ name: 'Tabs' }] }));

  function confirmDeletion(): void {
    setIsDialogOpen(false);
    deletion.mutate();
  }

  return (
    <Screen>
      <ScreenHeader title="Delete account" onBack={navigation.goBack} />
      <ScrollContent>
        <DeletionSummary onManageSubscription={() => navigation.navigate('Subscription')} />
        <RowGroup>
          <ExportDataRow description="Keep a copy of your notes and progress" />
        </RowGroup>
      </ScrollContent>
      <FixedContent>
        <ErrorText message={getAccountErrorMessage(deletion.error)} />
        <Button
          variant="danger"
          label="Delete my account"
          isLoading={deletion.isPending}
          onPress={() => setIsDialogOpen(true)}
        />
      </FixedContent>
      {isDialogOpen && (
        <Dialog
          title="Delete your account?"
          message="Everything in it will be gone for good. A subscription must still be cancelled in the store."
          action={{ label: 'Delete permanently', variant: 'danger', onPress: confirmDeletion }}
          closeLabel="Keep my account"
          onClose={() => setIsDialogOpen(false)}
        />
      )}
      <ReauthenticationSheet mutation={deletion} />
    </Screen>
  );
}
