import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';

import { ApiError } from '@/domain/api/api-error';
import type { TitleOrCourse } from '@/domain/catalog/catalog';
import { findListedTopic, topicListSchema, type TopicRename } from '@/domain/topic/topic-list';

export const TOPIC_LIST_PATH = 'catalog/topics';

export type ItemTopics = Pick<TitleOrCourse, 'topics' | 'hiddenTopics'>;

/** Returns null until an editor publishes a list. */
export function parseTopicList(snapshot: DocumentSnapshot): string[] | null {
  return snapshot.exists ? topicListSchema.parse(snapshot.data()).topics : null;
}

export async function readTopicList(firestore: Firestore): Promise<string[] | null> {
  return parseTopicList(await firestore.doc(TOPIC_LIST_PATH).get());
}

export function applyTopicList(
  topicList: readonly string[],
  { topics, hiddenTopics }: ItemTopics,
  renames: readonly TopicRename[] = [],
): ItemTopics {
  const findNewName = (name: string): string | undefined =>
    renames.find(({ oldName }) => findListedTopic([oldName], name))?.newName;
  const names = [...topics, ...hiddenTopics].map(
    (name) => findListedTopic(topicList, name) ?? findNewName(name) ?? name,
  );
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
