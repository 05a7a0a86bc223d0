import type { ReactElement } from 'react';

import type { Scope } from '@/domain/companion/companion';

import { EmptyState } from '../ui/EmptyState';

export function SubjectPrompt({ scope, onChoose }: { scope: Scope; onChoose(): void }): ReactElement {
  return scope === 'book' ? (
    <EmptyState
      icon="book-outline"
      title="Which book?"
      message="Pick one, and every answer comes from its pages."
      action={{ label: 'Browse books', onPress: onChoose }}
    />
  ) : (
    <EmptyState
      icon="person-outline"
      title="Which author?"
      message="Pick one, and hear from all of their books at once."
      action={{ label: 'Browse authors', onPress: onChoose }}
    />
  );
}
