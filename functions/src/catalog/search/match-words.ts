import { calculateSum } from '@/domain/common/math';

import { isLabel, type QueryWord, type WordHit, type WordIndex } from './word-index';

/** What a query that holds a document's whole name adds to its score. A part of the name adds less. */
export const WHOLE_NAME_SCORE = 1;
/** Excludes a synonym or the start of a topic, and any hit outside the labels. */
const MIN_SINGLE_HIT_WEIGHT = 0.6;
/** A partial match only affects the order of a situation's results. */
const PARTIAL_MATCH_WEIGHT = 0.5;

/**
 * - `label`: the name, authors and topics hold every content word.
 * - `extraWord`: they hold all but one, and identify the document without it.
 * - `extraTopicWord`: one of two words is a topic or an author, so the other may change the subject.
 * - `description`: every content word occurs, and at least one only in the description.
 * - `partial`: none of these.
 */
export type MatchKind = 'label' | 'extraWord' | 'extraTopicWord' | 'description' | 'partial';

export interface WordMatch {
  kind: MatchKind;
  /** Up to 1 for the content words, plus up to `WHOLE_NAME_SCORE`. */
  score: number;
}

function isTopicOrAuthorHit({ field, weight }: WordHit): boolean {
  return field !== 'name' && weight >= MIN_SINGLE_HIT_WEIGHT;
}

function classifyHits(hits: readonly WordHit[], wordCount: number, isWholeName: boolean): MatchKind {
  const labelCount = hits.filter(({ field }) => isLabel(field)).length;
  const hasOneExtraWord = labelCount === wordCount - 1;

  if (labelCount === wordCount) return 'label';
  if (hasOneExtraWord && (isWholeName || labelCount >= 2)) return 'extraWord';
  if (hits.length === wordCount) return 'description';
  return hasOneExtraWord && hits.some(isTopicOrAuthorHit) ? 'extraTopicWord' : 'partial';
}

/** Returns a match for each document with a word of the query, by the document's index. */
export function matchWords(index: WordIndex, queryWords: readonly QueryWord[]): Map<number, WordMatch> {
  const hasContentWord = queryWords.some(({ isContent }) => isContent);
  const distinctWords = [...new Map(queryWords.map((queryWord) => [queryWord.word, queryWord])).values()];
  const hitMaps = distinctWords.map((queryWord) => index.findHits(queryWord));
  // A name such as "What We Will Not Do" has no content word.
  const requiredHitMaps = hitMaps.filter(
    (_hitMap, wordIndex) => !hasContentWord || distinctWords[wordIndex]?.isContent,
  );

  const matchByDocumentIndex = new Map<number, WordMatch>();
  for (const documentIndex of new Set(hitMaps.flatMap((hitMap) => [...hitMap.keys()]))) {
    const nameHitCount = hitMaps.filter((hitMap) => hitMap.get(documentIndex)?.field === 'name').length;
    const nameShare = Math.min(1, nameHitCount / (index.nameWordCounts[documentIndex] || 1));
    const hits = requiredHitMaps.map((hitMap) => hitMap.get(documentIndex)).filter((hit) => hit !== undefined);
    const contentScore = calculateSum(hits.map(({ weight }) => weight)) / requiredHitMaps.length;
    const kind = classifyHits(hits, requiredHitMaps.length, nameShare === 1);
    const score = contentScore + WHOLE_NAME_SCORE * nameShare ** 2;
    matchByDocumentIndex.set(documentIndex, { kind, score: kind === 'partial' ? PARTIAL_MATCH_WEIGHT * score : score });
  }
  return matchByDocumentIndex;
}
