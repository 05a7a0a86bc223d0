import type { Firestore } from 'firebase-admin/firestore';

import { ApiError } from '@/domain/api/api-error';
import type { TitleOrCourse } from '@/domain/catalog/catalog';
import { findListedTopic, topicListSchema } from '@/domain/topic/topic-list';

export const TOPIC_LIST_PATH = 'catalog/topics';

export type ItemTopics = Pick<TitleOrCourse, 'topics' | 'hiddenTopics'>;

/** Returns null until an editor publishes a list. */
export async function readTopicList(firestore: Firestore): Promise<string[] | null> {
  const snapshot = await firestore.doc(TOPIC_LIST_PATH).get();
  return snapshot.exists ? topicListSchema.parse(snapshot.data()).topics : null;
}

export function applyTopicList(topicList: readonly string[], { topics, hiddenTopics }: ItemTopics): ItemTopics {
  const names = [...topics, ...hiddenTopics];
  return {
    topics: [...new Set(names.flatMap((name) => findListedTopic(topicList, name) ?? []))],
    hiddenTopics: names.filter((name) => !findListedTopic(topicList, name)),
  };
}

/**
 * Returns an item's topics: `statedTopics`, each of which must be listed once a list exists, or else those of the
 * EPUB's `subjects` that are listed.
 */
export async function resolveTopics(
  firestore: Firestore,
  statedTopics: readonly string[] | undefined,
  subjects: string[] = [],
): Promise<ItemTopics> {
  const topicList = await readTopicList(firestore);
  if (!statedTopics) return applyTopicList(topicList ?? [], { topics: [], hiddenTopics: subjects });

  const itemTopics = applyTopicList(topicList ?? statedTopics, { topics: [...statedTopics], hiddenTopics: [] });
  if (itemTopics.hiddenTopics.length === 0) return itemTopics;
  const names = itemTopics.hiddenTopics.map((name) => `"${name}"`).join(', ');
  const message = `topics: ${names} must be added to topics.yaml first. The published list has: ${topicList?.join(', ')}`;
  throw new ApiError(422, 'unknown_topic', message);
}
