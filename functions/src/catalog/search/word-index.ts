import { isContentWord, splitSearchWords } from './search-words';
import { Vocabulary, type WordVariant } from './vocabulary';

/** In descending order of weight. */
const FIELDS = ['name', 'authors', 'topics', 'description'] as const;
export type Field = (typeof FIELDS)[number];

export const FIELD_WEIGHTS: Record<Field, number> = {
  name: 1,
  authors: 0.9,
  topics: 0.8,
  description: 0.5,
};
const MAX_QUERY_WORD_COUNT = 16;

/** The words of each field. */
export type SearchDocument = Partial<Record<Field, readonly string[]>>;

export interface QueryWord {
  /** As typed, or its correction. */
  word: string;
  isContent: boolean;
  variants: WordVariant[];
}

export interface WordHit {
  field: Field;
  /** The field's weight times the variant's similarity. */
  weight: number;
}

/** A label is a field that identifies a document: its name, authors or topics. */
export function isLabel(field: Field): boolean {
  return field !== 'description';
}

/** An inverted index that keeps one number for each distinct word of a document, so that it is quick to build. */
export class WordIndex {
  readonly nameWordCounts: number[] = [];
  /** A posting is `documentIndex * FIELDS.length + fieldIndex`, for the first field that has the word. */
  private readonly postingsByWord = new Map<string, number[]>();
  private readonly vocabulary: Vocabulary;

  /** A typo can also be corrected to one of `extraWords`, which match no document. */
  constructor(documents: Iterable<SearchDocument>, extraWords: readonly string[] = []) {
    let firstPosting = 0;
    for (const document of documents) {
      for (const [fieldIndex, field] of FIELDS.entries()) {
        for (const word of document[field] ?? []) this.addPosting(word, firstPosting, fieldIndex);
      }
      firstPosting += FIELDS.length;
      this.nameWordCounts.push(document.name?.length ?? 0);
    }
    const frequencyByWord = new Map(extraWords.map((word) => [word, 0]));
    for (const [word, postings] of this.postingsByWord) frequencyByWord.set(word, postings.length);
    this.vocabulary = new Vocabulary(frequencyByWord);
  }

  parseQuery(text: string): QueryWord[] {
    const typedWords = splitSearchWords(text).slice(0, MAX_QUERY_WORD_COUNT);
    return typedWords.map((typedWord, index) => {
      const word = this.vocabulary.correctWord(typedWord);
      const isPrefix = isContentWord(typedWord) || index === typedWords.length - 1;
      return {
        word,
        isContent: isContentWord(word),
        variants: this.vocabulary.listVariants(typedWord, word, isPrefix),
      };
    });
  }

  /** Returns the best hit of `queryWord` in each document that has it, by the document's index. */
  findHits({ variants, isContent }: QueryWord): Map<number, WordHit> {
    const hitByDocumentIndex = new Map<number, WordHit>();
    for (const { word, similarity, isLabelOnly } of variants) {
      for (const posting of this.postingsByWord.get(word) ?? []) {
        const field = FIELDS[posting % FIELDS.length] ?? 'description';
        if ((isLabelOnly || !isContent) && !isLabel(field)) continue;
        const documentIndex = Math.floor(posting / FIELDS.length);
        const weight = FIELD_WEIGHTS[field] * similarity;
        if (weight > (hitByDocumentIndex.get(documentIndex)?.weight ?? 0)) {
          hitByDocumentIndex.set(documentIndex, { field, weight });
        }
      }
    }
    return hitByDocumentIndex;
  }

  private addPosting(word: string, firstPosting: number, fieldIndex: number): void {
    const postings = this.postingsByWord.get(word);
    if (!postings) this.postingsByWord.set(word, [firstPosting + fieldIndex]);
    else if ((postings.at(-1) ?? 0) < firstPosting) postings.push(firstPosting + fieldIndex);
  }
}
