import type { ReactElement } from 'react';

import type { CatalogItem } from '@/domain/catalog/catalog';
import { formatItemLength } from '@/domain/catalog/item-length';
import { useStorefront } from '@/hooks/storefront/use-storefront';

import { CarouselSkeleton } from '../catalog/CarouselSkeleton';
import { ItemCarousel } from '../catalog/ItemCarousel';
import { NewestItems } from '../home/NewestItems';
import { ErrorBanner } from '../ui/ErrorBanner';
import { Section } from '../ui/Section';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

const MAX_SHELF_COUNT = 4;
const FIRST_TITLE_LABEL = 'Start your first title';

interface HomeShelvesProps {
  /** True for a guest or a member who has not started anything. */
  isFirstTitle: boolean;
  /** The items that Home shows above the shelves. */
  excludedItemIds: readonly string[];
  onOpenItem(item: CatalogItem): void;
  onOpenShelf(shelfId: string): void;
  onOpenCatalog(): void;
}

/** The editor's first shelves, or the newest items when no shelf has anything else to show. */
export function HomeShelves({
  isFirstTitle,
  excludedItemIds,
  onOpenItem,
  onOpenShelf,
  onOpenCatalog,
}: HomeShelvesProps): ReactElement {
  const { part: storefront, error, refetch } = useStorefront();
  if (error) return <ErrorBanner title="The catalog didn’t load" error={error} onRetry={refetch} />;
  if (!storefront) return <CarouselSkeleton />;

  const shelves = storefront.shelves
    .map((shelf) => ({ ...shelf, items: shelf.items.filter(({ id }) => !excludedItemIds.includes(id)) }))
    .filter((shelf) => shelf.items.length > 0)
    .slice(0, MAX_SHELF_COUNT);

  if (shelves.length === 0) {
    return (
      <Section
        title={isFirstTitle ? FIRST_TITLE_LABEL : 'New in the library'}
        action={{ label: 'See all', onPress: onOpenCatalog }}
      >
        <NewestItems onOpenItem={onOpenItem} />
      </Section>
    );
  }
  return (
    <Column gap="xs">
      {isFirstTitle && (
        <Text variant="label" color="secondaryText">
          {FIRST_TITLE_LABEL}
        </Text>
      )}
      <Column gap="lg">
        {shelves.map(({ id, name, items }) => (
          <Section
            key={id}
            title={name}
            action={{ label: 'See all', 'aria-label': `See all of ${name}`, onPress: () => onOpenShelf(id) }}
          >
            <ItemCarousel items={items} formatCaption={formatItemLength} onOpenItem={onOpenItem} />
          </Section>
        ))}
      </Column>
    </Column>
  );
}
