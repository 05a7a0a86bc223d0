import { trainGaussians } from '@/publishing/alignment/acoustic-model';
import { createFeatures, getVector } from '@/publishing/alignment/features';
import { scoreFrame } from '@/publishing/alignment/frame-scores';
import { FILLER_UNIT } from '@/publishing/alignment/phone-units';

/** Frames 0 and 1 are speech labeled with units 4 and 9. Frame 2 is silence. */
function findBestUnit(frameIndex: number) {
  const features = createFeatures(3);
  features.speechFlags.set([1, 1, 0]);
  getVector(features, 0).fill(30);
  getVector(features, 1).fill(-30);
  const gaussianByUnit = trainGaussians(features, [
    { frameIndex: 0, unit: 4 },
    { frameIndex: 1, unit: 9 },
  ]);

  const { scoreByUnit } = scoreFrame({ gaussianByUnit, fillerScore: 0 }, features, frameIndex);
  return scoreByUnit.indexOf(Math.max(...scoreByUnit));
}

test('speech scores highest for the unit that was trained on it', () => {
  expect([0, 1].map(findBestUnit)).toEqual([4, 9]);
});

test('silence scores highest for the filler', () => {
  expect(findBestUnit(2)).toBe(FILLER_UNIT);
});
