import { findMarkerAtCfi, findMarkerChapter } from '@/domain/reader/sync-map';

import { buildTitle } from '../../support/catalog-builders';

const SYNC_MAP = [
  { text: 'First.', cfiRange: 'epubcfi(/6/4!/4/2,/1:0,/1:6)', startSec: 0, endSec: 2 },
  { text: 'Second.', cfiRange: 'epubcfi(/6/4!/4/2,/1:7,/1:14)', startSec: 2, endSec: 4 },
  { text: 'Third.', cfiRange: 'epubcfi(/6/6!/4/10,/1:0,/1:6)', startSec: 4, endSec: 6 },
];

test.each([
  ['at the start of a sentence', 'epubcfi(/6/4!/4/2/1:7)', 'Second.'],
  ['inside a sentence', 'epubcfi(/6/4!/4/2/1:3)', 'First.'],
  ['at the end of a sentence', 'epubcfi(/6/4!/4/2/1:6)', 'Second.'],
  ['that spans a page', 'epubcfi(/6/4!/4,/2/1:9,/8/1:20)', 'Second.'],
  ['in text that is not narrated', 'epubcfi(/6/6!/4/2/1:0)', 'Third.'],
  ['in the front matter', 'epubcfi(/6/2!/4/2/1:0)', 'First.'],
  ['after the narration', 'epubcfi(/6/8!/4/2/1:0)', 'Third.'],
])('finds the sentence for a CFI %s', (_description, cfi, expectedText) => {
  expect(findMarkerAtCfi(SYNC_MAP, cfi)?.text).toBe(expectedText);
});

test('finds no sentence in an empty sync map', () => {
  expect(findMarkerAtCfi([], 'epubcfi(/6/2!/4/2/1:0)')).toBeUndefined();
});

test('finds the ebook chapter of a sentence', () => {
  expect(findMarkerChapter(buildTitle().ebook!, SYNC_MAP[1]!)?.name).toBe('Chapter 2');
});
