import { useDisclosure } from '@mantine/hooks';
import type { ComponentProps, ReactElement } from 'react';

import { MAX_SITUATION_COUNT } from '@/domain/guide/study-guide';

import { SituationPicker } from '../pickers/SituationPicker';

/** Closes its list after each pick, because the list covers the controls below it. */
export function SituationField(props: ComponentProps<typeof SituationPicker>): ReactElement {
  const [isOpen, { open, close }] = useDisclosure();
  return (
    <SituationPicker
      maxValues={MAX_SITUATION_COUNT}
      dropdownOpened={isOpen}
      onDropdownOpen={open}
      onDropdownClose={close}
      onOptionSubmit={close}
      {...props}
    />
  );
}
