import { getButton, pressAfterDelay } from './support/controls';
import { expect, test } from './support/fixtures';
import { createMember, launchAsMember, readServerRecords } from './support/members';
import { expectVisibleText, waitForBook } from './support/reader';

const TITLE_PATH = '/titles/hand-it-over';

test('a member commits to a key idea of Title Detail', { tag: '@practice' }, async ({ page }) => {
  const member = await createMember({ plan: 'explorer' });
  await launchAsMember(page, member, TITLE_PATH);

  await getButton(page, 'Try this: Count the cost over a year').click();
  await pressAfterDelay(page, 'Commit for tomorrow');

  await expect
    .poll(() => readServerRecords(member, 'commitment'))
    .toMatchObject([{ action: expect.stringMatching(/^Pick one weekly task/), source: { itemId: 'hand-it-over' } }]);
});

test('a guest’s key idea opens the sample at its passage', async ({ page }) => {
  await page.goto(TITLE_PATH);

  await page.getByRole('link', { name: /Compare the cost of teaching/ }).click();

  await waitForBook(page);
  await expectVisibleText(page, 'passage').toContain('Divide the teaching time');
});

test('buying a plan unlocks the remaining key ideas', async ({ page }) => {
  await launchAsMember(page, await createMember(), TITLE_PATH);
  await getButton(page, /^Unlock all/).click();

  await getButton(page, /^Get Explorer/).click();

  await waitForBook(page);
  await getButton(page, 'Back').click();
  await expect(getButton(page, /^Show all/)).toBeVisible();
});
