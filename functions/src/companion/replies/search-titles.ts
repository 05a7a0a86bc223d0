import type { CompanionRequest } from './parse-request';
import { canQuoteItem, type ReplyContext } from './reply-context';
import type { CatalogEntry } from '../../catalog/catalog-index';
import { logError } from '../../log-error';
import { listTopicConcepts } from '../retrieval/concepts';
import { hasGuide } from '../retrieval/guided-sections';
import { isCovered, isOffTopic, isUnmistakable, type SituationMatch } from '../retrieval/match-situation';
import { rankTitles } from '../retrieval/rank-titles';
import {
  isAboutBusinessTerm,
  searchLiterally,
  searchSituationTerms,
  searchUnguidedTitle,
} from '../retrieval/search-situation';
import { searchTitle, type SentenceMatch } from '../retrieval/search-title';
import type { TitleIndex } from '../retrieval/title-index';

/** Bounds the work of one search, whatever the size of the catalog. */
const MAX_SEARCHED_COUNTS = { readable: 5, locked: 3 } as const;
/** No passage can match most of the concepts of a longer message, so its word search is skipped. */
const MAX_SEARCHED_CONCEPT_COUNT = 12;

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

/** Runs `search` on the items of the scope that are most likely to contain `words`. Returns the matches, best first. */
async function searchTitles(
  { indexLoader, entitlements, items }: ReplyContext,
  words: string,
  search: (index: TitleIndex) => SentenceMatch[],
): Promise<TitleMatch[]> {
  if (items.length === 0) return [];
  const rankedTitles = rankTitles(items, await indexLoader.loadSketches(items), words);
  const candidates = [
    ...rankedTitles.filter(({ title }) => canQuoteItem(entitlements, title)).slice(0, MAX_SEARCHED_COUNTS.readable),
    ...rankedTitles.filter(({ title }) => !canQuoteItem(entitlements, title)).slice(0, MAX_SEARCHED_COUNTS.locked),
  ];
  const results = await Promise.allSettled(
    candidates.map(async ({ title, score }) => {
      const index = await indexLoader.loadIndex(title);
      const sentenceMatches = search(index);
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

function isSearchable({ scope, outlines }: ReplyContext, item: CatalogEntry, match: SituationMatch): boolean {
  // An item without a guide never competes with a guided answer.
  if (!hasGuide(outlines, item)) return !isCovered(match);
  if (isCovered(match)) return !match.isCertain;
  // In a narrower scope, an off-topic message may be a question about a person or a story in the book.
  return scope !== 'general' || !isOffTopic(match);
}

/** Searches for the words of the request. */
export async function searchByQuestion(
  context: ReplyContext,
  { intent, chapterReference, topic }: CompanionRequest,
  match: SituationMatch,
): Promise<TitleMatch[]> {
  if (intent === 'passage' || chapterReference) {
    return searchTitles(context, topic, (index) => searchTitle(index, topic));
  }

  const conceptCount = listTopicConcepts(topic).length;
  if (conceptCount > MAX_SEARCHED_CONCEPT_COUNT) return [];
  // `searchLiterally` accepts no match of a single concept for a covered message, so no index is loaded for one.
  if (conceptCount <= 1 && isCovered(match)) return [];

  const items = context.items.filter((item) => isSearchable(context, item, match));
  return searchTitles({ ...context, items }, topic, (index) =>
    index.guide ? searchLiterally(index, topic, match) : searchUnguidedTitle(index, topic, match),
  );
}

/** Searches the titles without a guide for the terms in which a book would discuss the situation. */
export async function searchBySituation(
  context: ReplyContext,
  { topic }: CompanionRequest,
  match: SituationMatch,
): Promise<TitleMatch[]> {
  if (!isUnmistakable(match) || isAboutBusinessTerm(topic)) return [];
  const items = context.items.filter((item) => !hasGuide(context.outlines, item));
  return searchTitles({ ...context, items }, match.situation.searchTerms.join(', '), (index) =>
    searchSituationTerms(index, match),
  );
}
