import { QUESTIONS } from '@/domain/pathway/assessment-questions';
import { buildPathway } from '@/tests/support/pathway-builders';
import { buildProgress } from '@/tests/support/record-builders';

import { answerQuestions } from './support/assessment';
import { getButton, getHeading, pressAfterDelay } from './support/controls';
import { expect, test } from './support/fixtures';
import { createMember, launchAsMember, readServerRecords, saveServerRecords } from './support/members';

const ITEMS = ['your-first-team', 'the-quiet-hour', 'small-promises'].map(
  (itemId, order) => ({ itemId, itemType: 'title', order, reason: 'For your goal.' }) as const,
);

test('a double tap on Continue answers one question', async ({ page }) => {
  await page.goto('/assessment');
  await answerQuestions(page, 0, 5);
  await page.reload();
  await getHeading(page, QUESTIONS[5]!.prompt).waitFor();

  await getButton(page, 'Continue').dblclick();

  await expect(page.getByText('7 of 12')).toBeVisible();
});

test('a double tap on Mark complete stays on the lesson', async ({ page }) => {
  await launchAsMember(page, await createMember({ plan: 'strategist' }), '/courses/feedback-that-lands');
  await getButton(page, 'Start course').click();

  // "Next lesson" replaces the right part of the button.
  await getButton(page, 'Mark complete').dblclick({ delay: 50, position: { x: 280, y: 20 } });

  await expect(getButton(page, 'Mark as unfinished')).toBeVisible();
  await expect(page.getByText('Lesson 1 of 6 ·')).toBeVisible();
});

test('Read again opens a finished ebook at its start', async ({ page }) => {
  const member = await createMember({ plan: 'explorer' });
  const location = { itemId: 'your-first-team', itemType: 'ebook', position: 'epubcfi(/6/10!/4)' } as const;
  await saveServerRecords(member, [buildProgress({ ...location, percent: 100, completed: true })]);
  await launchAsMember(page, member, '/titles/your-first-team');

  await getButton(page, 'Read again').click();

  await expect.poll(() => readServerRecords(member, 'progress')).toMatchObject([{ percent: 0, completed: true }]);
});

test('a skip made offline survives the skips of another device', async ({ page, secondDevice: otherPage }) => {
  const member = await createMember();
  await saveServerRecords(member, [buildPathway({ items: ITEMS })]);
  await launchAsMember(page, member, '/pathway');
  await launchAsMember(otherPage, member, '/pathway');
  await getButton(page, 'Skip').waitFor();
  await page.route('**/v1/sync', (route) => route.abort());
  await pressAfterDelay(otherPage, 'Skip');
  await pressAfterDelay(otherPage, 'Skip');
  await pressAfterDelay(otherPage, 'Restore Your First Team');
  await pressAfterDelay(page, 'Skip');

  await page.unroute('**/v1/sync');
  await page.reload();

  await expect(page.getByRole('group', { name: 'Current: step 3' })).toBeVisible();
});

test('an assessment taken while sync fails asks before it replaces the season', async ({ page }) => {
  const member = await createMember();
  await saveServerRecords(member, [buildPathway({ items: ITEMS, seasonName: 'Season of Patience' })]);
  await page.route('**/v1/sync', (route) => route.fulfill({ status: 503, json: { code: 'unavailable', message: '' } }));
  await launchAsMember(page, member, '/assessment');
  await answerQuestions(page);
  await getButton(page, 'Skip').waitFor();

  await page.unroute('**/v1/sync');
  await page.reload();

  await expect(getHeading(page, 'Season of Patience')).toBeVisible();
  await expect(getButton(page, 'Switch')).toBeVisible();
});
