import { loadSampleItems, type SampleItem } from '@/tests/support/sample-items';

let sampleItems: SampleItem[];

const listQuotations = ({ text }: SampleItem) =>
  text.guide!.sections.flatMap(({ ideas }) => ideas.map(({ quotation }) => quotation));

beforeAll(async () => {
  sampleItems = await loadSampleItems();
}, 60_000);

test('all 14 items have a valid guide that is labelled as AI-drafted', () => {
  expect(sampleItems.filter(({ text }) => text.guide?.draftedBy === 'ai')).toHaveLength(14);
});

test('every chapter and lesson has situations', () => {
  const sections = sampleItems.flatMap(({ outline }) => outline.sections);

  expect(sections.filter(({ situations }) => situations.length === 0)).toEqual([]);
});

test('every quotation of a narrated item has a second', () => {
  const quotations = sampleItems.filter(({ item }) => item.durationSec > 0).flatMap(listQuotations);

  expect(quotations.filter(({ startSec }) => startSec === null)).toEqual([]);
});
