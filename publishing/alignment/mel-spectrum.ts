import FFT from 'fft.js';

import { listIndexes } from './index-range';

export const SAMPLE_RATE_HZ = 8000;
export const FRAME_RATE_HZ = 50;
export const BAND_COUNT = 22;

const SAMPLES_PER_FRAME = SAMPLE_RATE_HZ / FRAME_RATE_HZ;
const FFT_SIZE = 256;
const MIN_FREQUENCY_HZ = 120;
const MAX_FREQUENCY_HZ = 3800;
const PRE_EMPHASIS = 0.97;

interface MelFilterTap {
  bandIndex: number;
  binIndex: number;
  weight: number;
}

const fft = new FFT(FFT_SIZE);
const hannWindow = Float64Array.from({ length: FFT_SIZE }, (_, index) => Math.sin((Math.PI * index) / FFT_SIZE) ** 2);
const melFilterTaps = listIndexes({ start: 0, end: BAND_COUNT }).flatMap(createMelFilter);

function convertToMel(frequencyHz: number): number {
  return 1127 * Math.log(1 + frequencyHz / 700);
}

/** Returns the non-zero weights of a band's triangular filter. */
function createMelFilter(bandIndex: number): MelFilterTap[] {
  const spacingMel = (convertToMel(MAX_FREQUENCY_HZ) - convertToMel(MIN_FREQUENCY_HZ)) / (BAND_COUNT + 1);
  const centerMel = convertToMel(MIN_FREQUENCY_HZ) + (bandIndex + 1) * spacingMel;
  return listIndexes({ start: 0, end: FFT_SIZE / 2 })
    .map((binIndex) => {
      const binMel = convertToMel((binIndex * SAMPLE_RATE_HZ) / FFT_SIZE);
      return { bandIndex, binIndex, weight: 1 - Math.abs(binMel - centerMel) / spacingMel };
    })
    .filter((tap) => tap.weight > 0);
}

/** Returns the power in each mel band, for each frame of `samples`. */
export function calculateMelSpectra(samples: Int16Array): number[][] {
  const windowedSamples = new Float64Array(FFT_SIZE);
  const complexBins = new Float64Array(2 * FFT_SIZE);

  return Array.from({ length: Math.floor(samples.length / SAMPLES_PER_FRAME) }, (_, frameIndex) => {
    const firstSampleIndex = frameIndex * SAMPLES_PER_FRAME;
    for (let offset = 0; offset < FFT_SIZE; offset++) {
      const sample = samples[firstSampleIndex + offset + 1] ?? 0;
      const previousSample = samples[firstSampleIndex + offset] ?? 0;
      windowedSamples[offset] = (sample - PRE_EMPHASIS * previousSample) * (hannWindow[offset] ?? 0);
    }
    fft.realTransform(complexBins, windowedSamples);
    return applyMelFilters(complexBins);
  });
}

function applyMelFilters(complexBins: Float64Array): number[] {
  const powers = new Array<number>(BAND_COUNT).fill(0);
  for (const { bandIndex, binIndex, weight } of melFilterTaps) {
    const real = complexBins[2 * binIndex] ?? 0;
    const imaginary = complexBins[2 * binIndex + 1] ?? 0;
    powers[bandIndex] = (powers[bandIndex] ?? 0) + weight * (real * real + imaginary * imaginary);
  }
  return powers;
}
