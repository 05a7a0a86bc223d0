import { ActionIcon } from '@mantine/core';
import { IconX } from '@tabler/icons-react';
import type { ReactElement } from 'react';

import { ICON_SIZES } from '@/constants/layout';

export function RemoveButton({ name, onRemove }: { name: string; onRemove(): void }): ReactElement {
  return (
    <ActionIcon variant="subtle" color="gray" aria-label={`Remove ${name}`} onClick={onRemove}>
      <IconX size={ICON_SIZES.sm} aria-hidden />
    </ActionIcon>
  );
}
