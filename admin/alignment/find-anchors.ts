import { type AcousticModel, trainModel } from './acoustic-model';
import type { Features } from './features';
import { divideRange, type IndexRange } from './index-range';
import { type AlignmentInput, type Anchor, listLabeledFrames, matchWindow, type WindowMatch } from './match-window';
import { FRAME_RATE_HZ } from './mel-spectrum';

const WINDOW_FRAME_COUNT = 10 * FRAME_RATE_HZ;
const MIN_WINDOW_COUNT = 2;
/** About 45 seconds of speech. */
const SEARCH_RADIUS_STATES = 1200;
const ADAPTED_PASS_COUNT = 2;
const MAX_TRAINING_WINDOW_COUNT = 200;

interface AudioWindow {
  frames: IndexRange;
  match?: WindowMatch;
}

/**
 * Matches windows of audio to the text, and after each pass adapts the model to the narrator on the matches so far.
 * Passes alternate in direction, so windows missed while the search was widening are reached from the other side.
 * Returns undefined when the audio does not match the text.
 */
export function findAnchors(
  initialModels: readonly AcousticModel[],
  features: Features,
  unitByState: Uint8Array,
): { anchors: Anchor[]; model: AcousticModel } | undefined {
  const windows = splitIntoWindows(features.speechFlags.length);
  const listMatches = (): WindowMatch[] => selectOrderedMatches(windows.flatMap((window) => window.match ?? []));
  const trainNarratorModel = (): AcousticModel =>
    trainModel(features, sampleMatches(listMatches()).flatMap(listLabeledFrames));

  for (let passIndex = 0; passIndex < initialModels.length + ADAPTED_PASS_COUNT; passIndex++) {
    if (windows.every((window) => window.match)) break;
    const input = { model: initialModels[passIndex] ?? trainNarratorModel(), features, unitByState };
    if (passIndex % 2 === 0) matchWindows(input, windows, 0);
    else matchWindows(input, windows.toReversed(), unitByState.length);
  }

  const anchors = listMatches().map((match) => match.anchor);
  // A model trained on a few chance matches would confirm them.
  const isCorroborated = anchors.some((anchor, index) => areContinuous(anchors[index - 1], anchor));
  return isCorroborated ? { anchors, model: trainNarratorModel() } : undefined;
}

function splitIntoWindows(frameCount: number): AudioWindow[] {
  const windowCount = Math.max(Math.ceil(frameCount / WINDOW_FRAME_COUNT), MIN_WINDOW_COUNT);
  const equalWeights = new Array<number>(windowCount).fill(1);
  return divideRange({ start: 0, end: frameCount }, equalWeights).map((frames) => ({ frames }));
}

/** Sets `match` on each window that lacks one and is found near the previous match. */
function matchWindows(input: AlignmentInput, windows: AudioWindow[], initialState: number): void {
  let centerState = initialState;
  let missCount = 0;
  for (const [index, window] of windows.entries()) {
    const radius = getSearchRadius(missCount);
    const states = { start: Math.max(centerState - radius, 0), end: centerState + radius };
    window.match ??= matchWindow(input, window.frames, states);
    centerState = window.match?.anchor.state ?? centerState;
    // A lone match may be chance, so it does not reset the count.
    missCount = areContinuous(windows[index - 1]?.match?.anchor, window.match?.anchor) ? 0 : missCount + 1;
  }
}

/** Whether a narrator could read from one anchor to the other without skipping text. */
function areContinuous(first: Anchor | undefined, second: Anchor | undefined): boolean {
  if (!first || !second) return false;
  const statesPerFrame = (second.state - first.state) / (second.frameIndex - first.frameIndex);
  return statesPerFrame > 0 && statesPerFrame <= 1;
}

/** Widens only after 2, 4, 8, … misses in a row, so that the wrong audio causes few searches of the whole book. */
export function getSearchRadius(missCount: number): number {
  return SEARCH_RADIUS_STATES * (Number.isInteger(Math.log2(missCount)) ? missCount ** 3 : 1);
}

function sampleMatches(matches: WindowMatch[]): WindowMatch[] {
  const stride = Math.ceil(matches.length / MAX_TRAINING_WINDOW_COUNT);
  return matches.filter((_, index) => index % stride === 0);
}

/** Returns the longest subsequence of `matches` that moves forward through the text. */
export function selectOrderedMatches<Match extends { anchor: Anchor }>(matches: readonly Match[]): Match[] {
  const lastMatchByLength: Match[] = [];
  const predecessors = new Map<Match, Match | undefined>();
  for (const match of matches) {
    const index = lastMatchByLength.findLastIndex(({ anchor }) => anchor.state < match.anchor.state);
    predecessors.set(match, lastMatchByLength[index]);
    lastMatchByLength[index + 1] = match;
  }

  const reversedMatches: Match[] = [];
  for (let match = lastMatchByLength.at(-1); match; match = predecessors.get(match)) reversedMatches.push(match);
  return reversedMatches.reverse();
}
