import type { Section } from '@/domain/catalog/sections';
import {
  createSectionReference,
  findReferencedSection,
  findSectionsByName,
} from '@/functions/src/storefront/step-sections';

function buildSections(...entries: Partial<Section>[]): Section[] {
  const target = { kind: 'ebook', cfi: 'epubcfi(/6/2!/4)' } as const;
  const defaults = { name: '', depth: 0, isMainText: true, number: null, durationSec: 100, target };
  return entries.map((entry, index) => ({ ...defaults, index, ...entry }));
}

const NESTED_SECTIONS = buildSections(
  { name: 'Part One' },
  { name: 'Summary', depth: 1 },
  { name: 'Part Two' },
  { name: 'Summary', depth: 1 },
  { name: 'A Leader’s Summary', depth: 1 },
);

test.each([
  ['Summary', [1, 3]],
  ['Part Two > Summary', [3]],
  ["a leader's summary", [4]],
  ['Two', []],
])('the name "%s" finds the sections %j', (name, expectedIndexes) => {
  expect(findSectionsByName(NESTED_SECTIONS, name).map(({ index }) => index)).toEqual(expectedIndexes);
});

test('a chapter of another length at the same index is not a renamed chapter', () => {
  const sections = buildSections({ name: 'The Brief', durationSec: 100 });
  const reference = createSectionReference(sections, sections[0]!);

  const newSections = buildSections({ name: 'The Budget', durationSec: 120 });

  expect(findReferencedSection(newSections, 'The Brief', reference)).toBeUndefined();
});
