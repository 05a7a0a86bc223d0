import path from 'node:path';

import pMap from 'p-map';
import { z } from 'zod';

import { type AudioFile, type AudioSegment, createSegment, readAudioFile } from './audio-file';
import { runFfmpegTool } from './ffmpeg';
import { filterFiles, hasFileType } from '../sources/file-names';
import { runWithFileContext } from '../sources/read-file';

const READ_CONCURRENCY = 8;
const MIN_CHAPTER_DURATION_SEC = 0.1;

const probeOutputSchema = z.object({
  chapters: z.array(
    z.object({ start_time: z.coerce.number(), tags: z.object({ title: z.string().optional() }).optional() }),
  ),
});

export interface PlannedChapter extends AudioSegment {
  /** Possible names, most reliable first. */
  labels: string[];
}

async function readEmbeddedChapters(file: AudioFile): Promise<PlannedChapter[]> {
  const output = await runFfmpegTool('ffprobe', ['-show_chapters', '-of', 'json', `file:${file.path}`]);
  // Chapters are stored in ID order, which need not be playing order, and their end times can leave gaps.
  const marks = probeOutputSchema
    .parse(JSON.parse(output))
    .chapters.sort((left, right) => left.start_time - right.start_time);
  return marks
    .map((mark, index) => ({
      ...createSegment(file, index === 0 ? 0 : mark.start_time, marks[index + 1]?.start_time),
      labels: [mark.tags?.title ?? ''],
    }))
    .filter((chapter) => chapter.durationSec >= MIN_CHAPTER_DURATION_SEC);
}

async function planFileChapters(filePath: string): Promise<PlannedChapter[]> {
  const file = await readAudioFile(filePath);
  if (file.hasChapters || hasFileType(filePath, 'm4b')) {
    const chapters = await runWithFileContext(filePath, () => readEmbeddedChapters(file));
    if (chapters.length > 0) return chapters;
  }
  return [{ ...createSegment(file), labels: [file.tags.title ?? '', path.parse(filePath).name] }];
}

/** Divides audio files, given in playing order, into chapters: at their chapter marks, or else one per file. */
export async function planChapters(filePaths: readonly string[]): Promise<PlannedChapter[]> {
  const [m4bPath] = filterFiles(filePaths, 'm4b');
  if (m4bPath && filePaths.length > 1) {
    throw new Error(
      `${path.basename(m4bPath)}: an M4B is a whole audiobook, so it must be the directory's only audio file`,
    );
  }
  return (await pMap(filePaths, planFileChapters, { concurrency: READ_CONCURRENCY })).flat();
}
