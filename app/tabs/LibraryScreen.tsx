import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';

export function LibraryScreen(): ReactElement {
  return (
    <Screen isTab>
      <TabHeader title="Library" />
    </Screen>
  );
}
