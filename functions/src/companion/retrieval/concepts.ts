import { LRUCache } from 'lru-cache';

import { calculateSum } from '@/domain/common/math';

import { findCompounds, splitClosedPhrase } from '../language/compounds';
import { getSpecificity } from '../language/dictionary';
import { correctSpelling } from '../language/spelling';
import { createWordSet, getTerm, listDerivedTerms, splitWords, STOP_WORDS } from '../language/terms';
import { extractIndexTerms, findPhrases, getAlternatives, isBusinessTerm } from '../language/thesaurus';
import wordClasses from '../language/word-classes.json';

const GENERIC_WEIGHT = 0.2;
const PHRASE_WEIGHT = 0.85;
const DERIVED_WORD_SIMILARITY = 0.8;
const PHRASE_WORD_SIMILARITY = 0.5;
const PERSONAL_PATTERN = /\b(I|im|me|my|myself|we|us|our|how to|someone)\b/i;

/** Words about the act of asking, such as "explain" and "please". */
const QUESTION_WORDS = createWordSet(wordClasses.questionWords);
/** Words that fit a question on any topic, such as "handle" and "best". */
const GENERIC_TERMS = new Set([...createWordSet(wordClasses.genericWords)].map(getTerm));
/** Verbs that are generic when a topic follows them, as in "earn trust". */
const LIGHT_VERB_TERMS = new Set([...createWordSet(wordClasses.lightVerbs)].map(getTerm));

/** One idea of a question: a word or a known phrase. */
export interface Concept {
  term: string;
  /** Includes `term`, with a similarity of 1. */
  similarityByTerm: ReadonlyMap<string, number>;
  weight: number;
  isGeneric: boolean;
}

export function isContentWord(word: string): boolean {
  return !STOP_WORDS.has(word) && !QUESTION_WORDS.has(word);
}

export function isTopicWord(word: string): boolean {
  return isContentWord(word) && !GENERIC_TERMS.has(getTerm(word));
}

function createGenericConcept(word: string): Concept {
  const term = getTerm(word);
  return { term, similarityByTerm: new Map([[term, 1]]), weight: GENERIC_WEIGHT, isGeneric: true };
}

function createWordConcept(word: string): Concept {
  const term = getTerm(word);
  const derivedEntries = listDerivedTerms(term).map((derivedTerm) => [derivedTerm, DERIVED_WORD_SIMILARITY] as const);
  const similarityByTerm = new Map([...derivedEntries, ...getAlternatives(term)]);
  return { term, similarityByTerm, weight: getSpecificity(word), isGeneric: false };
}

function createPhraseConcept(term: string, words: readonly string[]): Concept {
  const wordTerms = isBusinessTerm(term) ? [] : words.filter(isTopicWord).map(getTerm);
  const similarityByTerm = new Map([
    ...wordTerms.map((wordTerm) => [wordTerm, PHRASE_WORD_SIMILARITY] as const),
    ...getAlternatives(term),
  ]);
  return { term, similarityByTerm, weight: PHRASE_WEIGHT, isGeneric: false };
}

export function extractConcepts(question: string, titleVocabulary?: readonly string[]): Concept[] {
  const words = splitWords(question)
    .map((word) => correctSpelling(word, titleVocabulary))
    .flatMap(splitClosedPhrase);
  const phrases = [...findPhrases(words), ...findCompounds(words, titleVocabulary)];
  const concepts: Concept[] = [];
  let phraseEndIndex = 0;
  for (const [index, word] of words.entries()) {
    if (index < phraseEndIndex) continue;
    const phrase = phrases.find(({ startIndex }) => startIndex === index);
    if (phrase) {
      concepts.push(createPhraseConcept(phrase.term, words.slice(index, phrase.endIndex)));
      phraseEndIndex = phrase.endIndex;
    } else if (isContentWord(word)) {
      const isLightVerb = LIGHT_VERB_TERMS.has(getTerm(word)) && words.slice(index + 1, index + 3).some(isTopicWord);
      concepts.push(isTopicWord(word) && !isLightVerb ? createWordConcept(word) : createGenericConcept(word));
    }
  }
  return [...new Map(concepts.map((concept) => [concept.term, concept])).values()];
}

export function removeAlternatives(concept: Concept): Concept {
  return { ...concept, similarityByTerm: new Map([[concept.term, 1]]) };
}

/** True when `message` is about the member's own affairs, and so not only about what a book contains. */
export function isPersonal(message: string): boolean {
  return PERSONAL_PATTERN.test(message);
}

export function listTopicConcepts(question: string): Concept[] {
  return extractConcepts(question).filter(({ isGeneric }) => !isGeneric);
}

export function hasTopic(question: string): boolean {
  return listTopicConcepts(question).length > 0;
}

/** Each word search reads the labels of every title. */
const labelTermsCache = new LRUCache<string, string[]>({
  max: 10_000,
  memoMethod: (text) => extractIndexTerms(splitWords(text)),
});

/** Returns the share of a question's topic that labels such as names and topics cover, from 0 to 1. */
export function calculateLabelCoverage(concepts: readonly Concept[], labels: readonly string[]): number {
  const terms = labelTermsCache.memo(labels.join(' '));
  const similarities = concepts
    .filter(({ isGeneric }) => !isGeneric)
    .map((concept) => findBestSimilarity(concept, terms));
  return calculateSum(similarities) / Math.max(1, similarities.length);
}

export function findBestSimilarity({ similarityByTerm }: Concept, terms: readonly string[]): number {
  return terms.reduce((best, term) => Math.max(best, similarityByTerm.get(term) ?? 0), 0);
}
