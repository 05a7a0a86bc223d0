import { calculateSum } from '@/domain/common/math';
import { getInsightsEndpoint, type Insights, type QuestionCounts } from '@/domain/companion/insight-endpoints';
import { SITUATIONS } from '@/domain/situations/taxonomy';

import { type DailyCounts, getDayIndex, readDailyCounts } from './daily-counts';
import type { AdminContext } from '../../admin/admin-context';
import { createRoute, type Route } from '../../http/route';
import { listCoveredIds, listGuidedSections } from '../retrieval/guided-sections';

function sumCounts(counts: readonly QuestionCounts[]): QuestionCounts {
  return {
    questionCount: calculateSum(counts.map(({ questionCount }) => questionCount)),
    notFoundCount: calculateSum(counts.map(({ notFoundCount }) => notFoundCount)),
  };
}

function sumSituationCounts(days: readonly DailyCounts[], situationId: string): QuestionCounts {
  return sumCounts(days.flatMap(({ countsBySituationId }) => countsBySituationId[situationId] ?? []));
}

function calculateInsights(
  currentDays: readonly DailyCounts[],
  previousDays: readonly DailyCounts[],
  coveredIds: ReadonlySet<string>,
): Insights {
  // No guide may cover a situation of group `safety`.
  const situations = SITUATIONS.filter(({ group }) => group !== 'safety').map(({ id }) => ({
    situationId: id,
    ...sumSituationCounts(currentDays, id),
    previousCount: sumSituationCounts(previousDays, id).questionCount,
  }));
  return {
    current: sumCounts(currentDays),
    previous: sumCounts(previousDays),
    notFoundSituationCount: situations.filter(({ notFoundCount }) => notFoundCount > 0).length,
    uncoveredSituations: situations
      .filter(({ situationId, questionCount }) => questionCount > 0 && !coveredIds.has(situationId))
      .sort((left, right) => right.questionCount - left.questionCount),
  };
}

export function createInsightRoutes({ firestore, clock, catalog, outlines }: AdminContext): Route[] {
  async function loadCoveredIds(): Promise<Set<string>> {
    const index = await catalog.loadIndex();
    return listCoveredIds(listGuidedSections(await outlines.loadOutlines(index), index.listedEntries));
  }

  return [
    createRoute(getInsightsEndpoint, async ({ query: { dayCount } }) => {
      const firstDayIndex = getDayIndex(clock.getNowMs()) - dayCount + 1;
      const [days, coveredIds] = await Promise.all([
        readDailyCounts(firestore, firstDayIndex - dayCount),
        loadCoveredIds(),
      ]);
      const currentDays = days.filter(({ dayIndex }) => dayIndex >= firstDayIndex);
      const previousDays = days.filter(({ dayIndex }) => dayIndex < firstDayIndex);
      return calculateInsights(currentDays, previousDays, coveredIds);
    }),
  ];
}
