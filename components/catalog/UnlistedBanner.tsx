import type { ReactElement } from 'react';

import { UNLISTED_LABEL } from '@/constants/catalog-labels';
import type { CatalogItem } from '@/domain/catalog/catalog';
import { useIsItemAvailable } from '@/hooks/catalog/use-is-item-available';

import { Banner } from '../ui/Banner';

export function UnlistedBanner({ item }: { item: CatalogItem }): ReactElement | null {
  const isItemAvailable = useIsItemAvailable();
  if (item.isListed) return null;

  const message = isItemAvailable(item)
    ? 'You can still open your copy.'
    : `This ${item.kind} can’t be opened any more. Your progress and notes are kept.`;
  return <Banner icon="archive-outline" title={UNLISTED_LABEL} message={message} />;
}
