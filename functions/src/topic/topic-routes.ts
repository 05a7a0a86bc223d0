import { isDeepStrictEqual } from 'node:util';

import { formatCount } from '@/domain/common/format';
import { truncateText } from '@/domain/common/text';
import {
  getEditableTopicsEndpoint,
  getTopicListEndpoint,
  publishTopicListEndpoint,
  type TopicRename,
} from '@/domain/topic/topic-list';

import { applyTopicList, parseTopicList, readTopicList, TOPIC_LIST_PATH } from './item-topics';
import type { AdminContext } from '../admin/admin-context';
import { assertRevision, calculateRevision } from '../admin/revision';
import { determineOutcome } from '../admin/save-item';
import type { CatalogEntry } from '../catalog/catalog-index';
import { createRoute, type Route } from '../http/route';

const MAX_NOTICE_LENGTH = 300;

/**
 * Rewrites each item whose topics `topicList` changes, so that no member's request reads the list. After an
 * interruption, the same request rewrites the remaining items. Resolves to notices for the editor.
 */
async function applyToItems(
  { catalog }: AdminContext,
  topicList: readonly string[],
  renames: readonly TopicRename[],
): Promise<string[]> {
  const items = (await catalog.listItemTopics()).filter(
    (item) => !isDeepStrictEqual(applyTopicList(topicList, item, renames).topics, item.topics),
  );
  await catalog.updateItems(items, (item) => ({ ...item, ...applyTopicList(topicList, item, renames) }));

  const shownTopics = [...new Set(items.flatMap(({ topics }) => topics))].sort();
  const { hiddenTopics } = applyTopicList(topicList, { topics: shownTopics, hiddenTopics: [] }, renames);
  return [
    ...(items.length > 0 ? [`changed the topics of ${formatCount(items.length, 'item')}`] : []),
    ...(hiddenTopics.length > 0
      ? [truncateText(`no longer shown: ${hiddenTopics.join(', ')}`, MAX_NOTICE_LENGTH)]
      : []),
  ];
}

/** Without a `topicList`, it lists each topic of `entries` once, in alphabetical order. */
function countTopicItems(
  topicList: readonly string[] | null,
  entries: readonly CatalogEntry[],
): { name: string; itemCount: number }[] {
  const topicByKey = new Map(topicList?.map((name) => [name.toLowerCase(), { name, itemCount: 0 }]));
  for (const name of entries.flatMap(({ topics }) => topics).sort()) {
    const topic = topicByKey.get(name.toLowerCase());
    if (topic) topic.itemCount += 1;
    else if (!topicList) topicByKey.set(name.toLowerCase(), { name, itemCount: 1 });
  }
  return [...topicByKey.values()];
}

export function createTopicRoutes(context: AdminContext): Route[] {
  const { firestore, catalog } = context;
  return [
    createRoute(getTopicListEndpoint, async () => ({ topics: await readTopicList(firestore) })),

    createRoute(getEditableTopicsEndpoint, async () => {
      const [topicList, index] = await Promise.all([readTopicList(firestore), catalog.loadIndex()]);
      return { topics: countTopicItems(topicList, index.listAllEntries()), revision: calculateRevision(topicList) };
    }),

    createRoute(publishTopicListEndpoint, async ({ body: { topics, renames, expectedRevision } }) => {
      const outcome = await firestore.runTransaction(async (transaction) => {
        const snapshot = await transaction.get(firestore.doc(TOPIC_LIST_PATH));
        const storedTopics = parseTopicList(snapshot);
        // A request that is repeated after an interruption of `applyToItems` finds its own `topics` stored.
        if (!isDeepStrictEqual(storedTopics, topics)) assertRevision(storedTopics, expectedRevision);
        transaction.set(snapshot.ref, { topics });
        return determineOutcome(storedTopics, topics);
      });
      return { outcome, notices: await applyToItems(context, topics, renames), revision: calculateRevision(topics) };
    }),
  ];
}
