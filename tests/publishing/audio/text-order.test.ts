import { planCuts } from '@/publishing/audio/cut-at-chapters';
import { sortByTextPosition } from '@/publishing/audio/text-order';

test('files that are not in the text stay at the start and the end', () => {
  expect(sortByTextPosition(['opening', 'b', 'a', 'closing'], [undefined, 20, 10, undefined])).toEqual([
    'opening',
    'a',
    'b',
    'closing',
  ]);
});

test('a file that is not in the text moves with the file before it', () => {
  expect(sortByTextPosition(['b', 'music', 'a'], [20, undefined, 10])).toEqual(['a', 'b', 'music']);
});

test('no cut leaves less than 15 seconds', () => {
  expect(planCuts(300, [-50, 2, 100, 104, 290, 400])).toEqual([
    { startSec: 0, durationSec: 100 },
    { startSec: 100, durationSec: 200 },
  ]);
});
