import type { Course, EbookStructure, Title, TitleOrCourse } from '@/domain/catalog/catalog';
import { formatDuration } from '@/domain/common/format';
import { convertPercentToOffset, estimateReadingSec, findEbookChapter } from '@/domain/reader/ebook-position';
import { buildProgressId, type ItemType, type Progress } from '@/domain/sync/records';

import { calculateCourseProgress } from '../course/course-progress';
import { convertToChapterPosition } from '../playback/audio-position';
import { DEFAULT_RATE } from '../playback/playback-settings';

/** How far a member is in a title or a course, as a card shows it. */
export interface ProgressSummary {
  /** The format that the member used last. */
  itemType: ItemType;
  /** A whole number. */
  percent: number;
  isFinished: boolean;
  /** The current chapter or lesson; empty when finished. */
  sectionName: string;
  /** "11 min left", "Lesson 3 of 6" or "Finished". */
  statusText: string;
}

const FINISHED_SUMMARY = { percent: 100, isFinished: true, sectionName: '', statusText: 'Finished' };

function summarizeReading(ebook: EbookStructure, { percent }: Progress): ProgressSummary {
  const offset = convertPercentToOffset(ebook, percent);
  return {
    itemType: 'ebook',
    percent: Math.floor(percent),
    isFinished: false,
    sectionName: findEbookChapter(ebook, offset)?.name ?? '',
    statusText: `${formatDuration(estimateReadingSec(ebook, ebook.mainTextEndOffset - offset))} left`,
  };
}

function summarizeListening(title: Title, { percent, position }: Progress, playbackRate: number): ProgressSummary {
  const { chapterIndex } = convertToChapterPosition(title.audioChapters, Number(position));
  return {
    itemType: 'audio',
    percent: Math.floor(percent),
    isFinished: false,
    sectionName: title.audioChapters[chapterIndex]?.name ?? '',
    statusText: `${formatDuration((title.durationSec - Number(position)) / playbackRate)} left`,
  };
}

function summarizeCourse(course: Course, progressById: ReadonlyMap<string, Progress>): ProgressSummary | null {
  const { percent, isStarted, nextLesson } = calculateCourseProgress(course, progressById);
  if (!isStarted) return null;
  if (!nextLesson) return { ...FINISHED_SUMMARY, itemType: 'lesson' };
  const statusText = `Lesson ${course.lessons.indexOf(nextLesson) + 1} of ${course.lessons.length}`;
  return {
    itemType: 'lesson',
    percent: Math.floor(percent),
    isFinished: false,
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

/** Returns null for an item without progress. A finished title that is being reread shows the new position. */
export function summarizeProgress(
  item: TitleOrCourse,
  progressById: ReadonlyMap<string, Progress>,
  playbackRate = DEFAULT_RATE,
): ProgressSummary | null {
  if (item.kind === 'course') return summarizeCourse(item, progressById);

  const progress = findNewestTitleProgress(item.id, progressById);
  if (!progress) return null;
  if (progress.completed && progress.percent === 100) return { ...FINISHED_SUMMARY, itemType: progress.itemType };
  if (progress.itemType === 'audio') return summarizeListening(item, progress, playbackRate);
  return item.ebook && summarizeReading(item.ebook, progress);
}
