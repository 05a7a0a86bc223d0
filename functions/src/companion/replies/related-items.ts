import { findSituation } from '@/domain/situations/taxonomy';

import { formatChapterName } from './chapters';
import type { CompanionRequest } from './parse-request';
import type { ReplyContext } from './reply-context';
import { searchByQuestion } from './search-titles';
import { formatList } from './standard-replies';
import type { CatalogEntry } from '../../catalog/catalog-index';
import { calculateLabelCoverage, extractConcepts } from '../retrieval/concepts';
import { listGuidedSections } from '../retrieval/guided-sections';
import { findItemsForGoal } from '../retrieval/match-goal';
import { isCovered, matchSituation, type SituationMatch } from '../retrieval/match-situation';

const MIN_SECTION_SCORE_RATIO = 0.25;
const MIN_LABEL_COVERAGE = 0.5;
const MAX_NAMED_TOPIC_COUNT = 2;
const MAX_SAMPLED_TOPIC_COUNT = 20;

export interface RelatedItem {
  item: CatalogEntry;
  /** Holds no paid text: section names and topics are public. */
  reason: string;
}

function formatTopics(topics: readonly string[]): string {
  return formatList(topics.slice(0, MAX_NAMED_TOPIC_COUNT)).toLowerCase();
}

/** Finds the listed items on the request's topic by their guides, then their names and topics, then their text. */
export async function findTopicItems(
  context: ReplyContext,
  request: CompanionRequest,
  { classification }: SituationMatch,
): Promise<RelatedItem[]> {
  const items =
    context.scope === 'author' ? context.items.filter(({ isListed }) => isListed) : [...context.catalog.listedEntries];
  const match = matchSituation(classification, listGuidedSections(context.outlines, items));
  const minScore = (match.sections[0]?.score ?? 0) * MIN_SECTION_SCORE_RATIO;
  const guidedItems = match.sections
    .filter(({ score }) => score >= minScore)
    .map(({ section: { item, name }, situationId }) => ({
      item,
      reason: `See “${name}”, on ${findSituation(situationId)?.name}.`,
    }));

  const concepts = extractConcepts(request.topic);
  const labelledItems = items
    .filter(({ name, topics }) => calculateLabelCoverage(concepts, [name, ...topics]) >= MIN_LABEL_COVERAGE)
    .map((item) => ({ item, reason: `On ${formatTopics(item.topics) || 'this subject'}.` }));
  if (isCovered(match)) return [...guidedItems, ...labelledItems];

  const matches = await searchByQuestion({ ...context, items }, request, match);
  const matchedItems = matches.map(({ title, index, sentenceMatches: [best] }) => {
    const chapterName = formatChapterName(index.chapters, index.getSentence(best?.sentenceIndex ?? 0).chapter);
    return { item: title, reason: `Takes this up in “${chapterName}”.` };
  });
  return [...labelledItems, ...matchedItems];
}

/** Returns the listed items that take up the situations that usually follow the matched one. */
export function findNextItems({ catalog, outlines }: ReplyContext, { situation }: SituationMatch): RelatedItem[] {
  const sections = listGuidedSections(outlines, catalog.listedEntries);
  return (situation?.nextIds ?? []).flatMap((situationId) =>
    sections
      .filter(({ situations }) => situations.includes(situationId))
      .map(({ item }) => ({ item, reason: `For what often comes next: ${findSituation(situationId)?.name}.` })),
  );
}

/** Returns the best unfinished item for each of the member's goals. */
export function findGoalItems({ catalog, outlines, learner }: ReplyContext): RelatedItem[] {
  const items = catalog.listedEntries.filter(({ id }) => !learner.finishedItemIds.includes(id));
  const sections = listGuidedSections(outlines, items);
  return learner.goals.flatMap((goal) =>
    findItemsForGoal(sections, goal)
      .slice(0, 1)
      .map((item) => ({ item, reason: `For your ${goal} goal.` })),
  );
}

/** Returns the other listed items that share topics with `seedItems`, those that share the most first. */
export function findItemsWithSharedTopics({ catalog }: ReplyContext, seedItems: readonly RelatedItem[]): RelatedItem[] {
  const seedTopics = new Set(seedItems.flatMap(({ item }) => item.topics));
  const seedIds = new Set(seedItems.map(({ item }) => item.id));
  return catalog.listedEntries
    .filter(({ id }) => !seedIds.has(id))
    .map((item) => ({ item, topics: item.topics.filter((name) => seedTopics.has(name)) }))
    .filter(({ topics }) => topics.length > 0)
    .sort((left, right) => right.topics.length - left.topics.length)
    .map(({ item, topics }) => ({ item, reason: `Also on ${formatTopics(topics)}.` }));
}

/** Returns one unfinished item for each of the catalog's largest topics. */
export function sampleTopics({ catalog, learner }: ReplyContext): RelatedItem[] {
  const items = catalog.listedEntries.filter(({ id }) => !learner.finishedItemIds.includes(id));
  return catalog
    .listTopics()
    .slice(0, MAX_SAMPLED_TOPIC_COUNT)
    .flatMap(({ name }) =>
      items
        .filter(({ topics }) => topics.includes(name))
        .sort((left, right) => left.topics.indexOf(name) - right.topics.indexOf(name))
        .slice(0, 1)
        .map((item) => ({ item, reason: `A place to start on ${name.toLowerCase()}.` })),
    );
}
