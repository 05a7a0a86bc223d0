import { randomUUID } from 'node:crypto';
import { availableParallelism } from 'node:os';
import path from 'node:path';

import pMap from 'p-map';

import { findExceededAudioLimit } from '@/domain/admin/admin-inputs';

import { type AudioSegment, readAudioFile } from './audio-file';
import { runFfmpeg } from './ffmpeg';
import type { NarrationFile } from '../alignment/read-narration';
import type { Workspace } from '../pipeline/workspace';
import { runWithFileContext } from '../sources/read-file';

const MAX_DURATION_DIFFERENCE_SEC = 2;

const AAC_OPTIONS = ['-c:a', 'aac', '-b:a', '64k', '-ac', '1'];
const OUTPUT_OPTIONS = [
  ['-map', '0:a:0', '-map_chapters', '-1', '-map_metadata', '-1'],
  // Puts the index first, so that playback starts before the whole file has loaded.
  ['-movflags', '+faststart'],
  // The same input then gives the same bytes, and so the same content version.
  ['-bitexact'],
].flat();

function createOutputPath({ temporaryDirectory }: Workspace): string {
  return path.join(temporaryDirectory, `${randomUUID()}.m4a`);
}

/** Returns a seekable M4A of the segment: its own file when that already is one, and otherwise a new file. */
export async function encodeSegment(
  { file, startSec, durationSec }: AudioSegment,
  workspace: Workspace,
): Promise<NarrationFile> {
  const isWholeFile = durationSec === file.durationSec;
  if (isWholeFile && file.isSeekable) return { path: file.path, durationSec };

  const outputPath = createOutputPath(workspace);
  const rangeOptions = isWholeFile ? [] : ['-ss', String(startSec), '-t', String(durationSec)];
  return runWithFileContext(file.path, async () => {
    await runFfmpeg(
      [...rangeOptions, '-i', `file:${file.path}`, ...AAC_OPTIONS, ...OUTPUT_OPTIONS, outputPath],
      workspace.signal,
    );
    const output = await readAudioFile(outputPath);
    if (durationSec - output.durationSec > MAX_DURATION_DIFFERENCE_SEC) {
      throw new Error(`file is damaged: only ${output.durationSec} s of ${durationSec} s can be decoded`);
    }
    return { path: outputPath, durationSec: isWholeFile ? output.durationSec : durationSec };
  });
}

/** Copies part of an M4A that `encodeSegment` returned, without encoding it again. */
export async function copySegment(
  filePath: string,
  startSec: number,
  durationSec: number,
  workspace: Workspace,
): Promise<NarrationFile> {
  const outputPath = createOutputPath(workspace);
  const inputOptions = ['-ss', String(startSec), '-t', String(durationSec), '-i', `file:${filePath}`];
  await runFfmpeg([...inputOptions, '-c:a', 'copy', ...OUTPUT_OPTIONS, outputPath], workspace.signal);
  return { path: outputPath, durationSec };
}

/** Encodes the chapters of an audiobook in parallel, after checking its limits. */
export async function encodeChapters<Chapter extends AudioSegment>(
  chapters: readonly Chapter[],
  workspace: Workspace,
): Promise<(Chapter & NarrationFile)[]> {
  const limitMessage = findExceededAudioLimit(chapters);
  if (limitMessage) throw new Error(limitMessage);

  return pMap(
    chapters,
    async (chapter, index) => {
      const message = `preparing audio chapter ${index + 1} of ${chapters.length}`;
      workspace.reportProgress({ step: 'encoding', message, fraction: index / chapters.length });
      return { ...chapter, ...(await encodeSegment(chapter, workspace)) };
    },
    { concurrency: availableParallelism() },
  );
}
