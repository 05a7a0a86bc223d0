import { type ReactElement, useState } from 'react';

import { getCatalogItemId } from '@/domain/sync/records';
import { useItemRows } from '@/hooks/library/use-item-rows';
import { useNewestRecords } from '@/hooks/library/use-newest-records';

import { BookmarkCard } from './BookmarkCard';
import { ItemOptionsSheet } from './ItemOptionsSheet';
import type { LibraryActions } from './library-actions';
import { LibraryList } from './LibraryList';

export function BookmarksSection({ actions }: { actions: LibraryActions }): ReactElement {
  const bookmarks = useItemRows(useNewestRecords('bookmark'), getCatalogItemId);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedRow = bookmarks.rows.find(({ id }) => id === selectedId);

  return (
    <>
      <LibraryList
        {...bookmarks}
        renderRow={({ id, item, record }) => (
          <BookmarkCard
            bookmark={record}
            item={item}
            onOpen={() => actions.onOpenBookmark(item, record)}
            onOpenOptions={() => setSelectedId(id)}
          />
        )}
        emptyState={{
          icon: 'bookmark-outline',
          title: 'No bookmarks yet',
          message: 'Tap the bookmark while you read or listen, and come back to that exact spot.',
          action: { label: 'Find a title', onPress: actions.onBrowseCatalog },
        }}
      />
      {selectedRow && <ItemOptionsSheet {...selectedRow} actions={actions} onClose={() => setSelectedId(null)} />}
    </>
  );
}
