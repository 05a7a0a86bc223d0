import { extractFeatures } from '@/publishing/alignment/features';
import { synthesizeSpeech } from '@/publishing/alignment/flite';
import { calculateMelSpectra } from '@/publishing/alignment/mel-spectrum';

function createTone(frequencyHz: number) {
  return Int16Array.from({ length: 8000 }, (_, index) => 8000 * Math.sin((2 * Math.PI * frequencyHz * index) / 8000));
}

test.each([
  [180, 0],
  [3500, 21],
])('a tone of %i Hz is strongest in band %i', (frequencyHz, expectedBand) => {
  const [spectrum = []] = calculateMelSpectra(createTone(frequencyHz));

  expect(spectrum.indexOf(Math.max(...spectrum))).toBe(expectedBand);
});

test('flags sound and not the silence after it', () => {
  const { speechFlags } = extractFeatures(Int16Array.from([...createTone(500), ...new Int16Array(8000)]));

  expect(speechFlags.join('')).toBe('1'.repeat(50) + '0'.repeat(50));
});

test('gives the same vectors at a quarter of the volume', async () => {
  const { samples } = await synthesizeSpeech('Listen before you give an answer.');

  const loudVectors = extractFeatures(samples).vectors;
  const quietVectors = extractFeatures(samples.map((sample) => sample / 4)).vectors;

  const differences = Array.from(loudVectors, (value, index) => Math.abs(value - Number(quietVectors[index])));
  expect(Math.max(...differences)).toBeLessThanOrEqual(3);
});
