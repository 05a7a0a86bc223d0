import { searchCatalogEndpoint } from '@/domain/catalog/catalog-endpoints';
import { createContentRepositories } from '@/functions/src/catalog/content-repositories';
import { getGuideIndexKey } from '@/functions/src/companion/indexing/index-storage';
import { buildTitle } from '@/tests/support/catalog-builders';
import { buildEpub } from '@/tests/support/epub-builder';
import { buildGuideFile, GUIDED_CHAPTERS } from '@/tests/support/study-guide-builder';

import { createReleaseServer } from '../support/release-server';
import { createTestEditor } from '../support/test-editor';
import { createTestServer, type TestServer } from '../support/test-server';

jest.mock('firebase-functions/logger');

/** Creates the repositories of a new function instance, which holds nothing in memory. */
async function startInstance({ dependencies }: TestServer) {
  const repositories = createContentRepositories(dependencies);
  return { ...repositories, catalogIndex: await repositories.catalog.loadIndex() };
}

async function loadIndex(server: TestServer, itemId: string) {
  const { indexes, catalogIndex } = await startInstance(server);
  return indexes.loadIndex(catalogIndex.getEntries([itemId])[0]!);
}

describe('a catalog of release 1.0', () => {
  let server: TestServer;

  beforeEach(async () => {
    ({ server } = await createReleaseServer());
  });

  test("has an index with the old index's CFIs and seconds", async () => {
    const { objectStore } = server.dependencies;
    const [oldKey] = await objectStore.listKeys('companion/handing-over/');
    const oldIndex = JSON.parse(new TextDecoder().decode((await objectStore.readObject(oldKey!))!));

    expect((await loadIndex(server, 'handing-over')).sentences).toMatchObject(oldIndex.sentences);
  });

  test("has an index of the course's transcripts", async () => {
    expect((await loadIndex(server, 'coaching')).sentences[0]).toMatchObject({
      text: 'Ask one open question and wait for the whole answer.',
      startSec: 1,
    });
  });

  test('has a sketch for the course, which had none', async () => {
    const { indexes, catalogIndex } = await startInstance(server);

    expect((await indexes.loadSketches(catalogIndex.listAllEntries())).has('coaching')).toBe(true);
  });

  test('has its lessons found by name', async () => {
    const { sections } = await server.sendRequest(searchCatalogEndpoint, { query: { text: 'ask first' } });

    expect(sections).toMatchObject([{ section: { target: { lessonId: 'coaching_ask-first' } } }]);
  });

  test('has its outlines rebuilt by one instance only', async () => {
    await server.sendRequest(searchCatalogEndpoint, { query: { text: 'coaching' } });
    const { catalog, outlines, catalogIndex } = await startInstance(server);
    const getItem = jest.spyOn(catalog, 'getItem');

    expect((await outlines.loadOutlines(catalogIndex)).size).toBe(2);
    expect(getItem).not.toHaveBeenCalled();
  });

  test('has the other sketches rebuilt when the files of one item are missing', async () => {
    const { objectStore } = server.dependencies;
    for (const key of await objectStore.listKeys('content/coaching/')) await objectStore.deleteObject(key);
    const { indexes, catalogIndex } = await startInstance(server);

    const sketches = await indexes.loadSketches(catalogIndex.listAllEntries());

    expect([...sketches.keys()]).toEqual(['handing-over']);
  });
});

test('a search rebuilds outlines until its time is spent, and the next search continues', async () => {
  const server = createTestServer();
  await server.catalog.saveItems(Array.from({ length: 60 }, (_value, index) => buildTitle({ id: `title-${index}` })));
  const { outlines, catalogIndex } = await startInstance(server);
  jest.spyOn(server.clock, 'getNowMs').mockImplementation(() => (server.clock.nowMs += 1500));

  const firstOutlines = await outlines.loadOutlines(catalogIndex);
  const secondOutlines = await outlines.loadOutlines(catalogIndex);

  expect([firstOutlines.size, secondOutlines.size]).toEqual([50, 60]);
});

describe('after a change of format', () => {
  let server: TestServer;

  beforeEach(async () => {
    const editor = await createTestEditor();
    server = editor.server;
    const epub = buildEpub({ chapters: GUIDED_CHAPTERS });
    await editor.publishFiles({ 'book.epub': epub, 'title.yaml': 'id: guided', 'study-guide.yaml': buildGuideFile() });
  });

  async function deleteIndexes() {
    const { objectStore } = server.dependencies;
    for (const key of await objectStore.listKeys('companion/')) await objectStore.deleteObject(key);
  }

  test('the rebuilt index equals the published one, with its guide', async () => {
    const expectedIndex = await loadIndex(server, 'guided');
    await deleteIndexes();

    expect(await loadIndex(server, 'guided')).toEqual(expectedIndex);
  });

  test('a guide index that is missing beside its whole index is derived from it', async () => {
    const { indexes, catalog } = await startInstance(server);
    const item = await catalog.getItem('guided');
    const expectedIndex = await indexes.loadGuideIndex(item);
    await server.dependencies.objectStore.deleteObject(getGuideIndexKey(item));

    expect(await indexes.loadGuideIndex(item)).toEqual(expectedIndex);
  });

  test("the rebuilt outline has the guide's situations", async () => {
    const [shard] = await server.dependencies.firestore.collection('catalogOutlines').listDocuments();
    await shard!.update({ 'outlineById.guided': { format: 0, content: Buffer.from('') } });
    await deleteIndexes();
    const { outlines, catalogIndex } = await startInstance(server);

    const outline = (await outlines.loadOutlines(catalogIndex)).get('guided');

    expect(outline?.sections[0]?.situations).toEqual(['micromanaging']);
  });
});
