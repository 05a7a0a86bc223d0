import type { AudioChapter } from '@/domain/catalog/catalog';
import { searchLastIndex } from '@/domain/common/binary-search';
import { clampNumber } from '@/domain/common/math';
import type { Transcript } from '@/domain/media/timed-text';

import { findNearestMatch, matchSegments, type Segment } from './match-segments';

/** A seek to the start of a sentence or a chapter can land a few milliseconds before it. */
const SEEK_TOLERANCE_SEC = 0.05;

interface TimedSegment extends Segment {
  startSec: number;
  endSec: number;
}

/** One version of an audiobook, in whole-book seconds. */
export interface Narration {
  durationSec: number;
  chapters: readonly (TimedSegment & AudioChapter)[];
  /** Empty without a sync map or a transcript. */
  sentences: readonly TimedSegment[];
}

export function createNarration(audioChapters: readonly AudioChapter[], transcript: Transcript): Narration {
  let endSec = 0;
  const chapters = audioChapters.map((chapter) => {
    const startSec = endSec;
    endSec += chapter.durationSec;
    // A file that was encoded again has another key and the same length.
    const keys = [chapter.audioKey, chapter.durationSec.toFixed(1)];
    return { ...chapter, text: chapter.name, keys, startSec, endSec };
  });
  const sentences = transcript.map((sentence, index) => ({
    ...sentence,
    keys: [`${sentence.text}\n${transcript[index + 1]?.text}`],
  }));
  return { durationSec: chapters.at(-1)?.endSec ?? sentences.at(-1)?.endSec ?? 0, chapters, sentences };
}

/** A pause belongs to the segment before it. */
export function findSegmentIndex(segments: readonly TimedSegment[], positionSec: number): number {
  const index = searchLastIndex(segments, ({ startSec }) => startSec <= positionSec + SEEK_TOLERANCE_SEC);
  return Math.max(0, index);
}

/** Returns the function that moves a position to the same fraction of its segment, or to the nearest one's start. */
function createSegmentMover(
  sources: readonly TimedSegment[],
  targets: readonly TimedSegment[],
): (positionSec: number) => number | undefined {
  const matches = matchSegments(sources, targets);
  return (positionSec) => {
    const index = findSegmentIndex(sources, positionSec);
    const source = sources[index];
    const target = targets[findNearestMatch(matches, index) ?? -1];
    if (!source || !target) return undefined;
    if (matches[index] === undefined) return target.startSec;

    const fraction = clampNumber((positionSec - source.startSec) / (source.endSec - source.startSec) || 0, 0, 1);
    const latestSec = Math.max(target.startSec, target.endSec - 2 * SEEK_TOLERANCE_SEC);
    return Math.min(target.startSec + fraction * (target.endSec - target.startSec), latestSec);
  };
}

/** Moves whole-book seconds from one version of an audiobook to another. */
export class AudioDiff {
  private readonly moveBySentence: (positionSec: number) => number | undefined;
  private readonly moveByChapter: (positionSec: number) => number | undefined;

  constructor(
    private readonly source: Narration,
    private readonly target: Narration,
  ) {
    this.moveBySentence = createSegmentMover(source.sentences, target.sentences);
    this.moveByChapter = createSegmentMover(source.chapters, target.chapters);
  }

  moveSeconds(positionSec: number): number {
    const { source, target } = this;
    const isAtEnd = source.chapters.length > 0 && positionSec >= source.durationSec;
    if (isAtEnd) return target.durationSec;
    return (
      this.moveByFile(positionSec) ??
      this.moveBySentence(positionSec) ??
      this.moveByChapter(positionSec) ??
      (positionSec / source.durationSec) * target.durationSec
    );
  }

  private moveByFile(positionSec: number): number | undefined {
    const source = this.source.chapters[findSegmentIndex(this.source.chapters, positionSec)];
    const [target, duplicate] = this.target.chapters.filter(({ audioKey }) => audioKey === source?.audioKey);
    return source && target && !duplicate ? target.startSec + Math.max(0, positionSec - source.startSec) : undefined;
  }
}
