import type { Reply } from '@/domain/companion/companion';

import type { CompanionRequest } from './parse-request';
import { listNearbySituations } from './prompts';
import {
  findGoalItems,
  findItemsWithSharedTopics,
  findNextItems,
  findTopicItems,
  type RelatedItem,
  sampleTopics,
} from './related-items';
import type { ReplyContext } from './reply-context';
import { createReply, NOT_FOUND_REPLY } from './standard-replies';
import type { SituationMatch } from '../retrieval/match-situation';

const MAX_RECOMMENDATION_COUNT = 3;
const MAX_PATH_LENGTH = 5;
/** Reserves the remaining steps of a path for the member's goals. */
const MAX_TOPIC_STEP_COUNT = 3;

const ALL_FINISHED_REPLY = createReply('notice', 'You’ve finished everything that I would suggest for this.');

/** Keeps the first occurrence of each item that the member has not finished. */
function removeFinishedItems({ learner }: ReplyContext, relatedItems: readonly RelatedItem[]): RelatedItem[] {
  const excludedIds = new Set(learner.finishedItemIds);
  return relatedItems.filter(({ item }) => !excludedIds.has(item.id) && excludedIds.add(item.id));
}

/** Returns the items on the request's topic or, without one, those of a Book or Author scope. */
async function findSeedItems(
  context: ReplyContext,
  request: CompanionRequest,
  match: SituationMatch,
): Promise<RelatedItem[]> {
  if (request.topicMessages.length > 0) return findTopicItems(context, request, match);
  if (context.scope === 'general') return [];
  const items = context.items.filter(({ isListed }) => isListed);
  return items.map((item) => ({
    item,
    reason: context.scope === 'book' ? 'The one you asked about.' : `By ${context.scopeName}.`,
  }));
}

function createItemReply(kind: Reply['kind'], text: string, relatedItems: readonly RelatedItem[]): Reply {
  if (relatedItems.length === 0) return ALL_FINISHED_REPLY;
  return createReply(kind, text, {
    recommendations: relatedItems.map(({ item, reason }) => ({ itemId: item.id, reason })),
  });
}

function createNotFoundReply(match: SituationMatch): Reply {
  return { ...NOT_FOUND_REPLY, alternatives: listNearbySituations(match) };
}

export async function composeRecommendations(
  context: ReplyContext,
  request: CompanionRequest,
  match: SituationMatch,
): Promise<Reply> {
  const seedItems = await findSeedItems(context, request, match);
  const hasTopic = request.topicMessages.length > 0;
  if (hasTopic && seedItems.length === 0) return createNotFoundReply(match);

  const items = hasTopic
    ? seedItems
    : [
        ...(context.scope === 'author' ? seedItems : []),
        ...findItemsWithSharedTopics(context, seedItems),
        ...findGoalItems(context),
        ...sampleTopics(context),
      ];
  const recommendedItems = removeFinishedItems(context, items).slice(0, MAX_RECOMMENDATION_COUNT);
  return createItemReply('recommendations', 'Here is where I would start.', recommendedItems);
}

/** A path starts with the conversation's topic, goes on to the member's goals, and is filled up with related items. */
export async function composeLearningPath(
  context: ReplyContext,
  request: CompanionRequest,
  match: SituationMatch,
): Promise<Reply> {
  const seedItems = await findSeedItems(context, request, match);
  if (request.topicMessages.length > 0 && seedItems.length === 0) return createNotFoundReply(match);

  const goalItems = findGoalItems(context);
  const steps = removeFinishedItems(context, [
    ...removeFinishedItems(context, seedItems).slice(0, MAX_TOPIC_STEP_COUNT),
    ...goalItems,
    ...seedItems,
    ...findNextItems(context, match),
    ...findItemsWithSharedTopics(context, [...seedItems, ...goalItems]),
    ...(seedItems.length === 0 ? sampleTopics(context) : []),
  ]);
  return createItemReply(
    'learning-path',
    'Here is a path through the library, in order.',
    steps.slice(0, MAX_PATH_LENGTH),
  );
}
