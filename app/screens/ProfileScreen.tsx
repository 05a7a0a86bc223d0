import type { ReactElement } from 'react';

import { AccountLoader } from '@/components/account/AccountLoader';
import { AppearanceRow } from '@/components/account/AppearanceRow';
import { ExportDataRow } from '@/components/account/ExportDataRow';
import { ProfileSummary } from '@/components/account/ProfileSummary';
import { RowGroup } from '@/components/account/RowGroup';
import { VerifyEmailBanner } from '@/components/account/VerifyEmailBanner';
import { SignOutRow } from '@/components/auth/SignOutRow';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { PLAN_NAMES } from '@/domain/billing/plans';
import { useAccount } from '@/hooks/account/use-account';
import { usePasskeys } from '@/hooks/auth/use-passkeys';
import { useReminder } from '@/hooks/reminder/use-reminder';

import type { StackScreenProps } from '../navigation/routes';

export function ProfileScreen({ navigation }: StackScreenProps<'Profile'>): ReactElement {
  const { navigate } = navigation;
  const account = useAccount();
  const passkeyCount = usePasskeys().data?.passkeys.length;
  const reminder = useReminder();

  return (
    <Screen>
      <ScreenHeader title="Profile" onBack={navigation.goBack} />
      <ScrollContent>
        {account ? <ProfileSummary account={account} onEdit={() => navigate('EditProfile')} /> : <AccountLoader />}
        <VerifyEmailBanner />
        <RowGroup>
          <ListRow
            icon="diamond-outline"
            label="Manage subscription"
            value={account ? PLAN_NAMES[account.plan] : undefined}
            onPress={() => navigate('Subscription')}
          />
          <ListRow
            icon="finger-print"
            label="Passkeys"
            value={passkeyCount === 0 ? 'None' : passkeyCount?.toString()}
            onPress={() => navigate('Passkeys')}
          />
          <ListRow
            icon="notifications-outline"
            label="Streak reminder"
            value={reminder.statusText}
            onPress={() => navigate('Reminder')}
          />
          <AppearanceRow />
        </RowGroup>
        <RowGroup>
          <ListRow icon="chatbubble-ellipses-outline" label="Contact us" onPress={() => navigate('ContactUs')} />
          <ExportDataRow />
          <ListRow
            icon="shield-checkmark-outline"
            label="Privacy and terms"
            onPress={() => navigate('Legal', { document: 'privacy' })}
          />
        </RowGroup>
        <RowGroup>
          <SignOutRow onSignedOut={() => navigation.reset({ routes: [{ name: 'Tabs' }] })} />
          <ListRow
            icon="trash-outline"
            color="danger"
            label="Delete account"
            onPress={() => navigate('DeleteAccount')}
          />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
