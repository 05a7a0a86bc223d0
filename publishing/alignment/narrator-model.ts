import { type AcousticModel, type LabeledFrame, trainGaussians } from './acoustic-model';
import type { Features } from './features';
import type { WindowMatch } from './match-window';

/** With a model of the narrator, the right text averages about 2.3 a frame and the wrong text about 1.1. */
const FILLER_SCORE = 1.35;
const MAX_TRAINING_MATCH_COUNT = 200;

/** Trains a model on the narrator's own voice, from an evenly spaced sample of `matches`. */
export function trainNarratorModel(features: Features, matches: readonly WindowMatch[]): AcousticModel {
  const stride = Math.ceil(matches.length / MAX_TRAINING_MATCH_COUNT);
  const frames = matches.filter((_, index) => index % stride === 0).flatMap(listLabeledFrames);
  return { gaussianByUnit: trainGaussians(features, frames), fillerScore: FILLER_SCORE };
}

function listLabeledFrames({ frames, unitByFrame }: WindowMatch): LabeledFrame[] {
  return Array.from(unitByFrame, (unit, offset) => ({ frameIndex: frames.start + offset, unit }));
}
