import { getCatalogItemId, type Progress } from './records';

const CONTINUE_LEARNING_COUNT = 5;

/** Returns the newest progress record of each of the five most recently used titles and courses. */
export function selectContinueLearning(progressRecords: Iterable<Progress>): Progress[] {
  const newestByItemId = new Map<string, Progress>();
  for (const progress of [...progressRecords].sort((left, right) => right.updatedAt - left.updatedAt)) {
    const itemId = getCatalogItemId(progress);
    if (!newestByItemId.has(itemId)) newestByItemId.set(itemId, progress);
  }
  return [...newestByItemId.values()].slice(0, CONTINUE_LEARNING_COUNT);
}
