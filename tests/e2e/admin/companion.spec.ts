import { createUniqueWord, setListing, test } from '../support/admin-catalog';
import { askAsNewMember, getField, GUIDED_BOOK, openReport, reportAnswer } from '../support/admin-guide';
import { expect, openSite } from '../support/admin-site';
import { askCompanion } from '../support/companion';
import { getButton } from '../support/controls';
import { pickItem } from '../support/curation';
import { createMember, launchAsMember } from '../support/members';

const createQuestion = () => `My team says that I micromanage project ${createUniqueWord()}`;

test.describe('Companion insights', { tag: '@admin' }, () => {
  test('an editor resolves the answer that a member reported', async ({ page, memberPage, editor }) => {
    const question = createQuestion();
    await launchAsMember(memberPage, await createMember({ plan: 'explorer' }), '/companion');
    await askCompanion(memberPage, question);
    await getButton(memberPage, 'Report answer').click();
    await getButton(memberPage, 'Send report').click();
    await memberPage.getByText('Reported. Thank you.').waitFor();
    await openSite(page, editor);

    await page.getByRole('link', { name: /^Companion ?\d+$/ }).click();
    await (await openReport(page, question)).getByRole('button', { name: 'Mark resolved' }).click();
    await expect(page.getByText(question)).toBeHidden();
    await getButton(page, 'Resolved').click();

    await expect(page.getByText(question)).toBeVisible();
  });

  test('a resolved report is reopened', async ({ page, editor }) => {
    const question = createQuestion();
    await reportAnswer(question);
    await openSite(page, editor, '/companion');
    await (await openReport(page, question)).getByRole('button', { name: 'Mark resolved' }).click();
    await page.getByText('Report resolved.').waitFor();
    await getButton(page, 'Resolved').click();

    await (await openReport(page, question)).getByRole('button', { name: 'Reopen' }).click();
    await page.getByText('Report reopened.').waitFor();
    await getButton(page, /^Open \d+$/).click();

    await expect(page.getByText(question)).toBeVisible();
  });

  test('"Edit this idea" opens the idea of the answer', async ({ page, editor }) => {
    const question = createQuestion();
    await reportAnswer(question, 'hand-it-over');
    await openSite(page, editor, '/companion');
    const report = await openReport(page, question);
    await report.getByText('The rest of the answer').click();
    const expectedHeadline = await report.locator('b').innerText();

    await report.getByRole('link', { name: 'Edit this idea' }).click();

    await expect(getField(page, 'Idea')).toHaveValue(expectedHeadline);
  });

  test('markup in a report stays text', async ({ page, editor }) => {
    const question = `<img src="x" onerror="alert(1)"> ${createUniqueWord()}`;
    await reportAnswer(question);

    await openSite(page, editor, '/companion');

    await expect(await openReport(page, question)).toBeVisible();
    await expect(page.locator('img[src="x"]')).toHaveCount(0);
  });

  test('a situation leaves the uncovered ones once a listed title is tagged', async ({ page, editor, createDraft }) => {
    await askAsNewMember('I need rules for leave, overtime and benefits');
    const title = await createDraft(GUIDED_BOOK);
    await setListing(editor, [title], true);
    await openSite(page, editor, '/companion');
    await page.getByRole('table').waitFor();
    // Other tests' questions can push the row beyond those that show at first.
    for (const button of await getButton(page, /^Show all/).all()) await button.click();

    await getButton(page, 'Leave and benefits').click();
    await pickItem(page, 'Title or course', title.name);
    await getButton(page, 'Tag and publish').click();
    await page.getByText('Tagged “Leave and benefits” in 1 study guide.').waitFor();

    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(getButton(page, 'Leave and benefits')).toBeHidden();
  });
});
