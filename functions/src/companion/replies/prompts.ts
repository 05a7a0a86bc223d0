import type { Prompt, SituationPrompt } from '@/domain/companion/companion';
import { findSituation, type Situation } from '@/domain/situations/taxonomy';

import { COMMON_SITUATION_IDS } from './common-situations';
import type { SituationMatch } from '../retrieval/match-situation';
import { rankSituations } from '../situations/rank-sections';

export const MORE_PROMPT: Prompt = { text: 'Tell me more' };
export const EXAMPLE_PROMPT: Prompt = { text: 'Show an example' };

const MAX_ALTERNATIVE_COUNT = 2;
const MAX_NEXT_QUESTION_COUNT = 2;
const MAX_NEARBY_COUNT = 4;
/** Below this probability the classifier's order is noise, so the taxonomy's groups select the related situations. */
const MIN_PLAUSIBLE_PROBABILITY = 0.03;

function createShortPrompt({ id, shortName, group }: Situation): SituationPrompt {
  return { text: shortName, situationId: id, group };
}

/** Keeps the distinct situations that the scope covers, other than the matched one. */
function filterCovered({ coveredIds, situation }: SituationMatch, situationIds: readonly string[]): Situation[] {
  return [...new Set(situationIds)]
    .filter((id) => coveredIds.has(id) && id !== situation?.id)
    .flatMap((id) => findSituation(id) ?? []);
}

function listPlausibleIds({ classification }: SituationMatch): string[] {
  return rankSituations(classification)
    .filter(({ probability }) => probability >= MIN_PLAUSIBLE_PROBABILITY)
    .map(({ situation }) => situation.id);
}

/** Lists the situations in the group of the matched one, the most probable first. */
function listGroupIds({ classification, situation: matched }: SituationMatch): string[] {
  return rankSituations(classification)
    .filter(({ situation }) => situation.group === matched?.group)
    .map(({ situation }) => situation.id);
}

export function listNextSituations(match: SituationMatch): Situation[] {
  return filterCovered(match, match.situation?.nextIds ?? []);
}

/** Returns the questions that usually follow the matched situation, except those of `excludedIds`. */
export function listNextQuestions(match: SituationMatch, excludedIds: readonly string[]): Prompt[] {
  return listNextSituations(match)
    .filter(({ id }) => !excludedIds.includes(id))
    .slice(0, MAX_NEXT_QUESTION_COUNT)
    .map(({ id, question }) => ({ text: question, situationId: id }));
}

/** Returns the choices for "Not quite?", without any that `followUps` already offer. */
export function listAlternatives(match: SituationMatch, followUps: readonly Prompt[]): SituationPrompt[] {
  return filterCovered(match, [...listPlausibleIds(match), ...listGroupIds(match)])
    .filter(({ id }) => !followUps.some(({ situationId }) => situationId === id))
    .slice(0, MAX_ALTERNATIVE_COUNT)
    .map(createShortPrompt);
}

/** Returns what to offer after a not-found reply. For a message that is near nothing, these are common situations. */
export function listNearbySituations(match: SituationMatch): SituationPrompt[] {
  const relatedIds = match.isCertain ? [...(match.situation?.nextIds ?? []), ...listGroupIds(match)] : [];
  return filterCovered(match, [...relatedIds, ...listPlausibleIds(match), ...COMMON_SITUATION_IDS, ...match.coveredIds])
    .slice(0, MAX_NEARBY_COUNT)
    .map(createShortPrompt);
}
