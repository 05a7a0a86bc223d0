import type { ReactElement } from 'react';

import { listPurchasesEndpoint } from '@/domain/billing';
import type { CatalogItem } from '@/domain/catalog';
import { useEndpointQuery } from '@/hooks/api/use-endpoint-query';
import { useRestorePurchases } from '@/hooks/billing/use-restore-purchases';
import { useItemSummaries } from '@/hooks/catalog/use-item-summaries';

import { PurchaseCard } from './PurchaseCard';
import { LibraryList } from '../library/LibraryList';

interface PurchasedSectionProps {
  onOpenItem(item: CatalogItem): void;
  onBrowse(): void;
}

export function PurchasedSection({ onOpenItem, onBrowse }: PurchasedSectionProps): ReactElement {
  const query = useEndpointQuery(listPurchasesEndpoint, {}, { staleTime: 0 });
  const purchases = query.data?.purchases ?? [];
  const summaries = useItemSummaries(purchases.map(({ titleId }) => titleId));
  const restore = useRestorePurchases();

  const error = query.data ? summaries.error : query.error;
  const rows = purchases.flatMap((purchase) => {
    const item = summaries.itemById.get(purchase.titleId);
    return item ? { id: purchase.id, purchase, item } : [];
  });

  return (
    <LibraryList
      rows={rows}
      isLoading={query.isPending || summaries.isLoading}
      failure={error && { error, onRetry: query.data ? summaries.refetch : () => void query.refetch() }}
      renderRow={({ purchase, item }) => (
        <PurchaseCard purchase={purchase} item={item} onOpen={() => onOpenItem(item)} />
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
