import { Checkbox, Group, Table, VisuallyHidden } from '@mantine/core';
import { type ReactElement, type ReactNode, useState } from 'react';

import type { ItemRow } from '@/domain/admin/item-endpoints';

import { BulkActions } from './BulkActions';
import classes from './catalog.module.css';
import { CatalogRow } from './CatalogRow';
import { useItemActions } from './use-item-actions';

/** Only rows of the current page are selected, so a bulk action never changes an item that is out of view. */
export function CatalogTable({ rows, pager }: { rows: ItemRow[]; pager: ReactNode }): ReactElement {
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const actions = useItemActions(() => setSelectedIds([]));
  const selectedRows = rows.filter((row) => selectedIds.includes(row.id));
  const isEveryRowSelected = selectedRows.length === rows.length;

  function selectRow(itemId: string, isSelected: boolean): void {
    const otherIds = selectedRows.map((row) => row.id).filter((id) => id !== itemId);
    setSelectedIds(isSelected ? [...otherIds, itemId] : otherIds);
  }

  return (
    <>
      <div className={classes.scrollArea} key={rows[0]?.id}>
        <Table className={classes.table} layout="fixed" stickyHeader aria-label="Titles and courses">
          <Table.Thead>
            <Table.Tr>
              <Table.Th className={classes.selectColumn}>
                <Checkbox
                  aria-label="Select this page"
                  checked={isEveryRowSelected}
                  indeterminate={selectedRows.length > 0 && !isEveryRowSelected}
                  onChange={() => setSelectedIds(selectedRows.length > 0 ? [] : rows.map((row) => row.id))}
                />
              </Table.Th>
              <Table.Th>Title</Table.Th>
              <Table.Th className={classes.statusColumn}>Status</Table.Th>
              <Table.Th className={classes.formatsColumn}>Formats</Table.Th>
              <Table.Th className={classes.coverageColumn}>Guide coverage</Table.Th>
              <Table.Th className={classes.menuColumn}>
                <VisuallyHidden>Actions</VisuallyHidden>
              </Table.Th>
            </Table.Tr>
          </Table.Thead>
          <Table.Tbody>
            {rows.map((row) => (
              <CatalogRow
                key={row.id}
                row={row}
                actions={actions}
                isSelected={selectedIds.includes(row.id)}
                onSelect={(isSelected) => selectRow(row.id, isSelected)}
              />
            ))}
          </Table.Tbody>
        </Table>
      </div>
      <Group className={classes.footer} gap="xs">
        {selectedRows.length > 0 && <BulkActions rows={selectedRows} actions={actions} />}
        {pager}
      </Group>
    </>
  );
}
