import { parseFile, selectCover } from 'music-metadata';

import { readMovieDurationSec } from './mp4-boxes';
import type { ChapterMark } from './nero-chapters';
import { runWithFileContext } from '../sources/read-file';
import { assertDecodableImage } from '../sources/read-image';

const PARSER_OPTIONS = { duration: true, skipCovers: true, includeChapters: true };
const DAMAGED_FILE_MESSAGE = 'file is damaged or is not audio';

export interface AudioFile {
  path: string;
  durationSec: number;
  /** True for AAC in an MP4 container, which phones seek in exactly and which needs no encoding. */
  isSeekable: boolean;
  chapterMarks: ChapterMark[];
  tags: {
    title?: string;
    album?: string;
    artist?: string;
    discNumber: number;
    discTotal?: number;
    trackNumber?: number;
    trackTotal?: number;
  };
}

/** The part of a file that becomes one published file. */
export interface AudioSegment {
  file: AudioFile;
  startSec: number;
  durationSec: number;
}

export function roundToMilliseconds(timeSec: number): number {
  return Math.round(timeSec * 1000) / 1000;
}

export function createSegment(file: AudioFile, startSec = 0, endSec = file.durationSec): AudioSegment {
  return { file, startSec, durationSec: roundToMilliseconds(endSec - startSec) };
}

/** Reads a file's headers, without ffmpeg. */
export function readAudioFile(filePath: string): Promise<AudioFile> {
  return runWithFileContext(filePath, async () => {
    const { format, common } = await parseFile(filePath, PARSER_OPTIONS).catch((cause: unknown) => {
      throw new Error(DAMAGED_FILE_MESSAGE, { cause });
    });
    if (!format.duration) throw new Error(DAMAGED_FILE_MESSAGE);
    const movieDurationSec = await readMovieDurationSec(filePath);
    return {
      path: filePath,
      durationSec: roundToMilliseconds(Math.min(format.duration, movieDurationSec ?? Infinity)),
      isSeekable: format.codec === 'MPEG-4/AAC',
      chapterMarks: (format.chapters ?? []).map(({ title, start, timeScale = 1 }) => ({
        title,
        startSec: start / timeScale,
      })),
      tags: {
        title: common.title,
        album: common.album,
        artist: common.albumArtist ?? common.artist,
        discNumber: common.discNumber ?? 1,
        discTotal: common.discTotal,
        trackNumber: common.trackNumber,
        trackTotal: common.trackTotal,
      },
    };
  });
}

/** Returns the cover art in a file's tags, or null when it has none. */
export function readEmbeddedCover(filePath: string): Promise<Blob | null> {
  return runWithFileContext(filePath, async () => {
    const picture = selectCover((await parseFile(filePath)).common.picture);
    if (!picture) return null;
    await assertDecodableImage(picture.data);
    return new Blob([new Uint8Array(picture.data)]);
  });
}
