import { hash } from 'node:crypto';

import { calculateSum } from '@/domain/common/math';

import type { StoredIndex } from './build-index';

const BYTES_PER_TERM = 5;
const HASH_OFFSETS = [0, 4, 8];
const MAX_COUNT = 255;

export interface TitleSketch {
  sketch: Uint8Array;
  /** The length of the title. */
  termCount: number;
}

/** In a plain array the hashes would be floating-point numbers, whose remainder is several times slower. */
export function hashTerm(term: string): Uint32Array {
  const digest = hash('sha256', term, 'buffer');
  return Uint32Array.from(HASH_OFFSETS, (offset) => digest.readUInt32BE(offset));
}

/** Creates a count-min sketch: the term counts of a whole book in about 20 KB, which may be overestimated. */
export function createTitleSketch({ postings }: StoredIndex): TitleSketch {
  const countByTerm = new Map(postings.map(([term, sentenceIndexes]) => [term, sentenceIndexes.length]));
  const sketch = new Uint8Array(Math.max(1, countByTerm.size * BYTES_PER_TERM));
  for (const [term, count] of countByTerm) {
    for (const termHash of hashTerm(term)) {
      const index = termHash % sketch.length;
      sketch[index] = Math.max(sketch[index] ?? 0, Math.min(count, MAX_COUNT));
    }
  }
  return { sketch, termCount: calculateSum([...countByTerm.values()]) };
}

export function estimateTermCount(sketch: Uint8Array, termHashes: Uint32Array): number {
  let count = MAX_COUNT;
  for (const termHash of termHashes) {
    count = Math.min(count, sketch[termHash % sketch.length] ?? 0);
    if (count === 0) break;
  }
  return count;
}
