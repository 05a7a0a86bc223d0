import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import { NO_ENTITLEMENTS } from '@/domain/billing/entitlements';
import { type DownloadStatus, getDownloadStatus } from '@/services/downloads/download-status';

import { useAccount } from '../account/use-account';
import { useLatestItem } from '../catalog/use-item';

/** Null when the item has no download. */
export function useDownloadStatus(itemId: string): DownloadStatus | null {
  const { deviceStatus, downloads } = useServices();
  const download = useStore(downloads.store, (downloadByItemId) => downloadByItemId.get(itemId));
  const progress = useStore(downloads.progressStore, (state) => (download?.state === 'downloading' ? state : null));
  const isMetered = useStore(deviceStatus, (status) => status.isMetered);
  const { isWifiOnly } = useStore(downloads.settingsStore);
  const time = useStore(downloads.lastCheckStore);
  const account = useAccount();
  const latestItem = useLatestItem(itemId).item;
  if (!download) return null;

  return getDownloadStatus(download, {
    entitlements: account ?? NO_ENTITLEMENTS,
    isWaitingForWifi: isWifiOnly && isMetered,
    latestItem: latestItem ?? download.item,
    progress,
    time,
  });
}
