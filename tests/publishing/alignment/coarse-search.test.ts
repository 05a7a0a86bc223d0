import { createHash } from 'node:crypto';

import { scoreLikelyEndStates } from '@/publishing/alignment/coarse-search';
import { FILLER_UNIT } from '@/publishing/alignment/phone-units';

test('a long text has its exact best score in the state where the spoken units end', () => {
  const pseudorandomBytes = createHash('shake128', { outputLength: 50_000 }).digest();
  const units = [...pseudorandomBytes].flatMap((byte) => [2 * (byte % 40), 2 * (byte % 40) + 1]);
  const frames = units.slice(70_190, 70_230).map((unit) => ({
    scoreByUnit: new Float64Array(FILLER_UNIT + 1).fill(-5).with(unit, 1),
    advanceScore: 0,
  }));

  expect(scoreLikelyEndStates(frames, Uint8Array.from(units)).indexOf(40)).toBe(70_229);
});
