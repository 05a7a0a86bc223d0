import type { Page } from '@playwright/test';

import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { launchAsMember, readServerRecords } from './support/members';
import { createListener, readPlaybackState, waitForPlayback } from './support/playback';
import {
  expectPercent,
  fetchTitle,
  getVisibleText,
  launchReader,
  slideToPercent,
  turnPage,
  waitForStoredBook,
} from './support/reader';

const TITLE_ID = 'your-first-team';
const PLAYER_PATH = `/titles/${TITLE_ID}/listen`;

function syncRecords(page: Page) {
  return page.evaluate(async () => void (await cairnwayDev.getServices()?.sync.syncRecords()));
}

test('a reconnection neither plays nor turns back after "Read from here" on a failed stream', async ({
  page,
  context,
}) => {
  await launchReader(page, TITLE_ID);
  await getButton(page, 'Read along').waitFor();
  await waitForStoredBook(page, await fetchTitle(TITLE_ID));
  await context.setOffline(true);
  await getButton(page, 'Listen from here').click();
  await getButton(page, 'Retry').waitFor();
  await getButton(page, 'Read from here').click();
  await expect.poll(() => getVisibleText(page)).not.toBe('');
  for (let turnCount = 0; turnCount < 4; turnCount += 1) await turnPage(page);
  const expectedText = await getVisibleText(page);

  const reconnection = page.waitForResponse('**/v1/sync');
  await context.setOffline(false);
  await reconnection;

  expect(await readPlaybackState(page)).toMatchObject({ status: 'paused' });
  expect(await getVisibleText(page)).toBe(expectedText);
});

test('"Listen from here" is stored before any audio has played', async ({ page }) => {
  await page.route('**/*.m4a*', () => {});
  await launchReader(page, TITLE_ID);
  await slideToPercent(page, 40);
  await expectPercent(page, 40);

  await getButton(page, 'Listen from here').click();
  await getButton(page, 'Read from here').waitFor();

  const progress = await page.evaluate((id) => cairnwayDev.getServices()?.records.getProgress('audio', id), TITLE_ID);
  expect(progress?.percent).toBeCloseTo(40, -1);
});

test('a book that is finished on one device shows as finished on another, until Undo', async ({
  page,
  secondDevice,
}) => {
  const member = await createListener(TITLE_ID, 100);
  await launchAsMember(secondDevice, member, PLAYER_PATH);
  await waitForPlayback(secondDevice);
  await getButton(secondDevice, 'Pause').click();
  await launchAsMember(page, member, PLAYER_PATH);
  await waitForPlayback(page);
  while (await getButton(page, 'Next chapter').isEnabled()) await getButton(page, 'Next chapter').click();
  const slider = page.getByRole('slider', { name: 'Playback position' });

  await slider.dragTo(slider, { sourcePosition: { x: 10, y: 22 }, targetPosition: { x: 349, y: 22 }, steps: 5 });
  await expect.poll(() => readServerRecords(member, 'progress')).toMatchObject([{ completed: true }]);
  await syncRecords(secondDevice);
  await expect(secondDevice.getByText('You finished')).toBeVisible();

  await getButton(page, 'Undo').click();
  await expect.poll(() => readServerRecords(member, 'progress')).toMatchObject([{ completed: false }]);
});
