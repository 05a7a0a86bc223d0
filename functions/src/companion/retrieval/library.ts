import { LRUCache } from 'lru-cache';

import { rankTitles, type RankedTitle } from './rank-titles';
import { TitleIndex } from './title-index';
import type { CatalogEntry, CatalogIndex } from '../../catalog/catalog-index';
import type { IndexRepository } from '../indexing/index-repository';
import { getIndexKey } from '../indexing/index-storage';
import type { TitleSketch } from '../indexing/term-sketch';

/** A sentence takes about 1.5 KB of memory with its share of the index. */
const MAX_CACHED_SENTENCE_COUNT = 40_000;

/** Reads the published indexes. An instance holds every title's sketch, and the text of recently used titles only. */
export class Library {
  private sketchByTitleId: ReadonlyMap<string, TitleSketch> = new Map();
  private readonly indexCache = new LRUCache<string, TitleIndex, CatalogEntry>({
    maxSize: MAX_CACHED_SENTENCE_COUNT,
    sizeCalculation: (index) => index.sentences.length + 1,
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _staleIndex, { context: title }) =>
      new TitleIndex(await this.indexes.loadIndex(title), title.topics),
  });

  constructor(private readonly indexes: Pick<IndexRepository, 'loadIndex' | 'loadSketches'>) {}

  async refreshSketches(catalog: CatalogIndex): Promise<void> {
    this.sketchByTitleId = await this.indexes.loadSketches(catalog);
  }

  loadIndex(title: CatalogEntry): Promise<TitleIndex> {
    return this.indexCache.forceFetch([getIndexKey(title), ...title.topics].join(), { context: title });
  }

  /** Orders `titles` by how likely each is to answer `question`, without loading any of them. */
  rankTitles(titles: readonly CatalogEntry[], question: string): RankedTitle[] {
    return rankTitles(titles, this.sketchByTitleId, question);
  }
}
