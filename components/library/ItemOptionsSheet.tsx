import type { ReactElement } from 'react';

import type { CatalogItem } from '@/domain/catalog/catalog';
import type { Bookmark, SavedTitle } from '@/domain/sync/records';
import { useFormatOptions } from '@/hooks/library/use-format-options';
import { useDeleteWithUndo } from '@/hooks/sync/use-delete-with-undo';

import type { LibraryActions } from './library-actions';
import { ItemSummary } from '../catalog/ItemSummary';
import { ListRow, type ListRowProps } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { Column } from '../ui/Stack';

interface ItemOptionsSheetProps {
  item: CatalogItem;
  record: Bookmark | SavedTitle;
  actions: LibraryActions;
  onClose(): void;
}

export function ItemOptionsSheet({ item, record, actions, onClose }: ItemOptionsSheetProps): ReactElement {
  const deleteWithUndo = useDeleteWithUndo();
  const formatRows = useFormatOptions(item).map(({ format, label, icon, lockHint }): ListRowProps => ({
    label,
    icon: `${icon}-outline`,
    description: lockHint,
    onPress: () => actions.onOpenFormat(item, format),
  }));
  const authorRows = item.authors.map(({ id, name }): ListRowProps => ({
    label: `More by ${name}`,
    icon: 'person-outline',
    onPress: () => actions.onOpenAuthor(id),
  }));
  const rows: ListRowProps[] = [
    ...formatRows,
    { label: `About this ${item.kind}`, icon: 'information-circle-outline', onPress: () => actions.onOpenItem(item) },
    ...authorRows,
    {
      label: record.kind === 'bookmark' ? 'Delete bookmark' : 'Remove from Saved',
      icon: 'trash-outline',
      color: 'danger',
      accessory: null,
      onPress: () => deleteWithUndo(record),
    },
  ];

  function selectRow(row: ListRowProps): void {
    onClose();
    row.onPress?.();
  }

  return (
    <Sheet isTitleHidden title={item.name} gap="md" onClose={onClose}>
      <ItemSummary item={item} />
      <Column>
        {rows.map((row) => (
          <ListRow key={row.label} {...row} onPress={() => selectRow(row)} />
        ))}
      </Column>
    </Sheet>
  );
}
