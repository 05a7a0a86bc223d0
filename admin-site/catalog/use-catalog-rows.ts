import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import { type ItemRowFilters, searchItemRowsEndpoint } from '@/domain/admin/item-endpoints';
import type { EndpointResponse } from '@/domain/api/endpoint';

import { useEndpointQuery } from '../hooks/use-endpoint-query';

export const PAGE_SIZE = 25;

export type CatalogRows = EndpointResponse<typeof searchItemRowsEndpoint>;

export function useCatalogRows(filters: ItemRowFilters, page: number): UseQueryResult<CatalogRows> {
  const query = { ...filters, offset: (page - 1) * PAGE_SIZE, limit: PAGE_SIZE };
  return useEndpointQuery(searchItemRowsEndpoint, { query }, { placeholderData: keepPreviousData });
}
