import { listStepOptionsEndpoint } from '@/domain/storefront/curation-endpoints';
import { getStorefrontEndpoint } from '@/domain/storefront/storefront-endpoints';

import { expect, openSite, test } from '../support/admin-site';
import { getButton } from '../support/controls';
import { editResponses, exclusiveTest, getOrderedRow, getSaveButton, pickItem, saveForm } from '../support/curation';
import { sendApiRequest } from '../support/members';

test.describe('before saving', { tag: '@admin' }, () => {
  test('a step keeps the keyboard focus when it moves into the next part', async ({ page, editor }) => {
    await openSite(page, editor, '/situations');

    await getButton(page, 'Move Check your own part down').press('Enter');
    await page.keyboard.press('Enter');

    await expect(getOrderedRow(page, '5. Check your own part')).toBeVisible();
  });

  test('a page says when its first step is not free', async ({ page, editor }) => {
    await openSite(page, editor, '/situations');
    await getButton(page, 'Remove Everyone Knows but Martin').click();

    await getButton(page, 'Remove From verdict to fact').click();

    await expect(page.getByText('The first step is not a free sample')).toBeVisible();
  });

  test('the server’s refusal of a chapter appears beside its step', async ({ page, editor }) => {
    const path = listStepOptionsEndpoint.path.replace('{itemId}', 'small-promises');
    const removedChapter = { index: 0, name: 'Cut', depth: 0, durationSec: 60, stepNames: ['Cut'], isFree: false };
    await editResponses(page, { ...listStepOptionsEndpoint, path }, () => ({ options: [removedChapter] }));
    await openSite(page, editor, '/situations');
    await getButton(page, 'Add step to Afterwards').click();
    await pickItem(page, 'From', 'Small Promises');
    await getButton(page, /^Cut/).click();
    await getButton(page, /^Stop doing it all yourself/).click();

    await getSaveButton(page).click();

    await expect(getOrderedRow(page, '11. Cut').getByText('This is no longer in the catalog.')).toBeInViewport();
  });
});

exclusiveTest('an editor builds a situation page', { tag: ['@admin', '@exclusive'] }, async ({ page, editor }) => {
  await openSite(page, editor, '/situations');
  await getButton(page, 'New page').click();
  await page.getByLabel('Name', { exact: true }).fill('Keep your word');
  await page.getByLabel('Short name').fill('Your word');
  await getButton(page, 'Add step to Start here').click();
  await pickItem(page, 'From', 'Small Promises');
  await getButton(page, /^The Wheel/).click();

  await saveForm(page);

  expect((await sendApiRequest(getStorefrontEndpoint, {})).situationPages.at(-1)).toMatchObject({
    name: 'Keep your word',
    steps: [{ groupName: 'Start here', item: { id: 'small-promises' }, section: { name: 'The Wheel' } }],
  });
});
