import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { buildSampleCatalog } from '@/dev/sample-catalog/build-sample-catalog';
import { SOURCE_DIRECTORY } from '@/dev/sample-catalog/source-files';
import { calculateSum } from '@/domain/common/math';
import { readEpub } from '@/epub/read-epub';

const DUAL_FORMAT_TITLE_IDS = ['hand-it-over', 'say-the-hard-thing', 'the-quiet-hour', 'your-first-team'];
const EBOOK_TITLE_IDS = [
  ...DUAL_FORMAT_TITLE_IDS,
  'decide-by-friday',
  'hire-for-the-work',
  'meetings-worth-having',
  'one-more-question',
  'small-promises',
  'the-long-middle',
  'what-we-will-not-do',
];

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'cairnway-sample-catalog-'));
const outputDirectory = path.join(temporaryDirectory, 'first-build');

function readEpubBytes(titleId: string, catalogDirectory = outputDirectory) {
  return readFileSync(path.join(catalogDirectory, 'titles', titleId, `${titleId}.epub`));
}

beforeAll(() => buildSampleCatalog(outputDirectory));
afterEach(() => jest.useRealTimers());
afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

test.each(EBOOK_TITLE_IDS)('%s has 1,500 to 6,000 words', async (titleId) => {
  const { structure } = await readEpub(readEpubBytes(titleId));

  expect(structure.wordCount).toBeGreaterThanOrEqual(1500);
  expect(structure.wordCount).toBeLessThanOrEqual(6000);
});

test.each(DUAL_FORMAT_TITLE_IDS)('%s has one audio clip for each sentence', async (titleId) => {
  const { paragraphs, overlayChapters } = await readEpub(readEpubBytes(titleId));
  const clipOffsets = overlayChapters.flatMap(({ clips }) => clips.map((clip) => clip.startOffset));
  const sentences = paragraphs.flatMap((paragraph) => (paragraph.isMainText ? paragraph.sentences : []));

  expect(sentences.filter((sentence) => !clipOffsets.includes(sentence.startOffset))).toEqual([]);
});

test('your-first-team has at least 35 minutes of narration', async () => {
  const { overlayChapters } = await readEpub(readEpubBytes('your-first-team'));
  const clips = overlayChapters.flatMap((chapter) => chapter.clips);

  expect(calculateSum(clips.map((clip) => clip.endSec - clip.startSec))).toBeGreaterThanOrEqual(2100);
});

test('the audio-only title has named chapter files, a transcript and no EPUB', () => {
  expect(readdirSync(path.join(outputDirectory, 'titles/steady-under-load')).sort()).toEqual([
    '01 Know Your Own Signs.m4a',
    '02 The First Minute.m4a',
    '03 Decide What to Set Down.m4a',
    '04 Put the Day Away.m4a',
    '05 When the Weight Comes Off.m4a',
    'cover.png',
    'study-guide.yaml',
    'title.yaml',
    'transcript.vtt',
  ]);
});

test('a build on a later date produces the same EPUB bytes', async () => {
  const laterDirectory = path.join(temporaryDirectory, 'later-build');
  jest.useFakeTimers({ now: new Date('2040-06-01'), advanceTimers: true });

  await buildSampleCatalog(laterDirectory);

  expect(readEpubBytes('hand-it-over', laterDirectory).equals(readEpubBytes('hand-it-over'))).toBe(true);
});

test('the committed narration is at most 20 MB', () => {
  const sizesBytes = readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((relativePath) => relativePath.endsWith('.m4a'))
    .map((relativePath) => statSync(path.join(SOURCE_DIRECTORY, relativePath)).size);

  expect(calculateSum(sizesBytes)).toBeLessThanOrEqual(20_000_000);
});
