import type { Page } from '@playwright/test';

import { getButton, getHeading, pressAfterDelay, selectTab } from './support/controls';
import { expect, test } from './support/fixtures';
import { createMember, launchAsMember, readServerRecords } from './support/members';
import { expectVisibleText, waitForBook } from './support/reader';
import { turnPagesUntilVisible } from './support/storefront';

const STEP_END_TITLE = 'Step 1 of 10 done';

async function readFirstStep(page: Page) {
  await getButton(page, 'Start step 1').click();
  await waitForBook(page);
  await turnPagesUntilVisible(page, getHeading(page, STEP_END_TITLE));
}

test('a guest reads the first sentence of a fitting chapter after two taps', async ({ page }) => {
  await page.goto('/');

  await getButton(page, /^A hard conversation,/).click();
  await getButton(page, 'Start step 1').dblclick();

  await waitForBook(page);
  await expectVisibleText(page).toContain('By the time two colleagues are sent to a mediator');
});

test('the end of a guest’s sample leads through Plans to the next free step', async ({ page }) => {
  await page.goto('/situations/hard-conversation');
  await getButton(page, 'Start step 1').click();
  await waitForBook(page);
  await turnPagesUntilVisible(page, getButton(page, 'Close'));
  await pressAfterDelay(page, 'Close');

  await pressAfterDelay(page, 'Start step 2');

  await expect(getHeading(page, 'From verdict to fact')).toBeVisible();
});

test('a chapter leads to a lesson, and the lesson to the next chapter', async ({ page }) => {
  await launchAsMember(page, await createMember({ plan: 'strategist' }), '/situations/hard-conversation');
  await readFirstStep(page);
  await pressAfterDelay(page, 'Start step 2');
  await pressAfterDelay(page, 'Mark complete');

  await pressAfterDelay(page, 'Start step 3');

  await waitForBook(page);
  await expectVisibleText(page).toContain('One Sentence');
});

test('a step that was read is done on a second device', async ({ page, secondDevice }) => {
  const member = await createMember({ plan: 'explorer' });
  await launchAsMember(page, member, '/situations/hard-conversation');
  await readFirstStep(page);
  await expect.poll(() => readServerRecords(member, 'stepCompletion')).toHaveLength(1);

  await launchAsMember(secondDevice, member, '/situations/hard-conversation');

  await expect(getButton(secondDevice, /^Step 1: .*, done$/)).toBeVisible();
});

test('a search leads to its situation page', async ({ page }) => {
  await page.goto('/');
  await selectTab(page, 'Catalog');
  await page.getByRole('searchbox').fill('burnout');

  await getButton(page, /^When you are running on empty/).click();

  await expect(getButton(page, /^Step 1: Know Your Own Signs.*, free$/)).toBeVisible();
});
