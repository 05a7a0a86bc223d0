import type { Title } from '@/domain/catalog/catalog';

import { getButton, getHeading } from '../e2e/support/controls';
import { test } from '../e2e/support/fixtures';
import { createMember, launchAsMember, saveServerRecords } from '../e2e/support/members';
import { createListener, waitForPlayback } from '../e2e/support/playback';
import { buildProgress } from '../support/record-builders';
import { captureState } from './support/capture-state';

const PLAYER_PATH = '/titles/your-first-team/listen';

test('Player', async ({ page }) => {
  await launchAsMember(page, await createListener('your-first-team', 750), PLAYER_PATH);
  await waitForPlayback(page);
  await getButton(page, 'Sleep timer').click();
  await page.getByRole('radio', { name: '15 minutes' }).click();
  await captureState(page, 'player');

  await getButton(page, 'Pause').click();
  await getButton(page, 'Add bookmark').click();
  await getButton(page, 'Highlight').click();
  await captureState(page, 'player-highlight');
  await page.getByRole('status').waitFor({ state: 'hidden' });

  await getButton(page, /^Speed/).click();
  await getButton(page, 'Faster').click();
  await captureState(page, 'player-speed');
  await page.keyboard.press('Escape');

  await getButton(page, /^Sleep timer/).click();
  await captureState(page, 'player-sleep-timer');
  await page.keyboard.press('Escape');

  await getButton(page, 'Chapters').click();
  await captureState(page, 'player-chapters');
  await page.getByRole('radio', { name: 'Bookmarks' }).click();
  await captureState(page, 'player-bookmarks');
  await page.keyboard.press('Escape');

  await getButton(page, 'Play').click();
  await getButton(page, 'Minimize').click();
  await captureState(page, 'mini-player');
});

test('Player, audio only and finished', async ({ page }) => {
  await launchAsMember(page, await createListener('steady-under-load', 40), '/titles/steady-under-load/listen');
  await waitForPlayback(page);
  await captureState(page, 'player-audio-only');

  await getButton(page, 'Chapters').click();
  await page.getByRole('radio', { name: 'Bookmarks' }).click();
  await captureState(page, 'player-bookmarks-empty');
  await page.keyboard.press('Escape');

  while (await getButton(page, 'Next chapter').isEnabled()) await getButton(page, 'Next chapter').click();
  while (await getButton(page, 'Forward 30 seconds').isVisible()) await getButton(page, 'Forward 30 seconds').click();
  await getButton(page, 'Listen again').waitFor();
  await page.getByRole('status').waitFor({ state: 'hidden' });
  await captureState(page, 'player-finished');
});

test('Player, newer ebook position, buffering and offline', async ({ page }) => {
  const member = await createListener('your-first-team', 20);
  const position = 'epubcfi(/6/10!/4/2/8/1:0)';
  await saveServerRecords(member, [
    buildProgress({ itemId: 'your-first-team', itemType: 'ebook', position, updatedAt: 2000 }),
  ]);
  await launchAsMember(page, member, PLAYER_PATH);
  await getButton(page, 'Go there').waitFor();
  await captureState(page, 'player-position-offer');

  await page.route('**/v1/media-urls', () => {});
  await getButton(page, 'Go there').click();
  await page.locator('[aria-label="Pause"][aria-busy="true"]:visible').waitFor();
  await captureState(page, 'player-buffering');

  await getButton(page, 'Retry').waitFor();
  await captureState(page, 'player-offline');
  await getButton(page, 'Minimize').click();
  await captureState(page, 'mini-player-offline');
});

test('Player, visit and hanging stream', async ({ page }) => {
  await launchAsMember(page, await createListener('your-first-team', 750), `${PLAYER_PATH}?startSec=90&isVisit=true`);
  await getButton(page, /^Return to [1-9]/).waitFor();
  await captureState(page, 'player-visit');

  await page.route('**/*.m4a*', () => {});
  await getButton(page, /^Return to/).click();
  await getButton(page, 'Retry').waitFor({ timeout: 25_000 });
  await captureState(page, 'player-stalled');
});

test('Lesson, visit', async ({ page }) => {
  await launchAsMember(page, await createMember({ plan: 'strategist' }), '/courses/feedback-that-lands');
  await getButton(page, /^Start/).click();
  await page.getByRole('group', { name: 'Transcript' }).waitFor();
  await page.goto(`${page.url()}?startSec=40&isVisit=true`);
  await getButton(page, 'Continue here').waitFor();
  await captureState(page, 'lesson-visit');
});

test('Player, 60 chapters with long names', async ({ page }) => {
  const name =
    'The Exceedingly Long and Thoroughly Annotated Handbook for Everyone Who Has Ever Been Asked to Lead Their Former Peers';
  await page.route('**/v1/**/your-first-team', async (route) => {
    const response = await route.fetch();
    const title: Title = await response.json();
    const audioChapters = Array.from({ length: 60 }, (_, index) => ({ ...title.audioChapters[0], index, name }));
    await route.fulfill({ response, json: { ...title, name, audioChapters } });
  });
  await launchAsMember(page, await createListener('your-first-team', 9000), PLAYER_PATH);
  await waitForPlayback(page);
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor({ state: 'hidden' });
  await captureState(page, 'player-long-names');

  await getButton(page, 'Chapters').click();
  await captureState(page, 'player-chapters-long-names');
});

test('Player, loading and without audio', async ({ page }) => {
  await page.route('**/v1/**/your-first-team', () => {});
  await launchAsMember(page, await createMember({ plan: 'strategist' }), PLAYER_PATH);
  await captureState(page, 'player-loading');

  await page.goto('/titles/decide-by-friday/listen');
  await getHeading(page, 'No audiobook yet').waitFor();
  await captureState(page, 'player-no-audio');
});
