import { getStorefrontDefinitionEndpoint, publishStorefrontEndpoint } from '@/domain/storefront/definition-endpoints';
import { formatPageLength } from '@/domain/storefront/storefront';
import { getStorefrontEndpoint } from '@/domain/storefront/storefront-endpoints';

import { createStoredStorefront } from './check-storefront';
import {
  listDefinitionItemIds,
  resolveStorefront,
  type StoredStorefront,
  type StorefrontCatalog,
} from './resolve-storefront';
import type { ContentRepositories } from '../catalog/content-repositories';
import { createRoute, type Route } from '../http/route';

function listNotices(stored: StoredStorefront, catalog: StorefrontCatalog): string[] {
  const unlistedEntries = catalog.index
    .getEntries(listDefinitionItemIds(stored.definition))
    .filter((entry) => !entry.isListed);
  return [
    ...resolveStorefront(stored, catalog).situationPages.map((page) => `${page.name}: ${formatPageLength(page)}`),
    ...unlistedEntries.map(({ id }) => `"${id}" is unlisted, so members do not see it until it is relisted`),
  ];
}

export function createStorefrontRoutes({ catalog, storefronts }: ContentRepositories): Route[] {
  return [
    createRoute(getStorefrontEndpoint, async () => {
      const { storefront } = await storefronts.loadStorefront(await catalog.loadIndex());
      return storefront;
    }),
  ];
}

export function createStorefrontAdminRoutes({ catalog, storefronts }: ContentRepositories): Route[] {
  return [
    createRoute(getStorefrontDefinitionEndpoint, async () => ({
      definition: (await storefronts.findStoredStorefront())?.definition ?? null,
    })),

    createRoute(publishStorefrontEndpoint, async ({ body: definition }) => {
      const storefrontCatalog = await storefronts.loadSections(definition, await catalog.loadIndex());
      const stored = createStoredStorefront(definition, storefrontCatalog);
      return { outcome: await storefronts.saveStorefront(stored), notices: listNotices(stored, storefrontCatalog) };
    }),
  ];
}
