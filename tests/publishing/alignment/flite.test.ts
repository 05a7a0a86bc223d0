import { pronounceWords, synthesizeSpeech } from '@/publishing/alignment/flite';

test('keeps words and phones paired after a number that expands to several words', async () => {
  const phonesByWord = await pronounceWords(['1984', 'team']);

  expect(phonesByWord.get('team')).toEqual(['pau', 't', 'iy', 'm', 'pau']);
});

test('synthesizes 8 kHz samples that last as long as their segments', async () => {
  const { samples, segments } = await synthesizeSpeech('Listen before you give an answer.');

  expect(samples.length / 8000).toBeCloseTo(Number(segments.at(-1)?.endSec), 0);
});
