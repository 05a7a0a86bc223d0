import businessTermLists from './business-terms.json';
import { createWordSet, getTerm, splitWords, STOP_WORDS } from './terms';
import entries from './thesaurus.json';

/** How well a word in each list of an entry stands for that entry's everyday words and synonyms. */
export const SIMILARITY_BY_LIST = { synonyms: 0.9, related: 0.65, everyday: 0.55 } as const;

/** Skipped inside a phrase, so that "lose temper" matches "losing my temper". */
const PHRASE_GAP_WORDS = createWordSet([
  'a an the my your his her its our their this that these those me you him it us them thing things stuff someone',
]);
const REFLEXIVE_PRONOUN_PATTERN = /^\w+sel(f|ves)$/;
const MAX_PHRASE_LENGTH = 4;

export interface Phrase {
  /** The terms of the phrase's words, joined by underscores. */
  term: string;
  startIndex: number;
  endIndex: number;
}

function getPhraseParts(words: readonly string[]): { term: string; index: number }[] {
  return words.flatMap((word, index) =>
    PHRASE_GAP_WORDS.has(word) ? [] : { term: REFLEXIVE_PRONOUN_PATTERN.test(word) ? 'self' : getTerm(word), index },
  );
}

function joinTerms(parts: readonly { term: string }[]): string {
  return parts.map(({ term }) => term).join('_');
}

function parseTermList(list: string): string[] {
  return list ? list.split(', ').map((text) => joinTerms(getPhraseParts(splitWords(text)))) : [];
}

function buildAlternatives(): Map<string, Map<string, number>> {
  const alternativesByTerm = new Map<string, Map<string, number>>();
  for (const entry of entries) {
    const everydayTerms = parseTermList(entry.everyday);
    const synonyms = parseTermList(entry.synonyms);
    const similarities = [
      ...synonyms.map((term) => [term, SIMILARITY_BY_LIST.synonyms] as const),
      ...parseTermList(entry.related).map((term) => [term, SIMILARITY_BY_LIST.related] as const),
      ...everydayTerms.map((term) => [term, SIMILARITY_BY_LIST.everyday] as const),
    ];
    for (const term of [...everydayTerms, ...synonyms]) {
      const alternatives = alternativesByTerm.get(term) ?? new Map([[term, 1]]);
      for (const [alternative, similarity] of similarities) {
        alternatives.set(alternative, Math.max(similarity, alternatives.get(alternative) ?? 0));
      }
      alternativesByTerm.set(term, alternatives);
    }
  }
  return alternativesByTerm;
}

interface Thesaurus {
  alternativesByTerm: ReadonlyMap<string, ReadonlyMap<string, number>>;
  businessTerms: ReadonlySet<string>;
  phraseTerms: ReadonlySet<string>;
}

let thesaurus: Thesaurus | undefined;

function buildThesaurus(): Thesaurus {
  const alternativesByTerm = buildAlternatives();
  const businessTerms = new Set(businessTermLists.flatMap(parseTermList));
  const phraseTerms = new Set([...alternativesByTerm.keys(), ...businessTerms].filter((term) => term.includes('_')));
  return { alternativesByTerm, businessTerms, phraseTerms };
}

/** Stemming the entries is slow, so it is left out of an instance's start-up. */
function getThesaurus(): Thesaurus {
  thesaurus ??= buildThesaurus();
  return thesaurus;
}

export function listThesaurusWords(): string[] {
  return entries.flatMap(({ everyday, synonyms }) => splitWords(`${everyday} ${synonyms}`));
}

/** Returns each term that may stand for `term` in a book, with a similarity from 0 to 1. */
export function getAlternatives(term: string): ReadonlyMap<string, number> {
  return getThesaurus().alternativesByTerm.get(term) ?? new Map([[term, 1]]);
}

export function isPhraseTerm(term: string): boolean {
  return getThesaurus().phraseTerms.has(term);
}

export function isThesaurusTerm(term: string): boolean {
  return getThesaurus().alternativesByTerm.has(term);
}

/** A business term has no paraphrase: "stock" near "option" is not about stock options. */
export function isBusinessTerm(term: string): boolean {
  return getThesaurus().businessTerms.has(term);
}

/** Finds the longest known phrase that starts at each word. Phrases may overlap. */
export function findPhrases(words: readonly string[]): Phrase[] {
  const parts = getPhraseParts(words);
  return parts.flatMap((firstPart, partIndex) => {
    let phrase: Phrase | undefined;
    let { term } = firstPart;
    for (const part of parts.slice(partIndex + 1, partIndex + MAX_PHRASE_LENGTH)) {
      term += `_${part.term}`;
      if (getThesaurus().phraseTerms.has(term)) {
        phrase = { term, startIndex: firstPart.index, endIndex: part.index + 1 };
      }
    }
    return phrase ?? [];
  });
}

/** Returns the terms under which a sentence is indexed: its words and its known phrases. */
export function extractIndexTerms(words: readonly string[]): string[] {
  const wordTerms = words.filter((word) => !STOP_WORDS.has(word)).map(getTerm);
  return [...wordTerms, ...findPhrases(words).map(({ term }) => term)];
}
