import type { BookSentence } from '@/epub/paragraphs';
import type { Book } from '@/epub/read-epub';

import { alignChapters, type SentenceTime } from './align-chapters';
import { type NarrationFile, readNarration } from './read-narration';

/** The text that a narrator reads under one heading. */
export interface TextChapter {
  name: string;
  isMainText: boolean;
  sentences: BookSentence[];
}

export type NarratedSentence = BookSentence & SentenceTime;

export interface AlignedChapter extends TextChapter {
  narratedSentences: NarratedSentence[];
  confidence: number;
  isApproximate: boolean;
}

/** Groups sentences by chapter. Notes are omitted, as narrators skip them, and subsections join their chapter. */
export function listTextChapters({ paragraphs, structure }: Book): TextChapter[] {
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

/** Times the sentences of `chapters`, which may include unread text, against `files` in playing order. */
export async function alignBook(
  chapters: readonly TextChapter[],
  files: readonly NarrationFile[],
  signal?: AbortSignal,
): Promise<AlignedChapter[]> {
  const texts = chapters.map(({ sentences }) => sentences.map((sentence) => sentence.text));
  const alignments = await alignChapters(texts, await readNarration(files, signal), signal);
  return chapters.map((chapter, index) => {
    const { sentenceTimes = [], confidence = 0, isApproximate = false } = alignments[index] ?? {};
    const narratedSentences = chapter.sentences.flatMap((sentence, sentenceIndex) => {
      const time = sentenceTimes[sentenceIndex];
      return time ? { ...sentence, ...time } : [];
    });
    return { ...chapter, narratedSentences, confidence, isApproximate };
  });
}
