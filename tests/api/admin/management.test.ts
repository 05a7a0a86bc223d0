import {
  listAdminAuthorsEndpoint,
  listAdminItemsEndpoint,
  unlistAuthorEndpoint,
  updateTitleEndpoint,
} from '@/domain/admin/admin-endpoints';
import type { EndpointInput } from '@/domain/api/endpoint';
import { getAuthorEndpoint } from '@/domain/catalog/catalog-endpoints';
import { getUserDocument } from '@/functions/src/account/user-document';
import { buildCourseFiles, buildPng } from '@/tests/support/editor-files';
import { buildEpub } from '@/tests/support/epub-builder';

import { createTestEditor, type TestEditor } from '../support/test-editor';

const TITLE_ID = 'handing-over-ada-stone';
const RENAMED_AUTHOR_FILES = { 'author.yaml': 'id: ada-stone\nname: Ada Rivers' };

let editor: TestEditor;

beforeEach(async () => {
  editor = await createTestEditor();
  await editor.publishFiles({ 'book.epub': buildEpub() });
});

function updateTitle(body: EndpointInput<typeof updateTitleEndpoint>['body'], itemId = TITLE_ID) {
  return editor.client.sendRequest(updateTitleEndpoint, { params: { itemId }, body });
}

test('an update changes only the fields that it states', async () => {
  const title = await editor.getTitle(TITLE_ID);

  await updateTitle({ synopsis: 'New words.' });

  expect(await editor.getTitle(TITLE_ID)).toEqual({ ...title, synopsis: 'New words.' });
});

test('a tier cannot be raised above its default', async () => {
  await expect(updateTitle({ minTier: { ebook: 'visionary' } })).rejects.toThrow('must not be above "explorer"');
});

test('updating an unknown title answers 404', async () => {
  await expect(updateTitle({ price: 1 }, 'unknown')).rejects.toMatchObject({ status: 404 });
});

test('an unlisted title is absent from search', async () => {
  await updateTitle({ isListed: false });

  expect(await editor.searchItemIds()).toEqual([]);
});

test("an unlisted title is in the editor's list", async () => {
  await updateTitle({ isListed: false });

  expect((await editor.client.sendRequest(listAdminItemsEndpoint, {})).items).toMatchObject([
    { id: TITLE_ID, isListed: false },
  ]);
});

test('a buyer keeps an unlisted title', async () => {
  const buyer = await editor.server.createMember();
  await getUserDocument(editor.server.dependencies.firestore, buyer.uid).set({ purchasedTitleIds: [TITLE_ID] });

  await updateTitle({ isListed: false });

  expect((await editor.downloadFile((await editor.getTitle(TITLE_ID)).epubKey, buyer)).status).toBe(200);
});

test('a relisted title is in search again', async () => {
  await updateTitle({ isListed: false });

  await updateTitle({ isListed: true });

  expect(await editor.searchItemIds()).toEqual([TITLE_ID]);
});

test('an author directory adds a biography and a photo', async () => {
  await editor.publishFiles({ 'author.yaml': 'name: Ada Stone\nbio: Ran a mill.', 'photo.png': await buildPng() });

  expect(await editor.server.sendRequest(getAuthorEndpoint, { params: { authorId: 'ada-stone' } })).toMatchObject({
    bio: 'Ran a mill.',
    photoUrl: expect.stringMatching(/\/public\/authors\/\w{64}\.jpg$/),
  });
});

test("an author's new name finds their titles and courses", async () => {
  await editor.publishFiles(await buildCourseFiles());

  await editor.publishFiles(RENAMED_AUTHOR_FILES);

  expect((await editor.searchItemIds('rivers')).sort()).toEqual(['coaching', TITLE_ID]);
});

test.each(['Ada Stone', 'Ada Rivers'])('after a rename, a book by "%s" adds no author', async (name) => {
  await editor.publishFiles(RENAMED_AUTHOR_FILES);

  await editor.publishFiles({ 'book.epub': buildEpub({ name: 'Sequel', authors: [name] }) });

  expect((await editor.client.sendRequest(listAdminAuthorsEndpoint, {})).authors).toMatchObject([
    { id: 'ada-stone', name: 'Ada Rivers' },
  ]);
});

test("unlisting an author unlists that author's items", async () => {
  const chapters = [{ body: '<p>Another text.</p>' }];
  await editor.publishFiles({ 'book.epub': buildEpub({ name: 'Other', authors: ['Bo'], chapters }) });

  await editor.client.sendRequest(unlistAuthorEndpoint, { params: { authorId: 'ada-stone' } });

  expect(await editor.searchItemIds()).toEqual(['other-bo']);
});
