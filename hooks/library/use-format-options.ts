import { getMinTier } from '@/domain/billing/entitlements';
import { PLAN_NAMES } from '@/domain/billing/plans';
import type { CatalogItem } from '@/domain/catalog/catalog';

import { useLockReason } from '../billing/use-is-format-locked';
import { useIsItemAvailable } from '../catalog/use-is-item-available';

const TITLE_FORMATS = [
  { format: 'ebook', label: 'Read', icon: 'book' },
  { format: 'audio', label: 'Listen', icon: 'headset' },
] as const;

interface FormatOption {
  format: 'ebook' | 'audio';
  label: string;
  icon: 'book' | 'headset' | 'lock-closed';
  /** Says what unlocks the format. Undefined when the member can open it. */
  lockHint?: string;
}

/** The ways to open a title. A course and an unavailable title have none. */
export function useFormatOptions(item: CatalogItem): FormatOption[] {
  const getLockReason = useLockReason();
  const isItemAvailable = useIsItemAvailable();
  if (!isItemAvailable(item)) return [];

  return TITLE_FORMATS.filter(({ format }) => (format === 'ebook' ? item.hasEbook : item.hasAudio)).map((option) => {
    const lockReason = getLockReason(item, option.format);
    if (lockReason === null) return option;
    const planName = PLAN_NAMES[getMinTier(item, option.format)];
    const lockHint = lockReason === 'notInPlan' ? `Comes with ${planName}` : 'Go online to unlock';
    return { ...option, icon: 'lock-closed', lockHint };
  });
}
