import { LRUCache } from 'lru-cache';

import { TitleIndex } from './title-index';
import type { CatalogEntry } from '../../catalog/catalog-index';
import type { StoredIndex } from '../indexing/build-index';
import type { IndexRepository } from '../indexing/index-repository';
import { getGuideIndexKey, getIndexKey } from '../indexing/index-storage';
import type { TitleSketch } from '../indexing/term-sketch';

/** A sentence takes about 1.5 KB of memory with its share of the index. */
const MAX_CACHED_SENTENCE_COUNT = 40_000;

/** Reads the published indexes. An instance holds the sketches that it has needed, and recently used indexes only. */
export class IndexLoader {
  private readonly indexCache = new LRUCache<string, TitleIndex, () => Promise<TitleIndex>>({
    maxSize: MAX_CACHED_SENTENCE_COUNT,
    sizeCalculation: (index) => index.sentences.length + 1,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _staleIndex, { context: createIndex }) => createIndex(),
  });

  constructor(private readonly indexes: Pick<IndexRepository, 'loadIndex' | 'loadGuideIndex' | 'loadSketches'>) {}

  loadIndex(title: CatalogEntry): Promise<TitleIndex> {
    return this.loadCached(getIndexKey(title), title, () => this.indexes.loadIndex(title));
  }

  /** Its `sentences` are only those of the paragraphs that the guide quotes. */
  loadGuideIndex(title: CatalogEntry): Promise<TitleIndex> {
    return this.loadCached(getGuideIndexKey(title), title, () => this.indexes.loadGuideIndex(title));
  }

  loadSketches(titles: readonly CatalogEntry[]): Promise<ReadonlyMap<string, TitleSketch>> {
    return this.indexes.loadSketches(titles);
  }

  private loadCached(
    key: string,
    { topics }: CatalogEntry,
    readIndex: () => Promise<StoredIndex>,
  ): Promise<TitleIndex> {
    const createIndex = async (): Promise<TitleIndex> => new TitleIndex(await readIndex(), topics);
    return this.indexCache.forceFetch([key, ...topics].join(), { context: createIndex });
  }
}
