import { ActionIcon } from '@mantine/core';
import { IconX } from '@tabler/icons-react';
import type { ReactElement } from 'react';

import { ICON_SIZES } from '@/constants/layout';

/** It ignores the second click of a double click, which lands on the row that took the place of the removed one. */
export function RemoveButton({ name, onRemove }: { name: string; onRemove(): void }): ReactElement {
  return (
    <ActionIcon
      variant="subtle"
      color="gray"
      aria-label={`Remove ${name}`}
      onClick={(event) => event.detail <= 1 && onRemove()}
    >
      <IconX size={ICON_SIZES.sm} aria-hidden />
    </ActionIcon>
  );
}
