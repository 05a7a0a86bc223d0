import type { Page } from '@playwright/test';

import { listAdminAuthorsEndpoint } from '@/domain/admin/admin-endpoints';
import { listReportsEndpoint } from '@/domain/companion/insight-endpoints';
import { getTopicListEndpoint } from '@/domain/topic/topic-list';

import {
  chooseImage,
  createUniqueWord,
  readItem,
  saveForm,
  startImageUpload,
  test,
  type TestDraft,
} from '../support/admin-catalog';
import { createEditor, expect, expireSignIn, openSite, submitSignIn } from '../support/admin-site';
import { getButton, getHeading } from '../support/controls';

function getSynopsis(page: Page) {
  return page.getByLabel('Synopsis');
}

test.describe('the item page', { tag: '@admin' }, () => {
  test('a member sees the synopsis and cover of a draft that an editor corrected and listed', async ({
    page,
    memberPage,
    editor,
    createDraft,
  }) => {
    const draft = await createDraft();
    await openSite(page, editor, `/items/${draft.id}`);

    await getSynopsis(page).fill('Name the outcome, then step back.');
    await chooseImage(page, 'cover');
    await saveForm(page);
    await getButton(page, 'List in the app').click();
    await getButton(page, 'Unlist').waitFor();

    const { item } = await readItem(editor, draft);
    await memberPage.goto(`/titles/${draft.id}`);
    await expect(memberPage.getByText('Name the outcome, then step back.')).toBeVisible();
    await expect(memberPage.locator(`img[src="${item.coverUrl}"]`).first()).toBeVisible();
  });

  test('authors and topics are saved', async ({ page, editor, createDraft }) => {
    const draft = await createDraft();
    await openSite(page, editor, `/items/${draft.id}`);

    await page.getByPlaceholder('Add an author').fill('Bo Reed, Jr.');
    await page.keyboard.press('Enter');
    await page.getByPlaceholder('Add a topic').fill('Deleg');
    await page.getByRole('option', { name: 'Delegation' }).click();
    await page.keyboard.press('Escape');
    await saveForm(page);

    expect((await readItem(editor, draft)).item).toMatchObject({
      authors: [{ name: 'Ada Stone' }, { name: 'Bo Reed, Jr.' }],
      topics: ['Delegation'],
    });
  });

  test('the tier, price and sample are saved', async ({ page, editor, createDraft }) => {
    const draft = await createDraft();
    await openSite(page, editor, `/items/${draft.id}/access`);

    await page.getByRole('radiogroup', { name: 'Ebook' }).getByText('Free').click();
    await page.getByLabel('Price', { exact: true }).fill('4.50');
    await page.getByLabel('Offer a free sample').uncheck();
    await saveForm(page);

    expect((await readItem(editor, draft)).item).toMatchObject({
      minTier: { ebook: 'none' },
      price: 4.5,
      isSampleEnabled: false,
    });
  });

  test('a double click on Save sends one request', async ({ page, editor, createDraft }) => {
    const draft = await createDraft();
    await openSite(page, editor, `/items/${draft.id}`);
    await getSynopsis(page).fill('Saved once.');
    const methods: string[] = [];
    page.on('request', (request) => methods.push(request.method()));

    await getButton(page, 'Save').dblclick();

    await page.getByText('Saved', { exact: true }).waitFor();
    expect(methods.filter((method) => method === 'PATCH')).toHaveLength(1);
  });

  test('Save is disabled while a cover uploads', async ({ page, editor }) => {
    await openSite(page, editor, '/items/hand-it-over');
    await getSynopsis(page).fill('Saved with its cover.');

    await startImageUpload(page, 'cover');

    await expect(getButton(page, 'Save')).toBeDisabled();
  });

  test('an empty title is refused beside its field', async ({ page, editor }) => {
    await openSite(page, editor, '/items/hand-it-over');

    await page.getByLabel('Title').fill(' ');
    await getButton(page, 'Save').click();

    await expect(page.getByLabel('Title')).toHaveAccessibleDescription('Fill this in.');
  });

  test('a cover that is not an image is refused', async ({ page, editor }) => {
    await openSite(page, editor, '/items/hand-it-over');

    const file = { name: 'cover.png', mimeType: 'image/png', buffer: Buffer.from('plain text') };
    await page.getByLabel('File of the cover').setInputFiles(file);

    await expect(page.getByRole('alert')).toHaveText('That file can’t be read. Choose another one.');
  });

  test('markup in a name, an author and a synopsis stays text', async ({ page, editor, createDraft }) => {
    const markup = `<img src=x onerror="alert(1)"> ${createUniqueWord()}`;
    await createDraft({ name: markup, authors: ['<script>alert(2)</script>'], synopsis: '</textarea><b>bold</b>' });
    await openSite(page, editor, `/?text=${encodeURIComponent(markup)}`);

    await page.getByRole('link', { name: `${markup} <script>alert(2)</script>` }).click();

    await expect(getHeading(page, markup)).toBeVisible();
    await expect(getSynopsis(page)).toHaveValue('</textarea><b>bold</b>');
  });
});

test.describe('unsaved work', { tag: '@admin' }, () => {
  test('survives leaving the page', async ({ page, editor }) => {
    await openSite(page, editor, '/items/hand-it-over');
    await getSynopsis(page).fill('Half a thought');

    await page.getByRole('navigation').getByRole('link', { name: 'Catalog' }).click();
    await page.getByRole('table').waitFor();
    await page.goBack();

    await expect(getSynopsis(page)).toHaveValue('Half a thought');
  });

  test('a chosen cover can be saved after a reload', async ({ page, editor, createDraft }) => {
    const draft = await createDraft();
    await openSite(page, editor, `/items/${draft.id}`);
    await chooseImage(page, 'cover');

    await page.reload();
    await saveForm(page);

    expect((await readItem(editor, draft)).item.coverColor).toBe('#1848c8');
  });

  test('is not shown to the next editor in the same browser', async ({ page, editor, createDraft }) => {
    const draft = await createDraft();
    await openSite(page, editor, `/items/${draft.id}`);
    await getSynopsis(page).fill('Half a thought');

    await getButton(page, 'Sign out').click();
    await submitSignIn(page, await createEditor('Sam Idris'));

    await expect(getSynopsis(page)).toHaveValue('How to hand work over.');
  });

  test('Discard returns to the saved values', async ({ page, editor, createDraft }) => {
    const draft = await createDraft();
    await openSite(page, editor, `/items/${draft.id}`);
    await getSynopsis(page).fill('Half a thought');

    await getButton(page, 'Discard').click();
    await getButton(page, 'Discard changes').click();

    await expect(getSynopsis(page)).toHaveValue('How to hand work over.');
  });

  test('a save with an expired sign-in completes after signing in again', async ({ page, editor, createDraft }) => {
    const draft = await createDraft();
    // The page's own queries would otherwise meet the expired sign-in before Save does.
    const queryResponses = [listAdminAuthorsEndpoint, getTopicListEndpoint, listReportsEndpoint].map(({ path }) =>
      page.waitForResponse((response) => response.url().includes(path)),
    );
    await openSite(page, editor, `/items/${draft.id}`);
    await Promise.all(queryResponses);
    await getSynopsis(page).fill('Written before lunch.');
    await expireSignIn(page, editor, () => getButton(page, 'Save').click());

    await submitSignIn(page, editor);

    await page.getByText('Saved', { exact: true }).waitFor();
    expect((await readItem(editor, draft)).item.synopsis).toBe('Written before lunch.');
  });

  test('a save while offline says so and keeps the text', async ({ page, context, editor }) => {
    await openSite(page, editor, '/items/hand-it-over');
    await getSynopsis(page).fill('Written on a train.');
    await context.setOffline(true);

    await getButton(page, 'Save').click();

    await expect(page.getByRole('alert')).toContainText('Cairnway can’t be reached.');
    await expect(getSynopsis(page)).toHaveValue('Written on a train.');
  });
});

test.describe("a second editor's change", { tag: '@admin' }, () => {
  const twoEditorTest = test.extend<{ draft: TestDraft }>({
    draft: async ({ page, secondDevice, editor, createDraft }, provideFixture) => {
      const draft = await createDraft();
      await openSite(page, editor, `/items/${draft.id}`);
      await getSynopsis(page).waitFor();
      await openSite(secondDevice, await createEditor('Sam Idris'), `/items/${draft.id}`);
      await getSynopsis(secondDevice).fill('Sam’s synopsis.');
      await saveForm(secondDevice);
      await provideFixture(draft);
    },
  });

  twoEditorTest('to the same field is not overwritten', async ({ page, editor, draft }) => {
    await getSynopsis(page).fill('Nora’s synopsis.');

    await getButton(page, 'Save').click();

    await expect(page.getByRole('alert')).toContainText(/Another editor changed the synopsis.*Sam’s synopsis/);
    expect((await readItem(editor, draft)).item.synopsis).toBe('Sam’s synopsis.');
  });

  twoEditorTest('is replaced after Keep mine', async ({ page, editor, draft }) => {
    await getSynopsis(page).fill('Nora’s synopsis.');
    await getButton(page, 'Save').click();

    await getButton(page, 'Keep mine').click();
    await saveForm(page);

    expect((await readItem(editor, draft)).item.synopsis).toBe('Nora’s synopsis.');
  });

  twoEditorTest('is taken by Use theirs, which keeps the other edits', async ({ page, draft }) => {
    await page.getByLabel('Title').fill(`${draft.name} Again`);
    await getSynopsis(page).fill('Nora’s synopsis.');
    await getButton(page, 'Save').click();

    await getButton(page, 'Use theirs').click();

    await expect(getSynopsis(page)).toHaveValue('Sam’s synopsis.');
    await expect(page.getByLabel('Title')).toHaveValue(`${draft.name} Again`);
  });

  twoEditorTest('to another field is merged', async ({ page, editor, draft }) => {
    await page.getByLabel('Title').fill('Letting Go');
    await getButton(page, 'Save').click();
    await page.getByText('Another editor changed this just now.').waitFor();

    await saveForm(page);

    expect((await readItem(editor, draft)).item).toMatchObject({ name: 'Letting Go', synopsis: 'Sam’s synopsis.' });
  });
});
