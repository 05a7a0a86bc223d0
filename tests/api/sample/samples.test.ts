import { parseBuffer } from 'music-metadata';

import { unlistAuthorEndpoint, updateCourseEndpoint, updateTitleEndpoint } from '@/domain/admin/admin-endpoints';
import { lookUpItemsEndpoint } from '@/domain/catalog/catalog-endpoints';
import { readEpub } from '@/epub/read-epub';
import { buildCourseFiles, SILENT_M4A } from '@/tests/support/editor-files';
import { buildEpub } from '@/tests/support/epub-builder';

import { createTestEditor, type TestEditor } from '../support/test-editor';

const AUDIOBOOK_FILES = { '01.m4a': SILENT_M4A, 'title.yaml': 'id: spoken\nname: Spoken\nauthors: Ada Stone' };

let editor: TestEditor;

beforeEach(async () => {
  editor = await createTestEditor();
});

function publishBook({ yaml = '', firstSentence = 'Name the outcome.' } = {}) {
  const chapters = [
    { name: 'Letting Go', body: `<p>${firstSentence}</p>` },
    { name: 'Checking In', body: '<p>Ask what is in the way.</p>' },
    { name: 'Moving On', body: '<p>Say thanks.</p>' },
  ];
  return editor.publishFiles({ 'book.epub': buildEpub({ chapters }), 'title.yaml': `id: book\n${yaml}` });
}

function updateBook(body: { sample?: boolean; isListed?: boolean }) {
  return editor.client.sendRequest(updateTitleEndpoint, { params: { itemId: 'book' }, body });
}

async function getEntry(itemId: string) {
  return (await editor.server.sendRequest(lookUpItemsEndpoint, { body: { itemIds: [itemId] } })).items[0];
}

async function getSampleKey() {
  return (await editor.getTitle('book')).sample?.ebook?.epubKey;
}

async function readSampleSentences() {
  const { paragraphs } = await readEpub(await (await editor.downloadSampleFile(await getSampleKey())).bytes());
  return paragraphs.map(({ text }) => text);
}

test('a guest reads the first chapter', async () => {
  await publishBook();

  expect(await readSampleSentences()).toEqual(['Name the outcome.']);
});

test('a list entry has the reading time and the formats of the sample', async () => {
  await publishBook();

  expect(await getEntry('book')).toMatchObject({ readingSec: 3, sampleFormats: ['ebook'] });
});

test("a lesson's files are stored with their content types", async () => {
  const writeObject = jest.spyOn(editor.server.dependencies.objectStore, 'writeObject');

  await editor.publishFiles(await buildCourseFiles());

  const sampleWrites = writeObject.mock.calls.filter(([key]) => key.startsWith('samples/'));
  expect(sampleWrites.map(([, , contentType]) => contentType.split('/')[0])).toEqual(['image', 'audio', 'application']);
});

describe('republishing', () => {
  test('cuts the sample from the new text', async () => {
    await publishBook();

    await publishBook({ firstSentence: 'Name the result.' });

    expect(await readSampleSentences()).toEqual(['Name the result.']);
  });

  test('withdraws the earlier sample', async () => {
    await publishBook();
    const earlierKey = await getSampleKey();

    await publishBook({ firstSentence: 'Name the result.' });

    await expect(editor.downloadSampleFile(earlierKey)).rejects.toMatchObject({ status: 403 });
  });

  test('leaves the sample off unless the editor states otherwise', async () => {
    await publishBook({ yaml: 'sample: false' });

    await publishBook({ firstSentence: 'Name the result.' });

    expect((await editor.getTitle('book')).sample).toBeNull();
  });
});

describe.each([
  ['"sample: false" in title.yaml', () => publishBook({ yaml: 'sample: false' })],
  ['turning the sample off in the admin API', () => updateBook({ sample: false })],
  ['unlisting the title', () => updateBook({ isListed: false })],
  [
    'unlisting its author',
    () => editor.client.sendRequest(unlistAuthorEndpoint, { params: { authorId: 'ada-stone' } }),
  ],
])('after %s', (_name, removeSample) => {
  let sampleKey: string | undefined;

  beforeEach(async () => {
    await publishBook();
    sampleKey = await getSampleKey();
    await removeSample();
  });

  test('neither the title nor its list entry offers a sample', async () => {
    expect([await editor.getTitle('book'), await getEntry('book')]).toMatchObject([
      { sample: null, sampleFormats: [] },
      { sampleFormats: [] },
    ]);
  });

  test('the file is refused', async () => {
    await expect(editor.downloadSampleFile(sampleKey)).rejects.toMatchObject({ status: 403 });
  });
});

test('a sample is turned on again without republishing', async () => {
  await publishBook({ yaml: 'sample: false' });

  await updateBook({ sample: true });

  expect(await readSampleSentences()).toEqual(['Name the outcome.']);
});

test('"sample: false" in course.yaml turns off the first lesson', async () => {
  const files = await buildCourseFiles();

  await editor.publishFiles({ ...files, 'course.yaml': `${files['course.yaml']}\nsample: false` });

  expect((await editor.getCourse('coaching')).sample).toBeNull();
});

test("the admin API turns off a course's sample", async () => {
  await editor.publishFiles(await buildCourseFiles());

  await editor.client.sendRequest(updateCourseEndpoint, { params: { itemId: 'coaching' }, body: { sample: false } });

  expect((await editor.getCourse('coaching')).sample).toBeNull();
});

test('the command says so when no sample can be cut', async () => {
  const epub = buildEpub({ chapters: [{ name: 'All', body: '<p>One sentence is the whole book.</p>' }] });

  expect(await editor.publishFiles({ 'book.epub': epub })).toMatchObject([
    { details: expect.arrayContaining(['no ebook sample: not one sentence of a chapter fits within its limit']) },
  ]);
});

describe('an audiobook of one 10-second file', () => {
  test('has a sample whose file ends after a third', async () => {
    await editor.publishFiles(AUDIOBOOK_FILES);
    const { sample } = await editor.getTitle('spoken');

    const { format } = await parseBuffer(await (await editor.downloadSampleFile(sample?.audio?.audioKey)).bytes());

    expect(format.duration).toBeCloseTo(3.4, 0);
  });

  test('continues in the same section', async () => {
    await editor.publishFiles(AUDIOBOOK_FILES);

    expect((await editor.getTitle('spoken')).sample).toMatchObject({ sectionIndex: 0, nextSectionIndex: 0 });
  });

  test('is unchanged when it is cut again', async () => {
    await editor.publishFiles(AUDIOBOOK_FILES);

    const results = await editor.publishFiles({ ...AUDIOBOOK_FILES, 'notes.txt': 'Not used.' });

    expect(results).toMatchObject([{ outcome: 'unchanged' }]);
  });
});
