import type { Chapter } from '../manuscript';
import { formatChapterNumber, type ChapterNarration } from '../narration';
import type { SampleMetadata } from '../source-files';

export interface SampleBook {
  metadata: SampleMetadata;
  coverPng: Uint8Array;
  chapters: Chapter[];
  /** One for each chapter, or empty when the title has no audio. */
  narrations: ChapterNarration[];
}

/** The chapter's manifest id, and the base name of its .xhtml, .smil and .m4a files. */
export function getChapterId(chapterIndex: number): string {
  return `chapter-${formatChapterNumber(chapterIndex)}`;
}
