import { findAlignedRange, findUnalignedRange } from '@/functions/src/sample/audio-range';

function buildChapters(...durationsSec: number[]) {
  return durationsSec.map((durationSec, index) => ({ index, name: 'Track', audioKey: `${index}.m4a`, durationSec }));
}

describe('with a sync map', () => {
  /** The sample is the second spine item. */
  const TEXT_RANGE = {
    startCfi: 'epubcfi(/6/4!/4/2/1:0)',
    proseCfi: 'epubcfi(/6/4!/4/2/1:0)',
    endCfi: 'epubcfi(/6/4!/4/98/1:9)',
  };

  function buildMarker(spineNumber: number, startSec: number, endSec: number) {
    return { text: `${startSec}`, startSec, endSec, cfiRange: `epubcfi(/6/${2 * spineNumber}!/4/2,/1:0,/1:9)` };
  }

  test('is the whole file that narrates the sample', () => {
    const syncMap = [buildMarker(1, 0, 20), buildMarker(2, 30, 88), buildMarker(3, 90, 150)];

    expect(findAlignedRange(buildChapters(30, 60, 60), syncMap, TEXT_RANGE)).toMatchObject({
      chapter: { index: 1 },
      startSec: 30,
      endSec: 90,
      isWholeChapter: true,
    });
  });

  test('ends with the last sentence of the sample when the file goes on', () => {
    const syncMap = [buildMarker(2, 0, 58), buildMarker(3, 60, 65)];

    expect(findAlignedRange(buildChapters(65), syncMap, TEXT_RANGE)).toMatchObject({
      endSec: 58,
      isWholeChapter: false,
    });
  });

  test('omits a long unaligned remainder of the file', () => {
    expect(findAlignedRange(buildChapters(600), [buildMarker(2, 0, 58)], TEXT_RANGE)).toMatchObject({ endSec: 58 });
  });

  test("has only the markers of the sample's text", () => {
    const syncMap = [buildMarker(1, 0, 5), buildMarker(2, 10, 58), buildMarker(3, 60, 120)];

    expect(findAlignedRange(buildChapters(120), syncMap, TEXT_RANGE)?.markers).toMatchObject([{ startSec: 10 }]);
  });

  test('is null when the file has more than two minutes before the sample', () => {
    const syncMap = [buildMarker(1, 0, 120), buildMarker(2, 121, 200)];

    expect(findAlignedRange(buildChapters(600), syncMap, TEXT_RANGE)).toBeNull();
  });

  test('is null when the sample is not narrated', () => {
    expect(findAlignedRange(buildChapters(60), [buildMarker(3, 0, 60)], TEXT_RANGE)).toBeNull();
  });
});

describe('without a sync map', () => {
  test('is the first chapter after the opening credits', () => {
    expect(findUnalignedRange(buildChapters(20, 600, 600, 900), [])).toMatchObject({ startSec: 20, endSec: 620 });
  });

  test('is at most a third of the audiobook', () => {
    expect(findUnalignedRange(buildChapters(600, 300), [])).toMatchObject({ endSec: 300, isWholeChapter: false });
  });

  test('is at most 25 minutes', () => {
    expect(findUnalignedRange(buildChapters(36_000), [])).toMatchObject({ endSec: 1500 });
  });

  test('ends with a sentence of the transcript', () => {
    const transcript = [
      { text: 'Within.', startSec: 280, endSec: 295 },
      { text: 'Across.', startSec: 296, endSec: 305 },
    ];

    expect(findUnalignedRange(buildChapters(900), transcript)).toMatchObject({ endSec: 295 });
  });
});
