import type { Page } from '@playwright/test';

import { getEditableRulesEndpoint } from '@/domain/pathway/rules-endpoints';

import { expect, openSite, test } from '../support/admin-site';
import { answerQuestions } from '../support/assessment';
import { getButton } from '../support/controls';
import {
  editResponses,
  exclusiveTest,
  getOrderedRow,
  getSaveButton,
  pickItem,
  saveForm,
  selectOption,
} from '../support/curation';

const getPreview = (page: Page) => page.getByRole('complementary', { name: 'Preview' });
const getFirstPreviewItem = (page: Page) => getPreview(page).getByRole('listitem').first();

test.describe('before saving', { tag: '@admin' }, () => {
  test('the preview follows the order of the rules', async ({ page, editor }) => {
    await openSite(page, editor, '/pathway-rules');

    await getButton(page, 'Move Feedback That Lands up').press('Enter');

    await expect(getFirstPreviewItem(page)).toContainText('Feedback That Lands');
  });

  test('the preview shows the pathway of the chosen goal', async ({ page, editor }) => {
    await openSite(page, editor, '/pathway-rules');

    await selectOption(page.getByRole('combobox', { name: 'Main goal' }), 'Strategy');

    await expect(getFirstPreviewItem(page)).toContainText('What We Will Not Do');
  });

  test('Save opens a rule that has no reason', async ({ page, editor }) => {
    await openSite(page, editor, '/pathway-rules');
    await pickItem(page, 'Add a rule that recommends', 'Small Promises');
    await page.getByRole('tab', { name: 'Seasons and length' }).click();

    await getSaveButton(page).click();

    await expect(getOrderedRow(page, '23. Small Promises').getByText('Fill this in.')).toBeInViewport();
  });

  test('the first rule names the members that it leaves out', async ({ page, editor }) => {
    await editResponses(page, getEditableRulesEndpoint, (body) => ({ ...body, definition: null }));
    await openSite(page, editor, '/pathway-rules');
    await pickItem(page, 'Add a rule that recommends', 'Small Promises');

    await selectOption(page.getByRole('combobox', { name: 'Roles' }), 'Manager');

    await expect(page.getByText('Any goal: Contributor, Director, Founder (any stage)')).toBeVisible();
  });
});

exclusiveTest(
  'an editor changes a rule, and a member’s pathway follows it',
  { tag: ['@admin', '@exclusive'] },
  async ({ page, editor, memberPage }) => {
    await openSite(page, editor, '/pathway-rules');
    await getOrderedRow(page, '3. The Quiet Hour').getByRole('button', { name: 'Edit' }).click();
    await pickItem(page, 'Recommend instead', 'Small Promises');
    await page.getByLabel('Reason').fill('Fewer promises leave more time to think.');
    await saveForm(page);

    await memberPage.goto('/');
    await getButton(memberPage, 'Take the assessment').click();
    await answerQuestions(memberPage);

    await expect(memberPage.getByRole('group', { name: 'Current: step 1' })).toContainText(
      /Small Promises.*Fewer promises leave more time to think\./,
    );
  },
);
