import { collapse, compare, parse } from 'foliate-js/epubcfi.js';

import type { ReaderLocation } from './reader-protocol';

const SPINE_STEP_PATTERN = /^epubcfi\(\/\d+(?:\[[^\]]*\])?\/(\d+)/;
const STEP_PATTERN = /\/\d+(?:\[(?:\^.|[^\]])*\])?(?::\d+|!)?/g;

/** Returns the spine index that `cfi` points into, or -1 for other text. It is cheap enough for thousands of CFIs. */
export function getSectionIndex(cfi: string): number {
  // The steps of a CFI number child elements 2, 4, 6 and so on.
  return Number(SPINE_STEP_PATTERN.exec(cfi)?.[1] ?? 0) / 2 - 1;
}

/** Whether a position, or any part of a range, is on the visible page. */
export function isCfiVisible(cfi: string, { startCfi, endCfi }: Pick<ReaderLocation, 'startCfi' | 'endCfi'>): boolean {
  const sectionIndex = getSectionIndex(cfi);
  if (sectionIndex < getSectionIndex(startCfi) || sectionIndex > getSectionIndex(endCfi)) return false;
  const startOrder = compare(collapse(cfi), startCfi);
  if (startOrder < 0) return compare(collapse(cfi, true), startCfi) > 0;
  return startOrder === 0 || compare(collapse(cfi), endCfi) < 0;
}

export function containsCfiRange(outer: string, inner: string): boolean {
  if (getSectionIndex(outer) !== getSectionIndex(inner)) return false;
  return compare(collapse(outer), collapse(inner)) <= 0 && compare(collapse(outer, true), collapse(inner, true)) >= 0;
}

/** Returns the range from the start of `firstCfi` to the end of `lastCfi`, which are points or ranges. */
export function joinCfiRanges(firstCfi: string, lastCfi: string): string {
  const startSteps: string[] = collapse(firstCfi).match(STEP_PATTERN) ?? [];
  const endSteps: string[] = collapse(lastCfi, true).match(STEP_PATTERN) ?? [];
  const commonCount = startSteps.findIndex((step, index) => step !== endSteps[index]);
  const paths = [startSteps.slice(0, commonCount), startSteps.slice(commonCount), endSteps.slice(commonCount)];
  return `epubcfi(${paths.map((steps) => steps.join('')).join(',')})`;
}

export function sortInReadingOrder<Item>(items: readonly Item[], getCfi: (item: Item) => string): Item[] {
  return items
    .map((item) => ({ item, parsedCfi: parse(getCfi(item)) }))
    .sort((left, right) => compare(left.parsedCfi, right.parsedCfi))
    .map(({ item }) => item);
}
