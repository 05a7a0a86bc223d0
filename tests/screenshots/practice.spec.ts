import { seedHistory } from '@/dev/seed/seed-history';
import { askCompanion } from '@/tests/e2e/support/companion';
import { getButton, getHeading, pressAfterDelay } from '@/tests/e2e/support/controls';
import { test } from '@/tests/e2e/support/fixtures';
import { createMember, launchAsMember, saveServerRecords } from '@/tests/e2e/support/members';
import { buildCommitment, buildCommitmentSource } from '@/tests/support/record-builders';

import { captureState } from './support/capture-state';

test('Try this', async ({ page }) => {
  await launchAsMember(page, await createMember({ plan: 'visionary' }), '/companion');
  await askCompanion(page, 'I have to tell a senior engineer that his code reviews are too harsh. How do I start?');
  await getButton(page, 'Try this').scrollIntoViewIfNeeded();
  await captureState(page, 'try-this-offer');

  await getButton(page, 'Try this').click();
  await page.getByRole('switch').click();
  await captureState(page, 'try-this');

  await getButton(page, 'Pick a date').click();
  await page.getByLabel('Date', { exact: true }).fill('2035-06-12');
  await page.getByLabel('What will you do?').fill('');
  await pressAfterDelay(page, /^Commit for/);
  await captureState(page, 'try-this-date-and-error');

  await page.getByLabel('What will you do?').fill('Ask for his side first.');
  await getButton(page, 'Close sheet').click();
  await captureState(page, 'try-this-discard');
});

test('Journal and follow-up', async ({ page }) => {
  const member = await createMember({ plan: 'visionary' });
  await seedHistory(member.idToken);
  await launchAsMember(page, member, '/progress');
  await getButton(page, /^See all/).waitFor();
  await captureState(page, 'progress-journal');

  await getButton(page, /^See all/).click();
  await captureState(page, 'journal');

  await page.goto('/journal/sample-0');
  await getHeading(page, 'How did it go?').waitFor();
  await captureState(page, 'follow-up');

  await page.getByRole('radio', { name: 'I didn’t get to it' }).click();
  await captureState(page, 'follow-up-new-day');

  await page.getByRole('radio', { name: 'It was mixed' }).click();
  await page
    .getByLabel('A note for next time')
    .fill('He had no idea how the reviews read. The silence was the hard part.');
  await captureState(page, 'follow-up-mixed');
});

test('An empty journal, and a long commitment from an unknown title', async ({ page }) => {
  const member = await createMember();
  await launchAsMember(page, member, '/journal');
  await page.getByText('Nothing tried yet').waitFor();
  await captureState(page, 'journal-empty');

  await page.goto('/journal/commitment-1');
  await page.getByText('This commitment is gone').waitFor();
  await captureState(page, 'follow-up-deleted');

  const source = buildCommitmentSource({ itemName: 'The Unabridged Correspondence of a Reluctant Regional Manager' });
  const action = 'Let Sam run the planning meeting, and say nothing until it ends. '.repeat(4).trim();
  await saveServerRecords(member, [buildCommitment({ source, action, localDate: '2035-06-12' })]);
  await page.reload();
  await getHeading(page, /^Planned for/).waitFor();
  await captureState(page, 'follow-up-planned');

  await page.evaluate(() => {
    cairnwayDev.push.promptAnswer = 'denied';
  });
  await getButton(page, 'Edit commitment').click();
  await page.getByRole('switch').click();
  await captureState(page, 'commitment-edit-notifications-off');
});

test('The end of a lesson, and highlights', async ({ page }) => {
  const member = await createMember({ plan: 'visionary' });
  await seedHistory(member.idToken);
  await launchAsMember(page, member, '/library?section=highlights');
  await getButton(page, 'Try this').first().waitFor();
  await captureState(page, 'try-this-highlights');

  await page.goto('/courses/better-one-to-ones');
  await getButton(page, 'Start course').click();
  await getButton(page, 'Mark complete').click();
  await getButton(page, 'Try this').and(page.locator(':enabled')).waitFor();
  await captureState(page, 'try-this-lesson-end');
});
