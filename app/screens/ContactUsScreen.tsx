import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

import type { StackScreenProps } from '../navigation/routes';

export function ContactUsScreen({ navigation }: StackScreenProps<'ContactUs'>): ReactElement {
  return (
    <Screen>
      <ScreenHeader onBack={navigation.goBack} />
    </Screen>
  );
}
