import type { CatalogItem } from '@/domain/catalog/catalog';
import { listNewestByAuthorsEndpoint, MAX_LOOKUP_ID_COUNT } from '@/domain/catalog/catalog-endpoints';

import { useEndpointQuery } from '../api/use-endpoint-query';
import { useNewestRecords } from '../library/use-newest-records';

const REFETCH_INTERVAL_MS = 5 * 60_000;

export interface FollowedAuthorItems {
  items: CatalogItem[];
  /** Set only when `items` is empty because of it. */
  error: Error | null;
  refetch(): void;
}

/** The newest items by the authors that the member follows, without `excludedItemIds`. */
export function useFollowedAuthorItems(excludedItemIds: readonly string[]): FollowedAuthorItems {
  const { records: follows } = useNewestRecords('follow');
  const authorIds = follows.slice(0, MAX_LOOKUP_ID_COUNT).map(({ authorId }) => authorId);
  const { data, error, refetch } = useEndpointQuery(
    listNewestByAuthorsEndpoint,
    { body: { authorIds } },
    { enabled: follows.length > 0, staleTime: 0, refetchInterval: REFETCH_INTERVAL_MS },
  );
  return {
    items: data?.items.filter(({ id }) => !excludedItemIds.includes(id)) ?? [],
    error: data ? null : error,
    refetch: () => void refetch(),
  };
}
