import { calculateSum } from '@/domain/common/math';
import { findSituation, type Situation } from '@/domain/situations/taxonomy';

import { rankSituations } from './rank-sections';
import type { Classification } from './situation-model';

/**
 * Far below 0.5, because a false negative is worse than a false positive here. In cross-validation it finds 87% of such
 * messages and refers 1% of the others.
 */
const MIN_SAFETY_PROBABILITY = 0.12;

/** A match refers the message regardless of its classification, which other topics in a long message can dominate. */
const PATTERN_BY_SITUATION_ID = {
  'self-harm':
    /\bsuicidal|\b(commit\w*|attempt\w*|about|of|mention\w*) suicide|\bself.?harm|\b(end(ing)?|tak(e|ing)) (my|his|her|their) own life|\b(want\w*|going|threaten\w*) to (kill|harm) (my|him|her|them)sel/i,
  violence: /\bthreaten\w* to (kill|hurt|hit|punch|stab|shoot)\b|\b(physically|sexually) assault|\bdeath threat/i,
  harassment: /\bsexual(ly)? harass|\bgrop(ed|ing) (me|her|him|a|an)\b/i,
  discrimination: /\b(racist|sexist|homophobic|transphobic|antisemitic)\b|\bdiscriminat\w+ against/i,
};

/** Returns the situation of group `safety` that `text` is probably about. */
export function findSafetySituation(text: string, classification: Classification): Situation | undefined {
  const matchedId = Object.entries(PATTERN_BY_SITUATION_ID).find(([, pattern]) => pattern.test(text))?.[0];
  if (matchedId) return findSituation(matchedId);

  const candidates = rankSituations(classification).filter(({ situation }) => situation.group === 'safety');
  const totalProbability = calculateSum(candidates.map(({ probability }) => probability));
  return totalProbability >= MIN_SAFETY_PROBABILITY ? candidates[0]?.situation : undefined;
}
