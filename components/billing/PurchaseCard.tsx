import { formatDate } from 'date-fns/format';
import type { ReactElement } from 'react';

import type { ForegroundColor } from '@/constants/palettes';
import type { Purchase, PurchaseStatus } from '@/domain/billing/billing';
import { formatPrice } from '@/domain/billing/products';
import type { CatalogItem } from '@/domain/catalog/catalog';

import { ItemSummary } from '../catalog/ItemSummary';
import { LibraryCard } from '../library/LibraryCard';
import { Icon, type IconName } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

const APPEARANCE_BY_STATUS: Record<
  PurchaseStatus | 'unconfirmed',
  { label: string; icon: IconName; color: ForegroundColor }
> = {
  paid: { label: 'Paid', icon: 'checkmark-circle', color: 'accent' },
  pending: { label: 'Processing', icon: 'time', color: 'goldText' },
  unconfirmed: { label: 'Not confirmed', icon: 'help-circle', color: 'secondaryText' },
  failed: { label: 'Payment failed', icon: 'alert-circle', color: 'danger' },
  refunded: { label: 'Refunded', icon: 'arrow-undo-circle', color: 'secondaryText' },
};

interface PurchaseCardProps {
  purchase: Purchase;
  item: CatalogItem;
  isDuplicate: boolean;
  onOpen(): void;
}

export function PurchaseCard({ purchase, item, isDuplicate, onOpen }: PurchaseCardProps): ReactElement {
  const { amount, currency, isUnconfirmed, purchasedAt, status } = purchase;
  const { label, icon, color } = APPEARANCE_BY_STATUS[isUnconfirmed ? 'unconfirmed' : status];
  return (
    <LibraryCard onPress={onOpen} controls={<Icon name="chevron-forward" size="sm" color="tertiaryText" />}>
      <ItemSummary item={item}>
        <Text variant="caption" color="secondaryText">
          {formatDate(purchasedAt, 'PP')}
          {amount !== null && currency !== null && ` · ${formatPrice({ amount, currency })}`}
        </Text>
        <Row gap="xs">
          <Icon name={icon} size="sm" color={color} />
          <Text variant="captionStrong" color={color}>
            {label}
          </Text>
        </Row>
        {isDuplicate && (
          <Text variant="caption" color="goldText">
            You already owned this. Ask the store for a refund.
          </Text>
        )}
      </ItemSummary>
    </LibraryCard>
  );
}
