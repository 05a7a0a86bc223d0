import { getCatalogItemId, hasPosition, type Progress } from '@/domain/sync/records';

const CONTINUE_LEARNING_COUNT = 5;

/** Returns the IDs of the five most recently used titles and courses, newest first. */
export function selectContinueLearningIds(progressRecords: Iterable<Progress>): string[] {
  const newestFirst = [...progressRecords].filter(hasPosition).sort((left, right) => right.updatedAt - left.updatedAt);
  return [...new Set(newestFirst.map(getCatalogItemId))].slice(0, CONTINUE_LEARNING_COUNT);
}
