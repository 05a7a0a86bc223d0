import { randomUUID } from 'node:crypto';

import { openActionLink } from './support/action-links';
import { answerQuestions } from './support/assessment';
import { getButton, getHeading, selectTab } from './support/controls';
import { suspendBackend } from './support/faults';
import { expect, test } from './support/fixtures';
import { submitSignIn, submitSignUp } from './support/forms';
import { createMember, launchAsMember } from './support/members';
import { createListener, readPlaybackState, waitForPlayback } from './support/playback';
import { launchReader, waitForBook } from './support/reader';

test('a guest goes from the assessment through sign-up and payment to the first book', async ({ page }) => {
  const email = `noor.${randomUUID().slice(0, 8)}@cairnway.test`;
  await page.goto('/assessment');
  await answerQuestions(page);
  await getButton(page, 'Start reading').click();
  await submitSignUp(page, 'Noor', email);
  await getButton(page, /^Get Strategist/).click();
  await getHeading(page, 'Verify your email to buy').waitFor();
  await expect(() => openActionLink(email, 'VERIFY_EMAIL')).toPass();

  await getButton(page, 'I’ve opened the link').click();

  await waitForBook(page);
  await getButton(page, 'Back').click();
  await expect(page.getByRole('group', { name: 'Current: step 1' })).toContainText('The Quiet Hour');
});

test('paying for a locked course opens its lesson', async ({ page }) => {
  await launchAsMember(page, await createMember(), '/courses/feedback-that-lands');
  await getButton(page, 'Start course').click();

  await getButton(page, /^Get Strategist/).click();

  await expect(page.getByRole('group', { name: 'Transcript' })).toContainText('Think of someone');
});

test('one Back leaves the Reader after switching formats twice', async ({ page }) => {
  await launchReader(page, 'hand-it-over');
  for (let switchCount = 0; switchCount < 2; switchCount++) {
    await getButton(page, 'Listen from here').click();
    await getButton(page, 'Read from here').click();
  }

  await getButton(page, 'Back').click();

  await expect(getButton(page, 'Ask this book')).toBeVisible();
});

test('a downloaded course plays after a cold start while the server hangs', async ({ page }) => {
  await launchAsMember(page, await createMember({ plan: 'strategist' }), '/courses/better-one-to-ones');
  await getButton(page, 'Download').click();
  await getButton(page, /^Downloaded/).waitFor();
  await suspendBackend(page);
  await page.goto('/library');
  await selectTab(page, 'Downloads');
  await getButton(page, /^Better One-to-Ones/).click();
  await getButton(page, 'Start course').click();

  await getButton(page, 'Play').click();

  await expect.poll(() => readPlaybackState(page)).toMatchObject({ status: 'playing' });
});

test('the next account sees nothing of a member who signed out while listening', async ({ page }) => {
  const nextMember = await createMember({ displayName: 'Omar' });
  await launchAsMember(page, await createListener('your-first-team', 60));
  await getButton(page, /^Continue Your First Team/).click();
  await waitForPlayback(page);
  await getButton(page, 'Minimize').click();
  await getButton(page, 'Profile').click();
  await getButton(page, 'Sign out').click();
  await getButton(page, 'Yes, sign out').click();
  await getHeading(page, 'Cairnway').waitFor();

  await getButton(page, 'Sign in').click();
  await submitSignIn(page, nextMember.email);

  await getHeading(page, 'Omar').waitFor();
  await expect(getButton(page, /^(Continue|Now playing)/)).toHaveCount(0);
});
