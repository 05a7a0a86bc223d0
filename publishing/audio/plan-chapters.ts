import path from 'node:path';

import pMap from 'p-map';

import { type AudioFile, type AudioSegment, createSegment, readAudioFile } from './audio-file';
import type { ChapterLabels } from './chapter-names';
import { assertNoDuplicateFiles } from './duplicate-files';
import { sortAudioFiles } from './file-order';
import { type ChapterMark, readNeroChapters } from './nero-chapters';
import { filterFiles } from '../sources/file-names';
import { runWithFileContext } from '../sources/read-file';

const READ_CONCURRENCY = 8;
const MIN_CHAPTER_DURATION_SEC = 0.5;

export type PlannedChapter = AudioSegment & ChapterLabels;

function sortMarks(marks: readonly ChapterMark[]): ChapterMark[] {
  return [...marks].sort((left, right) => left.startSec - right.startSec);
}

/**
 * An M4B has its chapters in a track, in a Nero list of at most 255, or in both. A track can only run forwards, so when
 * the chapters were written out of order its times are wrong and only the list is right.
 */
async function readChapterMarks(file: AudioFile): Promise<ChapterMark[]> {
  const neroMarks = await runWithFileContext(file.path, () => readNeroChapters(file.path));
  const isOutOfOrder = sortMarks(neroMarks).some((mark, index) => mark !== neroMarks[index]);
  return sortMarks(isOutOfOrder ? neroMarks : file.chapterMarks).filter((mark) => mark.startSec < file.durationSec);
}

async function planFileChapters(file: AudioFile): Promise<PlannedChapter[]> {
  const marks = await readChapterMarks(file);
  if (marks.length <= 1) {
    return [{ ...createSegment(file), title: file.tags.title, fileName: path.parse(file.path).name }];
  }

  // Each chapter runs to the start of the next, so no audio is lost in a gap.
  return marks
    .map(({ title, startSec }, index) => ({
      ...createSegment(file, index === 0 ? 0 : startSec, marks[index + 1]?.startSec),
      title,
    }))
    .filter((chapter) => chapter.durationSec >= MIN_CHAPTER_DURATION_SEC);
}

/** Divides audio files, given in name order, into chapters: at their chapter marks, or else one per file. */
export async function planChapters(filePaths: readonly string[], isOrdered: boolean): Promise<PlannedChapter[]> {
  const [m4bPath] = filterFiles(filePaths, 'm4b');
  if (m4bPath && filePaths.length > 1) {
    throw new Error(`${path.basename(m4bPath)}: an M4B is a whole book, so it must be the directory's only audio file`);
  }
  const files = await pMap(filePaths, readAudioFile, { concurrency: READ_CONCURRENCY });
  assertNoDuplicateFiles(files);
  return (
    await pMap(isOrdered ? files : sortAudioFiles(files), planFileChapters, { concurrency: READ_CONCURRENCY })
  ).flat();
}
