import type { OffsetRange } from './text-index';

/** `Intl.Segmenter` copies its whole input for each segment on Node 20, so long text is segmented in windows. */
const WINDOW_LENGTH = 4000;

/** A period after one of these, or after an initial, does not end a sentence. */
const ABBREVIATION_PATTERN =
  /(?<![\p{L}'’])(Mrs?|Ms|Messrs|Mme|Dr|Prof|Rev|Hon|St|Mt|Ft|Gov|Sen|Gen|Col|Maj|Capt|Lieut|Lt|Sgt|[Vv]ol|[Cc]hap|[Cc]h|[Ff]ig|[Cc]f|pp?|vs?|viz|e\.g|i\.e|[A-HJ-Z])\.\s*$/u;
const LIST_NUMBER_PATTERN = /^\s*(\d{1,3}|[IVXLC]+)\.\s*$/;
const WORD_CHARACTER_PATTERN = /[\p{L}\p{N}]/u;

const segmenter = new Intl.Segmenter('en', { granularity: 'sentence' });

function* iterateSegments(text: string): Generator<string> {
  let offset = 0;
  while (offset < text.length) {
    // A line break in the source is not a sentence boundary.
    const window = text.slice(offset, offset + WINDOW_LENGTH).replace(/\s/g, ' ');
    const segments = Array.from(segmenter.segment(window), ({ segment }) => segment);
    const isLastSegmentCut = offset + window.length < text.length && segments.length > 1;
    for (const segment of isLastSegmentCut ? segments.slice(0, -1) : segments) {
      offset += segment.length;
      yield segment;
    }
  }
}

/** Returns the range of each sentence of one paragraph, without surrounding whitespace. */
export function findSentenceRanges(text: string): OffsetRange[] {
  const ranges: OffsetRange[] = [];
  let startOffset = 0;
  let endOffset = 0;
  for (const segment of iterateSegments(text)) {
    endOffset += segment.length;
    const isIncomplete = ABBREVIATION_PATTERN.test(segment) || LIST_NUMBER_PATTERN.test(segment);
    if (isIncomplete && endOffset < text.length) continue;

    const sentence = text.slice(startOffset, endOffset);
    if (WORD_CHARACTER_PATTERN.test(sentence)) {
      ranges.push({
        startOffset: endOffset - sentence.trimStart().length,
        endOffset: startOffset + sentence.trimEnd().length,
      });
    }
    startOffset = endOffset;
  }
  return ranges;
}
