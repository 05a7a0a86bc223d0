import { calculateSimilarity, listTrigrams, MIN_SIMILARITY, normalizeWords } from './similarity';

/** With more pairs of unmatched segments than this, the book was rewritten and not corrected. */
const MAX_COMPARISON_COUNT = 500_000;

/** A sentence or an audio chapter. */
export interface Segment {
  text: string;
  /** Values that identify the segment more reliably than `text`, the most reliable first. */
  keys: readonly string[];
  /** True for a sentence that is in the same paragraph as the previous one. */
  isContinuation?: boolean;
}

interface Entry {
  index: number;
  /** `Segment.keys`, then `words`. */
  keys: string[];
  words: string;
  isContinuation: boolean;
  trigrams?: Set<string>;
  counterpart?: Entry;
}

type EntryPredicate = (source: Entry, target: Entry) => boolean;

function createEntry({ text, keys, isContinuation = false }: Segment, index: number): Entry {
  const words = normalizeWords(text);
  return { index, keys: [...keys, words], words, isContinuation };
}

function isUnmatched(entry: Entry | undefined): entry is Entry & { counterpart?: undefined } {
  return entry !== undefined && entry.counterpart === undefined;
}

function linkEntries(source: Entry, target: Entry): void {
  source.counterpart = target;
  target.counterpart = source;
}

function compareEntries(source: Entry, target: Entry): number {
  source.trigrams ??= listTrigrams(source.words);
  target.trigrams ??= listTrigrams(target.words);
  return calculateSimilarity(source.trigrams, target.trigrams);
}

/** Indexes the unmatched entries. A key that occurs more than once maps to undefined. */
function indexByUniqueKey(entries: readonly Entry[], keyIndex: number): Map<string | undefined, Entry | undefined> {
  const entryByKey = new Map<string | undefined, Entry | undefined>();
  for (const entry of entries.filter(isUnmatched)) {
    const key = entry.keys[keyIndex];
    entryByKey.set(key, entryByKey.has(key) ? undefined : entry);
  }
  return entryByKey;
}

/** Links the unmatched entries whose key occurs once on each side, wherever they are. */
function matchUniqueKeys(sources: readonly Entry[], targets: readonly Entry[], keyIndex: number): void {
  const targetByKey = indexByUniqueKey(targets, keyIndex);
  for (const [key, source] of indexByUniqueKey(sources, keyIndex)) {
    const target = targetByKey.get(key);
    if (source && target) linkEntries(source, target);
  }
}

/** Extends each run of matches in both directions while `isMatch` holds, and no further than `scope`. */
function matchNeighbors(
  sources: readonly Entry[],
  targets: readonly Entry[],
  isMatch: EntryPredicate,
  scope: 'paragraph' | 'book',
): void {
  for (const step of [1, -1]) {
    for (const entry of step === 1 ? sources : sources.toReversed()) {
      const source = sources[entry.index + step];
      const target = entry.counterpart && targets[entry.counterpart.index + step];
      if (!isUnmatched(source) || !isUnmatched(target)) continue;
      const isInScope = scope === 'book' || (step === 1 ? source : entry).isContinuation;
      if (isInScope && isMatch(source, target)) linkEntries(source, target);
    }
  }
}

/** Links entries that were both edited and moved, the most similar pair first. Repeated text is ambiguous. */
function matchSimilarEntries(sources: readonly Entry[], targets: readonly Entry[]): void {
  const selectEdited = (entries: readonly Entry[], others: readonly Entry[]): Entry[] => {
    const otherWords = new Set(others.filter(isUnmatched).map(({ words }) => words));
    return entries.filter((entry) => isUnmatched(entry) && !otherWords.has(entry.words));
  };
  const editedSources = selectEdited(sources, targets);
  const editedTargets = selectEdited(targets, sources);
  if (editedSources.length * editedTargets.length > MAX_COMPARISON_COUNT) return;

  const pairs = editedSources.flatMap((source) =>
    editedTargets
      .map((target) => ({ source, target, similarity: compareEntries(source, target) }))
      .filter(({ similarity }) => similarity >= MIN_SIMILARITY),
  );
  for (const { source, target } of pairs.sort((left, right) => right.similarity - left.similarity)) {
    if (isUnmatched(source) && isUnmatched(target)) linkEntries(source, target);
  }
}

/**
 * Returns, for each segment of `sourceSegments`, the index of the same segment in `targetSegments`, or undefined if
 * it is gone. This is Heckel's diff (1978) plus edited segments. A Myers diff would report each move as a deletion.
 */
export function matchSegments(
  sourceSegments: readonly Segment[],
  targetSegments: readonly Segment[],
): (number | undefined)[] {
  const sources = sourceSegments.map(createEntry);
  const targets = targetSegments.map(createEntry);
  const isSimilar: EntryPredicate = (source, target) => compareEntries(source, target) >= MIN_SIMILARITY;
  const isOnlyReplacement: EntryPredicate = (source, target) =>
    sources[source.index - 1]?.counterpart === targets[target.index - 1] &&
    sources[source.index + 1]?.counterpart === targets[target.index + 1];

  // `keys` is ordered from the most to the least specific.
  for (const keyIndex of sources[0]?.keys.keys() ?? []) matchUniqueKeys(sources, targets, keyIndex);
  matchNeighbors(sources, targets, isSimilar, 'paragraph');
  matchSimilarEntries(sources, targets);
  matchNeighbors(sources, targets, isSimilar, 'paragraph');
  matchNeighbors(sources, targets, isSimilar, 'book');
  matchNeighbors(sources, targets, isOnlyReplacement, 'book');
  return sources.map((source) => source.counterpart?.index);
}

/** Returns the match of the segment nearest to `sourceIndex` that has one, and prefers the later of two. */
export function findNearestMatch(matches: readonly (number | undefined)[], sourceIndex: number): number | undefined {
  for (let distance = 0; distance < matches.length; distance += 1) {
    const targetIndex = matches[sourceIndex + distance] ?? matches[sourceIndex - distance];
    if (targetIndex !== undefined) return targetIndex;
  }
  return undefined;
}
