import path from 'node:path';

import type { AudioFile } from '@/publishing/audio/audio-file';
import { orderAudioFiles } from '@/publishing/audio/file-order';

type TagsByName = Record<string, Partial<AudioFile['tags']>>;

function orderTaggedFiles(tagsByName: TagsByName) {
  const files = Object.entries(tagsByName).map(([name, tags]) => ({
    path: path.join('/book', `${name}.mp3`),
    durationSec: 10,
    isSeekable: false,
    chapterMarks: [],
    tags: { discNumber: 1, ...tags },
  }));
  const order = orderAudioFiles(files.toReversed(), '/book');
  return {
    names: order.files.map((file) => file.path.slice('/book/'.length, -'.mp3'.length)),
    doubts: order.doubts.map(({ message }) => message),
  };
}

function orderFiles(names: string[]) {
  return orderTaggedFiles(Object.fromEntries(names.map((name) => [name, {}])));
}

test.each(
  [
    ['Chapter I', 'Chapter II', 'chapter iii', 'Chapter IV', 'Chapter V'],
    ['I. Plans', 'II. War', 'III. Stratagem', 'IV. Tactics', 'V. Energy'],
    ['Chapter One', 'Chapter Two', 'Chapter Three', 'Chapter Four'],
    ['First Part', 'Second Part', 'Third Part', 'Fourth Part'],
    ['Opening Credits', 'Foreword', 'Intro', 'Ch 1', 'Ch 2', 'Epilogue', 'Appendix A', 'Appendix B', 'End Credits'],
    ['Preface', 'Track 2', 'Track 3'],
    ['Introduction', 'The Whole Book', 'Afterword'],
    ['01 Conclusion First', '02 The 7 Habits', '03 One on One', '04 Introduction to Trust'],
    ['1984 - Prologue', '1984 - Chapter 1', '1984 - Chapter 2', '1984 - Appendix'],
    ['Introduction to Coaching 1', 'Introduction to Coaching 2', 'Introduction to Coaching - Epilogue'],
    ['south_00_shackleton_64kb', 'south_01_shackleton_64kb', 'south_02_shackleton_64kb'],
    ['Chapter 1', 'Chapter 1 continued', 'Chapter 2a', 'Chapter 2b'],
    ['101 Plan', '102 Act', '201 Check', '202 Adjust'],
    ['Disc One/Intro', 'Disc One/Track 1', 'Disc Two/Track 1', 'Disc Two/Track 2', 'Disc Two/Outro'],
    ['CD1/01 Plan', 'CD1/02 Act', 'CD2/03 Check', 'CD2/04 Adjust'],
    ['Tape 1 Side A', 'Tape 1 Side B', 'Tape 2 Side A'],
    ['Chapter 7'],
  ].map((names) => [names]),
)('orders %j without a doubt', (names) => {
  expect(orderFiles(names)).toEqual({ names, doubts: [] });
});

test('reads a number of two words', () => {
  const names = ['Chapter Nineteen', 'Chapter Twenty', 'Chapter Twenty-One', 'Chapter Thirty'];

  expect(orderFiles(names).names).toEqual(names);
});

test('disc and track tags outrank the digits in the names', () => {
  const order = orderTaggedFiles({
    '01 Plan': { discNumber: 1, trackNumber: 1 },
    '02 Act': { discNumber: 1, trackNumber: 2 },
    '01 Check': { discNumber: 2, trackNumber: 1 },
  });

  expect(order).toEqual({ names: ['01 Plan', '02 Act', '01 Check'], doubts: [] });
});

test('a directory stands in for a missing disc tag', () => {
  const order = orderTaggedFiles({
    'CD1/Plan': { trackNumber: 1 },
    'CD1/Act': { trackNumber: 2 },
    'CD2/Check': { trackNumber: 1 },
  });

  expect(order).toEqual({ names: ['CD1/Plan', 'CD1/Act', 'CD2/Check'], doubts: [] });
});

test('names decide when every file has the same track tag', () => {
  expect(orderTaggedFiles({ 'Part 1': { trackNumber: 1 }, 'Part 2': { trackNumber: 1 } }).names).toEqual([
    'Part 1',
    'Part 2',
  ]);
});

test.each([
  [['Track 1', 'Track 2', 'Track 4'], '3 (before "Track 4.mp3")'],
  [['Track 2', 'Track 3', 'Track 4'], '1 (before "Track 2.mp3")'],
  [['CD1/Track 1', 'CD1/Track 2', 'CD3/Track 1'], '2 (before "CD3/Track 1.mp3")'],
  [['CD1/Track 1', 'CD1/Track 2', 'CD2/Track 2', 'CD2/Track 3'], '1 (before "CD2/Track 2.mp3")'],
])('refuses %j and names the gap', (names, expectedGap) => {
  expect(() => orderFiles(names)).toThrow(`The numbers of the audio files skip ${expectedGap}.`);
});

test('refuses a gap in the track tags', () => {
  expect(() => orderTaggedFiles({ Plan: { trackNumber: 1 }, Act: { trackNumber: 3 } })).toThrow(
    'skip 2 (before "Act.mp3")',
  );
});

test.each([
  [['Chapter I', 'Chapter II', 'Chapter V'], 'skip 3 to 4 (before "Chapter V.mp3")'],
  [['10 Plan', '20 Act'], 'skip 1 to 9 (before "10 Plan.mp3"); 11 to 19 (before "20 Act.mp3")'],
  [['Part 1 of 3', 'Part 2 of 3'], 'there are only 2 of 3 audio files'],
  [['Plan', 'Act'], 'do not say where these play: Act.mp3; Plan.mp3'],
  [['Interview', 'Track 1', 'Track 2'], 'do not say where these play: Interview.mp3'],
  [['01 Opening', '01 Check', '02 Act'], 'do not say where these play: 01 Check.mp3'],
])('has a doubt about %j', (names, expectedDoubt) => {
  expect(orderFiles(names).doubts).toEqual([expect.stringContaining(expectedDoubt)]);
});

test('has a doubt when the tags count more discs than there are', () => {
  expect(orderTaggedFiles({ Plan: { trackNumber: 1, discTotal: 2 } }).doubts).toEqual([
    'By the names or tags, there are only 1 of 2 discs.',
  ]);
});

test('a gap in the tags of renumbered files is only a doubt', () => {
  expect(orderTaggedFiles({ '1 Plan': { trackNumber: 1 }, '2 Act': { trackNumber: 3 } }).doubts).toHaveLength(1);
});
