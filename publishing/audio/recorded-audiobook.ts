import type { SyncMap } from '@/domain/media/timed-text';
import type { Book } from '@/epub/read-epub';

import { assertSameBook, findAlignmentDoubts } from './alignment-doubts';
import { roundToMilliseconds } from './audio-file';
import type { Audiobook } from './audiobook';
import { nameChapters } from './chapter-names';
import { cutAtChapters } from './cut-at-chapters';
import { encodeChapters } from './encode-segments';
import { assertFfmpegInstalled } from './ffmpeg';
import type { ChapterPlan } from './plan-chapters';
import { alignNarration, reorderByText } from './text-order';
import { type AlignedChapter, listTextChapters } from '../alignment/align-book';
import { describeAlignment } from '../pipeline/details';
import type { Workspace } from '../pipeline/workspace';

function createMarkers({ narratedSentences, isApproximate }: AlignedChapter): SyncMap {
  return narratedSentences.map(({ cfiRange, text, startSec, endSec }) => ({
    cfiRange,
    text,
    startSec: roundToMilliseconds(startSec),
    endSec: roundToMilliseconds(endSec),
    ...(isApproximate && { isApproximate }),
  }));
}

/** Encodes separately recorded audio and, when the title has an ebook, orders, times and cuts it by the text. */
export async function createRecordedAudiobook(
  plan: ChapterPlan,
  book: Book | undefined,
  workspace: Workspace,
): Promise<Audiobook> {
  const encodedChapters = await encodeChapters(plan.chapters, workspace);
  if (!book) {
    const doubts = plan.doubts.map(({ message }) => message);
    return { chapters: nameChapters(encodedChapters), syncMap: [], doubts, details: [] };
  }

  await assertFfmpegInstalled();
  workspace.reportProgress({ step: 'aligning', message: 'aligning the narration with the text' });
  let narration = await alignNarration(encodedChapters, listTextChapters(book), workspace.signal);
  if (!plan.isOrderExplicit) narration = await reorderByText(narration, workspace.signal);
  assertSameBook(narration);
  narration = await cutAtChapters(narration, workspace);

  const narratedChapters = narration.textChapters.filter(({ narratedSentences }) => narratedSentences.length > 0);
  return {
    chapters: nameChapters(narration.audioChapters),
    syncMap: narratedChapters.flatMap(createMarkers),
    doubts: findAlignmentDoubts(narration, plan.doubts),
    details: narratedChapters.map((chapter) => describeAlignment(chapter.name, chapter)),
  };
}
