import { interpolateSentences } from '@/publishing/alignment/interpolate-sentences';

/** Returns the frames of `unmatched` when `gapFlags` lie between two matched sentences, from frame 100 on. */
function interpolateGap(
  unmatched: { chapterIndex: number; characterCount: number }[],
  gapFlags: number[],
  nextChapterIndex = 0,
) {
  const gapEnd = 100 + gapFlags.length;
  const sentences = [
    { chapterIndex: 0, characterCount: 36, frames: { start: 0, end: 100 } },
    ...unmatched,
    { chapterIndex: nextChapterIndex, characterCount: 36, frames: { start: gapEnd, end: gapEnd + 100 } },
  ];
  const speechFlags = Uint8Array.from([...createSpeech(100), ...gapFlags, ...createSpeech(100)]);
  return interpolateSentences(sentences, speechFlags)
    .slice(1, -1)
    .map((sentence) => sentence.frames);
}

function createSpeech(frameCount: number) {
  return Array(frameCount).fill(1);
}

test('divides unmatched speech by character count', () => {
  const unmatched = [
    { chapterIndex: 0, characterCount: 10 },
    { chapterIndex: 0, characterCount: 30 },
  ];

  expect(interpolateGap(unmatched, createSpeech(100))).toEqual([
    { start: 100, end: 125 },
    { start: 125, end: 200 },
  ]);
});

test('leaves a sentence unread when the gap is silent', () => {
  expect(interpolateGap([{ chapterIndex: 0, characterCount: 36 }], Array(100).fill(0))).toEqual([undefined]);
});

test('leaves a chapter unread when the speech is short enough to be credits', () => {
  expect(interpolateGap([{ chapterIndex: 1, characterCount: 360 }], createSpeech(1000), 2)).toEqual([undefined]);
});

test('spreads a chapter over speech that is too long to be credits', () => {
  expect(interpolateGap([{ chapterIndex: 1, characterCount: 3600 }], createSpeech(10_000), 2)).toEqual([
    { start: 100, end: 10_100 },
  ]);
});

test("puts a chapter's unmatched heading after the credits", () => {
  expect(interpolateGap([{ chapterIndex: 1, characterCount: 18 }], createSpeech(1000), 1)).toEqual([
    { start: 975, end: 1100 },
  ]);
});
