import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import { getDownloadAccess } from '@/domain/download-access';
import { canAccessFormat, type GatedItem } from '@/domain/entitlements';
import type { ContentFormat } from '@/domain/plans';

import { useAccount } from './use-account';

/**
 * Returns a check of whether the member is known to lack a format. A downloaded format follows the offline rules;
 * for any other, the server has the last word on every request.
 */
export function useIsFormatLocked(): (item: GatedItem, format: ContentFormat) => boolean {
  const { downloads } = useServices();
  const account = useAccount();
  const downloadByItemId = useStore(downloads.repository.store);
  const { checkedAtMs } = useStore(downloads.lastCheck);

  return (item, format) => {
    if (account === null) return false;
    const download = downloadByItemId.get(item.id);
    const access = download && getDownloadAccess(download, format, account, checkedAtMs);
    return access ? access === 'locked' : !canAccessFormat(account, item, format);
  };
}
