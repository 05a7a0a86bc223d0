import type { Section } from '@/domain/catalog/sections';
import { MAX_SNIPPET_LENGTH } from '@/domain/companion/companion';
import { anchorGuide } from '@/domain/guide/anchor-guide';
import type { AnchoredGuide, Quotation } from '@/domain/guide/anchored-guide';
import type { QuotableParagraph, QuotableText, TextRange } from '@/domain/guide/quotable-text';
import type { StudyGuide } from '@/domain/guide/study-guide';

/** In order of preference. A match is the text between two clauses. */
const CLAUSE_BOUNDARY_PATTERNS = [
  /(?<=[;:?!]["”’]?)\s+/g,
  /(?<=,)\s+(?=(?:and|but|for|so|yet|because|although|though|while)\s)/g,
  /(?<=,)\s+|(?<=—)\s*/g,
  /\s+/g,
  /(?=.)/gu,
];
const MIN_CLAUSE_LENGTH = 60;

/** A sentence, or the clauses of one that fit in a snippet. */
export interface Sentence extends Omit<Quotation, 'snippet'> {
  text: string;
  /** What separates it from the text before it: a space, or nothing after a dash and in Chinese or Japanese. */
  separator: string;
  paragraphIndex: number;
  isHeading: boolean;
}

/** The paid text of a title or a course. */
export interface ItemText {
  /** For a course, its lessons. */
  chapters: Section[];
  /** Empty for a title that has neither an ebook nor a transcript. */
  sentences: Sentence[];
  guide: AnchoredGuide | null;
}

function findClauseBoundary(text: string): RegExpExecArray | undefined {
  const maxIndex = Math.min(MAX_SNIPPET_LENGTH, text.length - MIN_CLAUSE_LENGTH);
  const prefix = text.slice(0, maxIndex + MIN_CLAUSE_LENGTH);
  return CLAUSE_BOUNDARY_PATTERNS.map((pattern) =>
    [...prefix.matchAll(pattern)].findLast(({ index }) => index >= MIN_CLAUSE_LENGTH && index <= maxIndex),
  ).find(Boolean);
}

function splitIntoClauses(text: string, sentenceRange: TextRange): TextRange[] {
  const ranges: TextRange[] = [];
  let remainder = text.slice(sentenceRange.startOffset, sentenceRange.endOffset);
  while (remainder) {
    const startOffset = sentenceRange.endOffset - remainder.length;
    const boundary = remainder.length > MAX_SNIPPET_LENGTH ? findClauseBoundary(remainder) : undefined;
    const clause = remainder.slice(0, boundary?.index);
    ranges.push({ startOffset, endOffset: startOffset + clause.trimEnd().length });
    remainder = remainder.slice(clause.length).trimStart();
  }
  return ranges;
}

function extractSentences(paragraph: QuotableParagraph, paragraphIndex: number): Sentence[] {
  return paragraph.sentences.flatMap((sentence) =>
    splitIntoClauses(paragraph.text, sentence).map((range) => {
      const { text, cfiRange } = paragraph.createSpan(range);
      return {
        text,
        separator: /\s/.test(paragraph.text.charAt(range.startOffset - 1)) ? ' ' : '',
        cfiRange,
        startSec: sentence.startSec,
        paragraphIndex,
        chapter: paragraph.chapter,
        isHeading: paragraph.isHeading,
        isStartCut: range.startOffset > sentence.startOffset,
        isEndCut: range.endOffset < sentence.endOffset,
      };
    }),
  );
}

/** The result omits each idea of `guide` whose quotation is not in `text`. */
export function createItemText(text: QuotableText, guide: StudyGuide | null = null): ItemText {
  return {
    chapters: text.sections,
    sentences: text.paragraphs.flatMap(extractSentences),
    guide: guide && anchorGuide(guide, text).anchoredGuide,
  };
}

/** Whether `quotation` contains `sentence` or is a part of it. */
export function overlapsQuotation(sentence: Sentence, quotation: Pick<Quotation, 'chapter' | 'snippet'>): boolean {
  const { chapter, snippet } = quotation;
  return sentence.chapter === chapter && (snippet.includes(sentence.text) || sentence.text.includes(snippet));
}

/** Keeps only the paragraphs that `guide` quotes. */
export function extractGuideText({ chapters, sentences, guide }: ItemText): ItemText {
  const ideas = guide?.sections.flatMap((section) => section.ideas) ?? [];
  const quotations = ideas.flatMap(({ quotation, example }) => (example ? [quotation, example] : [quotation]));
  const paragraphIndexes = new Set(
    sentences
      .filter((sentence) => quotations.some((quotation) => overlapsQuotation(sentence, quotation)))
      .map(({ paragraphIndex }) => paragraphIndex),
  );
  return { chapters, guide, sentences: sentences.filter(({ paragraphIndex }) => paragraphIndexes.has(paragraphIndex)) };
}
