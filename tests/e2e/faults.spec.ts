import { getButton, selectTab } from './support/controls';
import { corruptCachedFiles, corruptStoredValues, expireSession, fillDisk, suspendBackend } from './support/faults';
import { expect, test } from './support/fixtures';
import { submitSignIn } from './support/forms';
import { createMember, launchAsMember, readServerRecords } from './support/members';
import { createListener, readPlaybackState, waitForPlayback } from './support/playback';
import { fetchTitle, getPositionSlider, launchReader, selectWords, waitForStoredBook } from './support/reader';

test('a highlight made while the server hangs survives a force-quit', async ({ page }) => {
  await launchReader(page, 'hand-it-over');
  await suspendBackend(page);
  const text = await selectWords(page, 10, 4);
  await getButton(page, 'Highlight yellow').click();

  await page.goto('/library');
  await selectTab(page, 'Highlights');

  await expect(page.getByText(text)).toBeVisible();
});

test('a highlight made on a full disk reaches the server', async ({ page }) => {
  const member = await launchReader(page, 'hand-it-over');
  const text = await selectWords(page, 10, 4);
  await fillDisk(page);

  await getButton(page, 'Highlight yellow').click();

  await expect(page.getByText('Couldn’t save on this phone')).toBeVisible();
  await expect.poll(() => readServerRecords(member, 'highlight')).toMatchObject([{ text }]);
});

test('signing in again after the session expires keeps the audio position', async ({ page }) => {
  const member = await createMember({ plan: 'strategist' });
  await launchAsMember(page, member, '/titles/your-first-team/listen?startSec=10');
  await waitForPlayback(page);
  await getButton(page, 'Pause').click();
  await getButton(page, 'Forward 30 seconds').click();
  await expireSession(page, member);

  await submitSignIn(page, member.email);

  await getButton(page, 'Minimize').waitFor();
  expect((await readPlaybackState(page)).positionSec).toBeGreaterThanOrEqual(40);
});

test('Retry opens a book whose cached file is corrupt', async ({ page }) => {
  await launchReader(page, 'hand-it-over');
  await waitForStoredBook(page, await fetchTitle('hand-it-over'));
  await getButton(page, 'Back').click();
  await corruptCachedFiles(page);
  await getButton(page, 'Read').click();

  await getButton(page, 'Retry').click();

  await expect(getPositionSlider(page)).toBeVisible();
});

test('a launch with every stored value corrupt restores Continue Learning', async ({ page }) => {
  await launchAsMember(page, await createListener('your-first-team', 60));
  await getButton(page, /^Continue Your First Team/).waitFor();
  await corruptStoredValues(page);

  await page.reload();

  await expect(getButton(page, /^Continue Your First Team/)).toBeVisible();
});
