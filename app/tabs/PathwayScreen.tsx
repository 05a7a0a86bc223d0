import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';

export function PathwayScreen(): ReactElement {
  return (
    <Screen isTab>
      <TabHeader title="Pathway" />
    </Screen>
  );
}
