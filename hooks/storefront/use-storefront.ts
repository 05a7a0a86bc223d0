import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import type { Shelf, SituationPage, Storefront } from '@/domain/storefront/storefront';
import { getStorefrontEndpoint } from '@/domain/storefront/storefront-endpoints';

export interface StorefrontResult<Part> {
  /** Undefined while loading, after an error, and when the storefront has no such part. */
  part: Part | undefined;
  isLoading: boolean;
  /** Set only when there is no `part` to show. */
  error: Error | null;
  refetch(): void;
}

/** Returns a part of the device's storefront at once, and refreshes it from the server when it is stale or missing. */
function useStorefrontPart<Part>(selectPart: (storefront: Storefront) => Part | undefined): StorefrontResult<Part> {
  const { api, queryKeys, storefrontCache } = useServices();
  const { storefront } = useStore(storefrontCache.store);
  const part = storefront ? selectPart(storefront) : undefined;
  const query = useQuery({
    queryKey: queryKeys.getEndpointKey(getStorefrontEndpoint, {}),
    async queryFn() {
      const fetchedStorefront = await api.sendRequest(getStorefrontEndpoint, {});
      storefrontCache.saveStorefront(fetchedStorefront);
      return fetchedStorefront;
    },
    refetchOnMount: part ? true : 'always',
  });

  const error = part ? null : query.error;
  return { part, isLoading: !part && !error && query.isFetching, error, refetch: () => void query.refetch() };
}

export function useStorefront(): StorefrontResult<Storefront> {
  return useStorefrontPart((storefront) => storefront);
}

export function useSituationPage(pageId: string): StorefrontResult<SituationPage> {
  return useStorefrontPart(({ situationPages }) => situationPages.find(({ id }) => id === pageId));
}

export function useShelf(shelfId: string): StorefrontResult<Shelf> {
  return useStorefrontPart(({ shelves }) => shelves.find(({ id }) => id === shelfId));
}
