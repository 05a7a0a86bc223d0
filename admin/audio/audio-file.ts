import { parseFile } from 'music-metadata';

import type { ChapterMark } from './nero-chapters';
import { runWithFileContext } from '../sources/read-file';

const PARSER_OPTIONS = { duration: true, skipCovers: true, includeChapters: true };
const DAMAGED_FILE_MESSAGE = 'file is damaged or is not audio';

export interface AudioFile {
  path: string;
  durationSec: number;
  /** True for AAC in an MP4 container, which phones seek in exactly and which needs no encoding. */
  isSeekable: boolean;
  chapterMarks: ChapterMark[];
  tags: { title?: string; album?: string; artist?: string };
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
    return {
      path: filePath,
      durationSec: roundToMilliseconds(format.duration),
      isSeekable: format.codec === 'MPEG-4/AAC',
      chapterMarks: (format.chapters ?? []).map(({ title, start, timeScale = 1 }) => ({
        title,
        startSec: start / timeScale,
      })),
      tags: { title: common.title, album: common.album, artist: common.albumArtist ?? common.artist },
    };
  });
}
