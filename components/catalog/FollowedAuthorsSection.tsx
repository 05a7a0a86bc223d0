import type { ReactElement } from 'react';

import type { CatalogItem } from '@/domain/catalog/catalog';
import { listNewestByAuthorsEndpoint, MAX_LOOKUP_ID_COUNT } from '@/domain/catalog/catalog-endpoints';
import { useEndpointQuery } from '@/hooks/api/use-endpoint-query';
import { useNewestRecords } from '@/hooks/library/use-newest-records';

import { ItemCarousel } from './ItemCarousel';
import { ErrorBanner } from '../ui/ErrorBanner';
import { Section } from '../ui/Section';

/** Home's row of the newest items by followed authors. It is absent when there are none. */
export function FollowedAuthorsSection({ onOpenItem }: { onOpenItem(item: CatalogItem): void }): ReactElement | null {
  const { records: follows } = useNewestRecords('follow');
  const authorIds = follows.slice(0, MAX_LOOKUP_ID_COUNT).map(({ authorId }) => authorId);
  const { data, error, refetch } = useEndpointQuery(
    listNewestByAuthorsEndpoint,
    { body: { authorIds } },
    { enabled: follows.length > 0 },
  );
  if (!data && error) {
    return <ErrorBanner title="Followed authors didn’t load" error={error} onRetry={refetch} />;
  }
  if (!data?.items.length) return null;

  return (
    <Section title="New from authors you follow">
      <ItemCarousel items={data.items} onOpenItem={onOpenItem} />
    </Section>
  );
}
