import { formatAuthorNames } from '@/domain/catalog/catalog';
import { formatCount } from '@/domain/common/format';
import type { Reply } from '@/domain/companion/companion';

import type { CompanionRequest } from './parse-request';
import { addItemsWithSharedTopics, findItemsOnTopic, type RelatedItem, sampleTopics } from './related-items';
import type { ReplyContext } from './reply-context';
import { createReply, formatList, NOT_FOUND_REPLY } from './standard-replies';
import { hasTopic } from '../retrieval/concepts';

const MAX_RECOMMENDATION_COUNT = 3;
const MAX_PATH_LENGTH = 5;
const MAX_NAMED_TOPIC_COUNT = 2;

async function findRelatedItems(context: ReplyContext, { topic }: CompanionRequest): Promise<RelatedItem[]> {
  if (hasTopic(topic)) return findItemsOnTopic(context, topic);
  if (context.scope === 'general') return sampleTopics(context, MAX_PATH_LENGTH);
  return context.items.filter(({ isListed }) => isListed).map((item) => ({ item, topics: item.topics }));
}

function formatReason({ item, topics, chapterName }: RelatedItem): string {
  const subject = formatList(topics.slice(0, MAX_NAMED_TOPIC_COUNT)).toLowerCase() || 'this';
  if (item.kind === 'course') return `${formatCount(item.lessonCount, 'guided lesson')} on ${subject}.`;
  if (chapterName && topics.length === 0) return `Takes this up in “${chapterName}”.`;
  return `${formatAuthorNames(item)} on ${subject}${chapterName ? `, above all in “${chapterName}”` : ''}.`;
}

function createItemReply(kind: Reply['kind'], text: string, relatedItems: readonly RelatedItem[]): Reply {
  if (relatedItems.length === 0) return NOT_FOUND_REPLY;
  const recommendations = relatedItems.map((related) => ({ itemId: related.item.id, reason: formatReason(related) }));
  return createReply(kind, text, { recommendations });
}

export async function composeRecommendations(context: ReplyContext, request: CompanionRequest): Promise<Reply> {
  const relatedItems = await findRelatedItems(context, request);
  const asksForNextBook = context.scope === 'book' && !hasTopic(request.topic);
  const items = asksForNextBook ? addItemsWithSharedTopics(context, relatedItems).slice(1) : relatedItems;
  return createItemReply('recommendations', 'Here is where I would start.', items.slice(0, MAX_RECOMMENDATION_COUNT));
}

/** A path starts with the closest title, widens to related ones, and ends with courses that practise the ideas. */
export async function composeLearningPath(context: ReplyContext, request: CompanionRequest): Promise<Reply> {
  const steps = addItemsWithSharedTopics(context, await findRelatedItems(context, request))
    .slice(0, MAX_PATH_LENGTH)
    .sort((left, right) => Number(left.item.kind === 'course') - Number(right.item.kind === 'course'));
  return createItemReply('learning-path', 'Here is a path through the library, in order.', steps);
}
