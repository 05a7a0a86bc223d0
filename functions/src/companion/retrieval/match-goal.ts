import type { Goal } from '@/domain/pathway/assessment-questions';
import { findSituation } from '@/domain/situations/taxonomy';

import type { GuidedSection } from './guided-sections';
import type { CatalogEntry } from '../../catalog/catalog-index';

const SITUATION_GROUP_BY_GOAL: Record<Goal, string> = {
  feedback: 'conversations',
  delegation: 'delegation',
  decisions: 'decisions',
  focus: 'focus',
  trust: 'trust',
  coaching: 'coaching',
  resilience: 'pressure',
  strategy: 'strategy',
};

/** Returns the items that have sections about `goal`, those with the most first. */
export function findItemsForGoal(sections: readonly GuidedSection[], goal: Goal): CatalogEntry[] {
  const sectionCountByItem = new Map<CatalogEntry, number>();
  for (const { item, situations } of sections) {
    if (!situations.some((id) => findSituation(id)?.group === SITUATION_GROUP_BY_GOAL[goal])) continue;
    sectionCountByItem.set(item, (sectionCountByItem.get(item) ?? 0) + 1);
  }
  return [...sectionCountByItem].sort(([, left], [, right]) => right - left).map(([item]) => item);
}
