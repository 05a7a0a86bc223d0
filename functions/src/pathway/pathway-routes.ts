import type { CollectionReference } from 'firebase-admin/firestore';

import { ApiError } from '@/domain/api/api-error';
import { scoreAssessment } from '@/domain/pathway/assessment';
import { MAX_PATHWAY_COUNT, type Pathway, pathwaySchema } from '@/domain/pathway/pathway';
import {
  listPathwaysEndpoint,
  scoreAssessmentEndpoint,
  syncPathwaysEndpoint,
} from '@/domain/pathway/pathway-endpoints';
import { selectPathwayItems } from '@/domain/pathway/pathway-rules';

import { readPathwayRules } from './rules-repository';
import { getUserDocument } from '../account/user-document';
import type { CatalogRepository } from '../catalog/catalog-repository';
import type { ServerDependencies } from '../dependencies';
import { createRoute, type Route } from '../http/route';

async function readNewestPathways(collection: CollectionReference, maxCount: number): Promise<Pathway[]> {
  const { docs: snapshots } = await collection.orderBy('createdAt', 'desc').limit(maxCount).get();
  return snapshots.map((snapshot) => pathwaySchema.parse(snapshot.data()));
}

/** The latest version wins. Times are capped at `nowMs`, so a fast device clock cannot block later seasons. */
async function savePathway(collection: CollectionReference, pathway: Pathway, nowMs: number): Promise<void> {
  const document = collection.doc(pathway.id);
  const times = { createdAt: Math.min(pathway.createdAt, nowMs), updatedAt: Math.min(pathway.updatedAt, nowMs) };
  await collection.firestore.runTransaction(async (transaction) => {
    const storedUpdatedAt: number = (await transaction.get(document)).get('updatedAt') ?? 0;
    if (times.updatedAt >= storedUpdatedAt) transaction.set(document, { ...pathway, ...times });
  });
}

export function createPathwayRoutes({ firestore, clock }: ServerDependencies, catalog: CatalogRepository): Route[] {
  const getCollection = (uid: string): CollectionReference => getUserDocument(firestore, uid).collection('pathways');

  return [
    createRoute(scoreAssessmentEndpoint, async ({ body: { answers, finishedItemIds } }) => {
      const [rules, index] = await Promise.all([readPathwayRules(firestore), catalog.loadIndex()]);
      const profile = scoreAssessment(answers);
      const finishedIds = new Set(finishedItemIds);
      const newestEntries = index.listedEntries.slice(0, rules.maxItemCount + finishedIds.size);
      const ruleEntries = index.getEntries(rules.rules.map((rule) => rule.itemId));
      const candidates = [...newestEntries, ...ruleEntries].filter(
        ({ id, isListed }) => isListed && !finishedIds.has(id),
      );
      const items = selectPathwayItems(rules, profile, candidates);
      if (items.length === 0) throw new ApiError(409, 'catalog_finished', 'finishedItemIds contains every listed item');

      return {
        seasonName: rules.seasonNames[profile.goals[0]],
        items,
        assessment: { ...profile, answers, takenAt: clock.getNowMs() },
      };
    }),

    createRoute(syncPathwaysEndpoint, async ({ member, body }) => {
      const collection = getCollection(member.uid);
      await Promise.all(body.pathways.map((pathway) => savePathway(collection, pathway, clock.getNowMs())));
      const [currentPathway = null] = await readNewestPathways(collection, 1);
      return { currentPathway };
    }),

    createRoute(listPathwaysEndpoint, async ({ member }) => ({
      pathways: await readNewestPathways(getCollection(member.uid), MAX_PATHWAY_COUNT),
    })),
  ];
}
