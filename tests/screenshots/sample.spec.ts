import { getAccountEndpoint } from '@/domain/account/account';

import { captureState } from './support/capture-state';
import { getButton, getHeading, pressAfterDelay } from '../e2e/support/controls';
import { test } from '../e2e/support/fixtures';
import { submitSignIn } from '../e2e/support/forms';
import { createMember } from '../e2e/support/members';
import { waitForPlayback } from '../e2e/support/playback';
import { searchBook, waitForBook } from '../e2e/support/reader';
import { PLAYER_SAMPLE_PATH, playToSampleEnd, READER_SAMPLE_PATH, readToSampleEnd } from '../e2e/support/sample';

test('Reader sample', async ({ page }) => {
  await page.goto(READER_SAMPLE_PATH);
  await waitForBook(page);
  await captureState(page, 'sample-reader');

  await getButton(page, 'Contents').click();
  await captureState(page, 'sample-reader-contents');
  await page.keyboard.press('Escape');

  await searchBook(page, 'thirty seconds');
  await page.getByText('Not in this sample').waitFor();
  await captureState(page, 'sample-reader-search');
  await page.keyboard.press('Escape');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });

  await readToSampleEnd(page);
  await captureState(page, 'sample-reader-end');
});

test('Reader sample, while a sign-in settles', async ({ page }) => {
  const { email } = await createMember();
  await page.goto(READER_SAMPLE_PATH);
  await getButton(page, 'Add bookmark').click();
  await page.route(`**${getAccountEndpoint.path}`, () => {});
  await submitSignIn(page, email);
  await getButton(page, 'Back').waitFor();
  await captureState(page, 'sample-signing-in');
});

test('Player sample', async ({ page }) => {
  await page.goto(PLAYER_SAMPLE_PATH);
  await waitForPlayback(page);
  await getButton(page, 'Pause').click();
  await captureState(page, 'sample-player');

  await getButton(page, 'Chapters').click();
  await captureState(page, 'sample-player-chapters');
  await page.keyboard.press('Escape');

  await getButton(page, 'Minimize').click();
  await captureState(page, 'sample-mini-player');

  await getButton(page, /^Now playing/).click();
  await getButton(page, 'Play').click();
  await playToSampleEnd(page);
  await getHeading(page, 'Next: One Sentence').waitFor();
  await pressAfterDelay(page, 'Close');
  await page.getByRole('status').waitFor({ state: 'hidden' });
  await captureState(page, 'sample-player-end');

  await getButton(page, 'Minimize').click();
  await captureState(page, 'sample-mini-player-end');
});

test('Lesson sample', async ({ page }) => {
  await page.goto('/courses/feedback-that-lands');
  await getButton(page, 'Free sample: lesson 1').waitFor();
  await captureState(page, 'sample-course');

  await getButton(page, 'Free sample: lesson 1').click();
  await pressAfterDelay(page, 'Mark complete');
  await captureState(page, 'sample-lesson');

  await pressAfterDelay(page, 'Next lesson');
  await getHeading(page, 'Next: Check your own part').waitFor();
  await captureState(page, 'sample-lesson-end');
});
