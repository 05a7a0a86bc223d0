import { listAdminAuthorsEndpoint, updateTitleEndpoint } from '@/domain/admin/admin-endpoints';
import { deleteDraftEndpoint, searchItemRowsEndpoint } from '@/domain/admin/item-endpoints';
import { getAuthorEndpoint } from '@/domain/catalog/catalog-endpoints';

import { getEditableItem, publishDraft, setListing } from '../support/draft-items';
import { createTestEditor, type TestEditor } from '../support/test-editor';

const itemId = 'handing-over';

let editor: TestEditor;

const getStatus = async () => (await getEditableItem(editor, itemId)).status;
const deleteDraft = () => editor.client.sendRequest(deleteDraftEndpoint, { params: { itemId } });
const listRows = async () => (await editor.client.sendRequest(searchItemRowsEndpoint, { query: {} })).rows;

beforeEach(async () => {
  editor = await createTestEditor();
  await publishDraft(editor, itemId);
});

describe('status', () => {
  test('a new version of a draft is a draft', async () => {
    await publishDraft(editor, itemId, { isDraft: undefined, synopsis: 'New.' });

    expect(await getStatus()).toBe('draft');
  });

  test('unlisting leaves a draft as it is', async () => {
    await setListing(editor, [itemId], false);

    expect(await getStatus()).toBe('draft');
  });

  test('a listed draft reaches an instance that has already searched', async () => {
    await editor.searchItemIds('handing');

    await setListing(editor, [itemId], true);

    expect(await editor.searchItemIds('handing')).toEqual([itemId]);
  });

  test('an update with isListed releases a draft', async () => {
    await editor.client.sendRequest(updateTitleEndpoint, { params: { itemId }, body: { isListed: true } });

    expect(await getStatus()).toBe('listed');
  });

  test('a draft is dated when it is first listed', async () => {
    const { publishedAt } = (await getEditableItem(editor, itemId)).item;
    editor.server.clock.advanceTime(5000);

    await setListing(editor, [itemId], true);

    expect((await editor.getTitle(itemId)).publishedAt - publishedAt).toBe(5000);
  });

  test('a released item becomes unlisted, not a draft', async () => {
    await setListing(editor, [itemId], true);

    await setListing(editor, [itemId], false);

    expect(await getStatus()).toBe('unlisted');
  });

  test('a released item cannot be published as a draft', async () => {
    await setListing(editor, [itemId], true);

    await expect(publishDraft(editor, itemId)).rejects.toMatchObject({ status: 409, code: 'already_released' });
  });

  test('a bulk change reports only the items that it changed', async () => {
    await publishDraft(editor, 'listed', { isDraft: false });

    expect(await setListing(editor, ['listed', itemId, 'unknown'], true)).toEqual({ changedItemIds: [itemId] });
  });

  test('an author with a draft and a released item is visible', async () => {
    await publishDraft(editor, 'listed', { isDraft: false });

    expect(await editor.server.sendRequest(getAuthorEndpoint, { params: { authorId: 'ada-stone' } })).toMatchObject({
      name: 'Ada Stone',
    });
  });
});

describe('deleting', () => {
  test("removes a draft from the editors' list", async () => {
    await listRows();

    await deleteDraft();

    expect(await listRows()).toEqual([]);
  });

  test('removes an author whom only the draft created', async () => {
    await deleteDraft();

    expect(await editor.client.sendRequest(listAdminAuthorsEndpoint, {})).toEqual({ authors: [] });
  });

  test('keeps an author who has another draft', async () => {
    await publishDraft(editor, 'other');

    await deleteDraft();

    expect((await editor.client.sendRequest(listAdminAuthorsEndpoint, {})).authors).toHaveLength(1);
  });

  test('keeps an author who has a biography', async () => {
    await editor.publishFiles({ 'author.yaml': 'name: Ada Stone\nbio: Ran a mill.' });

    await deleteDraft();

    expect((await editor.client.sendRequest(listAdminAuthorsEndpoint, {})).authors).toHaveLength(1);
  });

  test('lets the same files be published again', async () => {
    await deleteDraft();

    expect(await publishDraft(editor, itemId)).toMatchObject({ outcome: 'created' });
  });

  test('refuses an item that has been listed', async () => {
    await setListing(editor, [itemId], true);
    await setListing(editor, [itemId], false);

    await expect(deleteDraft()).rejects.toMatchObject({ status: 409, code: 'already_released' });
  });

  test('refuses a draft that the storefront names', async () => {
    await editor.publishFiles({ 'storefront.yaml': `featured: { item: ${itemId}, tagline: Let go. }` });

    await expect(deleteDraft()).rejects.toMatchObject({ status: 409, code: 'item_in_use' });
  });
});
