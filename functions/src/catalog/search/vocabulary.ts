import SearchableMap from 'minisearch/SearchableMap';

import { isContentWord, listSynonymTerms } from './search-words';
import { isEnglishWord } from '../../companion/language/dictionary';
import { getTerm } from '../../companion/language/terms';

const SIMILARITIES = { inflection: 1, correction: 0.8, prefix: 0.7, synonym: 0.6, swap: 0.6 };
const MIN_CORRECTED_LENGTH = 4;
const MIN_TWO_EDIT_LENGTH = 8;

export interface WordVariant {
  word: string;
  /** From 0 to 1. */
  similarity: number;
  /** True for a variant that may match only a label field, because it would match longer text by chance. */
  isLabelOnly: boolean;
}

/** Lists the words that result from exchanging two adjacent letters. */
function listSwaps(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_value, index) => word.slice(0, index) + word.charAt(index + 1) + word.charAt(index) + word.slice(index + 2),
  );
}

/** The words of an index, for finding those that a typed word may stand for. */
export class Vocabulary {
  private readonly frequencyByWord = new SearchableMap<number>();
  private readonly wordsByTerm = new Map<string, string[]>();

  constructor(frequencyByWord: ReadonlyMap<string, number>) {
    for (const [word, frequency] of frequencyByWord) {
      const term = getTerm(word);
      this.frequencyByWord.set(word, frequency);
      this.wordsByTerm.set(term, [...this.listWords(term), word]);
    }
  }

  /** Completes or respells `word`. An English word and a word of the index are unchanged: "poker" is not "power". */
  correctWord(word: string): string {
    const isKnown = !isContentWord(word) || isEnglishWord(word) || this.wordsByTerm.has(getTerm(word));
    if (isKnown || /\d/.test(word)) return word;

    const swappedWord = this.findMostFrequent(listSwaps(word));
    if (word.length < MIN_CORRECTED_LENGTH) return swappedWord ?? word;
    const maxDistance = word.length >= MIN_TWO_EDIT_LENGTH ? 2 : 1;
    const neighbours = [...this.frequencyByWord.fuzzyGet(word, maxDistance)];
    const findAtDistance = (distance: number): string | undefined =>
      this.findMostFrequent(neighbours.filter(([, match]) => match[1] === distance).map(([neighbour]) => neighbour));
    return (
      this.findMostFrequent(this.listCompletions(word)) ?? swappedWord ?? findAtDistance(1) ?? findAtDistance(2) ?? word
    );
  }

  listVariants(word: string, correctedWord: string, isPrefix: boolean): WordVariant[] {
    const createVariants = (words: string[], similarity: number, isLabelOnly = false): WordVariant[] =>
      words.map((variant) => ({ word: variant, similarity, isLabelOnly }));
    const term = getTerm(correctedWord);
    const synonyms = listSynonymTerms(term).flatMap((synonym) => this.listWords(synonym));
    return [
      ...createVariants(this.listWords(term), SIMILARITIES[word === correctedWord ? 'inflection' : 'correction']),
      ...createVariants(synonyms, SIMILARITIES.synonym),
      ...createVariants(isPrefix ? this.listCompletions(word) : [], SIMILARITIES.prefix, true),
      ...createVariants(word.length >= MIN_CORRECTED_LENGTH ? listSwaps(word) : [], SIMILARITIES.swap, true),
    ];
  }

  private listWords(term: string): string[] {
    return this.wordsByTerm.get(term) ?? [];
  }

  private listCompletions(prefix: string): string[] {
    return [...this.frequencyByWord.atPrefix(prefix).keys()];
  }

  private findMostFrequent(words: readonly string[]): string | undefined {
    const getFrequency = (word: string): number => this.frequencyByWord.get(word) ?? 0;
    return words
      .filter((word) => this.frequencyByWord.has(word))
      .sort((left, right) => getFrequency(right) - getFrequency(left))[0];
  }
}
