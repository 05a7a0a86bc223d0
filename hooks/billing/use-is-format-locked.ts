import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import { canAccessFormat, type GatedItem } from '@/domain/billing/entitlements';
import type { ContentFormat } from '@/domain/billing/plans';
import { getDownloadAccess } from '@/services/downloads/download-access';
import { getOpenSample } from '@/services/sample/edition';

import { useAccount } from '../account/use-account';

/** `planUnconfirmed`: a download needs the server, after 7 days offline past a renewal or a clock that was set back. */
type LockReason = 'notInPlan' | 'planUnconfirmed';

/**
 * Returns a function that gives the reason why a format is locked, or null. A downloaded format follows the offline
 * rules; for any other, the server checks again on every request. A sample edition opens the formats of its sample.
 */
export function useLockReason(): (item: GatedItem, format: ContentFormat) => LockReason | null {
  const { downloads } = useServices();
  const account = useAccount();
  const downloadByItemId = useStore(downloads.store);
  const time = useStore(downloads.lastCheckStore);

  return (item, format) => {
    const sample = getOpenSample(item);
    if (sample && format !== 'worksheet') return sample[format] ? null : 'notInPlan';
    if (account === null) return sample ? 'notInPlan' : null;
    const download = downloadByItemId.get(item.id);
    const access = download && getDownloadAccess(download, format, account, time);
    if (access === 'locked') return 'planUnconfirmed';
    return access === 'usable' || canAccessFormat(account, item, format) ? null : 'notInPlan';
  };
}

export function useIsFormatLocked(): (item: GatedItem, format: ContentFormat) => boolean {
  const getLockReason = useLockReason();
  return (item, format) => getLockReason(item, format) !== null;
}
