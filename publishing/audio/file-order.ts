import path from 'node:path';

import type { AudioFile } from './audio-file';

function hasNumberedName(file: AudioFile): boolean {
  return /\d/.test(path.parse(file.path).name);
}

function haveDistinctTrackTags(files: readonly AudioFile[]): boolean {
  const trackKeys = files.flatMap(({ tags }) => (tags.trackNumber ? `${tags.discNumber}/${tags.trackNumber}` : []));
  return new Set(trackKeys).size === files.length;
}

function compareTrackTags({ tags: left }: AudioFile, { tags: right }: AudioFile): number {
  return left.discNumber - right.discNumber || (left.trackNumber ?? 0) - (right.trackNumber ?? 0);
}

/** Keeps `files` in name order when every name has a number, and otherwise orders them by their track tags, if any. */
export function sortAudioFiles(files: readonly AudioFile[]): readonly AudioFile[] {
  return files.every(hasNumberedName) || !haveDistinctTrackTags(files) ? files : files.toSorted(compareTrackTags);
}

/** Returns the files whose position is stated by neither their name nor a track tag. */
export function selectUnnumberedFiles(files: readonly AudioFile[]): AudioFile[] {
  return files.length === 1 || haveDistinctTrackTags(files) ? [] : files.filter((file) => !hasNumberedName(file));
}
