import { calculateSum, clampNumber } from '@/domain/common/math';

import { listIndexes } from './index-range';
import { BAND_COUNT, calculateMelSpectra } from './mel-spectrum';

const CEPSTRUM_SIZE = 10;
/** Each cepstral coefficient and its delta. */
export const VECTOR_SIZE = 2 * CEPSTRUM_SIZE;
/** Vectors are stored as bytes, so that 60 hours take 230 MB. */
export const UNITS_PER_DEVIATION = 30;

const POWER_FLOOR_RATIO = 1e-3;
const NOISE_QUANTILE = 0.05;
const SPEECH_QUANTILE = 0.95;
/** The position of the speech threshold between the noise level (0) and the speech level (1). */
const SPEECH_THRESHOLD_RATIO = 0.15;

export interface Features {
  /** `VECTOR_SIZE` values for each frame. */
  vectors: Int8Array;
  /** For each frame, 1 for speech and 0 for silence. */
  speechFlags: Uint8Array;
}

export function createFeatures(frameCount: number): Features {
  return { vectors: new Int8Array(frameCount * VECTOR_SIZE), speechFlags: new Uint8Array(frameCount) };
}

export function getVector({ vectors }: Features, frameIndex: number): Int8Array {
  return vectors.subarray(frameIndex * VECTOR_SIZE, (frameIndex + 1) * VECTOR_SIZE);
}

/** Returns MFCCs with deltas, normalized over the speech in `samples` to cancel gain and microphone response. */
export function extractFeatures(samples: Int16Array): Features {
  const logSpectra = convertToLogSpectra(calculateMelSpectra(samples));
  const features = createFeatures(logSpectra.length);
  features.speechFlags.set(detectSpeech(logSpectra.map(calculateSum)));

  listIndexes({ start: 0, end: CEPSTRUM_SIZE })
    .map((order) => calculateCepstralSeries(logSpectra, order))
    .flatMap((series) => [series, calculateDeltas(series)])
    .forEach((series, dimension) => storeNormalizedSeries(features, dimension, series));
  return features;
}

/** The floor gives digital silence and quiet room noise the same spectrum. */
function convertToLogSpectra(spectra: number[][]): number[][] {
  const powerFloor = 1 + POWER_FLOOR_RATIO * calculateMean(spectra.map(calculateMean));
  return spectra.map((spectrum) => spectrum.map((power) => Math.log(power + powerFloor)));
}

function detectSpeech(levels: number[]): number[] {
  const sortedLevels = Float64Array.from(levels).sort();
  const noiseLevel = sortedLevels[Math.floor(levels.length * NOISE_QUANTILE)] ?? 0;
  const speechLevel = sortedLevels[Math.floor(levels.length * SPEECH_QUANTILE)] ?? 0;
  const threshold = noiseLevel + SPEECH_THRESHOLD_RATIO * (speechLevel - noiseLevel);
  return levels.map((level) => Number(level > threshold));
}

/** Returns one coefficient of each frame's discrete cosine transform. */
function calculateCepstralSeries(logSpectra: number[][], order: number): number[] {
  const basis = Array.from({ length: BAND_COUNT }, (_, band) =>
    Math.cos((Math.PI * order * (band + 0.5)) / BAND_COUNT),
  );
  return logSpectra.map((spectrum) => spectrum.reduce((sum, value, band) => sum + value * (basis[band] ?? 0), 0));
}

function calculateDeltas(series: number[]): number[] {
  return series.map((value, index) => (series[index + 1] ?? value) - (series[Math.max(index - 1, 0)] ?? value));
}

function storeNormalizedSeries({ vectors, speechFlags }: Features, dimension: number, series: number[]): void {
  const speechValues = series.filter((_, frameIndex) => speechFlags[frameIndex]);
  const mean = calculateMean(speechValues);
  const deviation = Math.sqrt(calculateMean(speechValues.map((value) => (value - mean) ** 2))) || 1;
  series.forEach((value, frameIndex) => {
    const units = Math.round(((value - mean) / deviation) * UNITS_PER_DEVIATION);
    vectors[frameIndex * VECTOR_SIZE + dimension] = clampNumber(units, -128, 127);
  });
}

function calculateMean(values: number[]): number {
  return calculateSum(values) / Math.max(values.length, 1);
}
