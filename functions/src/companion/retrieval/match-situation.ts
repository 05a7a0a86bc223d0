import { findSituation, OFF_TOPIC_CLASS_ID, type Situation } from '@/domain/situations/taxonomy';

import { type GuidedSection, listCoveredIds } from './guided-sections';
import {
  CONFIDENT_PROBABILITY,
  isMessageCovered,
  type RankedSection,
  rankSections,
  rankSituations,
} from '../situations/rank-sections';
import type { Classification } from '../situations/situation-model';

/** The classifier has seen no questions about old books, and gives some of them `CONFIDENT_PROBABILITY` by accident. */
const UNMISTAKABLE_PROBABILITY = 0.88;
const MIN_OFF_TOPIC_PROBABILITY = 0.5;

export type SectionMatch = RankedSection<GuidedSection>;

/** How a classification relates to the study guides of a scope. */
export interface SituationMatch {
  classification: Classification;
  /** The situation of the best of `sections` or, without any, the most probable one. */
  situation: Situation | undefined;
  /** Whether the message is very probably about `situation`. */
  isCertain: boolean;
  /** Best first. Empty when the guides do not cover the message. */
  sections: SectionMatch[];
  /** The IDs of all situations that the guides cover. */
  coveredIds: ReadonlySet<string>;
}

export type NamedMatch = SituationMatch & { situation: Situation };

export function isCovered(match: SituationMatch): match is NamedMatch {
  return match.situation !== undefined && match.sections.length > 0;
}

/** Whether the situation's probability is high enough to supply the search terms for a book without a study guide. */
export function isUnmistakable(match: SituationMatch): match is NamedMatch {
  return (
    match.situation !== undefined && (match.classification.get(match.situation.id) ?? 0) >= UNMISTAKABLE_PROBABILITY
  );
}

export function isOffTopic({ classification }: SituationMatch): boolean {
  return (classification.get(OFF_TOPIC_CLASS_ID) ?? 0) >= MIN_OFF_TOPIC_PROBABILITY;
}

export function matchSituation(
  classification: Classification,
  scopeSections: readonly GuidedSection[],
): SituationMatch {
  const sections = isMessageCovered(classification, scopeSections) ? rankSections(classification, scopeSections) : [];
  const situation = sections[0] ? findSituation(sections[0].situationId) : rankSituations(classification)[0]?.situation;
  const isCertain = situation !== undefined && (classification.get(situation.id) ?? 0) >= CONFIDENT_PROBABILITY;
  return { classification, situation, isCertain, sections, coveredIds: listCoveredIds(scopeSections) };
}
