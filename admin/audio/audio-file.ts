import { parseFile } from 'music-metadata';

import { runWithFileContext } from '../sources/read-file';

export interface AudioFile {
  path: string;
  durationSec: number;
  /** True for AAC in an MP4 container, which phones seek in exactly and which needs no encoding. */
  isSeekable: boolean;
  hasChapters: boolean;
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
    const { format, common } = await parseFile(filePath, { duration: true, skipCovers: true, includeChapters: true });
    if (!format.duration) throw new Error('file is damaged or is not audio');
    return {
      path: filePath,
      durationSec: roundToMilliseconds(format.duration),
      isSeekable: format.codec === 'MPEG-4/AAC',
      hasChapters: (format.chapters?.length ?? 0) > 1,
      tags: { title: common.title, album: common.album, artist: common.albumArtist ?? common.artist },
    };
  });
}
