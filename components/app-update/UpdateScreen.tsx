import type { ReactElement } from 'react';

import { STORE_FAILURE_MESSAGE } from '@/constants/app-update';
import { useServices } from '@/contexts/ServicesContext';
import { useOpenStore } from '@/hooks/app-update/use-open-store';

import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { ScrollContent } from '../ui/ScrollContent';

const MESSAGE =
  'This version can no longer connect. Your progress and notes are safe on this phone, and will sync after you update.';

/** Replaces the whole app when the server refuses its version. */
export function UpdateScreen(): ReactElement {
  const { appUpdate } = useServices();
  const { openStore, hasFailed } = useOpenStore();

  return (
    <Screen>
      <ScrollContent>
        <EmptyState
          icon="arrow-up-circle-outline"
          title="Update Cairnway"
          message={hasFailed ? STORE_FAILURE_MESSAGE : MESSAGE}
          action={{ label: 'Update now', onPress: openStore }}
          secondaryAction={{ label: 'Continue offline', onPress: () => appUpdate.postponeUpdate() }}
        />
      </ScrollContent>
    </Screen>
  );
}
