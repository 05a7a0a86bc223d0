import { getSectionIndex, isCfiVisible } from '@/domain/reader/cfi';
import { LINE_SPACING_RANGE, snapToRange } from '@/services/reader/reader-settings';
import {
  convertAudioToTarget,
  convertLocationToAudioSec,
  type EbookTitle,
  estimateChapterRemainingSec,
  getLocationPercent,
} from '@/services/reader/reading-position';

import { buildTitle } from '../../support/catalog-builders';
import { buildCfi, buildCfiRange, buildSyncMap } from '../../support/fake-reader-page';

const title = buildTitle() as EbookTitle;

test('an audio position converts to the sentence that is being spoken', () => {
  expect(convertAudioToTarget(title, buildSyncMap(), 64).cfi).toBe('epubcfi(/6/4!/4/2,/1:50,/1:99)');
});

test('a position inside a sentence converts to the start of its narration', () => {
  expect(convertLocationToAudioSec(title, buildSyncMap(), { cfi: buildCfi(1070), offset: 1070 })).toBe(63);
});

test('without a sync map an audio position converts by percent', () => {
  expect(convertAudioToTarget(title, [], 90)).toEqual({ offset: 1500 });
});

test('without a sync map a text position converts by percent', () => {
  expect(convertLocationToAudioSec(title, [], { cfi: buildCfi(750), offset: 750 })).toBe(45);
});

test('the last page of the main text is 100 percent', () => {
  expect(getLocationPercent(title.ebook, { offset: 2900, startOffset: 2900, endOffset: 3000 })).toBe(100);
});

test('the time left in a chapter counts to the start of the next one', () => {
  expect(estimateChapterRemainingSec(title.ebook, 1405)).toBeCloseTo(30);
});

test.each([
  ['epubcfi(/6/2!/4)', 0],
  ['epubcfi(/6[spine]/14[chapter-7]!/4/2,/1:0,/1:9)', 6],
  ['750', -1],
])('the section index of %s is %i', (cfi, expectedIndex) => {
  expect(getSectionIndex(cfi)).toBe(expectedIndex);
});

test.each([
  ['the first character', buildCfi(100), true],
  ['the first character of the next page', buildCfi(200), false],
  ['a range that began on the previous page', buildCfiRange(90, 20), true],
  ['a range that ends where the page starts', buildCfiRange(90, 10), false],
  ['the same characters of another section', buildCfi(1150), false],
])('visibility of %s', (_name, cfi, isExpectedVisible) => {
  expect(isCfiVisible(cfi, { startCfi: buildCfi(100), endCfi: buildCfi(200) })).toBe(isExpectedVisible);
});

test('a position in the second of two visible sections is visible', () => {
  expect(isCfiVisible(buildCfi(1020), { startCfi: buildCfi(950), endCfi: buildCfi(1050) })).toBe(true);
});

test.each([
  [1.6 + 0.1, 1.7],
  [2.1, 2],
])('line spacing %d snaps to %d', (value, expectedValue) => {
  expect(snapToRange(value, LINE_SPACING_RANGE)).toBe(expectedValue);
});
