import type { Page } from '@playwright/test';

import { getButton, getHeading } from './support/controls';
import { expect, test } from './support/fixtures';
import { createMember, launchAsMember } from './support/members';
import { waitForPlayback } from './support/playback';
import { expectVisibleText, waitForBook } from './support/reader';

async function searchAsMember(page: Page, plan: 'explorer' | 'strategist', text: string) {
  await launchAsMember(page, await createMember({ plan }), '/catalog');
  await page.getByRole('searchbox').fill(text);
}

test('a chapter that a problem finds opens in the Reader, also on a double tap', async ({ page }) => {
  await searchAsMember(page, 'explorer', 'difficult conversation');

  await getButton(page, /^The First Thirty Seconds, Chapter 3/).dblclick();

  await waitForBook(page);
  await expectVisibleText(page).toContain('The First Thirty Seconds');
});

test("an audiobook's chapter plays from its start", async ({ page }) => {
  await searchAsMember(page, 'strategist', 'burnout');

  await getButton(page, /^Put the Day Away, Chapter 4/).click();

  await waitForPlayback(page);
  await expect(page.getByText('Put the Day Away').last()).toBeVisible();
  await expect(page).toHaveURL(/steady-under-load/);
});

test('a lesson opens from the results', async ({ page }) => {
  await searchAsMember(page, 'strategist', '1:1');

  await getButton(page, /^Find a rhythm you can keep, Lesson 1/).click();

  await expect(page).toHaveURL(/better-one-to-ones_find-a-rhythm-you-can-keep/);
});

test('a failed search says so and recovers automatically', async ({ page }) => {
  await page.goto('/catalog');
  await page.route('**/v1/catalog?*text=*', (route) => route.abort());
  await page.getByRole('searchbox').fill('hnad it over');
  await getHeading(page, 'You’re offline').waitFor();

  await page.unroute('**/v1/catalog?*text=*');

  await expect(getButton(page, 'Save Hand It Over')).toBeVisible({ timeout: 20_000 });
});
