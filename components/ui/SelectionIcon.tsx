import type { ReactElement } from 'react';

import { Icon } from './Icon';

/** The indicator of a single-choice option. */
export function SelectionIcon({ isSelected }: { isSelected: boolean }): ReactElement {
  return isSelected ? (
    <Icon name="checkmark-circle" size="lg" color="accent" />
  ) : (
    <Icon name="ellipse-outline" size="lg" color="tertiaryText" />
  );
}
