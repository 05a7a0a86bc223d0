import { calculateSum, findMinimum } from '@/domain/common/math';
import { findSituation, OFF_TOPIC_CLASS_ID, type Situation, SITUATIONS } from '@/domain/situations/taxonomy';

import type { Classification } from './situation-model';

// The weights and thresholds come from held-out messages and the sample catalog's tags.
const RELATED_TAG_WEIGHT = 0.5;
const COVERAGE_THRESHOLD = { base: 0.03, slope: 0.9, maximum: 0.57 };
/** For a situation that is only a related tag. It exceeds `COVERAGE_THRESHOLD.maximum`, so a certain one is covered. */
const RELATED_COVERAGE_WEIGHT = 0.6;
/** Below 1, it gives less probable classes more weight: a misclassified story usually has its class among them. */
const COVERAGE_EXPONENT = 0.6;
/** A meaningless message has a nearly uniform classification, and would otherwise be covered by chance. */
const MAX_OFF_TOPIC_PROBABILITY = 0.1;
/** The assumed chance that a section helps with its main situation. From 0.7 to 1 did alike on held-out messages. */
const HELP_PROBABILITY = 0.8;
/** At this probability or above, the first situation was the labelled one for 89% of held-out training messages. */
export const CONFIDENT_PROBABILITY = 0.6;

export interface TaggedSection {
  situations: readonly string[];
  relatedSituations: readonly string[];
}

export interface RankedSection<Section> {
  section: Section;
  /** From 0 to 1: the sum, over the section's tags, of the probability times the tag's weight. */
  score: number;
  /** The tag that adds most to `score`. */
  situationId: string;
}

/** It runs for every section of the catalog, so it creates no list of tags. */
function forEachTag(
  { situations, relatedSituations }: TaggedSection,
  visitTag: (situationId: string, weight: number) => void,
): void {
  for (const situationId of situations) visitTag(situationId, 1);
  for (const situationId of relatedSituations) {
    if (!situations.includes(situationId)) visitTag(situationId, RELATED_TAG_WEIGHT);
  }
}

/** Lists the situations of `classification`, the most probable first. `off-topic` and `follow-up` are not situations. */
export function rankSituations(classification: Classification): { situation: Situation; probability: number }[] {
  return [...classification]
    .flatMap(([classId, probability]) => {
      const situation = findSituation(classId);
      return situation ? { situation, probability } : [];
    })
    .sort((left, right) => right.probability - left.probability);
}

function scoreSection<Section extends TaggedSection>(
  classification: Classification,
  section: Section,
): RankedSection<Section> {
  const result = { section, score: 0, situationId: '' };
  let bestTagScore = 0;
  forEachTag(section, (situationId, weight) => {
    const tagScore = weight * (classification.get(situationId) ?? 0);
    result.score += tagScore;
    if (tagScore <= bestTagScore) return;
    bestTagScore = tagScore;
    result.situationId = situationId;
  });
  return result;
}

/** Lists the sections whose score is above 0, the best first. */
export function rankSections<Section extends TaggedSection>(
  classification: Classification,
  sections: readonly Section[],
): RankedSection<Section>[] {
  return sections
    .map((section) => scoreSection(classification, section))
    .filter(({ score }) => score > 0)
    .sort((left, right) => right.score - left.score);
}

/** Returns the probability of each situation that remains if `section` does not help. It is not normalized. */
function discountSituations(classification: Classification, section: TaggedSection): Classification {
  const discounted = new Map(classification);
  forEachTag(section, (situationId, weight) => {
    discounted.set(situationId, (classification.get(situationId) ?? 0) * (1 - HELP_PROBABILITY * weight));
  });
  return discounted;
}

function calculateScore(classification: Classification, section: TaggedSection): number {
  return scoreSection(classification, section).score;
}

/** From 0 to 1: the share of `section`'s score that comes from situations which `shownSections` leave unanswered. */
export function calculateNovelty(
  classification: Classification,
  section: TaggedSection,
  shownSections: readonly TaggedSection[],
): number {
  const remaining = shownSections.reduce(discountSituations, classification);
  return calculateScore(remaining, section) / calculateScore(classification, section);
}

/** Keeps the first `maxCount` of `rankedSections` for each `situationId`. */
function limitPerSituation<Section>(
  rankedSections: readonly RankedSection<Section>[],
  maxCount: number,
): RankedSection<Section>[] {
  const countById = new Map<string, number>();
  return rankedSections.filter(({ situationId }) => {
    const count = countById.get(situationId) ?? 0;
    countById.set(situationId, count + 1);
    return count < maxCount;
  });
}

/** Greedily selects the `maxCount` of `rankedSections` that make it most probable that at least one of them helps. */
export function selectCoveringSections<Section extends TaggedSection>(
  classification: Classification,
  rankedSections: readonly RankedSection<Section>[],
  maxCount: number,
): RankedSection<Section>[] {
  // The limit keeps the rescoring independent of the size of the catalog.
  const candidates = limitPerSituation(rankedSections, maxCount);
  const best = findMinimum(candidates, ({ section }) => -calculateScore(classification, section));
  if (!best) return [];
  const otherCandidates = candidates.filter((candidate) => candidate !== best);
  return [
    best,
    ...selectCoveringSections(discountSituations(classification, best.section), otherCandidates, maxCount - 1),
  ];
}

/** Returns how far `sections` cover each situation that they tag, from 0 to 1. */
function calculateCoverageWeights(sections: readonly TaggedSection[]): Map<string, number> {
  const weightById = new Map<string, number>();
  for (const { relatedSituations } of sections) {
    for (const situationId of relatedSituations) weightById.set(situationId, RELATED_COVERAGE_WEIGHT);
  }
  for (const { situations } of sections) {
    for (const situationId of situations) weightById.set(situationId, 1);
  }
  return weightById;
}

/**
 * Whether `sections` probably address the message. The threshold rises with the share of the taxonomy that they cover,
 * because that share of an uncertain classification falls on them by chance.
 */
export function isMessageCovered(classification: Classification, sections: readonly TaggedSection[]): boolean {
  if ((classification.get(OFF_TOPIC_CLASS_ID) ?? 0) > MAX_OFF_TOPIC_PROBABILITY) return false;

  const weightById = calculateCoverageWeights(sections);
  let coveredMass = 0;
  let totalMass = 0;
  for (const [classId, probability] of classification) {
    const mass = probability ** COVERAGE_EXPONENT;
    coveredMass += mass * (weightById.get(classId) ?? 0);
    totalMass += mass;
  }
  const taxonomyShare = calculateSum([...weightById.values()]) / SITUATIONS.length;
  const { base, slope, maximum } = COVERAGE_THRESHOLD;
  return coveredMass / totalMass >= Math.min(maximum, base + slope * taxonomyShare);
}
