import type { ReactElement } from 'react';

import type { CatalogItem } from '@/domain/catalog/catalog';
import { listRelatedItemsEndpoint } from '@/domain/catalog/catalog-endpoints';
import { formatItemLength } from '@/domain/catalog/item-length';
import { useEndpointQuery } from '@/hooks/api/use-endpoint-query';

import { ItemCarousel } from './ItemCarousel';
import { ErrorBanner } from '../ui/ErrorBanner';
import { Section } from '../ui/Section';

interface RelatedItemsProps {
  itemId: string;
  onOpenItem(item: CatalogItem): void;
}

export function RelatedItems({ itemId, onOpenItem }: RelatedItemsProps): ReactElement | null {
  const { data, error, refetch } = useEndpointQuery(listRelatedItemsEndpoint, { params: { itemId } });
  if (!data && error) return <ErrorBanner title="Related titles didn’t load" error={error} onRetry={refetch} />;
  if (!data?.items.length) return null;

  return (
    <Section title="Related titles">
      <ItemCarousel items={data.items} formatCaption={formatItemLength} onOpenItem={onOpenItem} />
    </Section>
  );
}
