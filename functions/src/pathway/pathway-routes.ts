import { ApiError } from '@/domain/api/api-error';
import { scoreAssessment } from '@/domain/pathway/assessment';
import { scoreAssessmentEndpoint } from '@/domain/pathway/pathway-endpoints';
import { selectPathwayItems } from '@/domain/pathway/pathway-rules';

import { readPathwayRules } from './rules-repository';
import type { CatalogRepository } from '../catalog/catalog-repository';
import type { ServerDependencies } from '../dependencies';
import { createRoute, type Route } from '../http/route';

export function createPathwayRoutes({ firestore, clock }: ServerDependencies, catalog: CatalogRepository): Route[] {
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
  ];
}
