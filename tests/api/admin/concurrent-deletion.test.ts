import { findPublicationEndpoint, listAdminAuthorsEndpoint } from '@/domain/admin/admin-endpoints';
import { deleteDraftEndpoint } from '@/domain/admin/item-endpoints';
import { CatalogRepository } from '@/functions/src/catalog/catalog-repository';
import { deleteUnusedFiles } from '@/functions/src/cleanup/delete-unused-files';
import { buildEpub } from '@/tests/support/epub-builder';

import { publishDraft } from '../support/draft-items';
import { createTestEditor, type TestEditor } from '../support/test-editor';

const DRAFT_ID = 'handing-over';
const SOURCE_HASH = 'a'.repeat(64);
const OTHER_BOOK_BY_SAME_AUTHOR = buildEpub({
  name: 'Selling Up',
  chapters: [{ name: 'Selling', body: '<h1>Selling</h1><p>Find a buyer. Settle on a fair price.</p>' }],
});

let editor: TestEditor;

beforeEach(async () => {
  editor = await createTestEditor();
  await publishDraft(editor, DRAFT_ID, { sourceHash: SOURCE_HASH });
});

afterEach(() => jest.restoreAllMocks());

function deleteDraftBeforeNextCall(methodName: 'findAnyItem' | 'replaceItem') {
  const spy = jest.spyOn(CatalogRepository.prototype, methodName);
  spy.mockImplementationOnce(async function (this: CatalogRepository, ...methodArguments) {
    spy.mockRestore();
    await editor.client.sendRequest(deleteDraftEndpoint, { params: { itemId: DRAFT_ID } });
    return Reflect.apply(this[methodName], this, methodArguments);
  });
}

test('a title is published although a similar draft is deleted during the duplicate check', async () => {
  deleteDraftBeforeNextCall('findAnyItem');

  const result = await publishDraft(editor, 'selling-up', { isIdDerived: true }, OTHER_BOOK_BY_SAME_AUTHOR);

  expect(result.outcome).toBe('created');
});

test('a new title has its author although the author’s only draft is deleted just before it is saved', async () => {
  deleteDraftBeforeNextCall('replaceItem');

  await publishDraft(editor, 'selling-up', {}, OTHER_BOOK_BY_SAME_AUTHOR);

  const { authors } = await editor.client.sendRequest(listAdminAuthorsEndpoint, {});
  expect(authors).toMatchObject([{ id: 'ada-stone', itemCount: 1 }]);
});

test('the files of a draft that is deleted during their lookup count as unpublished', async () => {
  deleteDraftBeforeNextCall('findAnyItem');

  const { item } = await editor.client.sendRequest(findPublicationEndpoint, { params: { sourceHash: SOURCE_HASH } });

  expect(item).toBeNull();
});

test('the cleanup of unused files completes although a draft is deleted during it', async () => {
  deleteDraftBeforeNextCall('findAnyItem');

  await expect(deleteUnusedFiles(editor.server.dependencies)).resolves.toBeUndefined();
});
