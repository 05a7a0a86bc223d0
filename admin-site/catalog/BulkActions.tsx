import { Button, Group, Text } from '@mantine/core';
import type { ReactElement } from 'react';

import type { ItemRow } from '@/domain/admin/item-endpoints';

import type { ItemActions } from './use-item-actions';
import { TagSituationButton } from '../guide/TagSituationButton';
import { AddToShelfButton } from '../shelves/AddToShelfButton';

export function BulkActions({ rows, actions }: { rows: ItemRow[]; actions: ItemActions }): ReactElement {
  const listedRows = rows.filter((row) => row.status === 'listed');
  const listableRows = rows.filter((row) => row.status !== 'listed');
  return (
    <Group gap="xs" role="group" aria-label="Bulk actions">
      <Text fw={600} mr="xs">
        {rows.length} selected
      </Text>
      <Button
        px="sm"
        disabled={actions.isPending || listableRows.length === 0}
        onClick={() => actions.listItems(listableRows)}
      >
        List
      </Button>
      <Button
        px="sm"
        variant="default"
        disabled={actions.isPending || listedRows.length === 0}
        onClick={() => actions.unlistItems(listedRows)}
      >
        Unlist
      </Button>
      <AddToShelfButton rows={rows} />
      <TagSituationButton rows={rows} />
    </Group>
  );
}
