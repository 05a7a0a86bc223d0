import { listEbookSections } from '@/domain/catalog/sections';

/** Each chapter has 1,000 characters and takes one minute to read. */
function listSections(...entries: [name: string, depth: number][]) {
  const chapters = entries.map(([name, depth], index) => ({
    index,
    name,
    depth,
    cfi: 'epubcfi(/6/2!/4)',
    startOffset: index * 1000,
    isMainText: true,
  }));
  const mainTextEndOffset = entries.length * 1000;
  const wordCount = entries.length * 238;
  return listEbookSections({
    chapters,
    sectionCharacterCounts: [],
    mainTextStartOffset: 0,
    mainTextEndOffset,
    wordCount,
  });
}

test('does not count an introduction as a chapter', () => {
  const sections = listSections(['Introduction', 0], ['Plans', 0], ['Costs', 0]);

  expect(sections.map(({ number }) => number)).toEqual([null, 1, 2]);
});

test('does not number chapters whose names have numbers', () => {
  const sections = listSections(['Dedication', 0], ['I: Plans', 0], ['II: Costs', 0]);

  expect(sections.map(({ number }) => number)).toEqual([null, null, null]);
});

test("includes the nested chapters in a part's reading time", () => {
  const sections = listSections(['Part One', 0], ['Plans', 1], ['Costs', 1], ['Part Two', 0]);

  expect(sections.map(({ durationSec }) => durationSec)).toEqual([180, 60, 60, 60]);
});
