import { calculateSum } from '@/domain/common/math';

import { extractConcepts, removeAlternatives } from './concepts';
import { type ConceptMatch, matchConcept } from './match-concept';
import type { TitleIndex } from './title-index';
import { isBusinessTerm, SIMILARITY_BY_LIST } from '../language/thesaurus';

const UNCONFIRMED_FACTOR = 0.6;
/** The minimum coverage of a one-concept question. A thesaurus word that is only related stays below it. */
const MIN_SINGLE_CONCEPT_COVERAGE = 0.66;
const CONTEXT_ONLY_FACTOR = 0.85;

/** A short title has fewer sentences that could match by coincidence. */
const MIN_CONFIDENCE = { shortTitle: 0.68, longTitle: 0.8 } as const;
const MAX_SHORT_TITLE_SENTENCE_COUNT = 500;
/** The most relevant sentence may rest on one rare word, while one just below it has every concept. */
const CONFIDENCE_CANDIDATE_COUNT = 10;
/** A concept that the title has only in other words cannot reach full relevance. */
const TRANSLATED_CONCEPT_BONUS = 0.6;
const RARE_CONCEPT_PENALTY = 0.15;
const MAX_RARE_CONCEPT_SHARE = 0.003;
const THREE_CONCEPT_BONUS = 0.3;

export interface SentenceMatch {
  sentenceIndex: number;
  /** The weighted share of the question that the sentence and its context cover. Repetition can take it above 1. */
  relevance: number;
}

/** One matching concept out of several is usually a coincidence. */
function isConfirmed(topicConcepts: readonly ConceptMatch[], sentenceIndex: number): boolean {
  const coverages = topicConcepts.map(({ scores, expectedScore }) => (scores[sentenceIndex] ?? 0) / expectedScore);
  if (coverages.length > 1) return coverages.filter(Boolean).length > 1;
  return coverages.every((coverage) => coverage >= MIN_SINGLE_CONCEPT_COVERAGE);
}

function isBelowFrequencyThreshold(index: TitleIndex, { similarityByTerm }: ConceptMatch): boolean {
  const synonyms = [...similarityByTerm].filter(([, similarity]) => similarity >= SIMILARITY_BY_LIST.synonyms);
  const mentionCount = calculateSum(synonyms.map(([term]) => index.findSentenceIndexes(term).length));
  return mentionCount / index.sentences.length < MAX_RARE_CONCEPT_SHARE;
}

/** Adjusts the relevance of `match` by how likely it is to be a coincidence. */
function calculateConfidence(index: TitleIndex, topicConcepts: readonly ConceptMatch[], match: SentenceMatch): number {
  const calculateShare = (predicate: (concept: ConceptMatch) => boolean): number =>
    topicConcepts.filter(predicate).length / Math.max(1, topicConcepts.length);
  const matchedConcepts = topicConcepts.filter(({ scores }) => scores[match.sentenceIndex]);
  const isTranslated = (concept: ConceptMatch): boolean =>
    matchedConcepts.includes(concept) && index.findSentenceIndexes(concept.term).length === 0;
  const adjustment =
    TRANSLATED_CONCEPT_BONUS * calculateShare(isTranslated) -
    RARE_CONCEPT_PENALTY * calculateShare((concept) => isBelowFrequencyThreshold(index, concept)) +
    (matchedConcepts.length >= 3 ? THREE_CONCEPT_BONUS : 0);
  return match.relevance * (1 + adjustment);
}

/**
 * Returns the matching sentences, best first, or none when the best ones do not answer `question`. With `isLiteral`,
 * the thesaurus supplies no alternatives.
 */
export function searchTitle(index: TitleIndex, question: string, { isLiteral = false } = {}): SentenceMatch[] {
  const concepts = extractConcepts(question, index.vocabulary).map((concept) =>
    matchConcept(index, isLiteral ? removeAlternatives(concept) : concept),
  );
  if (concepts.some(({ term }) => isBusinessTerm(term) && index.findSentenceIndexes(term).length === 0)) return [];

  const topicConcepts = concepts.filter(({ isGeneric }) => !isGeneric);
  const expectedTotal = calculateSum(concepts.map(({ weight, expectedScore }) => weight * expectedScore));
  const matches: SentenceMatch[] = [];
  for (let sentenceIndex = 0; sentenceIndex < index.sentences.length; sentenceIndex += 1) {
    let total = 0;
    for (const { weight, scores } of concepts) total += weight * (scores[sentenceIndex] ?? 0);
    if (total === 0 || index.getSentence(sentenceIndex).isHeading) continue;
    const containsTopic = topicConcepts.some(({ occurrences }) => occurrences.has(sentenceIndex));
    const factor =
      (isConfirmed(topicConcepts, sentenceIndex) ? 1 : UNCONFIRMED_FACTOR) * (containsTopic ? 1 : CONTEXT_ONLY_FACTOR);
    matches.push({ sentenceIndex, relevance: (factor * total) / expectedTotal });
  }
  matches.sort((left, right) => right.relevance - left.relevance);
  const isShortTitle = index.sentences.length <= MAX_SHORT_TITLE_SENTENCE_COUNT;
  const minConfidence = isShortTitle ? MIN_CONFIDENCE.shortTitle : MIN_CONFIDENCE.longTitle;
  const isAnswered = matches
    .slice(0, CONFIDENCE_CANDIDATE_COUNT)
    .some((match) => calculateConfidence(index, topicConcepts, match) >= minConfidence);
  return isAnswered ? matches : [];
}
