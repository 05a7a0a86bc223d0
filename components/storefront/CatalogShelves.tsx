import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { COVER_ASPECT_RATIO, COVER_WIDTHS, SPACING } from '@/constants/layout';
import type { CatalogItem } from '@/domain/catalog/catalog';
import type { Storefront } from '@/domain/storefront/storefront';
import type { StorefrontResult } from '@/hooks/storefront/use-storefront';
import { selectCovers } from '@/services/storefront/select-covers';

import { CardGrid } from './CardGrid';
import { FeaturedCard } from './FeaturedCard';
import { ShelfCard } from './ShelfCard';
import { ErrorBanner } from '../ui/ErrorBanner';
import { Section } from '../ui/Section';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

const SHELF_COVER_COUNT = 3;
const FEATURED_CARD_HEIGHT = COVER_WIDTHS.lg / COVER_ASPECT_RATIO + 2 * SPACING.md;

interface CatalogShelvesProps {
  result: StorefrontResult<Storefront>;
  onOpenItem(item: CatalogItem): void;
  onOpenShelf(shelfId: string): void;
}

/** The featured title and the shelves above the unfiltered catalog list. It is absent when there are none. */
export function CatalogShelves({ result, onOpenItem, onOpenShelf }: CatalogShelvesProps): ReactElement | null {
  const { part: storefront, error, refetch } = result;
  if (error) return <ErrorBanner title="The shelves didn’t load" error={error} onRetry={refetch} />;
  if (!storefront) {
    return (
      <Skeleton>
        <SkeletonBlock height={FEATURED_CARD_HEIGHT} radius="card" />
      </Skeleton>
    );
  }

  const { featured, shelves } = storefront;
  if (!featured && shelves.length === 0) return null;

  const itemLists = shelves.map((shelf) => shelf.items);
  const coverLists = selectCovers(itemLists, SHELF_COVER_COUNT, featured ? [featured.item] : []);
  const cards = shelves.map((shelf, index) => (
    <ShelfCard
      key={shelf.id}
      shelf={shelf}
      coverItems={coverLists[index] ?? []}
      onPress={() => onOpenShelf(shelf.id)}
    />
  ));
  return (
    <Column gap="sm" style={styles.container}>
      {featured && <FeaturedCard {...featured} onPress={() => onOpenItem(featured.item)} />}
      {cards.length > 0 && (
        <Section title="Editor’s shelves">
          <CardGrid cards={cards} expandLabel="More shelves" />
        </Section>
      )}
      <Text role="heading" variant="heading" style={styles.listHeading}>
        All titles
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: SPACING.xs },
  listHeading: { paddingTop: SPACING.md },
});
