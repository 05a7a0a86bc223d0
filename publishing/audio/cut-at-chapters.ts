import { findExceededAudioLimit } from '@/domain/admin/admin-inputs';

import { roundToMilliseconds } from './audio-file';
import { measureCoverage } from './chapter-coverage';
import { copySegment } from './encode-segments';
import type { AlignedNarration, EncodedChapter } from './text-order';
import type { AlignedChapter } from '../alignment/align-book';
import type { Workspace } from '../pipeline/workspace';

/** Shorter text, such as a part's title page, or the credits in front of a chapter, joins the chapter that follows. */
const MIN_CHAPTER_DURATION_SEC = 15;
/** With fewer ebook chapters than this for each file, the files are the editor's own division into chapters. */
const MIN_CHAPTERS_PER_FILE = 2;

const CREDITS_TITLE = 'Opening credits';

interface Cut {
  /** In seconds of the encoded file. */
  startSec: number;
  durationSec: number;
}

function listChapterStarts(textChapters: readonly AlignedChapter[]): number[] {
  return textChapters.flatMap(({ narratedSentences, isApproximate }) =>
    isApproximate ? [] : (narratedSentences[0]?.startSec ?? []),
  );
}

/** Divides a file at `startsSec`, which count from the start of the file and may lie outside it. */
export function planCuts(durationSec: number, startsSec: readonly number[]): Cut[] {
  const boundaries = [0];
  for (const startSec of startsSec) {
    const shortestSec = Math.min(startSec - (boundaries.at(-1) ?? 0), durationSec - startSec);
    if (shortestSec >= MIN_CHAPTER_DURATION_SEC) boundaries.push(roundToMilliseconds(startSec));
  }
  return boundaries.map((startSec, index) => ({
    startSec,
    durationSec: roundToMilliseconds((boundaries[index + 1] ?? durationSec) - startSec),
  }));
}

/** Cuts files that have no chapter marks, and hold several chapters each, where the ebook's chapters start. */
export async function cutAtChapters(narration: AlignedNarration, workspace: Workspace): Promise<AlignedNarration> {
  const { audioChapters, textChapters } = narration;
  const hasChapterMarks = new Set(audioChapters.map(({ file }) => file)).size < audioChapters.length;
  const startsSec = listChapterStarts(textChapters);

  let offsetSec = 0;
  const cuts = audioChapters.flatMap((chapter) => {
    const fileStartsSec = startsSec.map((startSec) => startSec - offsetSec);
    offsetSec += chapter.durationSec;
    return planCuts(chapter.durationSec, fileStartsSec).map((cut) => ({ ...cut, chapter }));
  });
  const hasLongFiles = cuts.length >= MIN_CHAPTERS_PER_FILE * audioChapters.length;
  if (hasChapterMarks || !hasLongFiles || findExceededAudioLimit(cuts)) return narration;

  const cutChapters: EncodedChapter[] = [];
  for (const { chapter, startSec, durationSec } of cuts) {
    if (durationSec === chapter.durationSec) cutChapters.push(chapter);
    else {
      cutChapters.push({
        file: chapter.file,
        startSec,
        ...(await copySegment(chapter.path, startSec, durationSec, workspace)),
      });
    }
  }
  const namedChapters = measureCoverage(cutChapters, textChapters).map((chapter) =>
    chapter.ebookChapterName || chapter.fileName ? chapter : { ...chapter, title: CREDITS_TITLE },
  );
  return { textChapters, audioChapters: namedChapters };
}
