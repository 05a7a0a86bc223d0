import type { ReactElement } from 'react';

import type { CatalogItem } from '@/domain/catalog/catalog';
import { useCatalogSearch } from '@/hooks/catalog/use-catalog-search';

import { CoverSkeleton } from '../catalog/CoverSkeleton';
import { ItemCarousel } from '../catalog/ItemCarousel';
import { ErrorBanner } from '../ui/ErrorBanner';
import { Skeleton } from '../ui/Skeleton';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

const ITEM_COUNT = 10;
const SKELETON_COVER_COUNT = 3;

export function NewestItems({ onOpenItem }: { onOpenItem(item: CatalogItem): void }): ReactElement {
  const { items, error, refetch } = useCatalogSearch({});

  if (items?.length === 0) return <Text color="secondaryText">The first titles are on their way.</Text>;
  if (items) return <ItemCarousel items={items.slice(0, ITEM_COUNT)} onOpenItem={onOpenItem} />;
  if (error) return <ErrorBanner title="The catalog didn’t load" error={error} onRetry={refetch} />;
  return (
    <Skeleton>
      <Row gap="lg">
        {Array.from({ length: SKELETON_COVER_COUNT }, (_, index) => (
          <CoverSkeleton key={index} size="xl" />
        ))}
      </Row>
    </Skeleton>
  );
}
