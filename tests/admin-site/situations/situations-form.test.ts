import { moveStep } from '@/admin-site/situations/situations-form';

const GROUPS = [['A', 'B'], ['C']].map((sections, index) => ({
  key: String(index),
  name: 'Part',
  steps: sections.map((section) => ({ item: 'test-title', section })),
}));

test.each([
  ['within its group', 0, 0, 1, [['B', 'A'], ['C']]],
  ['to the start of the next group', 0, 1, 1, [['A'], ['B', 'C']]],
  ['to the end of the previous group', 1, 0, -1, [['A', 'B', 'C'], []]],
  ['nowhere from the start of the page', 0, 0, -1, [['A', 'B'], ['C']]],
] as const)('a step moves %s', (_name, groupIndex, stepIndex, offset, expectedSections) => {
  const groups = moveStep(GROUPS, groupIndex, stepIndex, offset);

  expect(groups.map(({ steps }) => steps.map(({ section }) => section))).toEqual(expectedSections);
});
