import type { ReactElement } from 'react';

import type { Purchase } from '@/domain/billing/billing';
import type { CatalogItem } from '@/domain/catalog/catalog';
import { usePurchases } from '@/hooks/billing/use-purchases';
import { useRestorePurchases } from '@/hooks/billing/use-restore-purchases';
import { useItemRows } from '@/hooks/library/use-item-rows';

import { PurchaseCard } from './PurchaseCard';
import { LibraryList } from '../library/LibraryList';

interface PurchasedSectionProps {
  onOpenItem(item: CatalogItem): void;
  onBrowse(): void;
}

/** True for each paid purchase of a title but its earliest. `purchases` is sorted newest first. */
function isDuplicatePurchase(purchase: Purchase, purchases: readonly Purchase[]): boolean {
  const earliest = purchases.findLast(({ titleId, status }) => titleId === purchase.titleId && status === 'paid');
  return purchase.status === 'paid' && purchase !== earliest;
}

export function PurchasedSection({ onOpenItem, onBrowse }: PurchasedSectionProps): ReactElement {
  const query = usePurchases();
  const records = query.data ?? [];
  const purchases = useItemRows({ records, isLoading: query.isPending }, ({ titleId }) => titleId);
  const restore = useRestorePurchases();

  return (
    <LibraryList
      {...purchases}
      failure={query.error ? { error: query.error, onRetry: () => void query.refetch() } : purchases.failure}
      renderRow={({ record, item }) => (
        <PurchaseCard
          purchase={record}
          item={item}
          isDuplicate={isDuplicatePurchase(record, records)}
          onOpen={() => onOpenItem(item)}
        />
      )}
      emptyState={{
        icon: 'bag-handle-outline',
        title: 'No purchases yet',
        message: 'Buy a title once and it stays yours, with or without a plan.',
        action: { label: 'Browse the catalog', onPress: onBrowse },
        secondaryAction: { label: 'Restore purchases', isLoading: restore.isPending, onPress: restore.mutate },
      }}
    />
  );
}
