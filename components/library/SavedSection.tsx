import { type ReactElement, useState } from 'react';

import { useItemRows } from '@/hooks/library/use-item-rows';
import { useNewestRecords } from '@/hooks/library/use-newest-records';
import { useDeleteWithUndo } from '@/hooks/sync/use-delete-with-undo';

import { ItemOptionsSheet } from './ItemOptionsSheet';
import type { LibraryActions } from './library-actions';
import { LibraryList } from './LibraryList';
import { SavedCard } from './SavedCard';

export function SavedSection({ actions }: { actions: LibraryActions }): ReactElement {
  const savedTitles = useItemRows(useNewestRecords('savedTitle'), (record) => record.titleId);
  const deleteWithUndo = useDeleteWithUndo();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedRow = savedTitles.rows.find(({ id }) => id === selectedId);

  return (
    <>
      <LibraryList
        {...savedTitles}
        renderRow={({ id, item, record }) => (
          <SavedCard
            item={item}
            actions={actions}
            onOpenOptions={() => setSelectedId(id)}
            onRemove={() => deleteWithUndo(record)}
          />
        )}
        emptyState={{
          icon: 'heart-outline',
          title: 'Nothing saved yet',
          message: 'Tap the heart on a title or course to keep it here for later.',
          action: { label: 'Browse the catalog', onPress: actions.onBrowseCatalog },
        }}
      />
      {selectedRow && <ItemOptionsSheet {...selectedRow} actions={actions} onClose={() => setSelectedId(null)} />}
    </>
  );
}
