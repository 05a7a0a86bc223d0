import type { ReactElement } from 'react';

import { COVER_ASPECT_RATIO, COVER_WIDTHS } from '@/constants/layout';
import type { CatalogItem } from '@/domain/catalog';
import { useCatalogSearch } from '@/hooks/catalog/use-catalog-search';
import { getErrorMessage } from '@/services/api/error-messages';

import { ItemCarousel } from '../catalog/ItemCarousel';
import { Banner } from '../ui/Banner';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

const ITEM_COUNT = 10;
const SKELETON_COVER_COUNT = 3;

export function NewestItems({ onOpenItem }: { onOpenItem(item: CatalogItem): void }): ReactElement {
  const { items, error, refetch } = useCatalogSearch({});

  if (items?.length === 0) return <Text color="secondaryText">The first titles are on their way.</Text>;
  if (items) return <ItemCarousel items={items.slice(0, ITEM_COUNT)} onOpenItem={onOpenItem} />;
  if (error) {
    return (
      <Banner
        tone="accent"
        icon="cloud-offline-outline"
        title="The catalog didn’t load"
        message={getErrorMessage(error)}
        action={{ label: 'Retry', onPress: refetch }}
      />
    );
  }
  return (
    <Skeleton>
      <Row gap="lg">
        {Array.from({ length: SKELETON_COVER_COUNT }, (_, index) => (
          <SkeletonBlock key={index} width={COVER_WIDTHS.xl} height={COVER_WIDTHS.xl / COVER_ASPECT_RATIO} />
        ))}
      </Row>
    </Skeleton>
  );
}
