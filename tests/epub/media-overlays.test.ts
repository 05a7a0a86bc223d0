import { readEpub } from '@/epub/read-epub';
import { timeSentences } from '@/epub/sentence-timing';
import { buildEpub } from '@/tests/support/epub-builder';

const SENTENCES = [
  { startOffset: 0, endOffset: 10 },
  { startOffset: 11, endOffset: 41 },
];

async function readOverlayChapters(audioMarkup: string) {
  const overlay = `<par><text src="chapter-1.xhtml#a"/>${audioMarkup}</par>`;
  const book = await readEpub(buildEpub({ chapters: [{ name: 'Trust', body: '<p id="a">One.</p>', overlay }] }));
  return book.overlayChapters;
}

test('names a narrated section after its chapter', async () => {
  expect(await readOverlayChapters('<audio src="one.m4a"/>')).toMatchObject([
    { name: 'Trust', audioPath: 'EPUB/one.m4a' },
  ]);
});

test.each(['0:01:30', '01:30.000', '90', '90s', '90000ms', '1.5min', 'npt=90s'])(
  'reads the clock value %s',
  async (value) => {
    const [chapter] = await readOverlayChapters(`<audio src="one.m4a" clipBegin="${value}"/>`);

    expect(chapter?.clips[0]?.startSec).toBe(90);
  },
);

test('refuses an invalid clock value', async () => {
  await expect(readOverlayChapters('<audio src="one.m4a" clipBegin="soon"/>')).rejects.toThrow(
    '"EPUB/chapter-1.smil" has the invalid clock value "soon"',
  );
});

test('an overlay without audio gives no narration', async () => {
  expect(await readOverlayChapters('')).toEqual([]);
});

test('joins the clips of single words into their sentence', () => {
  const clips = [
    { startOffset: 0, endOffset: 4, startSec: 1, endSec: 2 },
    { startOffset: 5, endOffset: 10, startSec: 2, endSec: 3 },
  ];

  expect(timeSentences(SENTENCES, clips)).toEqual([{ startOffset: 0, endOffset: 10, startSec: 1, endSec: 3 }]);
});

test('divides the clip of a paragraph among its sentences by length', () => {
  const clips = [{ startOffset: 0, endOffset: 41, startSec: 0, endSec: 8 }];

  expect(timeSentences(SENTENCES, clips)).toMatchObject([
    { startSec: 0, endSec: 2 },
    { startSec: 2, endSec: 8 },
  ]);
});
