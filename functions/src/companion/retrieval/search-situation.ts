import { calculateSum } from '@/domain/common/math';

import { isPersonal, listTopicConcepts } from './concepts';
import { isCovered, isUnmistakable, type NamedMatch, type SituationMatch } from './match-situation';
import { searchTitle, type SentenceMatch } from './search-title';
import type { TitleIndex } from './title-index';
import { getTerm, splitWords, STOP_WORDS } from '../language/terms';
import { isBusinessTerm, isPhraseTerm } from '../language/thesaurus';

/** The relevance at which a passage overrides the classification: all words of the question, close together. */
const MIN_DECISIVE_RELEVANCE = 0.95;
const MAX_SHORT_QUESTION_CONCEPT_COUNT = 2;
/** How many sentences before and after one count as its context. */
const CONTEXT_RADIUS = 3;
/**
 * The minimum number of nearby search terms. It is higher when the scope has guides, which can offer nearby situations.
 */
const MIN_SEARCH_TERM_COUNTS = { alone: 2, besideGuides: 3 } as const;
/** Terms that are common in a long book occur together somewhere by chance. */
const MAX_CHANCE_OCCURRENCE_COUNT = 0.5;
/** Keeps the relevance of a passage that lacks the question's own words below that of a certain answer. */
const MAX_TERM_RELEVANCE = 0.9;

/** Returns the indexes of the sentences that contain all words of `phrase`. */
function findPhrase(index: TitleIndex, phrase: string): number[] {
  const [first = [], ...others] = splitWords(phrase)
    .filter((word) => !STOP_WORDS.has(word))
    .map((word) => index.findSentenceIndexes(getTerm(word)));
  const otherSets = others.map((sentenceIndexes) => new Set(sentenceIndexes));
  return first.filter((sentenceIndex) => otherSets.every((set) => set.has(sentenceIndex)));
}

function isNear(sentenceIndexes: readonly number[], sentenceIndex: number): boolean {
  return sentenceIndexes.some((other) => Math.abs(other - sentenceIndex) <= CONTEXT_RADIUS);
}

/** Estimates how many contexts of the title would hold all of the terms if they occurred independently. */
function estimateChanceCount({ sentences }: TitleIndex, indexesByTerm: readonly number[][]): number {
  const contextCount = sentences.length / (2 * CONTEXT_RADIUS + 1);
  return indexesByTerm.reduce((count, { length }) => count * Math.min(1, length / contextCount), contextCount);
}

/** Such a question has no paraphrase in other terms: a book that lacks "mission statement" does not discuss one. */
export function isAboutBusinessTerm(question: string): boolean {
  const concepts = listTopicConcepts(question);
  return concepts.length <= MAX_SHORT_QUESTION_CONCEPT_COUNT && concepts.some(({ term }) => isBusinessTerm(term));
}

/** A guide's situations already account for paraphrase, so only the question's own words count here. */
export function searchLiterally(index: TitleIndex, question: string, match: SituationMatch): SentenceMatch[] {
  const matches = searchTitle(index, question, { isLiteral: true });
  if (!match.isCertain && !isCovered(match)) return matches;
  return listTopicConcepts(question).length > 1
    ? matches.filter(({ relevance }) => relevance >= MIN_DECISIVE_RELEVANCE)
    : [];
}

/** Searches a title without a guide. For a personal question, the situation guards against a word's other senses. */
export function searchUnguidedTitle(index: TitleIndex, question: string, match: SituationMatch): SentenceMatch[] {
  // An impersonal question may be about a book's content, so its situation needs a higher probability.
  const isAboutSituation = isPersonal(question) ? match.isCertain : isUnmistakable(match);
  if (isAboutSituation && match.coveredIds.size > 0) return searchLiterally(index, question, match);
  if (!isPersonal(question)) return searchTitle(index, question);
  // A situation without search terms, such as setting pay, is not discussed in other words.
  const matches = searchTitle(index, question, {
    isLiteral: isUnmistakable(match) && match.situation.searchTerms.length === 0,
  });

  // A single word, such as "fire", must be in the situation's name or near one of its terms.
  const [concept, ...otherConcepts] = listTopicConcepts(question);
  if (!isUnmistakable(match) || !concept || isPhraseTerm(concept.term) || otherConcepts.length > 0) return matches;
  const { name, searchTerms } = match.situation;
  if (splitWords(name).map(getTerm).includes(concept.term)) return matches;
  const termIndexes = searchTerms.flatMap((term) => findPhrase(index, term));
  return matches.filter(({ sentenceIndex }) => isNear(termIndexes, sentenceIndex));
}

/** Returns the sentences that contain one of the situation's search terms and are near another, best first. */
export function searchSituationTerms(
  index: TitleIndex,
  { situation: { searchTerms }, coveredIds }: NamedMatch,
): SentenceMatch[] {
  const minTermCount = coveredIds.size > 0 ? MIN_SEARCH_TERM_COUNTS.besideGuides : MIN_SEARCH_TERM_COUNTS.alone;
  const indexesByTerm = searchTerms.map((term) => findPhrase(index, term));
  return [...new Set(indexesByTerm.flat())]
    .filter((sentenceIndex) => !index.getSentence(sentenceIndex).isHeading)
    .flatMap((sentenceIndex) => {
      const nearbyTerms = indexesByTerm.filter((sentenceIndexes) => isNear(sentenceIndexes, sentenceIndex));
      const termScore = calculateSum(nearbyTerms.map((indexes) => (indexes.includes(sentenceIndex) ? 1 : 0.5)));
      const relevance = (MAX_TERM_RELEVANCE * termScore) / searchTerms.length;
      const isSignificant =
        nearbyTerms.length >= minTermCount && estimateChanceCount(index, nearbyTerms) <= MAX_CHANCE_OCCURRENCE_COUNT;
      return isSignificant ? { sentenceIndex, relevance } : [];
    })
    .sort((left, right) => right.relevance - left.relevance);
}
