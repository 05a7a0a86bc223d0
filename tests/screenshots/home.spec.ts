import { seedHistory } from '@/dev/seed/seed-history';
import { getLocalDate } from '@/services/progress/local-date';
import { getButton, getHeading } from '@/tests/e2e/support/controls';
import { test } from '@/tests/e2e/support/fixtures';
import { createMember, launchAsMember, saveServerRecords } from '@/tests/e2e/support/members';
import { waitForPlayback } from '@/tests/e2e/support/playback';
import { buildProgress, buildSession } from '@/tests/support/record-builders';

import { captureState } from './support/capture-state';

test('Home of a guest', async ({ page }) => {
  await page.goto('/');
  await getHeading(page, 'What’s on your plate?').waitFor();
  await captureState(page, 'home-guest');

  await page.route('**/v1/**', (route) => route.abort());
  await page.evaluate(() => localStorage.clear());
  await page.reload();
  await getButton(page, 'Retry').waitFor();
  await captureState(page, 'home-guest-offline');
});

test('Home of a new member', async ({ page }) => {
  await launchAsMember(page, await createMember({ emailVerified: false }));
  await captureState(page, 'home-new-member');

  await getButton(page, '0-day streak').click();
  await captureState(page, 'progress-empty');
});

test('Home and Progress of a returning member', async ({ page }) => {
  const member = await createMember({ plan: 'visionary' });
  await seedHistory(member.idToken);
  await launchAsMember(page, member);
  await getButton(page, /^Continue Your First Team/).click();
  await waitForPlayback(page);
  await getButton(page, 'Minimize').click();
  await captureState(page, 'home');

  await getHeading(page, 'New from authors you follow').scrollIntoViewIfNeeded();
  await captureState(page, 'home-scrolled');

  await getButton(page, /-day streak$/).click();
  await captureState(page, 'progress');
});

test('Home with one title to continue, and a long name', async ({ page }) => {
  const member = await createMember({ plan: 'strategist', displayName: 'Maximiliana Featherstonehaugh' });
  await saveServerRecords(member, [
    buildProgress({ itemId: 'your-first-team' }),
    buildSession({ localDate: getLocalDate(Date.now()), seconds: 40_000 }),
  ]);
  await launchAsMember(page, member);
  await getButton(page, /^Continue Your First Team/).waitFor();
  await captureState(page, 'home-continue');
});

test('Streak reminder', async ({ page }) => {
  await launchAsMember(page, await createMember(), '/profile/reminder');
  await page.getByRole('switch').click();
  await getHeading(page, 'A nudge for your streak').waitFor();
  await captureState(page, 'reminder-primer');

  await getButton(page, 'Continue').click();
  await captureState(page, 'reminder');

  await page.reload();
  await page.getByRole('switch').click();
  await page.evaluate(() => (cairnwayDev.push.promptAnswer = 'denied'));
  await getButton(page, 'Continue').click();
  await captureState(page, 'reminder-denied');
});
