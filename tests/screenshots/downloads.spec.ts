import type { Page } from '@playwright/test';

import type { Account } from '@/domain/account/account';
import { getButton } from '@/tests/e2e/support/controls';
import { test } from '@/tests/e2e/support/fixtures';
import { createMember, launchAsMember } from '@/tests/e2e/support/members';

import { captureState } from './support/capture-state';

const LONG_NAME =
  'Hand It Over: How First-Time Managers Learn to Give Away the Work They Love and Get Back a Team That Can Run Without Them';

function requestDownload(page: Page, itemId: string) {
  return page.evaluate(async (id) => {
    const services = cairnwayDev.getServices();
    await services?.downloads.requestDownload(await services.itemCache.fetchDetail(id));
  }, itemId);
}

async function overrideAccount(page: Page, overrides: Partial<Account>) {
  await page.route('**/v1/account', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), ...overrides } });
  });
  await page.evaluate(() => cairnwayDev.getServices()?.account.refreshAccount());
}

/** Lets two audio files of the item through. Resolves when the third is requested, and leaves it unanswered. */
async function stallThirdAudioFile(page: Page, itemId: string, startDownload: () => Promise<void>) {
  let requestCount = 0;
  await new Promise((resolve, reject) => {
    page
      .route(`**/content/${itemId}/audio/*.m4a*`, (route) => (++requestCount < 3 ? route.continue() : resolve(null)))
      .then(startDownload)
      .catch(reject);
  });
}

test('Downloads', async ({ page }) => {
  await launchAsMember(page, await createMember({ plan: 'strategist' }), '/library?section=downloads');
  await page.route('**/content/decide-by-friday/**', (route) => route.abort());
  await requestDownload(page, 'hand-it-over');
  await requestDownload(page, 'decide-by-friday');
  await stallThirdAudioFile(page, 'the-quiet-hour', () => requestDownload(page, 'the-quiet-hour'));
  await requestDownload(page, 'feedback-that-lands');
  await captureState(page, 'downloads');

  await page.evaluate(() => cairnwayDev.deviceStatus.setState({ isMetered: true }));
  await overrideAccount(page, { planRenewsAt: 0 });
  await getButton(page, 'Cancel download of Feedback That Lands').click();
  await captureState(page, 'downloads-locked');

  await overrideAccount(page, { plan: 'none', planRenewsAt: null });
  await captureState(page, 'downloads-expiring');

  await getButton(page, 'Options for Hand It Over').click();
  await captureState(page, 'downloads-sheet');
});

test('Downloads, an update for a long name', async ({ page }) => {
  await launchAsMember(page, await createMember({ plan: 'explorer' }), '/library?section=downloads');
  await page.route('**/v1/catalog/hand-it-over*', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), name: LONG_NAME } });
  });
  await requestDownload(page, 'hand-it-over');
  await page.getByText(/^Ebook · /).waitFor();
  await overrideAccount(page, { plan: 'strategist' });
  await captureState(page, 'downloads-update');

  await getButton(page, /^Options for/).click();
  await captureState(page, 'downloads-update-sheet');
});

test('Title Detail, downloading', async ({ page }) => {
  await launchAsMember(page, await createMember({ plan: 'strategist' }), '/titles/the-quiet-hour');
  await stallThirdAudioFile(page, 'the-quiet-hour', () => getButton(page, 'Download').click());
  await captureState(page, 'title-downloading');

  await getButton(page, /^Downloading/).click();
  await captureState(page, 'title-downloading-sheet');
});
