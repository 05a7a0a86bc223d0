import type { Section } from '@/domain/catalog/sections';

import { splitWords } from '../language/terms';

const NUMBER_WORDS =
  'one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen twenty';
const ORDINAL_WORDS = 'first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth';
const ROMAN_DIGIT_VALUES: Record<string, number> = { i: 1, v: 5, x: 10, l: 50, c: 100 };
const NUMBER_PATTERN = `\\d+|(?=[clxvi])c*(?:xc|xl|l?x{0,3})(?:ix|iv|v?i{0,3})(?<=\\w)|${NUMBER_WORDS.replaceAll(' ', '|')}`;

/** The lookarounds keep "the book one reads" and "the part I dread" from being references. */
const REFERENCE_PATTERN = new RegExp(
  `\\b(?<label>chapter|chap|ch|lesson|part|section|(?<!(?:the|this|a|that|which) )book)\\.? ?(?!i (?!about|say|of|in)\\w)(?<number>${NUMBER_PATTERN})\\b|` +
    `\\b(?<ordinal>${ORDINAL_WORDS.replaceAll(' ', '|')}|last|final|\\d+(?:st|nd|rd|th)) (?:chapter|lesson)\\b`,
  'i',
);
const NUMBERED_NAME_PATTERN = new RegExp(
  `^(?:(?<label>chapter|book|part|section) (?<number>${NUMBER_PATTERN})\\b|(?<bareNumber>${NUMBER_PATTERN})(?:[.:]|$|(?<=\\d) ))(?<title>.*)`,
  'i',
);
const OPENING_NAME_PATTERN = /^(introduction|preface|foreword|prologue)\b/i;

export interface ChapterReference {
  /** The words of the question that refer to the chapter. */
  text: string;
  label: string;
  /** Starts at 1; -1 is the last chapter. */
  number: number;
}

function parseNumber(text: string): number {
  if (text === 'last' || text === 'final') return -1;
  const wordIndex = Math.max(...[NUMBER_WORDS, ORDINAL_WORDS].map((words) => words.split(' ').indexOf(text)));
  if (wordIndex >= 0) return wordIndex + 1;
  if (/^\d/.test(text)) return Number.parseInt(text, 10);
  const values = Array.from(text, (digit) => ROMAN_DIGIT_VALUES[digit] ?? 0);
  return values.reduce((sum, value, index) => sum + (value < (values[index + 1] ?? 0) ? -value : value), 0);
}

export function parseChapterReference(question: string): ChapterReference | null {
  const match = question.match(REFERENCE_PATTERN);
  if (!match?.groups) return null;
  const { label = 'chapter', ordinal = '', number = ordinal } = match.groups;
  return {
    text: match[0],
    label: label.toLowerCase().replace(/^ch.*/, 'chapter'),
    number: parseNumber(number.toLowerCase()),
  };
}

function findParent(chapters: readonly Section[], { index, depth }: Section): Section | undefined {
  return chapters.findLast((chapter) => chapter.index < index && chapter.depth < depth);
}

/** Prefers the number that the book prints. An unnumbered book's chapters are counted, without its introduction. */
export function findChapterByNumber(chapters: readonly Section[], reference: ChapterReference): Section | undefined {
  const mainChapters = chapters.filter((chapter) => chapter.isMainText);
  const numberedChapters = mainChapters.flatMap((chapter) => {
    const {
      label = 'chapter',
      bareNumber,
      number = bareNumber,
    } = chapter.name.match(NUMBERED_NAME_PATTERN)?.groups ?? {};
    // "Book III" is a chapter to most readers, and "Part III" is not.
    const isSameKind = (label.toLowerCase() === 'part') === (reference.label === 'part');
    return number && isSameKind ? { ...chapter, number: parseNumber(number.toLowerCase()) } : [];
  });
  const candidates: Section[] =
    numberedChapters.length > 1
      ? numberedChapters
      : mainChapters.filter(({ name }) => !OPENING_NAME_PATTERN.test(name));

  const minDepth = Math.min(...candidates.map(({ depth }) => depth));
  const topChapters = candidates.filter(({ depth }) => depth === minDepth);
  if (reference.number === -1) return topChapters.at(-1);
  return topChapters.find(({ number }, index) => (number ?? index + 1) === reference.number);
}

function getChapterTitle({ name }: Section): string {
  return name.match(NUMBERED_NAME_PATTERN)?.groups?.title ?? name;
}

export function findChapterByName(chapters: readonly Section[], question: string): Section | undefined {
  const questionText = ` ${splitWords(question).join(' ')} `;
  return chapters.find((chapter) => {
    const title = splitWords(getChapterTitle(chapter)).join(' ');
    return chapter.isMainText && title !== '' && questionText.includes(` ${title} `);
  });
}

/** Returns a test of whether a chapter index is `chapter` or one nested in it. */
export function createChapterFilter(
  chapters: readonly Section[],
  { index, depth }: Section,
): (chapterIndex: number) => boolean {
  const endIndex = chapters.find((chapter) => chapter.index > index && chapter.depth <= depth)?.index ?? Infinity;
  return (chapterIndex) => chapterIndex >= index && chapterIndex < endIndex;
}

/** A name that is only a number gets its parent's name too: "Book II, Chapter IV". */
export function formatChapterName(chapters: readonly Section[], chapterIndex: number): string {
  const chapter = chapters[chapterIndex];
  if (!chapter) return '';
  const parent = getChapterTitle(chapter) === '' ? findParent(chapters, chapter) : undefined;
  return parent?.isMainText ? `${parent.name}, ${chapter.name}` : chapter.name;
}
