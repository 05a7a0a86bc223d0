import { calculateTotalDurationSec } from '@/domain/catalog/catalog';

import type { AudioFile } from './audio-file';
import { type ChapterMark, readNeroChapters } from './nero-chapters';
import { runWithFileContext } from '../sources/read-file';

/** Encoder padding moves the start of each file against the marks of the whole book. */
const BOUNDARY_TOLERANCE_SEC = 2;

function sortMarks(marks: readonly ChapterMark[]): ChapterMark[] {
  return [...marks].sort((left, right) => left.startSec - right.startSec);
}

/**
 * An M4B has its chapters in a track, in a Nero list of at most 255, or in both. A track can only run forwards, so when
 * the chapters were written out of order its times are wrong and only the list is right. A track also ends with its file.
 */
async function readStoredMarks(file: AudioFile): Promise<ChapterMark[]> {
  const neroMarks = await runWithFileContext(file.path, () => readNeroChapters(file.path));
  const isOutOfOrder = sortMarks(neroMarks).some((mark, index) => mark !== neroMarks[index]);
  return sortMarks(isOutOfOrder || neroMarks.length > file.chapterMarks.length ? neroMarks : file.chapterMarks);
}

/** Converts the marks of a whole book to those of its `file` that starts at `offsetSec`. */
function selectFileMarks(bookMarks: readonly ChapterMark[], file: AudioFile, offsetSec: number): ChapterMark[] {
  const marks = bookMarks.map(({ title, startSec }) => ({ title, startSec: startSec - offsetSec }));
  const firstIndex = marks.findLastIndex(({ startSec }) => startSec <= BOUNDARY_TOLERANCE_SEC);
  return marks.filter(
    ({ startSec }, index) =>
      index === firstIndex || (index > firstIndex && startSec < file.durationSec - BOUNDARY_TOLERANCE_SEC),
  );
}

/**
 * Returns the marks within each of `files`, which are in playing order. A tool that splits a book can copy all of its
 * marks to every part, so marks that several files share, and that run to the end of one of them, are the whole book's.
 */
export async function readChapterMarks(files: readonly AudioFile[]): Promise<ChapterMark[][]> {
  const entries: { file: AudioFile; marks: ChapterMark[]; key: string }[] = [];
  for (const file of files) {
    const marks = await readStoredMarks(file);
    entries.push({ file, marks, key: JSON.stringify(marks) });
  }

  return entries.map(({ file, marks, key }, index) => {
    const lastStartSec = marks.at(-1)?.startSec ?? 0;
    const sharingFiles = entries.filter((entry) => entry.key === key).map((entry) => entry.file);
    const isWholeBook =
      marks.length > 1 &&
      sharingFiles.length > 1 &&
      sharingFiles.some(({ durationSec }) => lastStartSec >= durationSec - BOUNDARY_TOLERANCE_SEC);
    return isWholeBook
      ? selectFileMarks(marks, file, calculateTotalDurationSec(files.slice(0, index)))
      : marks.filter(({ startSec }) => startSec < file.durationSec);
  });
}
