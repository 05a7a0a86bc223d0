import { LRUCache } from 'lru-cache';
import { stem } from 'porter2';

import { normalizeSearchText } from '@/domain/common/text';

import irregularForms from './irregular-forms.json';
import wordClasses from './word-classes.json';

const CONTRACTION_PATTERN = /\b(?:can|won|shan|ain)['’]t\b|n['’]t\b|['’](?:s|d|m|ll|re|ve)\b/gi;
const WORD_PATTERN = /[\p{L}\p{M}\p{N}]+/gu;

/** Applied to both the books and the questions, so a rule that also changes an unrelated word does no harm. */
const AMERICAN_SPELLING_RULES: [RegExp, string][] = [
  [/(?<=\w{3})our(?=s?$|ed|ing|abl|ite|ful|less|er|hood|ly|al)/, 'or'],
  [/(?<=\w{3}[^mrcv])([iy])s(?=e[sdr]?$|ing$|ation)/, '$1z'],
  [/(?<=critic|summar|memor|author|categor|minim|maxim|optim|econom)is(?=e|ing|ation)/, 'iz'],
  [/(?<=(?:def|off|pret|lic)en)c/, 's'],
  [/(?<=practi)s/, 'c'],
  [/(?<=cent|theat|met|fib|calib|meag)re(?=s?$)/, 'er'],
  [/(?<=dg)e(?=ment)/, ''],
  [/^en(?=quir)/, 'in'],
  [/^scept(?=ic)/, 'skept'],
  [/(?<=^skil|^wil)(?=ful)/, 'l'],
  [/(?<=program)me(?=s?$)/, ''],
];

const BASE_WORD_BY_FORM = new Map(
  Object.entries(irregularForms).flatMap(([baseWord, forms]) => forms.split(' ').map((form) => [form, baseWord])),
);

/** Words that stemming would merge with an unrelated one, such as "marketing" with "market". */
const TERM_BY_UNSTEMMED_WORD = new Map(
  wordClasses.unstemmedWords.flatMap((line) => line.split(' ').map((word, _index, [term]) => [word, term])),
);

export function createWordSet(lines: readonly string[]): ReadonlySet<string> {
  return new Set(lines.flatMap((line) => line.split(' ')));
}

export const STOP_WORDS = createWordSet(wordClasses.stopWords);

/** Returns the lower-case words of `text`, without accents, possessive endings or contracted verbs. */
export function splitWords(text: string): string[] {
  return normalizeSearchText(text.replace(CONTRACTION_PATTERN, '')).match(WORD_PATTERN) ?? [];
}

function computeTerm(word: string): string {
  const spelling = AMERICAN_SPELLING_RULES.reduce((text, [pattern, value]) => text.replace(pattern, value), word);
  const baseWord = BASE_WORD_BY_FORM.get(spelling) ?? spelling;
  return TERM_BY_UNSTEMMED_WORD.get(baseWord) ?? stem(baseWord);
}

const termCache = new LRUCache<string, string>({ max: 50_000, memoMethod: computeTerm });

/** Returns the index term that all inflections and both spellings of `word` share. */
export function getTerm(word: string): string {
  return termCache.memo(word);
}

/** Endings that the stemmer leaves on derived words, as stemmed: "delivery", "speaker", "judgment". */
const DERIVATION_SUFFIXES = ['i', 'er', 'eri', 'or', 'ment', 'ship', 'ion'];
const MIN_DERIVATION_BASE_LENGTH = 5;

/** Lists the terms that could be derived from `term`, or that it could be derived from. Most are not real words. */
export function listDerivedTerms(term: string): string[] {
  return DERIVATION_SUFFIXES.flatMap((suffix) => {
    const base = term.endsWith(suffix) ? term.slice(0, -suffix.length) : term;
    if (base.length < MIN_DERIVATION_BASE_LENGTH) return [];
    return base === term ? term + suffix : base;
  });
}

export function countTerms(terms: readonly string[]): Map<string, number> {
  const countByTerm = new Map<string, number>();
  for (const term of terms) countByTerm.set(term, (countByTerm.get(term) ?? 0) + 1);
  return countByTerm;
}
