import { searchLastIndex } from '@/domain/common/binary-search';

/** Returns the index of the last item that starts at or before `offset`, or 0 if none does. `items` must be sorted. */
export function findIndexAtOffset(items: readonly { startOffset: number }[], offset: number): number {
  const index = searchLastIndex(items, (item) => item.startOffset <= offset);
  return Math.max(index, 0);
}
