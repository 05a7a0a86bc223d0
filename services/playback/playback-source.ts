import {
  type AudioChapter,
  calculateTotalDurationSec,
  type Course,
  formatAuthorNames,
  type Lesson,
  type Title,
  type TitleOrCourse,
} from '@/domain/catalog/catalog';
import { formatTimecode } from '@/domain/common/format';
import { clampNumber } from '@/domain/common/math';
import type { Progress } from '@/domain/sync/records';

import { convertToBookPosition, convertToChapterPosition } from './audio-position';
import { isOfOtherVersion } from '../anchors/record-anchors';

/** One audio file: a chapter of an audiobook, or a lesson's narration. */
export type Track = Pick<AudioChapter, 'name' | 'audioKey' | 'durationSec'>;

/** An audiobook or a lesson. Its positions are seconds from the start of the first track. */
export interface PlaybackSource extends Pick<Progress, 'itemId' | 'courseId'> {
  itemType: 'audio' | 'lesson';
  /** The title, or the lesson's course. */
  item: TitleOrCourse;
  tracks: readonly Track[];
  durationSec: number;
  /** The file key of the sync map or the transcript. */
  timedTextKey: string | null;
}

export interface LocatedTrack extends Track {
  index: number;
  startSec: number;
}

export function createAudiobookSource(title: Title): PlaybackSource {
  const { audioChapters: tracks, syncMapKey: timedTextKey } = title;
  const durationSec = calculateTotalDurationSec(tracks);
  return { itemType: 'audio', itemId: title.id, courseId: null, item: title, tracks, durationSec, timedTextKey };
}

export function createLessonSource(course: Course, lesson: Lesson): PlaybackSource {
  const { id, name, narrationKey, transcriptKey: timedTextKey, durationSec } = lesson;
  const tracks = [{ name, audioKey: narrationKey, durationSec }];
  return { itemType: 'lesson', itemId: id, courseId: course.id, item: course, tracks, durationSec, timedTextKey };
}

export function isSameSource(left: PlaybackSource, right: Pick<Progress, 'itemType' | 'itemId'>): boolean {
  return left.itemType === right.itemType && left.itemId === right.itemId;
}

export function getTrack({ tracks, itemId }: PlaybackSource, index: number): LocatedTrack {
  const track = tracks[index];
  if (!track) throw new RangeError(`itemId "${itemId}" has no track at index ${index}`);
  return { ...track, index, startSec: convertToBookPosition(tracks, { chapterIndex: index, offsetSec: 0 }) };
}

export function getTrackAtPosition(source: PlaybackSource, positionSec: number): LocatedTrack {
  return getTrack(source, convertToChapterPosition(source.tracks, positionSec).chapterIndex);
}

export function getTrackRemainingSec(source: PlaybackSource, positionSec: number): number {
  const { startSec, durationSec } = getTrackAtPosition(source, positionSec);
  return startSec + durationSec - positionSec;
}

/** Returns the fields that locate a progress record or a bookmark. */
export function convertToLocation(
  { item, itemId, itemType, courseId, durationSec }: PlaybackSource,
  positionSec: number,
): Pick<Progress, 'itemId' | 'itemType' | 'courseId' | 'position' | 'percent' | 'contentVersion'> {
  const percent = clampNumber((positionSec / durationSec) * 100, 0, 100);
  const contentVersion = itemType === 'audio' ? item.contentVersion : undefined;
  return { itemId, itemType, courseId, position: String(positionSec), percent, contentVersion };
}

/** The inverse of `convertToLocation`. A location that has not been moved to this version counts by percent. */
export function parsePosition(
  source: PlaybackSource,
  location: Pick<Progress, 'position' | 'percent' | 'contentVersion'>,
): number {
  if (isOfOtherVersion(location, source.item)) return (location.percent / 100) * source.durationSec;
  return clampNumber(Number(location.position) || 0, 0, source.durationSec);
}

/** As `parsePosition`, but a record at 100 percent is at the end, whatever its `position`. */
export function getStoredPosition(source: PlaybackSource, progress: Progress | undefined): number {
  if (!progress) return 0;
  return progress.percent >= 100 ? source.durationSec : parsePosition(source, progress);
}

/** A source that was played to its end starts again. */
export function getResumePosition(source: PlaybackSource, progress: Progress | undefined): number {
  const positionSec = getStoredPosition(source, progress);
  return positionSec < source.durationSec ? positionSec : 0;
}

/** The line under a track's name. */
export function formatSourceCredit({ item }: PlaybackSource): string {
  return [item.name, formatAuthorNames(item)].filter(Boolean).join(' · ');
}

/** Formats a position as the scrubber does, as a time within its chapter: "4:10". */
export function formatTrackTime(source: PlaybackSource, positionSec: number): string {
  return formatTimecode(positionSec - getTrackAtPosition(source, positionSec).startSec);
}

/** "4:10 in The First Week". */
export function formatPlaybackPosition(source: PlaybackSource, positionSec: number): string {
  const time = formatTrackTime(source, positionSec);
  return source.tracks.length > 1 ? `${time} in ${getTrackAtPosition(source, positionSec).name}` : time;
}
