import {
  getShelvesEndpoint,
  getSituationPagesEndpoint,
  listStepOptionsEndpoint,
  saveShelvesEndpoint,
  saveSituationPagesEndpoint,
} from '@/domain/storefront/curation-endpoints';

import { getPages, getShelves, replacePages, replaceShelves } from './edit-storefront';
import type { StoredStorefront } from './resolve-storefront';
import { listStepOptions } from './step-options';
import { EMPTY_STOREFRONT } from './storefront-repository';
import { assertRevision, calculateRevision } from '../admin/revision';
import type { ContentRepositories } from '../catalog/content-repositories';
import { createRoute, type Route } from '../http/route';

function addRevision<Definition>(definition: Definition): { definition: Definition; revision: string } {
  return { definition, revision: calculateRevision(definition) };
}

/** The shelves and the situation pages share a document and have a revision each. */
export function createCurationRoutes({ catalog, storefronts }: ContentRepositories): Route[] {
  const readStorefront = async (): Promise<StoredStorefront> =>
    (await storefronts.findStoredStorefront()) ?? EMPTY_STOREFRONT;

  return [
    createRoute(getShelvesEndpoint, async () => addRevision(getShelves(await readStorefront()))),

    createRoute(saveShelvesEndpoint, async ({ body: { expectedRevision, ...shelves } }) => {
      const index = await catalog.loadIndex();
      await storefronts.updateStorefront((stored) => {
        assertRevision(getShelves(stored), expectedRevision);
        return replaceShelves(stored, shelves, index);
      });
      return addRevision(shelves);
    }),

    createRoute(getSituationPagesEndpoint, async () => addRevision(getPages(await readStorefront()))),

    createRoute(saveSituationPagesEndpoint, async ({ body: { expectedRevision, ...pages } }) => {
      const storefrontCatalog = await storefronts.loadSections(pages, await catalog.loadIndex());
      await storefronts.updateStorefront((stored) => {
        assertRevision(getPages(stored), expectedRevision);
        return replacePages(stored, pages, storefrontCatalog);
      });
      return addRevision(pages);
    }),

    createRoute(listStepOptionsEndpoint, async ({ params: { itemId } }) => {
      const [item, stored] = await Promise.all([catalog.getItem(itemId), readStorefront()]);
      return { options: listStepOptions(item, stored) };
    }),
  ];
}
