import type { ReactElement } from 'react';

import { JournalList } from '@/components/practice/JournalList';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

import type { StackScreenProps } from '../navigation/routes';

export function JournalScreen({ navigation }: StackScreenProps<'Journal'>): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Practice journal" onBack={navigation.goBack} />
      <JournalList
        onOpenCommitment={({ id }) => navigation.navigate('FollowUp', { commitmentId: id })}
        onAskCompanion={() => navigation.popTo('Tabs', { screen: 'Companion' })}
      />
    </Screen>
  );
}
