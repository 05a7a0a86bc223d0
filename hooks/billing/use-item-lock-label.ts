import { getMinTier } from '@/domain/billing/entitlements';
import { PLAN_NAMES, PLANS } from '@/domain/billing/plans';
import type { CatalogItem } from '@/domain/catalog/catalog';
import { listMainFormats } from '@/domain/catalog/item-formats';

import { useLockReason } from './use-is-format-locked';

/** Says what unlocks `item`, such as "Needs Explorer". Null when the member can open one of its formats. */
export function useItemLockLabel(item: CatalogItem): string | null {
  const getLockReason = useLockReason();
  const formats = listMainFormats(item);
  const lockReasons = formats.map((format) => getLockReason(item, format));
  if (lockReasons.includes(null)) return null;
  if (lockReasons.includes('planUnconfirmed')) return 'Go online to unlock';

  const lowestPlan = PLANS.find((plan) => formats.some((format) => getMinTier(item, format) === plan));
  return lowestPlan ? `Needs ${PLAN_NAMES[lowestPlan]}` : null;
}
