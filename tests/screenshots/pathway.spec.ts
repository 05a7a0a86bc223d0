import { seedHistory } from '@/dev/seed/seed-history';
import { answerQuestions } from '@/tests/e2e/support/assessment';
import { getButton, getHeading, pressSlowly } from '@/tests/e2e/support/controls';
import { test } from '@/tests/e2e/support/fixtures';
import { createMember, launchAsMember, saveServerRecords } from '@/tests/e2e/support/members';
import { buildPathway } from '@/tests/support/pathway-builders';
import { buildProgress } from '@/tests/support/record-builders';

import { captureState } from './support/capture-state';

test('Assessment and Pathway', async ({ page }) => {
  await page.goto('/pathway');
  await getHeading(page, 'How it works').waitFor();
  await captureState(page, 'pathway-empty');

  await getButton(page, 'Take the assessment').click();
  await answerQuestions(page, 0, 3);
  await page.getByRole('radio').nth(1).click();
  await captureState(page, 'assessment-choice');
  await answerQuestions(page, 3, 6);
  await captureState(page, 'assessment-slider');
  await page.reload();
  await getButton(page, 'Start over').waitFor();
  await captureState(page, 'assessment-resumed');
  await answerQuestions(page, 6);
  await getButton(page, 'Skip').waitFor();
  await captureState(page, 'pathway-guest');

  const member = await createMember({ plan: 'strategist' });
  await seedHistory(member.idToken);
  await launchAsMember(page, member, '/pathway');
  await getButton(page, 'Keep current').waitFor();
  await captureState(page, 'pathway-guest-offer');
  await getButton(page, 'Keep current').click();
  await captureState(page, 'pathway');

  while (await getButton(page, 'Skip').isVisible()) await pressSlowly(page, 'Skip');
  await getButton(page, 'Hide message').click();
  await captureState(page, 'pathway-skipped');

  await getButton(page, 'Past seasons').click();
  await page.getByText('Season of Candour').waitFor();
  await captureState(page, 'past-seasons');
});

test('Pathway, failed and complete', async ({ page }) => {
  const member = await createMember();
  const itemId = 'your-first-team';
  await saveServerRecords(member, [
    buildPathway({ items: [{ itemId, itemType: 'title', order: 0, reason: 'You are new to managing.' }] }),
    buildProgress({ itemId, completed: true, completedAt: Date.now() - 1000, updatedAt: Date.now() - 500 }),
  ]);
  await page.route('**/v1/sync', (route) => route.fulfill({ status: 503, json: { code: 'unavailable', message: '' } }));
  await launchAsMember(page, member, '/pathway');
  await getButton(page, 'Retry').waitFor();
  await captureState(page, 'pathway-failed');

  await page.unroute('**/v1/sync');
  await page.reload();
  await getHeading(page, 'Season complete').waitFor();
  await captureState(page, 'pathway-complete');
});
