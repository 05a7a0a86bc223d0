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
import { type Edition, getOpenSample, isBeyondSample } from '../sample/edition';

/** One audio file: a chapter of an audiobook, or a lesson's narration. */
export type Track = Pick<AudioChapter, 'name' | 'audioKey' | 'durationSec'>;

/** An audiobook or a lesson. Its positions are seconds from the start of the first track. */
export interface PlaybackSource extends Pick<Progress, 'itemId' | 'courseId'> {
  itemType: 'audio' | 'lesson';
  /** The title, or the lesson's course. */
  item: Edition;
  tracks: readonly Track[];
  /** The first second that plays. Only a sample that follows other tracks starts after 0. */
  startSec: number;
  /** The last second that plays. */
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
  const startSec = getOpenSample(title)?.audio?.startSec ?? 0;
  return {
    itemType: 'audio',
    itemId: title.id,
    courseId: null,
    item: title,
    tracks,
    startSec,
    durationSec,
    timedTextKey,
  };
}

export function createLessonSource(course: Course, lesson: Lesson): PlaybackSource {
  const { id, name, narrationKey, transcriptKey: timedTextKey, durationSec } = lesson;
  const tracks = [{ name, audioKey: narrationKey, durationSec }];
  return {
    itemType: 'lesson',
    itemId: id,
    courseId: course.id,
    item: course,
    tracks,
    startSec: 0,
    durationSec,
    timedTextKey,
  };
}

/** `itemId` names the title itself, or a lesson of the course. */
export function findSource(item: TitleOrCourse, itemId: string): PlaybackSource | undefined {
  if (item.kind === 'title') return item.audioChapters.length > 0 ? createAudiobookSource(item) : undefined;
  const lesson = item.lessons.find(({ id }) => id === itemId);
  return lesson && createLessonSource(item, lesson);
}

export function getSourceFormat({ itemType }: PlaybackSource): 'audio' | 'course' {
  return itemType === 'audio' ? 'audio' : 'course';
}

/** False for a sample lesson, which is the whole lesson. */
export function isAudiobookSample({ item, itemType }: PlaybackSource): boolean {
  return itemType === 'audio' && getOpenSample(item) !== null;
}

/** Returns the audiobook or the lesson that a sample is taken from, and any other source unchanged. */
export function getWholeSource(source: PlaybackSource): PlaybackSource {
  const { wholeItem } = source.item;
  return (wholeItem && findSource(wholeItem, source.itemId)) ?? source;
}

function isPlayable({ startSec, durationSec }: PlaybackSource, positionSec: number): boolean {
  return positionSec >= startSec && positionSec < durationSec;
}

export function isPositionLocked(source: PlaybackSource, positionSec: number): boolean {
  return isAudiobookSample(source) && !isPlayable(source, positionSec);
}

/** Returns the start of `source` for a position that does not play, such as its end. */
export function selectPlayablePosition(source: PlaybackSource, positionSec: number): number {
  return isPlayable(source, positionSec) ? positionSec : source.startSec;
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
  source: PlaybackSource,
  positionSec: number,
): Pick<Progress, 'itemId' | 'itemType' | 'courseId' | 'position' | 'percent' | 'contentVersion'> {
  const { item, itemId, itemType, courseId } = source;
  const percent = clampNumber((positionSec / getWholeSource(source).durationSec) * 100, 0, 100);
  const contentVersion = itemType === 'audio' ? item.contentVersion : undefined;
  return { itemId, itemType, courseId, position: String(positionSec), percent, contentVersion };
}

/** The inverse of `convertToLocation`. A location that has not been moved to this version counts by percent. */
export function parsePosition(
  source: PlaybackSource,
  location: Pick<Progress, 'position' | 'percent' | 'contentVersion'>,
): number {
  const { durationSec } = getWholeSource(source);
  if (isOfOtherVersion(location, source.item)) return (location.percent / 100) * durationSec;
  return clampNumber(Number(location.position) || 0, 0, durationSec);
}

/** As `parsePosition`, but a record at 100 percent is at the end, whatever its `position`. */
export function getStoredPosition(source: PlaybackSource, progress: Progress | undefined): number {
  if (!progress || isBeyondSample(source.item, progress)) return source.startSec;
  if (progress.percent >= 100) return source.durationSec;
  return clampNumber(parsePosition(source, progress), source.startSec, source.durationSec);
}

/** A source that was played to its end starts again. */
export function getResumePosition(source: PlaybackSource, progress: Progress | undefined): number {
  return selectPlayablePosition(source, getStoredPosition(source, progress));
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
