import { formatChapterName } from './chapters';
import type { ReplyContext } from './reply-context';
import { searchTitles, type TitleMatch } from './search-titles';
import type { CatalogEntry } from '../../catalog/catalog-index';
import { calculateLabelCoverage, extractConcepts } from '../retrieval/concepts';

/** An editor's topic is better evidence of what an item is about than a passage in it. */
const METADATA_WEIGHT = 3;
const MIN_METADATA_COVERAGE = 0.5;
const MIN_SCORE_RATIO = 0.4;

export interface RelatedItem {
  item: CatalogEntry;
  /** The item's topics that relate it to the request. */
  topics: string[];
  /** The chapter that best addresses the request. Chapter names are public, so a locked title has one too. */
  chapterName?: string;
}

function getBestChapterName({ index, sentenceMatches: [best] }: TitleMatch): string | undefined {
  return best && formatChapterName(index.chapters, index.getSentence(best.sentenceIndex).chapter);
}

/** Finds the listed titles and courses about `topic` by their names, their topics and their text, best first. */
export async function findItemsOnTopic(context: ReplyContext, topic: string): Promise<RelatedItem[]> {
  const items =
    context.scope === 'author' ? context.items.filter(({ isListed }) => isListed) : context.catalog.listedEntries;
  const concepts = extractConcepts(topic);
  const matches = await searchTitles(
    context,
    items.filter(({ hasEbook }) => hasEbook),
    topic,
  );

  const rankedItems = items
    .map((item) => {
      const match = matches.find(({ title }) => title === item);
      const coverage = calculateLabelCoverage(concepts, [item.name, ...item.topics]);
      return {
        item,
        match,
        score: (match?.score ?? 0) + (coverage >= MIN_METADATA_COVERAGE ? METADATA_WEIGHT * coverage : 0),
      };
    })
    .sort((left, right) => right.score - left.score);
  const minScore = (rankedItems[0]?.score ?? 0) * MIN_SCORE_RATIO;

  return rankedItems
    .filter(({ score }) => score > minScore)
    .map(({ item, match }) => ({
      item,
      topics: item.topics.filter((name) => calculateLabelCoverage(concepts, [name]) >= MIN_METADATA_COVERAGE),
      chapterName: match && getBestChapterName(match),
    }));
}

/** Returns `seedItems`, then the listed items that share the most topics with them. */
export function addItemsWithSharedTopics({ catalog }: ReplyContext, seedItems: readonly RelatedItem[]): RelatedItem[] {
  const seedTopics = new Set(seedItems.flatMap(({ item }) => item.topics));
  const otherItems = catalog.listedEntries
    .filter((item) => !seedItems.some((seed) => seed.item.id === item.id))
    .map((item) => ({ item, topics: item.topics.filter((name) => seedTopics.has(name)) }))
    .filter(({ topics }) => topics.length > 0)
    .sort((left, right) => right.topics.length - left.topics.length);
  return [...seedItems, ...otherItems];
}

/** Returns one item for each of the catalog's topics, starting with the largest topic. */
export function sampleTopics({ catalog }: ReplyContext, count: number): RelatedItem[] {
  const relatedItems: RelatedItem[] = [];
  for (const { name } of catalog.listTopics()) {
    const [item] = catalog.listedEntries
      .filter((entry) => entry.topics.includes(name) && !relatedItems.some((related) => related.item === entry))
      .sort((left, right) => left.topics.indexOf(name) - right.topics.indexOf(name));
    if (item) relatedItems.push({ item, topics: [name] });
    if (relatedItems.length === count) break;
  }
  return relatedItems;
}
