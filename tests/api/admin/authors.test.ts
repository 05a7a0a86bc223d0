import { listAdminAuthorsEndpoint } from '@/domain/admin/admin-endpoints';
import {
  type AuthorUpdate,
  createAuthorEndpoint,
  getEditableAuthorEndpoint,
  updateAuthorEndpoint,
} from '@/domain/admin/author-endpoints';
import { buildPng } from '@/tests/support/editor-files';
import { buildEpub } from '@/tests/support/epub-builder';

import { createTestEditor, type TestEditor } from '../support/test-editor';

const params = { authorId: 'ada-stone' };

let editor: TestEditor;

const getAuthor = () => editor.client.sendRequest(getEditableAuthorEndpoint, { params });
const updateAuthor = (body: AuthorUpdate) => editor.client.sendRequest(updateAuthorEndpoint, { params, body });
const createAuthor = (name: string) => editor.client.sendRequest(createAuthorEndpoint, { body: { name } });
const publishAuthor = async () =>
  editor.publishFiles({ 'author.yaml': 'name: Ada Stone\nbio: Ran a mill.', 'photo.png': await buildPng() });

beforeEach(async () => {
  editor = await createTestEditor();
  await publishAuthor();
  await editor.publishFiles({ 'book.epub': buildEpub() });
});

test("the list counts each author's items", async () => {
  await createAuthor('Bo');

  expect((await editor.client.sendRequest(listAdminAuthorsEndpoint, {})).authors).toMatchObject([
    { name: 'Ada Stone', itemCount: 1 },
    { name: 'Bo', itemCount: 0 },
  ]);
});

test('an update changes only the fields that it states', async () => {
  const { author } = await getAuthor();

  expect((await updateAuthor({ bio: 'Ran two mills.' })).author).toEqual({ ...author, bio: 'Ran two mills.' });
});

test('a photoKey of null removes the photo', async () => {
  expect((await updateAuthor({ photoKey: null })).author.photoUrl).toBeNull();
});

test("a new name finds the author's titles", async () => {
  await updateAuthor({ name: 'Ada Rivers' });

  expect(await editor.searchItemIds('rivers')).toEqual(['handing-over-ada-stone']);
});

test("an update that would overwrite another editor's is refused", async () => {
  const { revision } = await getAuthor();
  await updateAuthor({ bio: 'Theirs.' });

  await expect(updateAuthor({ bio: 'Mine.', expectedRevision: revision })).rejects.toMatchObject({
    status: 409,
    code: 'revision_conflict',
  });
});

test('republishing unchanged files keeps a corrected biography', async () => {
  await updateAuthor({ bio: 'Ran two mills.' });

  await publishAuthor();

  expect((await getAuthor()).author.bio).toBe('Ran two mills.');
});

test('a new author cannot take the name of another', async () => {
  await expect(createAuthor('ada stone')).rejects.toMatchObject({ status: 409, code: 'author_exists' });
});

test('an author cannot be renamed to the name of another', async () => {
  await createAuthor('Bo');

  await expect(updateAuthor({ name: 'Bo' })).rejects.toMatchObject({ status: 409, code: 'author_exists' });
});

test("a new author with another's former name gets an ID of their own", async () => {
  await updateAuthor({ name: 'Ada Rivers' });

  expect((await createAuthor('Ada Stone')).author.id).toBe('ada-stone-2');
});
