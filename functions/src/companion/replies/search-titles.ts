import type { ReplySources } from './reply-context';
import type { CatalogEntry } from '../../catalog/catalog-index';
import { logError } from '../../log-error';
import { searchTitle, type SentenceMatch } from '../retrieval/search-title';
import type { TitleIndex } from '../retrieval/title-index';

/** Bounds the work of one question, whatever the size of the catalog. */
const MAX_SEARCHED_TITLE_COUNT = 6;

export interface TitleMatch {
  title: CatalogEntry;
  index: TitleIndex;
  /** Best first. */
  sentenceMatches: SentenceMatch[];
  /** At least 1; higher the more of the title is about the topic. */
  weight: number;
  /** The relevance of the best sentence, times `weight`. */
  score: number;
}

/** Searches the most promising of `titles` and returns those that answer `question`, best first. */
export async function searchTitles(
  { library }: ReplySources,
  titles: readonly CatalogEntry[],
  question: string,
): Promise<TitleMatch[]> {
  const candidates = library.rankTitles(titles, question).slice(0, MAX_SEARCHED_TITLE_COUNT);
  const results = await Promise.allSettled(
    candidates.map(async ({ title, score }) => {
      const index = await library.loadIndex(title);
      const sentenceMatches = searchTitle(index, question);
      const weight = 1 + score;
      return { title, index, sentenceMatches, weight, score: weight * (sentenceMatches[0]?.relevance ?? 0) };
    }),
  );
  const matches = results.flatMap((result) =>
    result.status === 'fulfilled' && result.value.score > 0 ? result.value : [],
  );

  // An unreadable index must not withhold the other titles' answers, nor be reported as "not found".
  const failure = results.find((result) => result.status === 'rejected');
  if (failure && matches.length === 0) throw failure.reason;
  if (failure) logError('the search of a title index failed', failure.reason);
  return matches.sort((left, right) => right.score - left.score);
}
