import type { Anchor, MovedAnchor } from '@/domain/anchors/anchor';
import { ApiError } from '@/domain/api/api-error';
import { findMinimum } from '@/domain/common/math';
import { convertOffsetToPercent, convertPercentToOffset, findEbookChapter } from '@/domain/reader/ebook-position';
import type { OffsetRange } from '@/epub/text-index';

import { EbookDiff } from './ebook-diff';
import type { EbookText } from './ebook-text';
import { type AnchorMover, memoizeByKey, type MoveContext } from './move-context';
import { compareTexts, MIN_SIMILARITY } from './similarity';

/** More than any difference of percents, so a version that has the CFI wins over one that lacks it. */
const MISSING_NODE_PENALTY = 100;

const diffsByTarget = new WeakMap<EbookText, WeakMap<EbookText, EbookDiff>>();

/** A diff is cached for as long as both of its texts are. */
function getDiff(source: EbookText, target: EbookText): EbookDiff {
  const diffBySource = diffsByTarget.get(target) ?? new WeakMap<EbookText, EbookDiff>();
  const diff = diffBySource.get(source) ?? new EbookDiff(source, target);
  diffsByTarget.set(target, diffBySource.set(source, diff));
  return diff;
}

/** Returns how far `anchor` disagrees with the text at its CFI, or Infinity if it was not made in `version`. */
function calculateDeviation({ position, percent, text }: Anchor, version: EbookText): number {
  const range = version.resolveCfi(position);
  if (!range) return Infinity;
  if (text !== undefined) {
    const similarity = compareTexts(text, version.getText(range));
    return similarity >= MIN_SIMILARITY ? 1 - similarity : Infinity;
  }
  if (percent === undefined) return 0;
  const penalty = version.hasCfi(position) ? 0 : MISSING_NODE_PENALTY;
  return Math.abs(convertOffsetToPercent(version.structure, range.startOffset) - percent) + penalty;
}

/** Returns the version in which an anchor without a recorded one was made. The first of equal candidates wins. */
function identifyVersion(anchor: Anchor, candidates: readonly EbookText[]): EbookText | undefined {
  const version = findMinimum(candidates, (candidate) => calculateDeviation(anchor, candidate));
  return version && calculateDeviation(anchor, version) < Infinity ? version : undefined;
}

/** For an anchor whose version is not stored: its text, else its percent, else the start of its CFI. */
function estimateRange({ position, percent, text }: Anchor, target: EbookText): OffsetRange {
  const offset =
    percent === undefined
      ? (target.resolveCfi(position)?.startOffset ?? 0)
      : convertPercentToOffset(target.structure, percent);
  return (text ? target.findPassage(text, offset) : undefined) ?? { startOffset: offset, endOffset: offset };
}

function describeRange(position: string, { startOffset }: OffsetRange, { structure }: EbookText): MovedAnchor {
  const { index = 0, name = '' } = findEbookChapter(structure, startOffset) ?? {};
  return { position, percent: convertOffsetToPercent(structure, startOffset), chapterIndex: index, chapterName: name };
}

function moveAnchor(anchor: Anchor, source: EbookText | undefined, target: EbookText): MovedAnchor {
  const sourceRange = source?.resolveCfi(anchor.position);
  if (sourceRange && source === target) return describeRange(anchor.position, sourceRange, target);

  const range = source && sourceRange ? getDiff(source, target).moveRange(sourceRange) : estimateRange(anchor, target);
  return describeRange(target.createCfi(range), range, target);
}

export function createEbookAnchorMover({ repository, titleId, filesByVersion, targetFiles }: MoveContext): AnchorMover {
  const loadText = memoizeByKey((epubKey: string) => repository.loadEbookText(epubKey));
  const loadCandidates = memoizeByKey(async (targetKey: string) => {
    const texts: EbookText[] = [];
    // One at a time, because a text that was never extracted needs its whole EPUB in memory.
    for (const epubKey of new Set([targetKey, ...(await repository.listEpubKeys(titleId))])) {
      texts.push(await loadText(epubKey));
    }
    return texts;
  });

  return async (anchor) => {
    const { epubKey: targetKey } = targetFiles;
    if (!targetKey) throw new ApiError(400, 'invalid_request', `this version of titleId "${titleId}" has no ebook`);
    const sourceKey = filesByVersion.get(anchor.contentVersion ?? '')?.epubKey;
    const source = sourceKey ? await loadText(sourceKey) : identifyVersion(anchor, await loadCandidates(targetKey));
    return moveAnchor(anchor, source, await loadText(targetKey));
  };
}
