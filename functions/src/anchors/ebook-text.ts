import { hash } from 'node:crypto';

import { collapse, compare, parse } from 'foliate-js/epubcfi.js';

import type { EbookStructure } from '@/domain/catalog/catalog';
import { searchLastIndex } from '@/domain/common/binary-search';
import { clampNumber, findMinimum } from '@/domain/common/math';
import { getSectionIndex, joinCfiRanges } from '@/domain/reader/cfi';
import { findIndexAtOffset } from '@/epub/offset-search';
import type { BookParagraph } from '@/epub/paragraphs';
import type { Book } from '@/epub/read-epub';
import { SearchableText } from '@/epub/searchable-text';
import type { Section } from '@/epub/sections';
import type { OffsetRange } from '@/epub/text-index';

import type { Segment } from './match-segments';

const CHARACTER_OFFSET_PATTERN = /:(\d+)\)$/;
const NUMERAL_PATTERN = /\b(\d+|[IVXLC]+)\b/g;

/** The characters between two tags. `cfi` names them without a character offset. */
interface TextRun extends OffsetRange {
  cfi: string;
}

interface Paragraph extends Pick<BookParagraph, 'isHeading'> {
  sentences: (OffsetRange & { text: string })[];
}

/** What moving an anchor needs of an EPUB, as JSON. Offsets are indexes into `text`. */
export interface StoredEbookText {
  structure: EbookStructure;
  text: string;
  runs: TextRun[];
  paragraphs: Paragraph[];
}

function listTextRuns({ textIndex, cfiBuilder, startOffset }: Section): TextRun[] {
  const runs: TextRun[] = [];
  for (const { node, ...range } of textIndex.textRuns) {
    const cfi = cfiBuilder.createElementCfi(node);
    const endOffset = startOffset + range.endOffset;
    const previousRun = runs.at(-1);
    // Adjacent text nodes share one CFI step.
    if (previousRun?.cfi === cfi) previousRun.endOffset = endOffset;
    else runs.push({ cfi, startOffset: startOffset + range.startOffset, endOffset });
  }
  return runs;
}

export function extractEbookText({ structure, sections, paragraphs }: Book): StoredEbookText {
  return {
    structure,
    text: sections.flatMap(({ textIndex }) => textIndex.textRuns.map(({ node }) => node.nodeValue)).join(''),
    runs: sections.flatMap(listTextRuns),
    paragraphs: paragraphs.map(({ isHeading, sentences }) => ({
      isHeading,
      sentences: sentences.map(({ text, startOffset, endOffset }) => ({ text, startOffset, endOffset })),
    })),
  };
}

/** A sentence is identified by its paragraph. A heading can be renumbered, so the text after it identifies it. */
function listSentences(paragraphs: readonly Paragraph[]): (Segment & OffsetRange)[] {
  return paragraphs.flatMap(({ isHeading, sentences }, paragraphIndex) => {
    const text = sentences.map((sentence) => sentence.text).join(' ');
    const nextSentence = paragraphs[paragraphIndex + 1]?.sentences[0];
    const context = isHeading ? `${text.replace(NUMERAL_PATTERN, '')}\n${nextSentence?.text}` : text;
    const digest = hash('sha1', context, 'base64');
    return sentences.map((sentence, index) => ({
      ...sentence,
      keys: [`${digest}:${index}`],
      isContinuation: index > 0,
    }));
  });
}

/** One EPUB's text. It converts between CFIs and offsets without a DOM. */
export class EbookText {
  readonly structure: EbookStructure;
  readonly sentences: readonly (Segment & OffsetRange)[];
  private readonly text: string;
  private readonly runs: readonly TextRun[];
  private searchableText?: SearchableText;

  constructor({ structure, text, runs, paragraphs }: StoredEbookText) {
    this.structure = structure;
    this.sentences = listSentences(paragraphs);
    this.text = text;
    this.runs = runs;
  }

  getText({ startOffset, endOffset }: OffsetRange): string {
    return this.text.slice(startOffset, endOffset);
  }

  /** Returns null for text that is not a CFI. A CFI that names no text resolves to the text that follows it. */
  resolveCfi(cfi: string): OffsetRange | null {
    if (getSectionIndex(cfi) < 0 || !cfi.endsWith(')')) return null;
    return { startOffset: this.getOffset(collapse(cfi)), endOffset: this.getOffset(collapse(cfi, true)) };
  }

  /** The inverse of `resolveCfi`. A range ends no later than the section in which it starts. */
  createCfi({ startOffset, endOffset }: OffsetRange): string {
    const startRun = this.runs[findIndexAtOffset(this.runs, startOffset)];
    if (!startRun) return this.structure.chapters[0]?.cfi ?? '';
    const startCfi = createPointCfi(startRun, startOffset);
    if (endOffset <= startOffset) return startCfi;

    const sectionIndex = getSectionIndex(startRun.cfi);
    const endIndex = searchLastIndex(
      this.runs,
      (run) => run.startOffset < endOffset && getSectionIndex(run.cfi) <= sectionIndex,
    );
    return joinCfiRanges(startCfi, createPointCfi(this.runs[endIndex] ?? startRun, endOffset));
  }

  /** Returns the occurrence of `passage` that is nearest to `offset`. */
  findPassage(passage: string, offset: number): OffsetRange | undefined {
    this.searchableText ??= new SearchableText(this.text);
    return findMinimum(this.searchableText.findPassages(passage), ({ startOffset }) => Math.abs(startOffset - offset));
  }

  /** As `findPassage`, within `maxDistance` characters, which spares indexing the whole book. */
  findNearbyPassage(passage: string, offset: number, maxDistance: number): OffsetRange | undefined {
    const windowOffset = Math.max(0, offset - maxDistance);
    const window = new SearchableText(this.text.slice(windowOffset, offset + passage.length + maxDistance));
    const matches = window.findPassages(passage).map(({ startOffset, endOffset }) => ({
      startOffset: windowOffset + startOffset,
      endOffset: windowOffset + endOffset,
    }));
    return findMinimum(matches, ({ startOffset }) => Math.abs(startOffset - offset));
  }

  /** False for a CFI that starts at a character which this EPUB lacks, or in an element with another ID. */
  hasCfi(cfi: string): boolean {
    const startCfi = collapse(cfi);
    const offset = this.getOffset(startCfi);
    const isElementCfi = !CHARACTER_OFFSET_PATTERN.test(startCfi);
    return isElementCfi || this.createCfi({ startOffset: offset, endOffset: offset }) === startCfi;
  }

  private getOffset(pointCfi: string): number {
    const point = parse(pointCfi.replace(CHARACTER_OFFSET_PATTERN, ')'));
    const run = this.runs[searchLastIndex(this.runs, ({ cfi }) => compare(cfi, point) <= 0)];
    if (!run) return 0;
    if (compare(run.cfi, point) < 0) return run.endOffset;
    return Math.min(run.startOffset + Number(CHARACTER_OFFSET_PATTERN.exec(pointCfi)?.[1] ?? 0), run.endOffset);
  }
}

function createPointCfi({ cfi, startOffset, endOffset }: TextRun, offset: number): string {
  return `${cfi.slice(0, -1)}:${clampNumber(offset, startOffset, endOffset) - startOffset})`;
}
