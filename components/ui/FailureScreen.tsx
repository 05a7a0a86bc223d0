import type { ReactElement } from 'react';

import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';

/** Replaces the whole app after a failure. It needs no services. */
export function FailureScreen({ message, onRetry }: { message: string; onRetry(): void }): ReactElement {
  return (
    <Screen>
      <ScrollContent>
        <EmptyState
          icon="trail-sign-outline"
          title="We lost the trail"
          message={message}
          action={{ label: 'Start again', icon: 'refresh', onPress: onRetry }}
        />
      </ScrollContent>
    </Screen>
  );
}
