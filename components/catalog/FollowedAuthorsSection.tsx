import type { ReactElement } from 'react';

import type { CatalogItem } from '@/domain/catalog/catalog';
import type { FollowedAuthorItems } from '@/hooks/catalog/use-followed-author-items';

import { ItemCarousel } from './ItemCarousel';
import { ErrorBanner } from '../ui/ErrorBanner';
import { Section } from '../ui/Section';

interface FollowedAuthorsSectionProps extends FollowedAuthorItems {
  onOpenItem(item: CatalogItem): void;
}

/** Home's row of the newest items by followed authors. It is absent when there are none. */
export function FollowedAuthorsSection({
  items,
  error,
  refetch,
  onOpenItem,
}: FollowedAuthorsSectionProps): ReactElement | null {
  if (error) return <ErrorBanner title="Followed authors didn’t load" error={error} onRetry={refetch} />;
  if (items.length === 0) return null;

  return (
    <Section title="New from authors you follow">
      <ItemCarousel items={items} onOpenItem={onOpenItem} />
    </Section>
  );
}
