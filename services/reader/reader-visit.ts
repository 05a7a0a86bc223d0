import { clampNumber } from '@/domain/common/math';
import type { ReaderLocation } from '@/domain/reader/reader-protocol';

import { VISIT_THRESHOLD } from '../progress/visit-threshold';

/** Returns 1 for a page turn, a fraction for a scroll, and a negative count for a move backwards. */
function calculatePageCount(from: ReaderLocation, to: ReaderLocation): number {
  const earlier = from.startOffset <= to.startOffset ? from : to;
  const pageLength = Math.max(1, earlier.endOffset - earlier.startOffset);
  return clampNumber((to.startOffset - from.startOffset) / pageLength, -1, 1);
}

/** Measures the pages and the time read since a visit began. */
export class ReaderVisit {
  private pageCount = 0;
  private durationSec = 0;

  recordTurn(from: ReaderLocation, to: ReaderLocation): void {
    this.pageCount = Math.max(0, this.pageCount + calculatePageCount(from, to));
  }

  recordDuration(durationSec: number): void {
    this.durationSec += durationSec;
  }

  /** `durationSec` counts only with a positive `pageCount`, because an idle device writes no progress. */
  isThresholdReached(): boolean {
    const isDurationReached = this.pageCount > 0 && this.durationSec >= VISIT_THRESHOLD.durationSec;
    return isDurationReached || this.pageCount >= VISIT_THRESHOLD.pageCount;
  }
}
