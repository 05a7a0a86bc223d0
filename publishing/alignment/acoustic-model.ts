import { type Features, getVector, UNITS_PER_DEVIATION, VECTOR_SIZE } from './features';
import { PHONE_UNIT_COUNT } from './phone-units';

/** Every unit also gets this many frames of average speech, so that a rare phone is not overfitted. */
const PRIOR_FRAME_COUNT = 10;

interface Gaussian {
  means: Float64Array;
  precisions: Float64Array;
  logNormalizer: number;
}

export interface AcousticModel {
  gaussianByUnit: Gaussian[];
  /** The filler's score in a speech frame, which text must beat to count as spoken. */
  fillerScore: number;
}

export interface LabeledFrame {
  frameIndex: number;
  unit: number;
}

/** Fits each phone unit's diagonal Gaussian to the speech frames that are labeled with it. */
export function trainGaussians(features: Features, frames: readonly LabeledFrame[]): Gaussian[] {
  const vectorsByUnit = Array.from({ length: PHONE_UNIT_COUNT }, (): Int8Array[] => []);
  for (const { frameIndex, unit } of frames) {
    if (features.speechFlags[frameIndex]) vectorsByUnit[unit]?.push(getVector(features, frameIndex));
  }
  return vectorsByUnit.map(fitGaussian);
}

function fitGaussian(vectors: Int8Array[]): Gaussian {
  const averageWithPrior = (priorValue: number, getValue: (vector: Int8Array) => number): number =>
    vectors.reduce((sum, vector) => sum + getValue(vector), priorValue * PRIOR_FRAME_COUNT) /
    (vectors.length + PRIOR_FRAME_COUNT);

  const means = new Float64Array(VECTOR_SIZE).map((_, dimension) =>
    averageWithPrior(0, (vector) => vector[dimension] ?? 0),
  );
  const variances = means.map((mean, dimension) =>
    averageWithPrior(UNITS_PER_DEVIATION ** 2, (vector) => ((vector[dimension] ?? 0) - mean) ** 2),
  );
  return {
    means,
    precisions: variances.map((variance) => 1 / variance),
    logNormalizer: variances.reduce((sum, variance) => sum - Math.log(variance) / 2, 0),
  };
}

function calculateLogDensity({ means, precisions, logNormalizer }: Gaussian, vector: Int8Array): number {
  let distance = 0;
  for (let dimension = 0; dimension < vector.length; dimension++) {
    const difference = (vector[dimension] ?? 0) - (means[dimension] ?? 0);
    distance += difference * difference * (precisions[dimension] ?? 0);
  }
  return logNormalizer - distance / 2;
}

export function calculateLogDensities(gaussians: readonly Gaussian[], vector: Int8Array): number[] {
  const logDensities: number[] = [];
  // `map` would box every result, and this runs for every frame.
  for (const gaussian of gaussians) logDensities.push(calculateLogDensity(gaussian, vector));
  return logDensities;
}
