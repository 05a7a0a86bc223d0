import { discardChanceMatches } from '@/publishing/alignment/discard-chance-matches';

function createChapter(chapterIndex: number, matchedCount: number, unmatchedCount: number) {
  return [
    { chapterIndex, characterCount: matchedCount, frames: { start: 0, end: 3 * matchedCount } },
    { chapterIndex, characterCount: unmatchedCount },
  ];
}

function listKeptChapters(chapters: ReturnType<typeof createChapter>[], frameCount: number) {
  return discardChanceMatches(chapters, frameCount)
    .flat()
    .filter((sentence) => sentence.frames)
    .map((sentence) => sentence.chapterIndex);
}

test('discards one matched line of otherwise unread front matter', () => {
  expect(listKeptChapters([createChapter(0, 30, 400), createChapter(1, 1000, 0)], 4000)).toEqual([1]);
});

test('keeps a short chapter that is matched in full', () => {
  expect(listKeptChapters([createChapter(0, 10, 0), createChapter(1, 1000, 0)], 4000)).toEqual([0, 1]);
});

test('discards matches that cover little of the audio', () => {
  expect(listKeptChapters([createChapter(0, 1000, 0)], 30_000)).toEqual([]);
});

test('keeps the matches of audio that is an excerpt of the text', () => {
  expect(listKeptChapters([createChapter(0, 1000, 9000)], 4000)).toEqual([0]);
});
