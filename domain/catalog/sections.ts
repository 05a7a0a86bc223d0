import { z } from 'zod';

import type { CatalogItem, EbookChapter, EbookStructure, Lesson, Title, TitleOrCourse } from './catalog';
import { cfiSchema, idSchema } from '../common/primitives';
import { estimateReadingSec } from '../reader/ebook-position';

const UNNUMBERED_NAME_PATTERN = /^(introduction|preface|foreword|prologue|epilogue|afterword|conclusion)\b/i;
const NUMBERED_NAME_PATTERN = /^(([Cc]hapter|CHAPTER|Book|Part|Section|Track) \S|\d+([.:) ]|$)|[IVXLC]+([.:]|$))/;

/** Where a section opens. `startSec` is in whole-book seconds. */
const sectionTargetSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('ebook'), cfi: cfiSchema }),
  z.object({ kind: z.literal('audio'), startSec: z.number() }),
  z.object({ kind: z.literal('lesson'), lessonId: idSchema }),
]);

/** An entry of an ebook's table of contents, a chapter of a title without an ebook, or a lesson. */
export const sectionSchema = z.object({
  /** Its index in `listSections`. */
  index: z.int(),
  name: z.string(),
  /** Nesting level, starting at 0. */
  depth: z.int(),
  isMainText: z.boolean(),
  /** As in "Chapter 3". Null for a nested or introductory chapter, and in a title whose names hold their numbers. */
  number: z.int().nullable(),
  /** The time to read or hear it, with its nested sections. */
  durationSec: z.number(),
  target: sectionTargetSchema,
});
export type Section = z.infer<typeof sectionSchema>;

type SectionLevel = Pick<Section, 'index' | 'depth'>;

/** The format whose entitlement guards the text and the study guide of `item`. */
export function getTextFormat(item: Pick<CatalogItem, 'kind' | 'hasEbook'>): 'ebook' | 'audio' | 'course' {
  if (item.kind === 'course') return 'course';
  return item.hasEbook ? 'ebook' : 'audio';
}

/** Returns the index after the last section that is nested in `section`. */
export function findSectionEndIndex(sections: readonly SectionLevel[], { index, depth }: SectionLevel): number {
  return sections.find((section) => section.index > index && section.depth <= depth)?.index ?? sections.length;
}

function numberChapters(chapters: readonly Omit<Section, 'number'>[]): Section[] {
  const mainChapters = chapters.filter(({ isMainText }) => isMainText);
  const isCounted = mainChapters.every(({ name, depth }) => depth === 0 && !NUMBERED_NAME_PATTERN.test(name));
  const countedChapters = isCounted ? mainChapters.filter(({ name }) => !UNNUMBERED_NAME_PATTERN.test(name)) : [];
  const numberByChapter = new Map(countedChapters.map((chapter, index) => [chapter, index + 1]));
  return chapters.map((chapter) => ({ ...chapter, number: numberByChapter.get(chapter) ?? null }));
}

export function listEbookSections(ebook: EbookStructure): Section[] {
  const { chapters, mainTextEndOffset } = ebook;

  function estimateDurationSec(chapter: EbookChapter): number {
    const endOffset = chapters[findSectionEndIndex(chapters, chapter)]?.startOffset ?? mainTextEndOffset;
    return Math.round(estimateReadingSec(ebook, Math.max(0, endOffset - chapter.startOffset)));
  }

  return numberChapters(
    chapters.map((chapter) => {
      const { index, name, depth, isMainText, cfi } = chapter;
      const durationSec = estimateDurationSec(chapter);
      return { index, name, depth, isMainText, durationSec, target: { kind: 'ebook', cfi } };
    }),
  );
}

export function listAudioSections(
  chapters: readonly Pick<Title['audioChapters'][number], 'name' | 'durationSec'>[],
): Section[] {
  let endSec = 0;
  return numberChapters(
    chapters.map(({ name, durationSec }, index) => {
      const startSec = endSec;
      endSec += durationSec;
      return { index, name, depth: 0, isMainText: true, durationSec, target: { kind: 'audio', startSec } };
    }),
  );
}

export function listLessonSections(lessons: readonly Pick<Lesson, 'id' | 'name' | 'durationSec'>[]): Section[] {
  return lessons.map(({ id, name, durationSec }, index) => ({
    index,
    name,
    depth: 0,
    isMainText: true,
    number: index + 1,
    durationSec,
    target: { kind: 'lesson', lessonId: id },
  }));
}

export function listSections(item: TitleOrCourse): Section[] {
  if (item.kind === 'course') return listLessonSections(item.lessons);
  return item.ebook ? listEbookSections(item.ebook) : listAudioSections(item.audioChapters);
}
