import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import type { Learner } from '@/domain/companion/companion';

import { useFinishedIds } from '../progress/use-finished-ids';

/** The goals are those of the newest assessment. A pathway that came from the companion has none of its own. */
export function useLearner(): Learner {
  const { titleIds, courseIds } = useFinishedIds();
  const { currentPathway, pastSeasons } = useStore(useServices().pathways.store);
  const pathways = [currentPathway, ...pastSeasons.map(({ pathway }) => pathway)];
  const goals = pathways.find((pathway) => pathway?.assessment)?.assessment?.goals ?? [];
  return { goals, finishedItemIds: [...titleIds, ...courseIds] };
}
