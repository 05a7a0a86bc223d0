import { updateTitleEndpoint } from '@/domain/admin/admin-endpoints';
import { searchCatalogEndpoint } from '@/domain/catalog/catalog-endpoints';
import { createContentRepositories } from '@/functions/src/catalog/content-repositories';
import { inspectSample, NO_SAMPLE_FAULTS } from '@/tests/support/inspect-sample';

import { createReleaseServer } from '../support/release-server';
import { createTestEditor, type TestEditor } from '../support/test-editor';

jest.mock('firebase-functions/logger');

const TITLE_ID = 'handing-over';

let editor: TestEditor;

beforeEach(async () => {
  editor = await createTestEditor((await createReleaseServer()).server);
});

/** Creates the repositories of a new function instance, which holds nothing in memory. */
const startInstance = () => createContentRepositories(editor.server.dependencies);

/** Returns a function that counts the reads of the EPUB, of which each cut makes one. */
function spyOnCuts() {
  const readObject = jest.spyOn(editor.server.dependencies.objectStore, 'readObject');
  return () => readObject.mock.calls.filter(([key]) => key.endsWith('.epub')).length;
}

test('the first list has the reading time and the sample formats', async () => {
  const { items } = await editor.server.sendRequest(searchCatalogEndpoint, { query: {} });

  expect(Object.fromEntries(items.map((item) => [item.id, item]))).toMatchObject({
    [TITLE_ID]: { readingSec: 25, sampleFormats: ['ebook', 'audio'] },
    coaching: { readingSec: 0, sampleFormats: ['course'] },
  });
});

test('the list entries are rewritten by one instance only', async () => {
  await startInstance().catalog.loadIndex();
  const { catalog } = startInstance();
  const updateItems = jest.spyOn(catalog, 'updateItems');

  await catalog.loadIndex();

  expect(updateItems).not.toHaveBeenCalled();
});

test('a failure to rewrite the entries neither fails the list nor is repeated', async () => {
  const { catalog } = startInstance();
  const updateItems = jest.spyOn(catalog, 'updateItems').mockRejectedValue(new Error('unavailable'));

  await catalog.loadIndex();
  const { listedEntries } = await catalog.loadIndex();

  expect([listedEntries.length, updateItems.mock.calls.length]).toEqual([2, 1]);
});

test("a guest's first request gets a sample of the ebook", async () => {
  const { epubKey, sample } = await editor.getTitle(TITLE_ID);
  const bookEpub = await (await editor.downloadFile(epubKey)).bytes();
  const sampleEpub = await (await editor.downloadSampleFile(sample?.ebook?.epubKey)).bytes();

  expect(await inspectSample(bookEpub, sampleEpub, sample!.ebook!)).toMatchObject({
    faults: NO_SAMPLE_FAULTS,
    sentences: [
      { text: 'Letting Go' },
      { text: 'Delegation starts with a clear picture of the finished result.' },
      { text: 'Name the outcome and leave the method to the person who does the work.' },
    ],
  });
});

test("a guest's first request gets a sample of the audio", async () => {
  expect((await editor.getTitle(TITLE_ID)).sample?.audio).toMatchObject({ startSec: 0, endSec: 5 });
});

test("a guest's first request gets a course's first lesson", async () => {
  const { sample } = await editor.getCourse('coaching');

  expect(await (await editor.downloadSampleFile(sample?.course?.transcriptKey)).json()).toMatchObject([
    { text: 'Ask one open question and wait for the whole answer.' },
    { text: 'A coach who listens learns what the person has already tried.' },
  ]);
});

test('a sample does not make downloads outdated', async () => {
  const { contentVersion } = await editor.server.catalog.getItem(TITLE_ID);

  expect((await editor.getTitle(TITLE_ID)).contentVersion).toBe(contentVersion);
});

test('simultaneous and later requests to several instances cut a sample once', async () => {
  const countCuts = spyOnCuts();
  const [first, second] = [startInstance(), startInstance()];

  await Promise.all([first, first, second].map(({ samples }) => samples.loadItem(TITLE_ID)));
  await startInstance().samples.loadItem(TITLE_ID);

  expect(countCuts()).toBe(1);
});

test('a sample that is turned off is not cut', async () => {
  await editor.client.sendRequest(updateTitleEndpoint, { params: { itemId: TITLE_ID }, body: { sample: false } });
  const countCuts = spyOnCuts();

  await editor.getTitle(TITLE_ID);

  expect(countCuts()).toBe(0);
});

test('the list entry loses a format that could not be cut', async () => {
  const { objectStore } = editor.server.dependencies;
  for (const key of await objectStore.listKeys(`content/${TITLE_ID}/audio/`)) {
    if (key.endsWith('.m4a')) await objectStore.writeObject(key, 'not an M4A', 'audio/mp4');
  }

  await editor.getTitle(TITLE_ID);

  expect((await startInstance().catalog.loadIndex()).getEntries([TITLE_ID])).toMatchObject([
    { sampleFormats: ['ebook'] },
  ]);
});

describe('when a cut fails', () => {
  beforeEach(() => {
    jest.spyOn(editor.server.dependencies.objectStore, 'writeObject').mockRejectedValueOnce(new Error('unavailable'));
  });

  test('the title opens without a sample', async () => {
    expect(await editor.getTitle(TITLE_ID)).toMatchObject({ sample: null, sampleFormats: [] });
  });

  test('no instance tries again within two minutes', async () => {
    const countCuts = spyOnCuts();
    await editor.getTitle(TITLE_ID);

    editor.server.clock.nowMs += 119_000;
    await startInstance().samples.loadItem(TITLE_ID);

    expect(countCuts()).toBe(1);
  });

  test('a request after two minutes gets the sample', async () => {
    await editor.getTitle(TITLE_ID);

    editor.server.clock.nowMs += 120_000;

    expect((await editor.getTitle(TITLE_ID)).sampleFormats).toEqual(['ebook', 'audio']);
  });
});
