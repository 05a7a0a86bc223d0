import { isDeepStrictEqual } from 'node:util';

import { ApiError } from '@/domain/api-error';
import { getPathwayRulesEndpoint, publishPathwayRulesEndpoint } from '@/domain/pathway-endpoints';
import { type PathwayRules, pathwayRulesSchema } from '@/domain/pathway-rules';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

import type { CatalogRepository } from '../catalog/catalog-repository';
import { createRoute, type Route } from '../http/route';

function getRulesDocument(firestore: Firestore): DocumentReference {
  return firestore.doc('pathwayRules/current');
}

export async function readPathwayRules(firestore: Firestore): Promise<PathwayRules> {
  const snapshot = await getRulesDocument(firestore).get();
  if (!snapshot.exists) throw new ApiError(404, 'rules_not_published', 'no pathway rules have been published');
  return pathwayRulesSchema.parse(snapshot.data());
}

async function assertItemsExist(catalog: CatalogRepository, { rules }: PathwayRules): Promise<void> {
  const index = await catalog.loadIndex();
  const invalidRule = rules.find(({ itemId }) => index.getEntries([itemId]).length === 0);
  if (invalidRule)
    throw new ApiError(400, 'invalid_request', `a rule names itemId "${invalidRule.itemId}", which is not published`);
}

export function createPathwayRulesRoutes({
  firestore,
  catalog,
}: {
  firestore: Firestore;
  catalog: CatalogRepository;
}): Route[] {
  return [
    createRoute(getPathwayRulesEndpoint, () => readPathwayRules(firestore)),

    createRoute(publishPathwayRulesEndpoint, async ({ body: rules }) => {
      await assertItemsExist(catalog, rules);
      const previous = await getRulesDocument(firestore).get();
      if (isDeepStrictEqual(pathwayRulesSchema.safeParse(previous.data()).data, rules))
        return { status: 'unchanged' } as const;

      await getRulesDocument(firestore).set(rules);
      return { status: previous.exists ? 'updated' : 'created' } as const;
    }),
  ];
}
