import { ApiError } from '@/domain/api/api-error';
import type { PathwayRules } from '@/domain/pathway/pathway-rules';
import {
  getEditableRulesEndpoint,
  getPathwayRulesEndpoint,
  publishPathwayRulesEndpoint,
} from '@/domain/pathway/rules-endpoints';

import { findPathwayRules, readPathwayRules, savePathwayRules } from './rules-repository';
import type { AdminContext } from '../admin/admin-context';
import { calculateRevision } from '../admin/revision';
import type { CatalogRepository } from '../catalog/catalog-repository';
import { createRoute, type Route } from '../http/route';

async function assertItemsExist(catalog: CatalogRepository, { rules }: PathwayRules): Promise<void> {
  const index = await catalog.loadIndex();
  const invalidRules = rules.filter(({ itemId }) => index.getEntries([itemId]).length === 0);
  if (!invalidRules[0]) return;
  const message = `a rule names itemId "${invalidRules[0].itemId}", which is not published`;
  const fieldPaths = invalidRules.map((rule) => `rules.${rules.indexOf(rule)}.itemId`);
  throw new ApiError(400, 'invalid_request', message, fieldPaths);
}

export function createPathwayRulesRoutes({ firestore, catalog }: AdminContext): Route[] {
  return [
    createRoute(getPathwayRulesEndpoint, () => readPathwayRules(firestore)),

    createRoute(getEditableRulesEndpoint, async () => {
      const definition = await findPathwayRules(firestore);
      return { definition, revision: calculateRevision(definition) };
    }),

    createRoute(publishPathwayRulesEndpoint, async ({ body: { expectedRevision, ...rules } }) => {
      await assertItemsExist(catalog, rules);
      return {
        outcome: await savePathwayRules(firestore, rules, expectedRevision),
        revision: calculateRevision(rules),
      };
    }),
  ];
}
