import type { Learner } from '@/domain/companion/companion';

import { useCurrentPathway } from '../pathway/use-pathway';
import { useFinishedIds } from '../progress/use-finished-ids';

export function useLearner(): Learner {
  const { titleIds, courseIds } = useFinishedIds();
  const goals = useCurrentPathway()?.assessment?.goals ?? [];
  return { goals, finishedItemIds: [...titleIds, ...courseIds] };
}
