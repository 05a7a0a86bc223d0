import SearchableMap from 'minisearch/SearchableMap';

import { getSpecificity, isEnglishWord } from './dictionary';
import { getTerm, STOP_WORDS } from './terms';
import { isBusinessTerm, listThesaurusWords } from './thesaurus';

const MIN_CORRECTED_LENGTH = 4;
const LETTERS_PER_EDIT = 5;
const MAX_EDIT_DISTANCE = 2;

const THESAURUS_WORDS = new Set(listThesaurusWords());

function getLetterSet(word: string): string {
  return [...new Set(word)].sort().join('');
}

function getConsonantPattern(word: string): string {
  return word.replace(/[aeiouy]+/g, '_');
}

/** Swapped letters, doubled letters and wrong vowels are the most common errors, so they cost less. */
function calculateEditCost(word: string, candidate: string, editDistance: number): number {
  if (getLetterSet(word) === getLetterSet(candidate)) return editDistance * 0.5;
  return getConsonantPattern(word) === getConsonantPattern(candidate) ? editDistance * 0.75 : editDistance;
}

/** Breaks a tie between corrections: "shoud" is "should" and not "shout". */
function getRarity(word: string): number {
  return STOP_WORDS.has(word) ? 0 : getSpecificity(word);
}

/** Returns the nearest word of the title or the thesaurus. A real word is never changed: "poker" is not "power". */
export function correctSpelling(word: string, titleVocabulary: readonly string[] = []): string {
  if (word.length < MIN_CORRECTED_LENGTH || /\d/.test(word)) return word;
  if (isEnglishWord(word) || isBusinessTerm(getTerm(word))) return word;

  const maxCost = word.length / LETTERS_PER_EDIT;
  const candidates = [...titleVocabulary, ...THESAURUS_WORDS, ...STOP_WORDS].filter(
    (candidate) => candidate[0] === word[0] && Math.abs(candidate.length - word.length) <= MAX_EDIT_DISTANCE,
  );
  const candidateMap = SearchableMap.from(candidates.map((candidate): [string, null] => [candidate, null]));
  const [correction] = [...candidateMap.fuzzyGet(word, MAX_EDIT_DISTANCE)]
    .map(([candidate, [, editDistance]]) => ({ candidate, cost: calculateEditCost(word, candidate, editDistance) }))
    .filter(({ cost }) => cost <= maxCost)
    .sort((left, right) => left.cost - right.cost || getRarity(left.candidate) - getRarity(right.candidate));
  return correction?.candidate ?? word;
}
