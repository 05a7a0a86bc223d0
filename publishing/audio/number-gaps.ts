import { findDifferingIndex, isSequenceNumber, type Position } from './name-position';

/** Rippers write disc 2, track 1 as 201. */
const DISC_MULTIPLIER = 100;

export interface NumberGap {
  /** The index of the position that follows the gap. */
  nextIndex: number;
  firstNumber: number;
  lastNumber: number;
}

function isDiscStart(previousNumber: number, number: number): boolean {
  const isNextDisc = Math.floor(number / DISC_MULTIPLIER) === Math.floor(previousNumber / DISC_MULTIPLIER) + 1;
  return isNextDisc && number % DISC_MULTIPLIER <= 1;
}

function findGap(previousNumber: number, number: number | undefined, nextIndex: number): NumberGap[] {
  if (!isSequenceNumber(number) || number <= previousNumber + 1 || isDiscStart(previousNumber, number)) return [];
  return [{ nextIndex, firstNumber: previousNumber + 1, lastNumber: number - 1 }];
}

/** A sequence, such as a disc's tracks, starts at 0 or 1, or continues the count of the files before it. */
function findStartGap(positions: readonly Position[], index: number): NumberGap[] {
  const [previous, position = [], next] = [positions[index - 1], positions[index], positions[index + 1]];
  if (!next) return [];
  const depth = findDifferingIndex(position, next);
  const previousValue = previous?.[depth];
  const isSameSequence = previous && findDifferingIndex(previous, position) >= depth && !(Number(previousValue) < 0);
  if (isSameSequence || !isSequenceNumber(next[depth]) || position[depth] === index + 1) return [];
  const isContinued = isSequenceNumber(previousValue) && Number(position[depth]) > previousValue;
  return findGap(isContinued ? previousValue : 0, position[depth], index);
}

/** Returns the numbers that `positions`, which must be sorted, skip. */
export function findNumberGaps(positions: readonly Position[]): NumberGap[] {
  return positions.flatMap((position, index) => {
    const previous = positions[index - 1] ?? [];
    const depth = findDifferingIndex(previous, position);
    const previousValue = previous[depth];
    const stepGaps = isSequenceNumber(previousValue) ? findGap(previousValue, position[depth], index) : [];
    return [...stepGaps, ...findStartGap(positions, index)];
  });
}
