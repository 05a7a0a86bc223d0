import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactElement } from 'react';

import type { ItemRow } from '@/domain/admin/item-endpoints';

import { TagSituationDialog } from './TagSituationDialog';

export function TagSituationButton({ rows }: { rows: ItemRow[] }): ReactElement {
  const [isOpen, { open, close }] = useDisclosure();
  return (
    <>
      <Button px="sm" variant="default" onClick={open}>
        Tag situation
      </Button>
      {isOpen && <TagSituationDialog rows={rows} onClose={close} />}
    </>
  );
}
