import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { RowGroup } from './RowGroup';
import { Banner } from '../ui/Banner';
import { ListRow } from '../ui/ListRow';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

const STORE_NAME = Platform.OS === 'ios' ? 'the App Store' : 'Google Play';

/** What deleting the account removes, and what it does not. */
export function DeletionSummary({ onManageSubscription }: { onManageSubscription(): void }): ReactElement {
  return (
    <>
      <Column gap="xs">
        <Text role="heading" variant="title">
          This can’t be undone
        </Text>
        <Text color="secondaryText">Deleting your account permanently removes:</Text>
      </Column>
      <RowGroup>
        <ListRow icon="book-outline" label="Progress, highlights, notes and journal" />
        <ListRow icon="trail-sign-outline" label="Pathways, streaks and conversations" />
        <ListRow icon="bag-handle-outline" label="Your plan and the titles you bought" />
        <ListRow icon="person-outline" label="Profile, passkeys and downloads" />
      </RowGroup>
      <Banner
        icon="card-outline"
        title="Cancel any subscription first"
        message={`It keeps billing you until you cancel it in ${STORE_NAME}.`}
        action={{ label: 'Manage', onPress: onManageSubscription }}
      />
    </>
  );
}
