import { calculateSum } from '@/domain/common/math';

/** The indexes from `start` up to, but not including, `end`. */
export interface IndexRange {
  start: number;
  end: number;
}

export function listIndexes({ start, end }: IndexRange): number[] {
  return Array.from({ length: end - start }, (_, offset) => start + offset);
}

/** Returns each longest range of consecutive `items` that satisfy `predicate`. */
export function findRuns<Item>(items: readonly Item[], predicate: (item: Item) => boolean): IndexRange[] {
  const runs: IndexRange[] = [];
  items.forEach((item, index) => {
    if (!predicate(item)) return;
    const lastRun = runs.at(-1);
    if (lastRun?.end === index) lastRun.end += 1;
    else runs.push({ start: index, end: index + 1 });
  });
  return runs;
}

/** Divides a range into consecutive parts in proportion to `weights`. */
export function divideRange({ start, end }: IndexRange, weights: readonly number[]): IndexRange[] {
  const totalWeight = calculateSum(weights) || 1;
  const getBoundary = (weight: number): number => start + Math.round(((end - start) * weight) / totalWeight);

  let cumulativeWeight = 0;
  return weights.map((weight) => {
    cumulativeWeight += weight;
    return { start: getBoundary(cumulativeWeight - weight), end: getBoundary(cumulativeWeight) };
  });
}

export function divideRangeEqually(range: IndexRange, partCount: number): IndexRange[] {
  return divideRange(range, new Array<number>(partCount).fill(1));
}
