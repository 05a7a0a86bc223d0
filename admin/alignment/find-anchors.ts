import type { AcousticModel } from './acoustic-model';
import type { Features } from './features';
import { divideRange, type IndexRange } from './index-range';
import { type AlignmentInput, type Anchor, matchWindow, type WindowMatch } from './match-window';
import { FRAME_RATE_HZ } from './mel-spectrum';
import { trainNarratorModel } from './narrator-model';
import { selectReliableMatches } from './select-matches';

const WINDOW_FRAME_COUNT = 10 * FRAME_RATE_HZ;
const MIN_WINDOW_COUNT = 2;
/** About 45 seconds of speech. */
const SEARCH_RADIUS_STATES = 1200;
/** About a third of a typical narration rate. */
const MIN_STATES_PER_FRAME = 0.15;
const NARRATOR_PASS_COUNT = 2;

interface AudioWindow {
  frames: IndexRange;
  match?: WindowMatch;
}

/**
 * Matches audio windows to the text, in one pass for each initial model and then in passes with the narrator's model.
 * Passes alternate in direction, so windows missed while the search was widening are reached from the other side.
 * Returns undefined when the audio does not match the text.
 */
export function findAnchors(
  initialModels: readonly AcousticModel[],
  features: Features,
  unitByState: Uint8Array,
): { anchors: Anchor[]; model: AcousticModel } | undefined {
  const windows = splitIntoWindows(features.speechFlags.length);
  const listMatches = (): WindowMatch[] => selectReliableMatches(windows.flatMap((window) => window.match ?? []));

  for (let passIndex = 0; passIndex < initialModels.length + NARRATOR_PASS_COUNT; passIndex++) {
    if (windows.every((window) => window.match)) break;
    const input = {
      model: initialModels[passIndex] ?? trainNarratorModel(features, listMatches()),
      features,
      unitByState,
    };
    if (passIndex % 2 === 0) matchWindows(input, windows, 0);
    else matchWindows(input, windows.toReversed(), unitByState.length);
  }

  const anchors = listMatches().map((match) => match.anchor);
  // A model trained on a few chance matches would confirm them.
  const isCorroborated = anchors.some((anchor, index) => areContinuous(anchors[index - 1], anchor));
  return isCorroborated ? { anchors, model: trainNarratorModel(features, listMatches()) } : undefined;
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

/** Whether a narrator could read from one anchor to the other without stopping or skipping text. */
function areContinuous(first: Anchor | undefined, second: Anchor | undefined): boolean {
  if (!first || !second) return false;
  const statesPerFrame = (second.state - first.state) / (second.frameIndex - first.frameIndex);
  return statesPerFrame >= MIN_STATES_PER_FRAME && statesPerFrame <= 1;
}

/** Widens only after 4, 8, 16, … misses in a row, so that the wrong audio causes few searches of the whole book. */
export function getSearchRadius(missCount: number): number {
  const shouldWiden = missCount >= 4 && Number.isInteger(Math.log2(missCount));
  return SEARCH_RADIUS_STATES * (shouldWiden ? (missCount / 2) ** 3 : 1);
}
