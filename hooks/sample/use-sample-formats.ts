import { useServices } from '@/contexts/ServicesContext';
import type { CatalogItem } from '@/domain/catalog/catalog';
import type { SampleFormat } from '@/domain/sample/sample';

import { useLockReason } from '../billing/use-is-format-locked';

/** Returns a function that lists the formats of an item's sample which a guest, or the member's plan, lacks. */
export function useSampleFormats(): (item: CatalogItem) => SampleFormat[] {
  const { uid } = useServices();
  const getLockReason = useLockReason();
  return (item) => item.sampleFormats.filter((format) => uid === null || getLockReason(item, format) === 'notInPlan');
}
