import type { CatalogItem, Title } from '@/domain/catalog/catalog';

import { useCatalogSearch } from './use-catalog-search';
import { useCurrentPathway, usePathwayStatus } from '../pathway/use-pathway';
import { useRecords } from '../sync/use-records';

/** Suggests the pathway's current item, or else an unfinished one on the same topic. Null when there is neither. */
export function useNextItem(title: Title): { item: CatalogItem; reason: string } | null {
  const [topic] = title.topics;
  const { status } = usePathwayStatus(useCurrentPathway());
  const { items } = useCatalogSearch({ topic });
  const finishedIds = useRecords('progress').flatMap(({ completed, itemId }) => (completed ? itemId : []));

  const pathwayItem = status?.steps[status.currentIndex]?.item;
  if (pathwayItem && pathwayItem.id !== title.id) return { item: pathwayItem, reason: 'Next on your pathway' };

  const item = items?.find(({ id }) => id !== title.id && !finishedIds.includes(id));
  return item ? { item, reason: topic ? `More on ${topic}` : 'Read next' } : null;
}
