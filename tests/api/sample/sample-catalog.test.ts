import { parseBuffer } from 'music-metadata';

import { publishSampleCatalog } from '@/dev/seed/publish-sample-catalog';
import { searchCatalogEndpoint } from '@/domain/catalog/catalog-endpoints';
import { createMediaUrlEndpoint } from '@/domain/media/media';
import { syncMapSchema } from '@/domain/media/timed-text';
import { createSampleUrlEndpoint } from '@/domain/sample/sample-files';
import { inspectSample, NO_SAMPLE_FAULTS } from '@/tests/support/inspect-sample';

import { createTestEditor, type TestEditor } from '../support/test-editor';

jest.setTimeout(180_000);

const NARRATED_EBOOK_IDS = ['hand-it-over', 'say-the-hard-thing', 'the-quiet-hour', 'your-first-team'];
const PLAIN_EBOOK_IDS = [
  'decide-by-friday',
  'hire-for-the-work',
  'meetings-worth-having',
  'one-more-question',
  'small-promises',
  'the-long-middle',
  'what-we-will-not-do',
];
const AUDIOBOOK_ID = 'steady-under-load';
const COURSE_IDS = ['better-one-to-ones', 'feedback-that-lands'];

let editor: TestEditor;

const readFile = async (fileKey?: string | null) => (await editor.downloadFile(fileKey)).bytes();
const readSampleFile = async (fileKey?: string | null) => (await editor.downloadSampleFile(fileKey)).bytes();

async function inspectEbook(itemId: string) {
  const { epubKey, sample } = await editor.getTitle(itemId);
  return inspectSample(await readFile(epubKey), await readSampleFile(sample?.ebook?.epubKey), sample!.ebook!);
}

beforeAll(async () => {
  editor = await createTestEditor();
  await publishSampleCatalog(editor.client);
});

test('every list entry offers a sample in each of its formats', async () => {
  const { items } = await editor.server.sendRequest(searchCatalogEndpoint, { query: {} });

  expect(Object.fromEntries(items.map(({ id, sampleFormats }) => [id, sampleFormats]))).toEqual({
    ...Object.fromEntries(NARRATED_EBOOK_IDS.map((id) => [id, ['ebook', 'audio']])),
    ...Object.fromEntries(PLAIN_EBOOK_IDS.map((id) => [id, ['ebook']])),
    ...Object.fromEntries(COURSE_IDS.map((id) => [id, ['course']])),
    [AUDIOBOOK_ID]: ['audio'],
  });
});

describe.each([...NARRATED_EBOOK_IDS, ...PLAIN_EBOOK_IDS])('the ebook sample of %s', (itemId) => {
  test('holds its own text at the CFIs of the whole book, and nothing else', async () => {
    expect((await inspectEbook(itemId)).faults).toEqual(NO_SAMPLE_FAULTS);
  });

  test('is within the word limit', async () => {
    const { wordCount, maxWordCount } = await inspectEbook(itemId);

    expect(wordCount).toBeLessThanOrEqual(maxWordCount);
  });

  test('is the first chapter', async () => {
    const { ebook, sample } = await editor.getTitle(itemId);

    const [first, second] = ebook!.chapters.filter(({ isMainText }) => isMainText);
    expect(sample).toMatchObject({ sectionIndex: first!.index, nextSectionIndex: second!.index });
    expect(sample!.ebook!.endOffset).toBeLessThanOrEqual(second!.startOffset);
  });
});

test.each(NARRATED_EBOOK_IDS)('the sync map of the sample of %s is that of its sentences', async (itemId) => {
  const title = await editor.getTitle(itemId);
  const cfiRanges = (await inspectEbook(itemId)).sentences.map(({ cfiRange }) => cfiRange);
  const wholeSyncMap = syncMapSchema.parse(await (await editor.downloadFile(title.syncMapKey)).json());

  const syncMap = await (await editor.downloadSampleFile(title.sample?.audio?.syncMapKey)).json();

  expect(syncMap).toEqual(wholeSyncMap.filter(({ cfiRange }) => cfiRanges.includes(cfiRange)));
});

test.each([...NARRATED_EBOOK_IDS, AUDIOBOOK_ID])('the audio sample of %s is its first chapter', async (itemId) => {
  const { audioChapters, sample } = await editor.getTitle(itemId);
  const expectedSec = audioChapters[0]!.durationSec;

  const { format } = await parseBuffer(await readSampleFile(sample?.audio?.audioKey));

  expect(sample?.audio).toMatchObject({ chapterIndex: 0, startSec: 0, endSec: expectedSec });
  expect(format.duration).toBeCloseTo(expectedSec, 0);
});

test.each(COURSE_IDS)("the sample of %s is its first lesson's slide, narration and transcript", async (itemId) => {
  const { lessons, sample } = await editor.getCourse(itemId);
  const { slideKey, narrationKey, transcriptKey } = lessons[0]!;
  const toBase64 = (files: Uint8Array[]) => files.map((file) => Buffer.from(file).toString('base64')).sort();

  const files = await Promise.all(Object.keys(sample!.bytesByFileKey).map(readSampleFile));

  expect(toBase64(files)).toEqual(toBase64(await Promise.all([slideKey, narrationKey, transcriptKey].map(readFile))));
});

test.each([
  [403, createSampleUrlEndpoint],
  [401, createMediaUrlEndpoint],
])('a guest gets %d for every other stored file', async (status, endpoint) => {
  const { server } = editor;
  const fileKeys = (await server.dependencies.objectStore.listKeys('')).filter((key) => !key.startsWith('samples/'));

  const errors = await Promise.all(
    fileKeys.map((fileKey) => server.sendRequest(endpoint, { body: { fileKey } }).catch((error) => error)),
  );

  expect(new Set(errors.map((error) => error.status))).toEqual(new Set([status]));
});
