import type { Storefront } from '@/domain/storefront/storefront';
import { getButton, getHeading, pressAfterDelay } from '@/tests/e2e/support/controls';
import { test } from '@/tests/e2e/support/fixtures';
import { createMember, launchAsMember } from '@/tests/e2e/support/members';
import { waitForPlayback } from '@/tests/e2e/support/playback';
import { waitForBook } from '@/tests/e2e/support/reader';
import { turnPagesUntilVisible } from '@/tests/e2e/support/storefront';

import { captureState } from './support/capture-state';

const STOREFRONT_URL = '**/v1/storefront*';

test('Situation and shelf of a guest', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'More situations').click();
  await getHeading(page, 'For the way home').scrollIntoViewIfNeeded();
  await captureState(page, 'home-shelves');

  await getButton(page, /^A hard conversation,/).click();
  await getButton(page, 'Start step 1').waitFor();
  await captureState(page, 'situation');

  await page.goto('/shelves/first-year');
  await getButton(page, 'Save Your First Team').waitFor();
  await captureState(page, 'shelf');
});

test('Situation in progress', async ({ page }) => {
  await launchAsMember(page, await createMember({ plan: 'explorer' }), '/situations/doing-it-all');
  await getButton(page, 'Start step 1').click();
  await waitForBook(page);
  await turnPagesUntilVisible(page, getButton(page, 'Stay here'));
  await captureState(page, 'situation-next-step');

  await pressAfterDelay(page, 'Stay here');
  await page.goto('/situations/doing-it-all');
  await getButton(page, 'Start step 2').waitFor();
  await captureState(page, 'situation-started');
});

test('Situation with a step playing', async ({ page }) => {
  await launchAsMember(page, await createMember({ plan: 'strategist' }), '/situations/running-on-empty');
  await getButton(page, 'Start step 1').click();
  await waitForPlayback(page);
  await pressAfterDelay(page, 'Minimize');
  await captureState(page, 'situation-playing');
});

test('Situation, finished', async ({ page }) => {
  await page.route(STOREFRONT_URL, async (route) => {
    const response = await route.fetch();
    const storefront: Storefront = await response.json();
    for (const situationPage of storefront.situationPages) {
      situationPage.steps = situationPage.steps.slice(1, 2);
    }
    await route.fulfill({ response, json: storefront });
  });
  await launchAsMember(page, await createMember({ plan: 'strategist' }), '/situations/hard-conversation');
  await getButton(page, 'Start step 1').click();
  await pressAfterDelay(page, 'Mark complete');
  await getButton(page, 'See all steps').waitFor();
  await captureState(page, 'situation-last-step');

  await pressAfterDelay(page, 'See all steps');
  await captureState(page, 'situation-finished');
});

test('Situation, loading, offline and removed', async ({ page }) => {
  await page.route(STOREFRONT_URL, () => {});
  await page.goto('/');
  await page.getByRole('progressbar').first().waitFor();
  await captureState(page, 'home-loading');

  await page.goto('/situations/removed');
  await captureState(page, 'situation-loading');

  await getHeading(page, 'You’re offline').waitFor();
  await captureState(page, 'situation-offline');

  await page.unroute(STOREFRONT_URL);
  await page.reload();
  await getHeading(page, 'This page is no longer here').waitFor();
  await captureState(page, 'situation-removed');
});

test('Home and Catalog without a storefront', async ({ page }) => {
  await page.route(STOREFRONT_URL, async (route) =>
    route.fulfill({ response: await route.fetch(), json: { featured: null, shelves: [], situationPages: [] } }),
  );
  await page.goto('/');
  await getButton(page, /Imani Thornbury/)
    .first()
    .waitFor();
  await captureState(page, 'home-no-shelves');

  await page.goto('/catalog');
  await getButton(page, /^Save /)
    .first()
    .waitFor();
  await captureState(page, 'catalog-no-shelves');
});
