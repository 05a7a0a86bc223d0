import { useSearchParams } from 'react-router';
import { z } from 'zod';

import { type ItemRowFilters, itemRowFiltersSchema } from '@/domain/admin/item-endpoints';

const pageSchema = z.coerce.number().int().min(1).catch(1);

interface CatalogFilters {
  filters: ItemRowFilters;
  /** Starts at 1. */
  page: number;
  /** Also returns to page 1. */
  updateFilters(changes: ItemRowFilters): void;
  clearFilters(): void;
  setPage(page: number): void;
}

/** The filters and the page are in the URL, so Back from an item returns to the same rows. */
export function useCatalogFilters(): CatalogFilters {
  const [searchParams, setSearchParams] = useSearchParams();
  const filters = itemRowFiltersSchema.safeParse(Object.fromEntries(searchParams)).data ?? {};

  function replaceParams(params: Record<string, string | undefined>): void {
    const entries = Object.entries(params).filter((entry): entry is [string, string] => Boolean(entry[1]));
    setSearchParams(entries, { replace: true });
  }

  return {
    filters,
    page: pageSchema.parse(searchParams.get('page')),
    updateFilters: (changes) => replaceParams({ ...filters, ...changes }),
    clearFilters: () => replaceParams({}),
    setPage: (page) => replaceParams({ ...filters, page: String(page) }),
  };
}
