import { seedHistory } from '@/dev/seed/seed-history';
import { buildPathway } from '@/tests/support/pathway-builders';
import { buildCommitment, buildProgress } from '@/tests/support/record-builders';

import { answerQuestions } from './support/assessment';
import { getButton, getHeading, pressAfterDelay, selectTab } from './support/controls';
import { suspendBackend } from './support/faults';
import { expect, test } from './support/fixtures';
import { createMember, launchAsMember, saveServerRecords } from './support/members';

test('a guest opens the assessment’s result from Pathway', { tag: '@practice' }, async ({ page }) => {
  await page.goto('/assessment');
  await answerQuestions(page);

  await pressAfterDelay(page, /^Self-assessment result/);

  await expect(page.getByRole('img', { name: 'Sometimes, 3 of 5' })).toHaveCount(6);
});

test('a second assessment shows the change since the last season', { tag: '@practice' }, async ({ page }) => {
  const member = await createMember({ plan: 'visionary' });
  await seedHistory(member.idToken);
  await launchAsMember(page, member, '/pathway');

  await getButton(page, /^Self-assessment result/).click();

  await expect(page.getByRole('img', { name: 'Feedback: Often, 4 of 5, up 2 since last season' })).toBeVisible();
});

test('finishing the last step shows what was tried', { tag: '@practice' }, async ({ page }) => {
  const member = await createMember({ plan: 'explorer' });
  await saveServerRecords(member, [
    buildPathway({ items: [{ itemId: 'hand-it-over', itemType: 'title', order: 0, reason: 'For your goal.' }] }),
    buildCommitment({ action: 'Hand over the rota.', outcome: 'well', localDate: '2020-01-10' }),
  ]);
  await launchAsMember(page, member, '/titles/hand-it-over');
  await getButton(page, 'Mark as finished').click();
  await pressAfterDelay(page, 'Done');
  await getButton(page, 'Back').click();

  await selectTab(page, 'Pathway');

  await expect(getHeading(page, 'Season complete')).toBeVisible();
  await expect(page.getByText('Hand over the rota.')).toBeVisible();
});

test('skipping the last step scrolls to the end of the season', async ({ page }) => {
  const member = await createMember({ plan: 'visionary' });
  await seedHistory(member.idToken);
  await launchAsMember(page, member, '/pathway');
  await getButton(page, 'Skip').waitFor();

  while (await getButton(page, 'Skip').isVisible()) await pressAfterDelay(page, 'Skip');

  await expect(getHeading(page, 'No steps left')).toBeInViewport();
});

test('Library resumes a title in progress', async ({ page }) => {
  const member = await createMember({ plan: 'strategist' });
  await saveServerRecords(member, [buildProgress({ itemId: 'hand-it-over' })]);
  await launchAsMember(page, member, '/catalog');
  await selectTab(page, 'Library');

  await getButton(page, /^Continue Hand It Over, \d+ min left$/).click();

  await expect(getButton(page, 'Pause')).toBeVisible();
});

test('Library shows Reading after a cold start while the server hangs', async ({ page }) => {
  const member = await createMember({ plan: 'strategist' });
  await seedHistory(member.idToken);
  await launchAsMember(page, member, '/library');
  const covers = getButton(page, /^(Continue (Your First Team|Feedback That Lands)|Open The Quiet Hour),/);
  await expect(covers).toHaveCount(3);
  await suspendBackend(page);

  await page.reload();

  await expect(covers).toHaveCount(3);
});
