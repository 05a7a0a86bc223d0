import { getTerm, splitWords, STOP_WORDS } from '../../companion/language/terms';

/** "1:1", "1-on-1s", "one on one" and "121" become one word, since "one" and "to" are stop words. */
const ONE_TO_ONE_PATTERN = /\b(?:(?:1|one)[ -]?(?::|on|to|2)[ -]?(?:1|one)|1-1)s?\b/gi;
const ONE_TO_ONE_WORD = 'onetoone';

/** Words that describe what kind of result is expected, and not its subject. */
const REQUEST_WORDS = new Set(
  splitWords(
    'book books ebook ebooks audiobook audiobooks audio course courses lesson lessons chapter chapters title titles ' +
      'guide tips advice help best something anything read listen learn learning improve improving skills',
  ),
);

/** The catalog's own subject, which its items name in several ways. */
const LEADERSHIP_TERMS = splitWords('leadership leader lead management manager').map(getTerm);

export function splitSearchWords(text: string): string[] {
  return splitWords(text.replace(ONE_TO_ONE_PATTERN, ONE_TO_ONE_WORD));
}

export function joinSearchWords(words: readonly string[]): string {
  return words.join(' ').replaceAll(ONE_TO_ONE_WORD, 'one-to-one');
}

export function isRequestWord(word: string): boolean {
  return REQUEST_WORDS.has(word);
}

/** Any other word matches only names, and a result may lack it. */
export function isContentWord(word: string): boolean {
  return !STOP_WORDS.has(word) && !REQUEST_WORDS.has(word);
}

export function listSynonymTerms(term: string): string[] {
  return LEADERSHIP_TERMS.includes(term) ? LEADERSHIP_TERMS : [];
}
