import type { ReactElement } from 'react';

import type { CatalogItem } from '@/domain/catalog/catalog';
import { useCatalogSearch } from '@/hooks/catalog/use-catalog-search';

import { CarouselSkeleton } from '../catalog/CarouselSkeleton';
import { ItemCarousel } from '../catalog/ItemCarousel';
import { ErrorBanner } from '../ui/ErrorBanner';
import { Text } from '../ui/Text';

const ITEM_COUNT = 10;

export function NewestItems({ onOpenItem }: { onOpenItem(item: CatalogItem): void }): ReactElement {
  const { items, error, refetch } = useCatalogSearch({});

  if (items?.length === 0) return <Text color="secondaryText">The first titles are on their way.</Text>;
  if (items) return <ItemCarousel items={items.slice(0, ITEM_COUNT)} onOpenItem={onOpenItem} />;
  if (error) return <ErrorBanner title="The catalog didn’t load" error={error} onRetry={refetch} />;
  return <CarouselSkeleton />;
}
