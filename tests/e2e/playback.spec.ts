import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { createMember, launchAsMember } from './support/members';
import {
  createListener,
  exposeAudioElements,
  readAudioElement,
  readPlaybackState,
  waitForPlayback,
} from './support/playback';

const PLAYER_PATH = '/titles/your-first-team/listen';

for (const { rate, startSec } of [
  { rate: 1, startSec: 745 },
  { rate: 3, startSec: 735 },
]) {
  test(`check 3: the position survives a force-quit at ${rate}×`, { tag: '@acceptance' }, async ({ page, context }) => {
    await launchAsMember(
      page,
      await createListener('your-first-team', startSec),
      `${PLAYER_PATH}?keepsPlaybackState=true`,
    );
    await getButton(page, 'Speed, 1×').click();
    await page.getByRole('radio', { name: `${rate}×`, exact: true }).click();
    await page.keyboard.press('Escape');
    await getButton(page, 'Play').click();
    await page.waitForFunction(() => {
      const state = cairnwayDev.getServices()?.playback.store.getState();
      if (state?.status !== 'playing' || state.positionSec < 750) return false;
      // Disables storage writes, because a force-quit, unlike closing a page, runs no final handler.
      Storage.prototype.setItem = () => {};
      cairnwayDev.getServices()!.sync.syncRecords = async () => {};
      return true;
    });
    await page.close();

    const relaunchedPage = await context.newPage();
    await exposeAudioElements(relaunchedPage);
    await relaunchedPage.goto('/');
    await getButton(relaunchedPage, /^(Continue|Resume).*Your First Team/).click();
    await waitForPlayback(relaunchedPage);

    const { positionSec } = await readPlaybackState(relaunchedPage);
    expect(Math.abs(positionSec - 750)).toBeLessThanOrEqual(10);
    expect(await readAudioElement(relaunchedPage)).toMatchObject({ paused: false, playbackRate: rate });
  });
}

test(
  'check 5: a 15-minute sleep timer fades out and pauses at 15:00',
  { tag: '@acceptance' },
  async ({ page, clock }) => {
    const startMs = Date.now();
    await clock.setFixedTime(startMs);
    await exposeAudioElements(page);
    await launchAsMember(page, await createMember({ plan: 'strategist' }), PLAYER_PATH);
    await waitForPlayback(page);
    await getButton(page, 'Sleep timer').click();
    await page.getByRole('radio', { name: '15 minutes' }).click();

    await clock.setFixedTime(startMs + 895_000);
    await expect(getButton(page, 'Sleep timer, 0:05')).toBeVisible();
    expect(await readAudioElement(page)).toMatchObject({ paused: false, volume: 1 });

    await clock.setFixedTime(startMs + 897_500);
    await expect.poll(() => readAudioElement(page)).toMatchObject({ paused: false, volume: 0.5 });

    await clock.setFixedTime(startMs + 900_000);
    await expect(getButton(page, 'Play')).toBeVisible();
    expect(await readAudioElement(page)).toMatchObject({ paused: true, volume: 1 });
  },
);

test('plays into the next chapter at the same speed and names it on the lock screen', async ({ page }) => {
  await exposeAudioElements(page);
  await launchAsMember(page, await createListener('your-first-team', 220), PLAYER_PATH);
  await getButton(page, 'Speed, 1×').click();
  await page.getByRole('radio', { name: '3×' }).click();

  await expect.poll(() => page.evaluate(() => navigator.mediaSession.metadata?.title)).toBe('Listen Before You Fix');
  await waitForPlayback(page);

  expect(await readAudioElement(page)).toMatchObject({ paused: false, playbackRate: 3 });
});

test('renews a media URL that the host refuses', async ({ page }) => {
  await page.route('**/*.m4a?*', (route) => route.fulfill({ status: 403 }), { times: 1 });
  const refusal = page.waitForResponse((response) => response.status() === 403);

  await launchAsMember(page, await createMember({ plan: 'strategist' }), `${PLAYER_PATH}?startSec=400`);
  await refusal;
  await waitForPlayback(page);

  expect((await readPlaybackState(page)).positionSec).toBeGreaterThanOrEqual(399.9);
});

test('seeks by dragging the scrubber, and Undo returns', async ({ page }) => {
  await launchAsMember(page, await createMember({ plan: 'strategist' }), PLAYER_PATH);
  await waitForPlayback(page);
  const slider = page.getByRole('slider', { name: 'Playback position' });

  await slider.dragTo(slider, { sourcePosition: { x: 10, y: 22 }, targetPosition: { x: 260, y: 22 }, steps: 5 });
  expect((await readPlaybackState(page)).positionSec).toBeGreaterThan(160);

  await getButton(page, 'Undo').click();
  expect((await readPlaybackState(page)).positionSec).toBeLessThan(20);
});
