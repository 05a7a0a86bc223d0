import type { ReactElement } from 'react';

import type { CatalogItem } from '@/domain/catalog/catalog';
import { formatItemLength } from '@/domain/catalog/item-length';
import { useItemLockLabel } from '@/hooks/billing/use-item-lock-label';

import { Badge } from '../ui/Badge';
import { Row } from '../ui/Stack';

/** A step's length and, when the member can open none of its formats, what unlocks it. */
export function StepBadges({ item }: { item: CatalogItem }): ReactElement {
  const lengthText = formatItemLength(item);
  const lockLabel = useItemLockLabel(item);
  return (
    <Row wrap gap="xs">
      {lengthText !== '' && <Badge tone="neutral" icon="time-outline" label={lengthText} />}
      {lockLabel !== null && <Badge tone="gold" icon="lock-closed" label={lockLabel} />}
    </Row>
  );
}
