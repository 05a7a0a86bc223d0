import type { Quotation } from './anchored-guide';
import type { Section } from '../catalog/sections';
import { searchLastIndex } from '../common/binary-search';
import type { Transcript } from '../media/timed-text';

export interface TextRange {
  startOffset: number;
  endOffset: number;
}

export interface QuotableSentence extends TextRange {
  startSec: number | null;
}

/** The longest text that one quotation may span: a paragraph of an ebook, or a section of a transcript. */
export interface QuotableParagraph {
  /** The `index` of its section. */
  chapter: number;
  isHeading: boolean;
  text: string;
  /** Their offsets refer to `text`. */
  sentences: QuotableSentence[];
  createSpan(range: TextRange): { text: string; cfiRange: string | null };
}

/** The main text of an ebook, an audiobook or a course, in one form for anchoring and indexing. */
export interface QuotableText {
  sections: Section[];
  paragraphs: QuotableParagraph[];
}

export function createQuotation(paragraph: QuotableParagraph, range: TextRange): Quotation {
  const findSentence = (offset: number): QuotableSentence | undefined =>
    paragraph.sentences[searchLastIndex(paragraph.sentences, ({ startOffset }) => startOffset <= offset)];
  const firstSentence = findSentence(range.startOffset);
  const lastSentence = findSentence(range.endOffset - 1);
  const hasWords = (startOffset = range.startOffset, endOffset = range.endOffset): boolean =>
    /[\p{L}\p{N}]/u.test(paragraph.text.slice(startOffset, endOffset));
  const { text, cfiRange } = paragraph.createSpan(range);
  return {
    snippet: text,
    chapter: paragraph.chapter,
    cfiRange,
    startSec: firstSentence?.startSec ?? null,
    isStartCut: hasWords(firstSentence?.startOffset, range.startOffset),
    isEndCut: hasWords(range.endOffset, lastSentence?.endOffset),
  };
}

function createParagraph(chapter: number, transcript: Transcript, isHeading: boolean): QuotableParagraph {
  const text = transcript.map((sentence) => sentence.text).join(' ');
  let nextOffset = 0;
  const sentences = transcript.map(({ text: { length }, startSec }) => {
    const startOffset = nextOffset;
    nextOffset += length + 1;
    return { startOffset, endOffset: startOffset + length, startSec };
  });
  const createSpan: QuotableParagraph['createSpan'] = ({ startOffset, endOffset }) => ({
    text: text.slice(startOffset, endOffset),
    cfiRange: null,
  });
  return { chapter, isHeading, text, sentences, createSpan };
}

/** A first sentence that only announces the section's name is its heading. */
function createSectionParagraphs({ index, name }: Section, transcript: Transcript): QuotableParagraph[] {
  const headingCount = transcript[0]?.text.replace(/\.$/, '').toLowerCase() === name.toLowerCase() ? 1 : 0;
  return [
    createParagraph(index, transcript.slice(0, headingCount), true),
    createParagraph(index, transcript.slice(headingCount), false),
  ].filter(({ text }) => text !== '');
}

/** `transcripts` holds one transcript for each of `sections`. */
export function createCourseText(sections: Section[], transcripts: readonly Transcript[]): QuotableText {
  const paragraphs = sections.flatMap((section) => createSectionParagraphs(section, transcripts[section.index] ?? []));
  return { sections, paragraphs };
}

/** `transcript` is in whole-book seconds. A sentence belongs to the chapter that holds its midpoint. */
export function createAudiobookText(sections: Section[], transcript: Transcript): QuotableText {
  const transcripts = sections.map((): Transcript => []);
  for (const sentence of transcript) {
    const midpointSec = (sentence.startSec + sentence.endSec) / 2;
    const index = searchLastIndex(sections, ({ target }) => target.kind === 'audio' && target.startSec <= midpointSec);
    transcripts[index]?.push(sentence);
  }
  return createCourseText(sections, transcripts);
}
