import type { Section } from '@/domain/catalog/sections';
import type { AnchoredGuide, AnchoredIdea } from '@/domain/guide/anchored-guide';

import type { StoredIndex } from '../indexing/build-index';
import type { Sentence } from '../indexing/item-text';
import { splitWords } from '../language/terms';
import { extractIndexTerms } from '../language/thesaurus';

/** Without a ceiling, an ordinary word that a book happens to use once would outweigh the topic of the question. */
const MAX_RARITY = 0.65;

/** An inverted index of the sentences of one title or course, with its study guide. */
export class TitleIndex {
  readonly chapters: readonly Section[];
  readonly sentences: readonly Sentence[];
  readonly guide: AnchoredGuide | null;
  /** The ideas of `guide`, in the item's order. */
  readonly ideas: readonly AnchoredIdea[];
  readonly vocabulary: readonly string[];
  /** The terms of each chapter's name and of the title's main topic. */
  readonly labelTermsByChapter: readonly string[][];
  private readonly sentenceIndexesByTerm: ReadonlyMap<string, number[]>;

  constructor({ chapters, sentences, guide, vocabulary, postings }: StoredIndex, topics: readonly string[]) {
    this.chapters = chapters;
    this.sentences = sentences;
    this.labelTermsByChapter = chapters.map(({ name }) =>
      extractIndexTerms(splitWords([name, ...topics.slice(0, 1)].join(' '))),
    );
    this.guide = guide;
    this.ideas = guide?.sections.flatMap(({ ideas }) => ideas) ?? [];
    this.vocabulary = vocabulary;
    this.sentenceIndexesByTerm = new Map(postings);
  }

  getSentence(sentenceIndex: number): Sentence {
    const sentence = this.sentences[sentenceIndex];
    if (!sentence) throw new RangeError(`sentenceIndex ${sentenceIndex} is out of range`);
    return sentence;
  }

  findSentenceIndexes(term: string): readonly number[] {
    return this.sentenceIndexesByTerm.get(term) ?? [];
  }

  /** BM25's inverse document frequency over sentences, scaled so that it is comparable between titles. */
  calculateRarity(term: string): number {
    const sentenceCount = this.sentences.length + 1;
    const matchCount = this.findSentenceIndexes(term).length;
    return Math.min(MAX_RARITY, Math.log(sentenceCount / (matchCount + 0.5)) / Math.log(sentenceCount));
  }
}
