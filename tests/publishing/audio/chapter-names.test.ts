import { nameChapters } from '@/publishing/audio/chapter-names';

function listNames(chapters: Parameters<typeof nameChapters>[0]) {
  return nameChapters(chapters).map((chapter) => chapter.name);
}

test.each([
  ['01 Letting Go', 'Letting Go'],
  ['02 - Letting_Go', 'Letting Go'],
  ['1984 Revisited', '1984 Revisited'],
  ['03', 'Chapter 1'],
])('names the file "%s" "%s"', (fileName, expectedName) => {
  expect(listNames([{ fileName }])).toEqual([expectedName]);
});

test('keeps a number that is part of a tagged title', () => {
  expect(listNames([{ title: '10 Ways to Listen', fileName: '03' }])).toEqual(['10 Ways to Listen']);
});

test("prefers the ebook's chapter name to a track number", () => {
  expect(listNames([{ fileName: 'Track 1', ebookChapterName: 'Trust' }])).toEqual(['Trust']);
});

test('ignores a title tag that every file shares', () => {
  const chapters = ['1 Trust', '2 Focus'].map((fileName) => ({ title: 'Handing Over', fileName }));

  expect(listNames(chapters)).toEqual(['Trust', 'Focus']);
});
