import { divideRange, findRuns, type IndexRange, listIndexes } from './index-range';
import { countCharacters, type LocatedSentence } from './located-sentence';
import { FRAME_RATE_HZ } from './mel-spectrum';

/** A typical narration rate of 18 characters a second, pauses excluded. */
const FRAMES_PER_CHARACTER = FRAME_RATE_HZ / 18;
/** The bounds of a narrated run's duration, relative to its typical duration. */
const MIN_DURATION_RATIO = 0.4;
const MAX_DURATION_RATIO = 2.5;
/** Between chapters, less unmatched speech than this is taken for credits. */
const MAX_CREDITS_FRAME_COUNT = 90 * FRAME_RATE_HZ;

/** Consecutive unmatched sentences and the matched ones on either side. */
interface UnmatchedRun {
  sentences: readonly LocatedSentence[];
  previous?: LocatedSentence;
  next?: LocatedSentence;
}

/** Spreads each run of unmatched sentences over the unmatched speech at its position, if there is enough of it. */
export function interpolateSentences(
  sentences: readonly LocatedSentence[],
  speechFlags: Uint8Array,
): LocatedSentence[] {
  const interpolatedFrames = new Map<number, IndexRange>();
  for (const { start, end } of findRuns(sentences, (sentence) => !sentence.frames)) {
    const run = { sentences: sentences.slice(start, end), previous: sentences[start - 1], next: sentences[end] };
    locateRun(run, speechFlags).forEach((frames, offset) => interpolatedFrames.set(start + offset, frames));
  }
  return sentences.map((sentence, index) => {
    const frames = interpolatedFrames.get(index);
    return frames ? { ...sentence, frames, isInterpolated: true } : sentence;
  });
}

/** Returns the frames of each of the run's sentences, or nothing when the run is not narrated. */
function locateRun(run: UnmatchedRun, speechFlags: Uint8Array): IndexRange[] {
  const gap = { start: run.previous?.frames?.end ?? 0, end: run.next?.frames?.start ?? speechFlags.length };
  const characterCounts = run.sentences.map((sentence) => sentence.characterCount);
  // When nothing matched, proportional times still let members switch formats near their position.
  if (!run.previous && !run.next) return divideRange(gap, characterCounts);

  const speechFrames = selectRunFrames(
    run,
    listIndexes(gap).filter((frameIndex) => speechFlags[frameIndex]),
  );
  const lastFrame = speechFrames.at(-1);
  if (lastFrame === undefined) return [];
  return divideRange({ start: 0, end: speechFrames.length }, characterCounts).map(({ start, end }) => ({
    start: speechFrames[start] ?? lastFrame + 1,
    end: speechFrames[end] ?? lastFrame + 1,
  }));
}

/** Returns those of the gap's `speechFrames` that the run can account for. */
function selectRunFrames({ sentences, previous, next }: UnmatchedRun, speechFrames: number[]): number[] {
  const typicalFrameCount = countCharacters(sentences) * FRAMES_PER_CHARACTER;
  if (speechFrames.length < MIN_DURATION_RATIO * typicalFrameCount) return [];

  const neighborChapters = [previous?.chapterIndex, next?.chapterIndex];
  const hasWholeChapter = sentences.some(({ chapterIndex }) => !neighborChapters.includes(chapterIndex));
  if (hasWholeChapter && speechFrames.length < MAX_CREDITS_FRAME_COUNT) return [];

  // Surplus speech is taken for credits, which come before a chapter's opening or after its end.
  const maxFrameCount = Math.ceil(MAX_DURATION_RATIO * typicalFrameCount);
  const isChapterOpening = sentences[0]?.chapterIndex !== previous?.chapterIndex;
  return isChapterOpening ? speechFrames.slice(-maxFrameCount) : speechFrames.slice(0, maxFrameCount);
}
