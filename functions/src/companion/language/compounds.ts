import { isEnglishWord } from './dictionary';
import { getTerm, STOP_WORDS } from './terms';
import { isPhraseTerm, type Phrase } from './thesaurus';

/** Splits a known phrase that is written as one word, such as "decisionmaking". Returns any other `word` whole. */
export function splitClosedPhrase(word: string): string[] {
  if (isEnglishWord(word)) return [word];
  const splits = Array.from(word, (_letter, index) => [word.slice(0, index), word.slice(index)]);
  return splits.find((parts) => parts.every(isEnglishWord) && isPhraseTerm(parts.map(getTerm).join('_'))) ?? [word];
}

/** Finds the pairs of `words` that the title writes as one word, such as "ship yard". */
export function findCompounds(words: readonly string[], titleVocabulary: readonly string[] = []): Phrase[] {
  return words.slice(0, -1).flatMap((_word, startIndex) => {
    const endIndex = startIndex + 2;
    const parts = words.slice(startIndex, endIndex);
    const compound = parts.join('');
    const isCompound = !parts.some((part) => STOP_WORDS.has(part)) && titleVocabulary.includes(compound);
    return isCompound ? { term: getTerm(compound), startIndex, endIndex } : [];
  });
}
