import { setImmediate } from 'node:timers/promises';

import type { AcousticModel } from './acoustic-model';
import type { Features } from './features';
import { divideRangeEqually, type IndexRange } from './index-range';
import { type AlignmentInput, type Anchor, matchWindow, type WindowMatch } from './match-window';
import { FRAME_RATE_HZ } from './mel-spectrum';
import { trainNarratorModel } from './narrator-model';
import { getSearchRadius, restrictToAnchors } from './search-range';
import { selectReliableMatches } from './select-matches';

const WINDOW_FRAME_COUNT = 10 * FRAME_RATE_HZ;
const MIN_WINDOW_COUNT = 2;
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
export async function findAnchors(
  initialModels: readonly AcousticModel[],
  features: Features,
  unitByState: Uint8Array,
  signal?: AbortSignal,
): Promise<{ anchors: Anchor[]; model: AcousticModel } | undefined> {
  const windows: AudioWindow[] = splitIntoWindows({ start: 0, end: features.speechFlags.length }).map((frames) => ({
    frames,
  }));
  const listMatches = (): WindowMatch[] => selectReliableMatches(windows.flatMap((window) => window.match ?? []));

  for (let passIndex = 0; passIndex < initialModels.length + NARRATOR_PASS_COUNT; passIndex++) {
    if (windows.every((window) => window.match)) break;
    const input = {
      model: initialModels[passIndex] ?? trainNarratorModel(features, listMatches()),
      features,
      unitByState,
    };
    const confirmedAnchors = selectConfirmedAnchors(listMatches());
    if (passIndex % 2 === 0) await matchWindows(input, windows, 0, confirmedAnchors, signal);
    else await matchWindows(input, windows.toReversed(), unitByState.length, confirmedAnchors, signal);
  }

  const matches = listMatches();
  // A model trained on a few chance matches would confirm them.
  if (selectConfirmedAnchors(matches).length === 0) return undefined;
  return { anchors: matches.map((match) => match.anchor), model: trainNarratorModel(features, matches) };
}

export function splitIntoWindows(frames: IndexRange): IndexRange[] {
  const windowCount = Math.max(Math.ceil((frames.end - frames.start) / WINDOW_FRAME_COUNT), MIN_WINDOW_COUNT);
  return divideRangeEqually(frames, windowCount);
}

/** Sets `match` on each window that lacks one and is found near the previous match. */
async function matchWindows(
  input: AlignmentInput,
  windows: AudioWindow[],
  initialState: number,
  confirmedAnchors: readonly Anchor[],
  signal?: AbortSignal,
): Promise<void> {
  let centerState = initialState;
  let missCount = 0;
  for (const [index, window] of windows.entries()) {
    // Yields to the event loop, where `signal` can be aborted.
    await setImmediate(undefined, { signal });
    const radius = getSearchRadius(missCount);
    const nearbyStates = { start: centerState - radius, end: centerState + radius };
    const states = restrictToAnchors(nearbyStates, window.frames, confirmedAnchors);
    if (states.start < states.end) window.match ??= matchWindow(input, window.frames, states);
    centerState = window.match?.anchor.state ?? centerState;
    // A lone match may be chance, so it does not reset the count.
    missCount = areContinuous(windows[index - 1]?.match?.anchor, window.match?.anchor) ? 0 : missCount + 1;
  }
}

/** Returns the anchors that are continuous with the previous one, which a chance match rarely is. */
function selectConfirmedAnchors(matches: readonly WindowMatch[]): Anchor[] {
  const anchors = matches.map((match) => match.anchor);
  return anchors.filter((anchor, index) => areContinuous(anchors[index - 1], anchor));
}

/** Whether a narrator could read from one anchor to the other without stopping or skipping text. */
export function areContinuous(first: Anchor | undefined, second: Anchor | undefined): boolean {
  if (!first || !second) return false;
  const statesPerFrame = (second.state - first.state) / (second.frameIndex - first.frameIndex);
  return statesPerFrame >= MIN_STATES_PER_FRAME && statesPerFrame <= 1;
}
