import type { ReactElement } from 'react';

import { ListRow, type ListRowProps } from './ListRow';
import { SelectionIcon } from './SelectionIcon';

interface OptionRowProps extends ListRowProps {
  isSelected: boolean;
  onPress(): void;
}

/** One choice of a single-choice list. */
export function OptionRow({ isSelected, ...props }: OptionRowProps): ReactElement {
  return (
    <ListRow role="radio" aria-checked={isSelected} accessory={<SelectionIcon isSelected={isSelected} />} {...props} />
  );
}
