import { collapse, compare } from 'foliate-js/epubcfi.js';

import type { EbookStructure } from '@/domain/catalog/catalog';
import type { ReaderTarget } from '@/domain/reader/reader-protocol';
import type { Progress } from '@/domain/sync/records';

import { getOpenSample, isBeyondSample } from './edition';
import { convertRecordToTarget, type EbookTitle, type ReadingPosition } from '../reader/reading-position';

/** Returns `title.ebook`, with its main text narrowed to the sample in a sample edition. */
export function getReadableText(title: EbookTitle): EbookStructure {
  const sample = getOpenSample(title)?.ebook;
  if (!sample) return title.ebook;
  return { ...title.ebook, mainTextStartOffset: sample.startOffset, mainTextEndOffset: sample.endOffset };
}

/**
 * False for every target of a whole title. A `cfi` is judged by its chapter, because only the page can convert it to an
 * offset. A sample holds the notes that it references, so a `visit` may follow the main text.
 */
export function isTargetLocked(title: EbookTitle, { cfi, offset = 0 }: ReaderTarget, cause: 'visit' | 'jump'): boolean {
  const sample = getOpenSample(title);
  if (!sample?.ebook) return false;

  const { chapters, mainTextEndOffset } = title.ebook;
  const chapter = cfi ? chapters.findLast((candidate) => compare(candidate.cfi, collapse(cfi)) <= 0) : undefined;
  if (chapter?.index === sample.sectionIndex) return false;

  const targetOffset = chapter?.startOffset ?? offset;
  if (cause === 'visit' && targetOffset >= mainTextEndOffset) return false;
  return targetOffset < sample.ebook.startOffset || targetOffset >= sample.ebook.endOffset;
}

/** Returns the position of `progress` if the edition holds it, and otherwise the start of its text. */
export function findOpeningPosition(title: EbookTitle, progress: Progress | undefined): ReadingPosition {
  const start = { offset: getReadableText(title).mainTextStartOffset };
  if (!progress || isBeyondSample(title, progress)) return start;
  const position = convertRecordToTarget(title, progress);
  return isTargetLocked(title, position, 'jump') ? start : position;
}
