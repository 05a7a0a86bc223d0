import { ApiError } from '@/domain/api/api-error';
import { getPathwayRulesEndpoint, publishPathwayRulesEndpoint } from '@/domain/pathway/pathway-endpoints';
import type { PathwayRules } from '@/domain/pathway/pathway-rules';

import { readPathwayRules, savePathwayRules } from './rules-repository';
import type { AdminContext } from '../admin/admin-context';
import type { CatalogRepository } from '../catalog/catalog-repository';
import { createRoute, type Route } from '../http/route';

async function assertItemsExist(catalog: CatalogRepository, { rules }: PathwayRules): Promise<void> {
  const index = await catalog.loadIndex();
  const invalidRule = rules.find(({ itemId }) => index.getEntries([itemId]).length === 0);
  if (invalidRule) {
    throw new ApiError(400, 'invalid_request', `a rule names itemId "${invalidRule.itemId}", which is not published`);
  }
}

export function createPathwayRulesRoutes({ firestore, catalog }: AdminContext): Route[] {
  return [
    createRoute(getPathwayRulesEndpoint, () => readPathwayRules(firestore)),

    createRoute(publishPathwayRulesEndpoint, async ({ body: rules }) => {
      await assertItemsExist(catalog, rules);
      return { outcome: await savePathwayRules(firestore, rules) };
    }),
  ];
}
