import type { ReactElement } from 'react';

import { listPurchasesEndpoint } from '@/domain/billing/billing';
import type { CatalogItem } from '@/domain/catalog/catalog';
import { useEndpointQuery } from '@/hooks/api/use-endpoint-query';
import { useRestorePurchases } from '@/hooks/billing/use-restore-purchases';
import { useItemRows } from '@/hooks/library/use-item-rows';

import { PurchaseCard } from './PurchaseCard';
import { LibraryList } from '../library/LibraryList';

interface PurchasedSectionProps {
  onOpenItem(item: CatalogItem): void;
  onBrowse(): void;
}

export function PurchasedSection({ onOpenItem, onBrowse }: PurchasedSectionProps): ReactElement {
  const query = useEndpointQuery(listPurchasesEndpoint, {}, { staleTime: 0 });
  const records = query.data?.purchases ?? [];
  const purchases = useItemRows({ records, isLoading: query.isPending }, ({ titleId }) => titleId);
  const restore = useRestorePurchases();

  return (
    <LibraryList
      {...purchases}
      failure={query.isLoadingError ? { error: query.error, onRetry: () => void query.refetch() } : purchases.failure}
      renderRow={({ record, item }) => <PurchaseCard purchase={record} item={item} onOpen={() => onOpenItem(item)} />}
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
