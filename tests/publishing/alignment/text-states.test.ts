import { FILLER_UNIT, getPhoneUnits, reversePhones } from '@/publishing/alignment/phone-units';
import { buildTextStates } from '@/publishing/alignment/text-states';

test('puts a filler state on both sides of a sentence', async () => {
  const { unitByState } = await buildTextStates(['Go.']);

  expect([...unitByState]).toEqual([FILLER_UNIT, ...['g', 'ow'].flatMap(getPhoneUnits), FILLER_UNIT]);
});

test('gives no states to a sentence with nothing to pronounce', async () => {
  const { statesBySentence } = await buildTextStates(['Go.', '* * *', 'Now.']);

  expect(statesBySentence).toEqual([
    { start: 1, end: 5 },
    { start: 6, end: 6 },
    { start: 6, end: 10 },
  ]);
});

test('reversing the phones of "top" gives the states of "pot"', async () => {
  const [top, pot] = [await buildTextStates(['top']), await buildTextStates(['pot'])];

  expect([...reversePhones(top.unitByState)]).toEqual([...pot.unitByState]);
});
