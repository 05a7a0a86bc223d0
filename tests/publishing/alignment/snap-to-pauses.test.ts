import { snapToPauses } from '@/publishing/alignment/snap-to-pauses';

/** Returns the new start of a sentence that follows one ending at frame 100. */
function snapStart(start: number, pause: { start: number; end: number }) {
  const sentences = [
    { start: 0, end: 100 },
    { start, end: 400 },
  ].map((frames) => ({ chapterIndex: 0, characterCount: 36, frames }));
  const speechFlags = new Uint8Array(400).fill(1).fill(0, pause.start, pause.end);
  return snapToPauses(sentences, speechFlags)[1]?.frames?.start;
}

test('starts a sentence 10 frames before its speech', () => {
  expect(snapStart(150, { start: 100, end: 150 })).toBe(140);
});

test('includes a word that is spoken between the pause and the sentence', () => {
  expect(snapStart(180, { start: 100, end: 150 })).toBe(140);
});

test('ignores a pause that is seconds before the sentence', () => {
  expect(snapStart(300, { start: 100, end: 150 })).toBe(290);
});

test('never starts before the previous sentence ends', () => {
  expect(snapStart(103, { start: 100, end: 103 })).toBe(100);
});
