import { seedHistory } from '@/dev/seed/seed-history';
import { getButton, getHeading, pressAfterDelay } from '@/tests/e2e/support/controls';
import { test } from '@/tests/e2e/support/fixtures';
import { createMember, launchAsMember } from '@/tests/e2e/support/members';
import { waitForPlayback } from '@/tests/e2e/support/playback';

import { captureState } from './support/capture-state';

test('Course and Lesson', async ({ page }) => {
  const member = await createMember({ plan: 'strategist' });
  await seedHistory(member.idToken);
  await launchAsMember(page, member, '/courses/feedback-that-lands');
  await getButton(page, 'Continue lesson 4').waitFor();
  await captureState(page, 'course');

  await getButton(page, 'Continue lesson 4').click();
  await page.getByRole('group', { name: 'Transcript' }).getByRole('button').nth(4).click();
  await waitForPlayback(page);
  await captureState(page, 'lesson');
  await getButton(page, 'Back').click();
  await page.getByText('Playing', { exact: true }).waitFor();
  await captureState(page, 'course-playing');
  await getButton(page, /^Now playing/).click();
  await getButton(page, 'Pause').click();

  await getButton(page, 'Worksheets').click();
  await captureState(page, 'lesson-worksheets');
  await page.keyboard.press('Escape');

  await getButton(page, 'Enlarge the slide').click();
  await getButton(page, 'Toggle zoom').click();
  await captureState(page, 'lesson-slide-zoomed');
  await getButton(page, 'Close').click();

  for (const lessonNumber of [5, 6]) {
    await pressAfterDelay(page, 'Mark complete');
    if (lessonNumber === 5) await captureState(page, 'lesson-complete');
    await pressAfterDelay(page, 'Next lesson');
    await page.getByText(`Lesson ${lessonNumber} of 6 ·`).waitFor();
  }
  await pressAfterDelay(page, 'Mark complete');
  await captureState(page, 'lesson-course-complete');

  await getButton(page, 'Done').click();
  await getButton(page, 'See course').click();
  await captureState(page, 'course-complete');
});

test('Course and Lesson, loading and offline', async ({ page }) => {
  await page.route('**/v1/catalog/better-one-to-ones', () => {});
  await page.goto('/courses/better-one-to-ones');
  await page.getByRole('progressbar').waitFor();
  await captureState(page, 'course-loading');

  await page.route('**/v1/media-urls', () => {});
  await launchAsMember(page, await createMember({ plan: 'strategist' }), '/courses/feedback-that-lands');
  await getButton(page, 'Start course').click();
  await captureState(page, 'lesson-loading');
  await getHeading(page, 'You’re offline').waitFor();
  await captureState(page, 'lesson-offline');
});
