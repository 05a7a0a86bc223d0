/** Returns the index of the last item that starts at or before `offset`, or 0 if none does. `items` must be sorted. */
export function findIndexAtOffset(items: readonly { startOffset: number }[], offset: number): number {
  let lowIndex = 0;
  let highIndex = items.length - 1;
  while (lowIndex < highIndex) {
    const middleIndex = Math.ceil((lowIndex + highIndex) / 2);
    if ((items[middleIndex]?.startOffset ?? Infinity) <= offset) lowIndex = middleIndex;
    else highIndex = middleIndex - 1;
  }
  return lowIndex;
}
