import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import type { TitleOrCourse } from '@/domain/catalog/catalog';
import { formatBytes } from '@/domain/common/format';

import { DownloadCard } from './DownloadCard';
import type { LibraryActions } from './library-actions';
import { LibraryList } from './LibraryList';
import { DownloadSheet } from '../downloads/DownloadSheet';
import { WifiOnlySwitch } from '../downloads/WifiOnlySwitch';

export function DownloadsSection({ actions }: { actions: LibraryActions }): ReactElement {
  const { store, usageStore } = useServices().downloads;
  const downloadByItemId = useStore(store);
  const sizeLabel = useStore(usageStore, ({ storedBytes }) => (storedBytes === null ? null : formatBytes(storedBytes)));
  const [selectedItem, setSelectedItem] = useState<TitleOrCourse | null>(null);
  const downloads = [...downloadByItemId.values()].sort((left, right) => right.requestedAt - left.requestedAt);

  return (
    <>
      <LibraryList
        rows={downloads.map(({ item }) => item)}
        caption={sizeLabel ? `${sizeLabel} on this phone` : undefined}
        footer={<WifiOnlySwitch />}
        renderRow={(item) => (
          <DownloadCard
            item={item}
            actions={actions}
            onOpen={() => actions.onResumeItem(item)}
            onOpenOptions={() => setSelectedItem(item)}
          />
        )}
        emptyState={{
          icon: 'download-outline',
          title: 'No downloads yet',
          message: 'Download a title or course to read and listen with no connection.',
          action: { label: 'Browse the catalog', onPress: actions.onBrowseCatalog },
        }}
      />
      {selectedItem && <DownloadSheet {...actions} item={selectedItem} onClose={() => setSelectedItem(null)} />}
    </>
  );
}
