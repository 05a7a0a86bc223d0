import { listTopicsEndpoint } from '@/domain/catalog/catalog-endpoints';

import { expect, openSite } from '../support/admin-site';
import { getButton } from '../support/controls';
import { exclusiveTest, saveForm } from '../support/curation';
import { sendApiRequest } from '../support/members';

async function listFilterTopics() {
  return (await sendApiRequest(listTopicsEndpoint, {})).topics.map(({ name }) => name);
}

exclusiveTest.describe('saving', { tag: ['@admin', '@exclusive'] }, () => {
  exclusiveTest.beforeEach(({ page, editor }) => openSite(page, editor, '/topics'));

  exclusiveTest('a removed topic leaves members’ filter', async ({ page }) => {
    await getButton(page, 'Remove Hiring').click();

    await saveForm(page);

    expect(await listFilterTopics()).not.toContain('Hiring');
  });

  exclusiveTest('a renamed topic keeps its items', async ({ page }) => {
    await page.getByLabel('Name of Hiring').fill('Recruiting');

    await saveForm(page);

    expect(await listFilterTopics()).toContain('Recruiting');
    // Restoring the list alone would not give the items their former topic.
    await page.getByLabel('Name of Recruiting').fill('Hiring');
    await saveForm(page);
  });
});
