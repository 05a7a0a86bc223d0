import { isDeepStrictEqual } from 'node:util';

import { formatCount } from '@/domain/common/format';
import { truncateText } from '@/domain/common/text';
import { getTopicListEndpoint, publishTopicListEndpoint } from '@/domain/topic/topic-list';

import { applyTopicList, readTopicList, TOPIC_LIST_PATH } from './item-topics';
import type { AdminContext } from '../admin/admin-context';
import { determineOutcome } from '../admin/save-item';
import { UPDATE_BATCH_SIZE } from '../catalog/catalog-repository';
import { createRoute, type Route } from '../http/route';

const MAX_NOTICE_LENGTH = 300;

/**
 * Rewrites each item whose topics `topicList` changes, so that no member's request reads the list. After an
 * interruption, the same request rewrites the remaining items. Resolves to notices for the editor.
 */
async function applyToItems({ catalog }: AdminContext, topicList: readonly string[]): Promise<string[]> {
  const items = (await catalog.listItemTopics()).filter(
    (item) => !isDeepStrictEqual(applyTopicList(topicList, item).topics, item.topics),
  );
  for (let offset = 0; offset < items.length; offset += UPDATE_BATCH_SIZE) {
    const batch = items.slice(offset, offset + UPDATE_BATCH_SIZE);
    await catalog.updateItems(batch, (item) => ({ ...item, ...applyTopicList(topicList, item) }));
  }

  const shownTopics = [...new Set(items.flatMap(({ topics }) => topics))].sort();
  const { hiddenTopics } = applyTopicList(topicList, { topics: shownTopics, hiddenTopics: [] });
  return [
    ...(items.length > 0 ? [`changed the topics of ${formatCount(items.length, 'item')}`] : []),
    ...(hiddenTopics.length > 0
      ? [truncateText(`no longer shown: ${hiddenTopics.join(', ')}`, MAX_NOTICE_LENGTH)]
      : []),
  ];
}

export function createTopicRoutes(context: AdminContext): Route[] {
  const { firestore } = context;
  return [
    createRoute(getTopicListEndpoint, async () => ({ topics: await readTopicList(firestore) })),

    createRoute(publishTopicListEndpoint, async ({ body }) => {
      const outcome = determineOutcome(await readTopicList(firestore), body.topics);
      await firestore.doc(TOPIC_LIST_PATH).set(body);
      return { outcome, notices: await applyToItems(context, body.topics) };
    }),
  ];
}
