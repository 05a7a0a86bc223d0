import { publishStorefrontEndpoint } from '@/domain/storefront/definition-endpoints';
import { getStorefrontEndpoint } from '@/domain/storefront/storefront-endpoints';

import { createEditor, expect, openSite, test } from '../support/admin-site';
import { getButton, selectTab } from '../support/controls';
import { exclusiveTest, getOrderedRow, getSaveButton, pickItem, saveForm } from '../support/curation';
import { sendApiRequest } from '../support/members';

const getStorefront = () => sendApiRequest(getStorefrontEndpoint, {});

test.describe('before saving', { tag: '@admin' }, () => {
  test.beforeEach(({ page, editor }) => openSite(page, editor, '/shelves'));

  test('the keyboard moves an item to the end of its shelf and back', async ({ page }) => {
    await getButton(page, 'Move Hire for the Work down').press('Enter');
    await expect(getOrderedRow(page, '4. Hire for the Work')).toBeVisible();

    await page.keyboard.press('Shift+Tab');
    await page.keyboard.press('Enter');

    await expect(getOrderedRow(page, '3. Hire for the Work')).toBeVisible();
  });

  test('the keyboard picks an item without submitting the form', async ({ page }) => {
    await page.getByLabel('Add a title or course').fill('quiet hour');
    await expect(page.getByRole('option')).toHaveCount(1);

    await page.keyboard.press('ArrowDown');
    await page.keyboard.press('Enter');

    await expect(getOrderedRow(page, '5. The Quiet Hour')).toBeVisible();
    await expect(page.getByText('Unsaved changes')).toBeVisible();
  });

  test('a double click removes one item', async ({ page }) => {
    await getButton(page, 'Remove Your First Team').dblclick();

    await expect(getOrderedRow(page, '1. Better One-to-Ones')).toBeVisible();
  });

  test('Save opens a shelf that is incomplete', async ({ page }) => {
    await getButton(page, 'New shelf').click();
    await getButton(page, /^For the way home/).click();

    await getSaveButton(page).click();

    await expect(page.getByText('Add at least one title or course.')).toBeVisible();
  });

  test('a reload keeps an unsaved shelf', async ({ page }) => {
    await getButton(page, 'New shelf').click();
    await page.getByLabel('Name').fill('For a long flight');

    await page.reload();

    await expect(getButton(page, /^For a long flight/)).toBeVisible();
  });
});

exclusiveTest.describe('saving', { tag: ['@admin', '@exclusive'] }, () => {
  exclusiveTest('an editor features a title, and a member sees it', async ({ page, editor, memberPage }) => {
    await openSite(page, editor, '/shelves');
    await pickItem(page, 'Feature another', 'Small Promises');
    await page.getByLabel('Tagline').fill('Keep the next one.');
    await saveForm(page);

    await memberPage.goto('/');
    await selectTab(memberPage, 'Catalog');

    await expect(getButton(memberPage, /Featured.*Small Promises.*Keep the next one\./)).toBeVisible();
  });

  exclusiveTest('the Catalog table adds its selection to a shelf', async ({ page, editor }) => {
    await openSite(page, editor, '/?text=small+promises');
    await page.getByLabel('Select Small Promises').check();
    await getButton(page, 'Add to shelf').click();
    await page.getByRole('radio', { name: 'For the way home' }).check();

    await page.getByRole('dialog').getByRole('button', { name: 'Add to shelf' }).dblclick();

    await expect(page.getByText('Added to “For the way home”')).toBeVisible();
    expect((await getStorefront()).shelves[1]?.items.map(({ id }) => id)).toEqual([
      'steady-under-load',
      'the-quiet-hour',
      'hand-it-over',
      'small-promises',
    ]);
  });

  exclusiveTest('the Catalog table makes the first shelf', async ({ page, editor }) => {
    await sendApiRequest(publishStorefrontEndpoint, { body: {} }, editor);
    await openSite(page, editor, '/?text=small+promises');
    await page.getByLabel('Select Small Promises').check();
    await getButton(page, 'Add to shelf').click();
    const dialog = page.getByRole('dialog');
    await dialog.getByLabel('Name').fill('Start here');
    await dialog.getByLabel('Description').fill('One short book.');

    await dialog.getByRole('button', { name: 'Add to shelf' }).click();

    await expect(dialog).toBeHidden();
    expect((await getStorefront()).shelves).toMatchObject([{ name: 'Start here', items: [{ id: 'small-promises' }] }]);
  });

  exclusiveTest('a double click on Save saves once', async ({ page, editor }) => {
    await openSite(page, editor, '/shelves');
    await page.getByLabel('Name').fill('For your first year');

    await getSaveButton(page).dblclick();

    await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  });

  exclusiveTest('a second editor’s change is not overwritten', async ({ page, editor, secondDevice }) => {
    await openSite(page, editor, '/shelves');
    await page.getByLabel('Name').fill('Mine');
    await openSite(secondDevice, await createEditor('Omar Haddad'), '/shelves');
    await secondDevice.getByLabel('Name').fill('Theirs');
    await saveForm(secondDevice);

    await getSaveButton(page).click();

    await expect(page.getByText('Another editor changed the shelves')).toBeVisible();
    expect((await getStorefront()).shelves[0]?.name).toBe('Theirs');
  });
});
