import { calculateSum } from '@/domain/common/math';
import { findSituation, FOLLOW_UP_CLASS_ID } from '@/domain/situations/taxonomy';

import type { Classification } from './situation-model';

// Both weights are a compromise, chosen by hand, between held-out follow-ups that keep the topic and that change it.
/** The prior weight of a class that is unrelated to the previous message. It lets a clear message change the topic. */
const UNRELATED_WEIGHT = 0.02;
/** The weight that a situation passes to those of its group and of its `nextIds`. */
const NEIGHBOUR_WEIGHT = 0.2;

function calculatePriorWeight(classId: string, previous: Classification): number {
  const group = findSituation(classId)?.group;
  const weights = [...previous].map(([previousId, probability]) => {
    if (previousId === classId) return probability;
    const situation = findSituation(previousId);
    const isNeighbour = situation && (situation.group === group || situation.nextIds.includes(classId));
    return isNeighbour ? NEIGHBOUR_WEIGHT * probability : 0;
  });
  return UNRELATED_WEIGHT + calculateSum(weights);
}

/**
 * Shifts `current` towards the situations near `previous`, and gives the probability of a follow-up that has no topic
 * of its own to `previous`. An empty `previous` changes nothing.
 */
export function applyContext(current: Classification, previous: Classification): Classification {
  if (previous.size === 0) return current;

  const followUpProbability = current.get(FOLLOW_UP_CLASS_ID) ?? 0;
  const weights = [...current].map(([classId, probability]): [string, number] => {
    const ownWeight = classId === FOLLOW_UP_CLASS_ID ? 0 : probability * calculatePriorWeight(classId, previous);
    return [classId, ownWeight + followUpProbability * (previous.get(classId) ?? 0)];
  });
  const totalWeight = calculateSum(weights.map(([, weight]) => weight));
  return new Map(weights.map(([classId, weight]) => [classId, weight / totalWeight]));
}
