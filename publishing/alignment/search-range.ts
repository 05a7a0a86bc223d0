import { searchLastIndex } from '@/domain/common/binary-search';

import type { IndexRange } from './index-range';
import type { Anchor } from './match-window';

/** About 45 seconds of speech. */
const SEARCH_RADIUS_STATES = 1200;

/** Widens only after 4, 8, 16, … misses in a row, so that the wrong audio causes few searches of the whole book. */
export function getSearchRadius(missCount: number): number {
  const shouldWiden = missCount >= 4 && Number.isInteger(Math.log2(missCount));
  return SEARCH_RADIUS_STATES * (shouldWiden ? (missCount / 2) ** 3 : 1);
}

/** Narration follows the text, so `frames` can only be spoken between the anchors on either side of them. */
export function restrictToAnchors(states: IndexRange, frames: IndexRange, anchors: readonly Anchor[]): IndexRange {
  const previousIndex = searchLastIndex(anchors, (anchor) => anchor.frameIndex < frames.start);
  // The margin gives `matchWindow` other positions to compare the best one with.
  const minState = (anchors[previousIndex]?.state ?? 0) - SEARCH_RADIUS_STATES;
  const maxState = (anchors[previousIndex + 1]?.state ?? Infinity) + SEARCH_RADIUS_STATES;
  return { start: Math.max(states.start, minState, 0), end: Math.min(states.end, maxState) };
}
