import { type AcousticModel, calculateLogDensities } from './acoustic-model';
import { type Features, getVector } from './features';
import { FILLER_UNIT, PHONE_UNIT_COUNT } from './phone-units';

// Looking up a global in an inner loop is slow in Jest's sandbox.
const { exp, log, max } = Math;

/** Neighbouring frames and dimensions are correlated, so unscaled likelihoods are overconfident. */
const ACOUSTIC_SCALE = 0.5;
const MIN_PHONE_SCORE = -5;
/** Stops a path from resting in one phone that happens to resemble the audio. */
const SPEECH_ADVANCE_SCORE = 0.8;

/** Log-domain scores that a path collects in one frame. */
export interface FrameScores {
  /** For being in a state of each unit. */
  scoreByUnit: Float64Array;
  /** For having moved on from the previous state. */
  advanceScore: number;
}

/** A narrator may pause anywhere, preferably between sentences, but reads nothing while silent. */
export const SILENCE_SCORES: FrameScores = {
  scoreByUnit: Float64Array.from({ length: PHONE_UNIT_COUNT + 1 }, (_, unit) => (unit === FILLER_UNIT ? 0 : -0.1)),
  advanceScore: -2,
};

/** A phone unit's score is the log of how much better it explains the frame than the average unit does. */
export function scoreFrame(model: AcousticModel, features: Features, frameIndex: number): FrameScores {
  if (!features.speechFlags[frameIndex]) return SILENCE_SCORES;

  const logDensities = calculateLogDensities(model.gaussianByUnit, getVector(features, frameIndex));
  let likelihoodSum = 0;
  for (const logDensity of logDensities) likelihoodSum += exp(ACOUSTIC_SCALE * logDensity);
  const logAverage = log(likelihoodSum / PHONE_UNIT_COUNT);

  const scoreByUnit = new Float64Array(PHONE_UNIT_COUNT + 1);
  for (let unit = 0; unit < logDensities.length; unit++) {
    scoreByUnit[unit] = max(ACOUSTIC_SCALE * (logDensities[unit] ?? 0) - logAverage, MIN_PHONE_SCORE);
  }
  scoreByUnit[FILLER_UNIT] = model.fillerScore;
  return { scoreByUnit, advanceScore: SPEECH_ADVANCE_SCORE };
}
