import type { ReactElement } from 'react';

import type { CatalogItem } from '@/domain/catalog/catalog';
import { listNewestByAuthorsEndpoint, MAX_LOOKUP_ID_COUNT } from '@/domain/catalog/catalog-endpoints';
import { useEndpointQuery } from '@/hooks/api/use-endpoint-query';
import { useNewestRecords } from '@/hooks/library/use-newest-records';

import { ItemCarousel } from './ItemCarousel';
import { ErrorBanner } from '../ui/ErrorBanner';
import { Section } from '../ui/Section';

const REFETCH_INTERVAL_MS = 5 * 60_000;

interface FollowedAuthorsSectionProps {
  excludedItemIds: readonly string[];
  onOpenItem(item: CatalogItem): void;
}

/** Home's row of the newest items by followed authors. It is absent when there are none. */
export function FollowedAuthorsSection({
  excludedItemIds,
  onOpenItem,
}: FollowedAuthorsSectionProps): ReactElement | null {
  const { records: follows } = useNewestRecords('follow');
  const authorIds = follows.slice(0, MAX_LOOKUP_ID_COUNT).map(({ authorId }) => authorId);
  const { data, error, refetch } = useEndpointQuery(
    listNewestByAuthorsEndpoint,
    { body: { authorIds } },
    { enabled: follows.length > 0, staleTime: 0, refetchInterval: REFETCH_INTERVAL_MS },
  );
  if (!data && error) {
    return <ErrorBanner title="Followed authors didn’t load" error={error} onRetry={refetch} />;
  }
  const items = data?.items.filter(({ id }) => !excludedItemIds.includes(id)) ?? [];
  if (items.length === 0) return null;

  return (
    <Section title="New from authors you follow">
      <ItemCarousel items={items} onOpenItem={onOpenItem} />
    </Section>
  );
}
