import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface OptionRowProps extends ListRowProps {
  isSelected: boolean;
  onPress(): void;
}

/** One choice of a single-choice list. */
export function OptionRow({ isSelected, ...props }: OptionRowProps): ReactElement {
  const indicator = (
    <Icon
      name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
      size="lg"
      color={isSelected ? 'accent' : 'tertiaryText'}
    />
  );
  return <ListRow role="radio" aria-checked={isSelected} accessory={indicator} {...props} />;
}
