import { setImmediate } from 'node:timers/promises';

import type { AcousticModel } from './acoustic-model';
import { areContinuous, splitIntoWindows } from './find-anchors';
import type { IndexRange } from './index-range';
import { trainInitialModels } from './initial-model';
import { type AlignmentInput, matchWindow, type WindowMatch } from './match-window';
import { trainNarratorModel } from './narrator-model';
import { listFrameRanges, type NarrationFile, readNarration } from './read-narration';
import { buildTextStates } from './text-states';

/** Each window costs a search of the whole text. */
const MAX_WINDOW_COUNT = 5;

/** Returns the matches of two consecutive windows from the middle of `frames`, or none. One alone may be chance. */
async function findContinuousMatches(
  input: AlignmentInput,
  frames: IndexRange,
  signal?: AbortSignal,
): Promise<WindowMatch[]> {
  const windows = splitIntoWindows(frames);
  const firstIndex = Math.max(Math.floor((windows.length - MAX_WINDOW_COUNT) / 2), 0);
  let previousMatch: WindowMatch | undefined;
  for (const window of windows.slice(firstIndex, firstIndex + MAX_WINDOW_COUNT)) {
    await setImmediate(undefined, { signal });
    const match = matchWindow(input, window, { start: 0, end: input.unitByState.length });
    if (previousMatch && match && areContinuous(previousMatch.anchor, match.anchor)) return [previousMatch, match];
    previousMatch = match;
  }
  return [];
}

/**
 * Finds each of `files` in `sentences` without assuming an order. Returns a number that grows with the position in the
 * text, or undefined for a file that is not found, such as credits.
 */
export async function locateFiles(
  sentences: readonly string[],
  files: readonly NarrationFile[],
  signal?: AbortSignal,
): Promise<(number | undefined)[]> {
  const features = await readNarration(files, signal);
  const { unitByState } = await buildTextStates(sentences);
  const searches = listFrameRanges(files).map((frames) => ({ frames, matches: [] as WindowMatch[] }));

  async function searchRemainingFiles(model: AcousticModel): Promise<void> {
    for (const search of searches.filter(({ matches }) => matches.length === 0)) {
      search.matches = await findContinuousMatches({ model, features, unitByState }, search.frames, signal);
    }
  }

  for (const model of await trainInitialModels()) await searchRemainingFiles(model);
  const initialMatches = searches.flatMap(({ matches }) => matches);
  if (initialMatches.length > 0) await searchRemainingFiles(trainNarratorModel(features, initialMatches));
  return searches.map(({ matches }) => matches[0]?.anchor.state);
}
