import { ApiError } from '@/domain/api/api-error';
import { listRelatedItemsEndpoint } from '@/domain/catalog/catalog-endpoints';

import type { CatalogEntry } from './catalog-index';
import type { CatalogRepository } from './catalog-repository';
import type { OutlineMap, OutlineRepository } from './outline-repository';
import { createRoute, type Route } from '../http/route';

const MAX_RELATED_ITEM_COUNT = 8;
const WEIGHTS = { situations: 3, topics: 2, authors: 1 };

interface RelatedItemSources {
  catalog: Pick<CatalogRepository, 'loadIndex'>;
  outlines: Pick<OutlineRepository, 'loadOutlines'>;
}

/** Returns the share of `values`, from 0 to 1, that `otherValues` holds too. */
function calculateSharedRatio(values: readonly string[], otherValues: readonly string[]): number {
  return values.filter((value) => otherValues.includes(value)).length / Math.max(1, values.length);
}

/** Returns the `candidates` that share the most with `item`. Equal scores keep the order of `candidates`. */
function selectRelatedItems(
  item: CatalogEntry,
  candidates: readonly CatalogEntry[],
  outlines: OutlineMap,
): CatalogEntry[] {
  const listSituationIds = ({ id }: CatalogEntry): string[] =>
    outlines.get(id)?.sections.flatMap(({ situations }) => situations) ?? [];
  const listAuthorIds = ({ authors }: CatalogEntry): string[] => authors.map(({ id }) => id);
  const situationIds = listSituationIds(item);
  const authorIds = listAuthorIds(item);
  const calculateScore = (candidate: CatalogEntry): number =>
    WEIGHTS.situations * calculateSharedRatio(situationIds, listSituationIds(candidate)) +
    WEIGHTS.topics * calculateSharedRatio(item.topics, candidate.topics) +
    WEIGHTS.authors * calculateSharedRatio(authorIds, listAuthorIds(candidate));

  return candidates
    .map((candidate) => ({ candidate, score: calculateScore(candidate) }))
    .filter(({ candidate, score }) => score > 0 && candidate.id !== item.id)
    .sort((left, right) => right.score - left.score)
    .slice(0, MAX_RELATED_ITEM_COUNT)
    .map(({ candidate }) => candidate);
}

export function createRelatedItemsRoute({ catalog, outlines }: RelatedItemSources): Route {
  return createRoute(listRelatedItemsEndpoint, async ({ params: { itemId } }) => {
    const index = await catalog.loadIndex();
    const [item] = index.getEntries([itemId]);
    if (!item) throw new ApiError(404, 'not_found', `no title or course has itemId "${itemId}"`);
    return { items: selectRelatedItems(item, index.listedEntries, await outlines.loadOutlines(index)) };
  });
}
