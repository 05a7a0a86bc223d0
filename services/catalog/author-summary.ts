import type { CatalogItem } from '@/domain/catalog/catalog';
import { formatCount } from '@/domain/common/format';

const TOPIC_COUNT = 3;

/** The line under an author's name, with the most frequent topics first: "4 titles · Delegation, Trust". */
export function summarizeAuthorItems(items: readonly CatalogItem[], totalItemCount: number): string {
  const itemCountByTopic = new Map<string, number>();
  for (const topic of items.flatMap(({ topics }) => topics)) {
    itemCountByTopic.set(topic, (itemCountByTopic.get(topic) ?? 0) + 1);
  }
  const topics = [...itemCountByTopic].sort(([, left], [, right]) => right - left).map(([topic]) => topic);
  return [formatCount(totalItemCount, 'title'), topics.slice(0, TOPIC_COUNT).join(', ')].filter(Boolean).join(' · ');
}
