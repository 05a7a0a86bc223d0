import type { SyncMap } from '@/domain/media/timed-text';
import type { BookSentence } from '@/epub/paragraphs';
import type { Book } from '@/epub/read-epub';

import { roundToMilliseconds } from './audio-file';
import type { Audiobook } from './audiobook';
import { nameChapters } from './chapter-names';
import { encodeChapters } from './encode-segments';
import { assertFfmpegInstalled } from './ffmpeg';
import type { PlannedChapter } from './plan-chapters';
import { alignBook } from '../alignment/align-book';
import type { ChapterAlignment } from '../alignment/align-chapters';
import type { NarrationFile } from '../alignment/read-narration';
import { describeAlignment, describeNames } from '../pipeline/details';
import type { Workspace } from '../pipeline/workspace';

interface TextChapter {
  name: string;
  isMainText: boolean;
  sentences: BookSentence[];
}

interface AlignmentResult extends Omit<Audiobook, 'chapters'> {
  /** For each audio file, the ebook chapter that it starts in. */
  ebookChapterNames: (string | undefined)[];
  confidences: (number | undefined)[];
}

/** Groups sentences by chapter. Notes are omitted, as narrators skip them, and subsections join their chapter. */
function listTextChapters({ paragraphs, structure }: Book): TextChapter[] {
  const textChapters: (TextChapter & { index: number; depth: number; sectionIndex: number })[] = [];
  for (const { chapterIndex, sectionIndex, isNote, sentences } of paragraphs) {
    const chapter = structure.chapters[chapterIndex];
    if (isNote || !chapter) continue;

    const previous = textChapters.at(-1);
    const isSubsection = previous?.sectionIndex === sectionIndex && chapter.depth > previous.depth;
    if (isSubsection || previous?.index === chapterIndex) previous.sentences.push(...sentences);
    else textChapters.push({ ...chapter, sectionIndex, sentences: [...sentences] });
  }
  return textChapters;
}

function createMarkers(
  sentences: readonly BookSentence[],
  { sentenceTimes, isApproximate }: ChapterAlignment,
): SyncMap {
  return sentences.flatMap(({ cfiRange, text }, index) => {
    const time = sentenceTimes[index];
    if (!time) return [];
    const [startSec, endSec] = [roundToMilliseconds(time.startSec), roundToMilliseconds(time.endSec)];
    return { cfiRange, text, startSec, endSec, ...(isApproximate && { isApproximate }) };
  });
}

async function alignWithBook(
  book: Book,
  files: readonly NarrationFile[],
  workspace: Workspace,
): Promise<AlignmentResult> {
  await assertFfmpegInstalled();
  workspace.reportProgress({ step: 'aligning', message: 'aligning the narration with the text' });
  const textChapters = listTextChapters(book);
  const sentenceTexts = textChapters.map(({ sentences }) => sentences.map((sentence) => sentence.text));
  const { chapters: alignments, chapterIndexByFile } = await alignBook(sentenceTexts, files, workspace.signal);

  const markerLists: SyncMap[] = [];
  const details: string[] = [];
  const unreadChapterNames: string[] = [];
  const doubts: string[] = [];
  for (const [index, { name, isMainText, sentences }] of textChapters.entries()) {
    const alignment = alignments[index];
    if (alignment?.sentenceTimes.some(Boolean)) {
      markerLists.push(createMarkers(sentences, alignment));
      details.push(describeAlignment(name, alignment));
      if (alignment.isApproximate) doubts.push(`The narration matches little of "${name}".`);
    } else if (isMainText) {
      unreadChapterNames.push(name);
    }
  }
  details.push(...describeNames(unreadChapterNames, 'chapter', 'not narrated'));

  const ebookChapterNames = chapterIndexByFile.map((index) =>
    index === undefined ? undefined : textChapters[index]?.name,
  );
  const confidences = chapterIndexByFile.map((index) =>
    index === undefined ? undefined : alignments[index]?.confidence,
  );
  return { syncMap: markerLists.flat(), details, doubts, confidences, ebookChapterNames };
}

/** Encodes separately recorded audio and, when the title has an ebook, aligns it with the text. */
export async function createRecordedAudiobook(
  plannedChapters: readonly PlannedChapter[],
  book: Book | undefined,
  workspace: Workspace,
): Promise<Audiobook> {
  const files = await encodeChapters(plannedChapters, workspace);
  const alignment = book && (await alignWithBook(book, files, workspace));
  const candidates = files.map((file, index) => ({
    ...file,
    sourcePath: file.file.path,
    confidence: alignment?.confidences[index],
    ebookChapterName: alignment?.ebookChapterNames[index],
  }));
  return {
    chapters: nameChapters(candidates),
    syncMap: alignment?.syncMap ?? [],
    doubts: alignment?.doubts ?? [],
    details: alignment?.details ?? [],
  };
}
