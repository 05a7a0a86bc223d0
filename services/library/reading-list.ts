import type { CatalogItem, Course } from '@/domain/catalog/catalog';
import { formatDuration, formatPercent } from '@/domain/common/format';
import { getCatalogItemId, hasPosition, type Progress } from '@/domain/sync/records';

import { DEFAULT_RATE } from '../playback/playback-settings';
import { getTitleCompletedAt, type ProgressById } from '../progress/completion';
import { findNewestTitleProgress, type ProgressSummary, summarizeProgress } from '../progress/progress-summary';

export type ReadingEntry = Pick<ProgressSummary, 'percent' | 'completedAt' | 'statusText'> &
  ({ itemType: 'lesson'; item: Course } | { itemType: 'ebook' | 'audio'; item: CatalogItem });

export interface ReadingList {
  /** The most recently used first. */
  inProgress: ReadingEntry[];
  /** The most recently finished first. */
  finished: ReadingEntry[];
}

interface ReadingFacts {
  /** A title needs only its list entry, which the device keeps for offline use. */
  itemById: ReadonlyMap<string, CatalogItem>;
  courses: readonly Course[];
  playbackRateById: ReadonlyMap<string, number>;
}

function listStartedRecords(progressById: ProgressById): Progress[] {
  const getActivityTime = ({ updatedAt, completedAt }: Progress): number => Math.max(updatedAt, completedAt ?? 0);
  return [...progressById.values()]
    .filter((progress) => hasPosition(progress) || progress.completed)
    .sort((left, right) => getActivityTime(right) - getActivityTime(left));
}

/** Lists every title and course with a position or a completion, the most recently used first. */
export function listStartedItemIds(progressById: ProgressById): string[] {
  return [...new Set(listStartedRecords(progressById).map(getCatalogItemId))];
}

export function listStartedCourseIds(progressById: ProgressById): string[] {
  return [...new Set(listStartedRecords(progressById).flatMap(({ courseId }) => courseId ?? []))];
}

/** Gives the percent instead when `title` has no length for the format of `progress`. */
function formatTimeLeft(title: CatalogItem, { itemType, percent }: Progress, playbackRate: number): string {
  const totalSec = itemType === 'audio' ? title.durationSec / playbackRate : title.readingSec;
  return totalSec > 0 ? `${formatDuration(totalSec * (1 - percent / 100))} left` : formatPercent(percent);
}

function buildEntry(itemId: string, progressById: ProgressById, facts: ReadingFacts): ReadingEntry | null {
  const course = facts.courses.find(({ id }) => id === itemId);
  if (course) {
    const summary = summarizeProgress(course, progressById);
    return summary && { ...summary, itemType: 'lesson', item: course };
  }

  const title = facts.itemById.get(itemId);
  const progress = findNewestTitleProgress(itemId, progressById);
  if (!title || !progress) return null;
  return {
    item: title,
    itemType: progress.itemType === 'audio' ? 'audio' : 'ebook',
    percent: progress.percent,
    completedAt: getTitleCompletedAt(itemId, progressById),
    statusText: formatTimeLeft(title, progress, facts.playbackRateById.get(itemId) ?? DEFAULT_RATE),
  };
}

/** Leaves out an item that `facts` lacks. A finished item stays finished wherever its position moves. */
export function buildReadingList(progressById: ProgressById, facts: ReadingFacts): ReadingList {
  const entries = listStartedItemIds(progressById).flatMap((itemId) => buildEntry(itemId, progressById, facts) ?? []);
  return {
    inProgress: entries.filter(({ completedAt }) => completedAt === null),
    finished: entries
      .filter(({ completedAt }) => completedAt !== null)
      .sort((left, right) => (right.completedAt ?? 0) - (left.completedAt ?? 0)),
  };
}
