import { searchLastIndex } from '@/domain/common/binary-search';
import { convertOffsetToPercent, convertPercentToOffset } from '@/domain/reader/ebook-position';
import type { OffsetRange } from '@/epub/text-index';

import type { EbookText } from './ebook-text';
import { findNearestMatch, matchSegments } from './match-segments';
import { normalizeWords } from './similarity';

/** A range continues across this many inserted sentences. */
const MAX_INSERTED_SENTENCE_COUNT = 3;
/** A passage whose sentence was split, joined or rewritten is looked for within this many characters. */
const MAX_SEARCH_DISTANCE = 500;
/** A shorter passage occurs by chance elsewhere in the book. */
const MIN_DISTINCTIVE_LENGTH = 24;

interface SentencePair {
  source: OffsetRange;
  target: OffsetRange;
}

type Boundary = 'start' | 'end';

/** Moves an offset within a corrected sentence. Words inserted at `offset` stay outside the range that it bounds. */
function moveOffsetInText(sourceText: string, targetText: string, offset: number, boundary: Boundary): number {
  if (offset <= 0) return 0;
  if (offset >= sourceText.length) return targetText.length;
  const isBeforeChange = targetText.startsWith(sourceText.slice(0, offset));
  const isAfterChange = targetText.endsWith(sourceText.slice(offset));
  const isShifted = isAfterChange && (boundary === 'start' || !isBeforeChange);
  return Math.min(isShifted ? offset + targetText.length - sourceText.length : offset, targetText.length);
}

function containsRange(outer: OffsetRange, inner: OffsetRange): boolean {
  return outer.startOffset <= inner.startOffset && inner.endOffset <= outer.endOffset;
}

/** Moves offsets from one version of an ebook to another. */
export class EbookDiff {
  private readonly matches: readonly (number | undefined)[];

  constructor(
    private readonly source: EbookText,
    private readonly target: EbookText,
  ) {
    this.matches = matchSegments(source.sentences, target.sentences);
  }

  /** A point stays a point. A range keeps the part that remains, or becomes a point at the nearest sentence. */
  moveRange(range: OffsetRange): OffsetRange {
    const offset = this.moveOffset(range.startOffset);
    const point = { startOffset: offset, endOffset: offset };
    if (range.endOffset <= range.startOffset) return point;

    const passage = this.source.getText(range);
    const movedRange = this.moveRemainingSentences(range);
    if (movedRange && normalizeWords(this.target.getText(movedRange)) === normalizeWords(passage)) return movedRange;

    const match = this.target.findNearbyPassage(passage, offset, MAX_SEARCH_DISTANCE);
    if (movedRange) return match && !containsRange(movedRange, match) ? match : movedRange;
    if (match || passage.length < MIN_DISTINCTIVE_LENGTH) return match ?? point;
    return this.target.findPassage(passage, offset) ?? point;
  }

  private moveOffset(offset: number): number {
    const { source, target, matches } = this;
    const sourceIndex = Math.min(this.findSentenceIndex(offset), matches.length - 1);
    const pair = this.findPair(sourceIndex);
    if (pair) return Math.min(this.moveOffsetInSentence(pair, offset, 'start'), pair.target.endOffset - 1);

    const nearestSentence = target.sentences[findNearestMatch(matches, sourceIndex) ?? -1];
    if (nearestSentence) return nearestSentence.startOffset;
    return convertPercentToOffset(target.structure, convertOffsetToPercent(source.structure, offset));
  }

  /** Returns the first part of `range` whose sentences still follow one another, or null if all are gone. */
  private moveRemainingSentences({ startOffset, endOffset }: OffsetRange): OffsetRange | null {
    const lastIndex = searchLastIndex(this.source.sentences, (sentence) => sentence.startOffset < endOffset);
    let movedRange: OffsetRange | null = null;
    let previousTargetIndex: number | undefined;

    for (let index = this.findSentenceIndex(startOffset); index <= lastIndex; index += 1) {
      const pair = this.findPair(index);
      const targetIndex = this.matches[index];
      if (!pair || targetIndex === undefined) continue;
      const insertedCount = previousTargetIndex === undefined ? 0 : targetIndex - previousTargetIndex - 1;
      if (insertedCount < 0 || insertedCount > MAX_INSERTED_SENTENCE_COUNT) break;

      movedRange ??= { startOffset: this.moveOffsetInSentence(pair, startOffset, 'start'), endOffset: 0 };
      movedRange.endOffset = this.moveOffsetInSentence(pair, endOffset, 'end');
      previousTargetIndex = targetIndex;
    }
    return movedRange;
  }

  /** An offset between two sentences belongs to the later one. */
  private findSentenceIndex(offset: number): number {
    return searchLastIndex(this.source.sentences, (sentence) => sentence.endOffset <= offset) + 1;
  }

  private findPair(sourceIndex: number): SentencePair | undefined {
    const source = this.source.sentences[sourceIndex];
    const target = this.target.sentences[this.matches[sourceIndex] ?? -1];
    return source && target && { source, target };
  }

  private moveOffsetInSentence({ source, target }: SentencePair, offset: number, boundary: Boundary): number {
    const sourceText = this.source.getText(source);
    const targetText = this.target.getText(target);
    return target.startOffset + moveOffsetInText(sourceText, targetText, offset - source.startOffset, boundary);
  }
}
