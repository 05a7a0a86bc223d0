import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { CatalogItem } from '@/domain/catalog/catalog';
import { type CatalogFilters, searchCatalogEndpoint, type SectionResult } from '@/domain/catalog/catalog-endpoints';
import type { SituationPage } from '@/domain/storefront/storefront';

export interface CatalogSearch {
  /** Undefined until the first page has loaded. */
  items: CatalogItem[] | undefined;
  /** The chapters and lessons that match the search text. */
  sections: SectionResult[];
  situationPage: SituationPage | undefined;
  totalCount: number;
  error: Error | null;
  /** True when `error` is that of a later page, so `items` is still valid. */
  isFetchNextPageError: boolean;
  hasNextPage: boolean;
  fetchNextPage(): void;
  refetch(): void;
}

export function useCatalogSearch(filters: CatalogFilters): CatalogSearch {
  const { api, queryKeys } = useServices();
  const { data, error, isFetchNextPageError, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: queryKeys.getEndpointKey(searchCatalogEndpoint, filters),
    queryFn: ({ pageParam }) => api.sendRequest(searchCatalogEndpoint, { query: { ...filters, offset: pageParam } }),
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
    placeholderData: keepPreviousData,
  });

  // A title published between two page requests shifts the offsets and repeats an item.
  const items = useMemo(
    () => data && [...new Map(data.pages.flatMap((page) => page.items).map((item) => [item.id, item])).values()],
    [data],
  );

  return {
    items,
    sections: data?.pages[0]?.sections ?? [],
    situationPage: data?.pages[0]?.situationPage,
    totalCount: data?.pages[0]?.totalCount ?? 0,
    error,
    isFetchNextPageError,
    hasNextPage,
    fetchNextPage: () => {
      if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
    },
    refetch: () => void refetch(),
  };
}
