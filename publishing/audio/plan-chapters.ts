import path from 'node:path';

import pMap from 'p-map';

import { type AudioFile, type AudioSegment, createSegment, readAudioFile } from './audio-file';
import { readChapterMarks } from './chapter-marks';
import type { ChapterLabels } from './chapter-names';
import { assertNoDuplicateFiles } from './duplicate-files';
import { orderAudioFiles, type OrderDoubt } from './file-order';
import { removePositionWords } from './name-position';
import type { ChapterMark } from './nero-chapters';
import { formatNameList } from '../pipeline/details';
import { filterFiles } from '../sources/file-names';

const READ_CONCURRENCY = 8;
const MIN_CHAPTER_DURATION_SEC = 0.5;

export type PlannedChapter = AudioSegment & ChapterLabels;

export interface ChapterPlan {
  chapters: PlannedChapter[];
  doubts: OrderDoubt[];
  /** True when the editor gave the order, which an ebook's text then does not change. */
  isOrderExplicit: boolean;
}

function planFileChapters(file: AudioFile, marks: readonly ChapterMark[]): PlannedChapter[] {
  if (marks.length <= 1) {
    const title = marks[0]?.title || file.tags.title;
    return [{ ...createSegment(file), title, fileName: path.parse(file.path).name }];
  }

  // Each chapter runs to the start of the next, so no audio is lost in a gap.
  return marks
    .map(({ title, startSec }, index) => ({
      ...createSegment(file, index === 0 ? 0 : startSec, marks[index + 1]?.startSec),
      title,
    }))
    .filter((chapter) => chapter.durationSec >= MIN_CHAPTER_DURATION_SEC);
}

/** An M4B beside other audio is usually the same recording twice. */
function assertSingleEdition(filePaths: readonly string[]): void {
  const m4bPaths = filterFiles(filePaths, 'm4b');
  if (!m4bPaths[0] || m4bPaths.length === filePaths.length) return;
  throw new Error(`${path.basename(m4bPaths[0])}: keep either the M4B files or the other audio files`);
}

function findAlbumDoubts(files: AudioFile[]): OrderDoubt[] {
  const albums = files.flatMap(({ tags }) => tags.album ?? []);
  const albumByStem = new Map(albums.map((album) => [removePositionWords(album), album]));
  if (albumByStem.size <= 1) return [];
  return [
    { message: `The audio files' tags name different books: ${formatNameList([...albumByStem.values()])}.`, files },
  ];
}

/** Orders the audio files of `directory` and divides them into chapters: at their chapter marks, or else one per file. */
export async function planChapters(
  filePaths: readonly string[],
  directory: string,
  isOrderExplicit: boolean,
): Promise<ChapterPlan> {
  assertSingleEdition(filePaths);
  const givenFiles = await pMap(filePaths, readAudioFile, { concurrency: READ_CONCURRENCY });
  assertNoDuplicateFiles(givenFiles);
  const { files, doubts } = isOrderExplicit
    ? { files: givenFiles, doubts: [] }
    : orderAudioFiles(givenFiles, directory);
  const markLists = await readChapterMarks(files);
  return {
    chapters: files.flatMap((file, index) => planFileChapters(file, markLists[index] ?? [])),
    doubts: [...doubts, ...findAlbumDoubts(files)],
    isOrderExplicit,
  };
}
