import { createUniqueWord, getRow, setListing, test } from '../support/admin-catalog';
import { expect, openSite } from '../support/admin-site';
import { getButton, getHeading } from '../support/controls';
import { refuseRequests } from '../support/faults';

test.describe('the Catalog table', { tag: '@admin' }, () => {
  test('searching by author leaves only their items', async ({ page, editor, createDraft }) => {
    const surname = createUniqueWord();
    await createDraft({ name: 'First Steps', authors: [`Ada ${surname}`] });
    await openSite(page, editor);

    await page.getByRole('searchbox').pressSequentially(surname);

    await expect(page.getByRole('table').getByRole('link')).toHaveText([/^First Steps/]);
  });

  test('the status filter leaves only that status', async ({ page, editor, createDraft }) => {
    const word = createUniqueWord();
    await createDraft({ name: `Hidden ${word}` });
    await setListing(editor, [await createDraft({ name: `Shown ${word}` })], true);
    await openSite(page, editor, `/?text=${word}`);

    await getButton(page, 'Draft 1').click();

    await expect(page.getByRole('table').getByRole('link')).toHaveText([/^Hidden/]);
  });

  test('Back from an item returns to the filtered rows', async ({ page, editor }) => {
    await openSite(page, editor);
    await getButton(page, 'Format').click();
    await page.getByRole('menuitem', { name: 'Course' }).click();
    await getRow(page, { name: 'Hand It Over' }).waitFor({ state: 'hidden' });
    await page.getByRole('link', { name: 'Feedback That Lands' }).click();
    await page.getByRole('tablist').waitFor();

    await page.goBack();

    await expect(getRow(page, { name: 'Feedback That Lands' })).toBeVisible();
    await expect(getRow(page, { name: 'Hand It Over' })).toBeHidden();
  });

  test('clearing a search without matches empties the field', async ({ page, editor }) => {
    await openSite(page, editor);
    await page.getByRole('searchbox').fill(createUniqueWord());

    await getButton(page, 'Show everything').click();

    await expect(page.getByRole('searchbox')).toHaveValue('');
  });

  test('Next page requests the following rows', async ({ page, editor }) => {
    await page.route('**/v1/item-rows?*', async (route) => {
      await route.fulfill({ json: { ...(await (await route.fetch()).json()), totalCount: 60 } });
    });
    await openSite(page, editor);
    const request = page.waitForRequest(/item-rows.*offset=25/);

    await getButton(page, 'Next page').click();

    expect(new URL((await request).url()).search).toBe('?offset=25&limit=25');
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  });

  test('List releases every selected draft', async ({ page, editor, createDraft }) => {
    const word = createUniqueWord();
    await Promise.all([createDraft({ name: `One ${word}` }), createDraft({ name: `Two ${word}` })]);
    await openSite(page, editor, `/?text=${word}`);

    await page.getByLabel('Select this page').check();
    await getButton(page, 'List').click();

    await expect(getButton(page, 'Listed 2')).toBeVisible();
  });

  test('Unlist applies after a confirmation', async ({ page, editor, createDraft }) => {
    const draft = await createDraft();
    await setListing(editor, [draft], true);
    await openSite(page, editor, `/?text=${draft.name}`);

    await getRow(page, draft).getByRole('checkbox').check();
    await getButton(page, 'Unlist').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Unlist' }).click();

    await expect(getRow(page, draft)).toContainText('Unlisted');
  });

  test('a failed bulk change is shown and keeps the selection', async ({ page, editor, createDraft }) => {
    const draft = await createDraft();
    await openSite(page, editor, `/?text=${draft.name}`);
    await refuseRequests(page, '**/v1/listing-changes', 500, 'internal');

    await getRow(page, draft).getByRole('checkbox').check();
    await getButton(page, 'List').click();

    await expect(page.getByText('Something went wrong on our side.')).toBeVisible();
    await expect(page.getByText('1 selected')).toBeVisible();
  });

  test('the row menu deletes a draft', async ({ page, editor, createDraft }) => {
    const draft = await createDraft();
    await openSite(page, editor, `/?text=${draft.name}`);

    await getButton(page, `Actions for ${draft.name}`).click();
    await page.getByRole('menuitem', { name: 'Delete draft' }).click();
    await getButton(page, 'Delete draft').click();

    await expect(getHeading(page, 'Nothing matches')).toBeVisible();
  });

  test('a double click on a confirmation sends one request', async ({ page, editor, createDraft }) => {
    const draft = await createDraft();
    await openSite(page, editor, `/?text=${draft.name}`);
    await getButton(page, `Actions for ${draft.name}`).click();
    await page.getByRole('menuitem', { name: 'Delete draft' }).click();
    const methods: string[] = [];
    page.on('request', (request) => methods.push(request.method()));

    await getButton(page, 'Delete draft').dblclick();

    await getHeading(page, 'Nothing matches').waitFor();
    expect(methods.filter((method) => method === 'DELETE')).toHaveLength(1);
  });

  test('Retry loads the rows after a failure', async ({ page, editor }) => {
    await refuseRequests(page, '**/v1/item-rows?*', 503, 'unavailable');
    await openSite(page, editor);
    await getHeading(page, 'This didn’t load').waitFor();
    await page.unrouteAll();

    await getButton(page, 'Retry').click();

    await expect(page.getByRole('table')).toBeVisible();
  });
});
