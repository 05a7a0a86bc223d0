import { alignChapters, type ChapterAlignment } from './align-chapters';
import { type NarrationFile, readNarration } from './read-narration';

interface BookAlignment {
  chapters: ChapterAlignment[];
  /** The chapter of the first sentence narrated in each file, or undefined for a file with none, such as credits. */
  chapterIndexByFile: (number | undefined)[];
}

/** Times the sentences of `chapters`, which may include unread text, against `files` in playing order. */
export async function alignBook(
  chapters: readonly (readonly string[])[],
  files: readonly NarrationFile[],
  signal?: AbortSignal,
): Promise<BookAlignment> {
  const alignments = await alignChapters(chapters, await readNarration(files, signal), signal);
  return { chapters: alignments, chapterIndexByFile: findFirstChapters(alignments, files) };
}

/** A sentence belongs to the file that holds its midpoint, since its lead-in may reach into the file before. */
function findFirstChapters(chapters: ChapterAlignment[], files: readonly NarrationFile[]): (number | undefined)[] {
  const midpoints = chapters.flatMap(({ sentenceTimes }, chapterIndex) =>
    sentenceTimes.flatMap((time) => (time ? { chapterIndex, timeSec: (time.startSec + time.endSec) / 2 } : [])),
  );

  let fileEndSec = 0;
  return files.map(({ durationSec }) => {
    const fileStartSec = fileEndSec;
    fileEndSec += durationSec;
    return midpoints.find(({ timeSec }) => timeSec >= fileStartSec && timeSec < fileEndSec)?.chapterIndex;
  });
}
