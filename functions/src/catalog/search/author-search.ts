import type { Facet } from '@/domain/catalog/catalog-endpoints';

import { matchWords } from './match-words';
import { splitSearchWords } from './search-words';
import { WordIndex } from './word-index';

/** Finds authors by name, with the matching of the catalog search. */
export class AuthorSearch {
  private readonly wordIndex: WordIndex;

  constructor(readonly authors: readonly Facet[]) {
    this.wordIndex = new WordIndex(authors.map(({ name }) => ({ authors: splitSearchWords(name) })));
  }

  /** An extra word is tolerated only when no name has every word. */
  searchAuthors(text: string): Facet[] {
    const matches = [...matchWords(this.wordIndex, this.wordIndex.parseQuery(text))];
    const completeMatches = matches.filter(([, { kind }]) => kind === 'label');
    return (completeMatches.length > 0 ? completeMatches : matches.filter(([, { kind }]) => kind !== 'partial'))
      .sort(([leftIndex, left], [rightIndex, right]) => right.score - left.score || leftIndex - rightIndex)
      .flatMap(([index]) => this.authors[index] ?? []);
  }
}
