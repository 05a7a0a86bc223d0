import { getEditableAuthorEndpoint, updateAuthorEndpoint } from '@/domain/admin/author-endpoints';

import { createAuthor } from '../support/admin-authors';
import { chooseImage, createUniqueWord, readItem, saveForm, setListing, test } from '../support/admin-catalog';
import { expect, openSite } from '../support/admin-site';
import { getButton } from '../support/controls';
import { sendApiRequest } from '../support/members';

test.describe('the Authors page', { tag: '@admin' }, () => {
  test("a member sees an author's new name, biography and portrait", async ({
    page,
    memberPage,
    editor,
    createDraft,
  }) => {
    const author = await createAuthor(editor);
    await setListing(editor, [await createDraft({ authors: [author.name] })], true);
    await openSite(page, editor, `/authors/${author.id}`);

    await page.getByLabel('Name', { exact: true }).fill(`${author.name} Reed`);
    await page.getByLabel('Biography').fill('Led a crew of forty.');
    await chooseImage(page, 'portrait');
    await saveForm(page);

    const saved = await sendApiRequest(getEditableAuthorEndpoint, { params: { authorId: author.id } }, editor);
    await memberPage.goto(`/authors/${author.id}`);
    await expect(memberPage.getByText(`${author.name} Reed`).first()).toBeVisible();
    await expect(memberPage.getByText('Led a crew of forty.')).toBeVisible();
    await expect(memberPage.locator(`img[src="${saved.author.photoUrl}"]`).first()).toBeVisible();
  });

  test("a new name appears on the author's draft", async ({ page, editor, createDraft }) => {
    const author = await createAuthor(editor);
    const draft = await createDraft({ authors: [author.name] });
    await openSite(page, editor, `/authors/${author.id}`);

    await page.getByLabel('Name', { exact: true }).fill(`${author.name} Reed`);
    await saveForm(page);

    expect((await readItem(editor, draft)).item.authors).toEqual([{ id: author.id, name: `${author.name} Reed` }]);
  });

  test('a search ignores accents and word order', async ({ page, editor }) => {
    await openSite(page, editor, '/authors');

    await page.getByRole('searchbox').fill('verhagen tomas');

    await expect(page.getByRole('navigation', { name: 'Authors' }).getByRole('link')).toContainText('Tomás Verhagen');
  });

  test('a double click adds one author, and leaves the form empty for the next', async ({ page, editor }) => {
    const name = `Bo ${createUniqueWord()}`;
    await openSite(page, editor, '/new-author');

    await page.getByLabel('Name', { exact: true }).fill(name);
    await getButton(page, 'Add author').dblclick();
    await page.getByText('None yet.').waitFor();
    await page.getByRole('link', { name: 'New author' }).click();

    await expect(page.getByRole('link', { name })).toHaveCount(1);
    await expect(page.getByLabel('Name', { exact: true })).toHaveValue('');
  });

  test('a name that is in use is refused in words', async ({ page, editor }) => {
    await openSite(page, editor, '/new-author');

    await page.getByLabel('Name', { exact: true }).fill('Imani Thornbury');
    await getButton(page, 'Add author').click();

    await expect(page.getByRole('alert')).toContainText('Another author already has this name.');
  });

  test("a save does not overwrite another editor's biography", async ({ page, editor }) => {
    const author = await createAuthor(editor);
    await openSite(page, editor, `/authors/${author.id}`);
    await page.getByLabel('Biography').fill('Mine.');
    await sendApiRequest(updateAuthorEndpoint, { params: { authorId: author.id }, body: { bio: 'Theirs.' } }, editor);

    await getButton(page, 'Save').click();

    await expect(page.getByRole('alert')).toContainText('Another editor changed the biography');
  });
});
