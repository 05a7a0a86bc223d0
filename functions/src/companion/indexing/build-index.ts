import type { ItemText } from './item-text';
import { splitWords } from '../language/terms';
import { extractIndexTerms } from '../language/thesaurus';

/** What publishing stores for a title or a course. Loading it needs no tokenizing. */
export interface StoredIndex extends ItemText {
  /** The distinct words of the text, for correcting typos. */
  vocabulary: string[];
  postings: [term: string, sentenceIndexes: number[]][];
}

export function buildIndex(text: ItemText): StoredIndex {
  const sentenceWords = text.sentences.map((sentence) => splitWords(sentence.text));
  const sentenceIndexesByTerm = new Map<string, number[]>();
  for (const [sentenceIndex, words] of sentenceWords.entries()) {
    for (const term of new Set(extractIndexTerms(words))) {
      const sentenceIndexes = sentenceIndexesByTerm.get(term);
      if (sentenceIndexes) sentenceIndexes.push(sentenceIndex);
      else sentenceIndexesByTerm.set(term, [sentenceIndex]);
    }
  }
  return { ...text, vocabulary: [...new Set(sentenceWords.flat())], postings: [...sentenceIndexesByTerm] };
}
