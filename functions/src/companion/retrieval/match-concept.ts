import { type Concept, findBestSimilarity } from './concepts';
import type { TitleIndex } from './title-index';

/** How much of a match reaches a sentence 0, 1, 2, … sentences away. */
const PROXIMITY_BY_DISTANCE = [1, 0.7, 0.52, 0.4, 0.3, 0.22];
const OTHER_PARAGRAPH_FACTOR = 0.6;
const MAX_REPETITION_BONUS = 0.5;
/** How much of a match in a chapter's name or a title's main topic reaches every sentence under it. */
const LABEL_PROXIMITY = 0.75;
/**
 * Scales `expectedScore` by whether the title has the concept. A missing topic lowers relevance; a generic word does
 * not.
 */
const EXPECTED_SCORE_FACTORS = { topic: { present: 1, absent: 2 }, generic: { present: 0.5, absent: 0 } } as const;

export interface ConceptMatch extends Concept {
  /** The strength of the concept by the index of each sentence that contains it. */
  occurrences: ReadonlyMap<number, number>;
  /** One per sentence. */
  scores: Float32Array;
  /** The score that counts as covering the concept. */
  expectedScore: number;
}

function findOccurrences(index: TitleIndex, concept: Concept): Map<number, number> {
  const strengthBySentence = new Map<number, number>();
  const conceptRarity = index.calculateRarity(concept.term);
  for (const [term, similarity] of concept.similarityByTerm) {
    // An alternative that is common in the title is weaker evidence, and a rare one is no stronger than the concept.
    const strength = similarity * Math.min(conceptRarity, (conceptRarity + index.calculateRarity(term)) / 2);
    for (const sentenceIndex of index.findSentenceIndexes(term)) {
      strengthBySentence.set(sentenceIndex, Math.max(strength, strengthBySentence.get(sentenceIndex) ?? 0));
    }
  }
  return strengthBySentence;
}

function calculateProximity(index: TitleIndex, sourceIndex: number, targetIndex: number): number {
  const source = index.getSentence(sourceIndex);
  const target = index.sentences[targetIndex];
  if (target?.chapter !== source.chapter) return 0;
  const proximity = PROXIMITY_BY_DISTANCE[Math.abs(targetIndex - sourceIndex)] ?? 0;
  return target.paragraphIndex === source.paragraphIndex ? proximity : proximity * OTHER_PARAGRAPH_FACTOR;
}

/** Scores each sentence by the strongest occurrence near it, plus a saturating bonus for the other ones. */
function scoreSentences(index: TitleIndex, concept: Concept, occurrences: ReadonlyMap<number, number>): Float32Array {
  const labelStrength = concept.isGeneric ? 0 : LABEL_PROXIMITY * index.calculateRarity(concept.term);
  const chapterScores = index.labelTermsByChapter.map((terms) => labelStrength * findBestSimilarity(concept, terms));
  const maximums = new Float32Array(index.sentences.map(({ chapter }) => chapterScores[chapter] ?? 0));
  const sums = maximums.slice();
  const radius = PROXIMITY_BY_DISTANCE.length - 1;
  for (const [sourceIndex, strength] of occurrences) {
    for (let targetIndex = sourceIndex - radius; targetIndex <= sourceIndex + radius; targetIndex += 1) {
      const score = strength * calculateProximity(index, sourceIndex, targetIndex);
      if (score === 0) continue;
      maximums[targetIndex] = Math.max(score, maximums[targetIndex] ?? 0);
      sums[targetIndex] = score + (sums[targetIndex] ?? 0);
    }
  }
  return maximums.map((maximum, sentenceIndex) => {
    const repetition = (sums[sentenceIndex] ?? 0) - maximum;
    return maximum + (MAX_REPETITION_BONUS * repetition) / (1 + repetition);
  });
}

export function matchConcept(index: TitleIndex, concept: Concept): ConceptMatch {
  const occurrences = findOccurrences(index, concept);
  const scores = scoreSentences(index, concept, occurrences);
  const factors = concept.isGeneric ? EXPECTED_SCORE_FACTORS.generic : EXPECTED_SCORE_FACTORS.topic;
  const factor = scores.some((score) => score > 0) ? factors.present : factors.absent;
  return { ...concept, occurrences, scores, expectedScore: factor * index.calculateRarity(concept.term) };
}
