import type { Course, EbookStructure, Title, TitleOrCourse } from '@/domain/catalog/catalog';
import { formatDuration } from '@/domain/common/format';
import { convertPercentToOffset, estimateReadingSec, findEbookChapter } from '@/domain/reader/ebook-position';
import { buildProgressId, hasPosition, type ItemType, type Progress } from '@/domain/sync/records';

import { getTitleCompletedAt } from './completion';
import { calculateCourseProgress } from '../course/course-progress';
import { convertToChapterPosition } from '../playback/audio-position';
import { DEFAULT_RATE } from '../playback/playback-settings';

/** How far a member is in a title or a course, as a card shows it. */
export interface ProgressSummary {
  /** The format that the member used last. */
  itemType: ItemType;
  /** A whole number. */
  percent: number;
  /** Null unless the item is finished. */
  completedAt: number | null;
  /** False for a finished item, unless its position was written after the completion. */
  isResumable: boolean;
  /** The current chapter or lesson; empty unless `isResumable`. */
  sectionName: string;
  /** "11 min left", "Lesson 3 of 6" or "Finished". */
  statusText: string;
}

type PositionSummary = Omit<ProgressSummary, 'completedAt' | 'isResumable'>;

const FINISHED_SUMMARY = { percent: 100, isResumable: false, sectionName: '', statusText: 'Finished' };

function summarizeReading(ebook: EbookStructure, { percent }: Progress): PositionSummary {
  const offset = convertPercentToOffset(ebook, percent);
  return {
    itemType: 'ebook',
    percent: Math.floor(percent),
    sectionName: findEbookChapter(ebook, offset)?.name ?? '',
    statusText: `${formatDuration(estimateReadingSec(ebook, ebook.mainTextEndOffset - offset))} left`,
  };
}

function summarizeListening(title: Title, { percent, position }: Progress, playbackRate: number): PositionSummary {
  const { chapterIndex } = convertToChapterPosition(title.audioChapters, Number(position));
  return {
    itemType: 'audio',
    percent: Math.floor(percent),
    sectionName: title.audioChapters[chapterIndex]?.name ?? '',
    statusText: `${formatDuration((title.durationSec - Number(position)) / playbackRate)} left`,
  };
}

function summarizeCourse(course: Course, progressById: ReadonlyMap<string, Progress>): ProgressSummary | null {
  const { percent, isStarted, completedAt, nextLesson } = calculateCourseProgress(course, progressById);
  if (completedAt !== null || !nextLesson) return { ...FINISHED_SUMMARY, itemType: 'lesson', completedAt };
  if (!isStarted) return null;
  const statusText = `Lesson ${course.lessons.indexOf(nextLesson) + 1} of ${course.lessons.length}`;
  return {
    itemType: 'lesson',
    percent: Math.floor(percent),
    completedAt,
    isResumable: true,
    sectionName: nextLesson.name,
    statusText,
  };
}

/** Returns the newer of a title's ebook and audio records. */
export function findNewestTitleProgress(
  titleId: string,
  progressById: ReadonlyMap<string, Progress>,
): Progress | undefined {
  const reading = progressById.get(buildProgressId('ebook', titleId));
  const listening = progressById.get(buildProgressId('audio', titleId));
  return (listening?.updatedAt ?? -1) > (reading?.updatedAt ?? -1) ? listening : reading;
}

function summarizePosition(title: Title, progress: Progress, playbackRate: number): PositionSummary | null {
  if (!hasPosition(progress)) return null;
  if (progress.itemType === 'audio') return summarizeListening(title, progress, playbackRate);
  return title.ebook && summarizeReading(title.ebook, progress);
}

/** Returns null for an item without progress. A finished title stays finished wherever its position moves. */
export function summarizeProgress(
  item: TitleOrCourse,
  progressById: ReadonlyMap<string, Progress>,
  playbackRate = DEFAULT_RATE,
): ProgressSummary | null {
  if (item.kind === 'course') return summarizeCourse(item, progressById);

  const progress = findNewestTitleProgress(item.id, progressById);
  if (!progress) return null;
  const completedAt = getTitleCompletedAt(item.id, progressById);
  const position = summarizePosition(item, progress, playbackRate);
  if (completedAt === null) return position && { ...position, completedAt, isResumable: true };

  const finishedSummary = { ...FINISHED_SUMMARY, itemType: progress.itemType, completedAt };
  const hasReturned = position !== null && progress.updatedAt >= completedAt && progress.percent < 100;
  return hasReturned ? { ...finishedSummary, isResumable: true, sectionName: position.sectionName } : finishedSummary;
}
