import { canAccessFormat, type GatedItem } from '@/domain/entitlements';
import type { ContentFormat } from '@/domain/plans';

import { useAccount } from './use-account';

/** Returns a check of whether the member is known to lack a format. The server has the last word on every request. */
export function useIsFormatLocked(): (item: GatedItem, format: ContentFormat) => boolean {
  const account = useAccount();
  return (item, format) => account !== null && !canAccessFormat(account, item, format);
}
