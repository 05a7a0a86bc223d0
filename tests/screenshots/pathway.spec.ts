import { seedHistory } from '@/dev/seed/seed-history';
import { getLocalDate } from '@/services/progress/local-date';
import { answerQuestions } from '@/tests/e2e/support/assessment';
import { getButton, getHeading, pressAfterDelay } from '@/tests/e2e/support/controls';
import { test } from '@/tests/e2e/support/fixtures';
import { createMember, launchAsMember, saveServerRecords } from '@/tests/e2e/support/members';
import { buildAssessment, buildPathway } from '@/tests/support/pathway-builders';
import { buildCommitment, buildCommitmentSource, buildProgress } from '@/tests/support/record-builders';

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
  await getButton(page, /^Self-assessment result/).click();
  await captureState(page, 'assessment-result-equal');

  const member = await createMember({ plan: 'strategist' });
  await seedHistory(member.idToken);
  await launchAsMember(page, member, '/pathway');
  await getButton(page, 'Keep current').waitFor();
  await captureState(page, 'pathway-guest-offer');
  await getButton(page, 'Keep current').click();
  await captureState(page, 'pathway');

  while (await getButton(page, 'Skip').isVisible()) await pressAfterDelay(page, 'Skip');
  await getButton(page, 'Hide message').click();
  await captureState(page, 'pathway-skipped');

  await getButton(page, 'Past seasons').click();
  await page.getByText('Season of Candour').waitFor();
  await captureState(page, 'past-seasons');
  await getButton(page, /Season of Focus$/).click();
  await getButton(page, /Season of Candour$/).click();
  await getHeading(page, /^Tried/).evaluate((heading) => heading.scrollIntoView());
  await captureState(page, 'past-seasons-tried');
});

test('Assessment result', async ({ page }) => {
  const member = await createMember({ plan: 'explorer' });
  const items = ['feedback-that-lands', 'say-the-hard-thing', 'better-one-to-ones'].map((itemId, order) => ({
    itemId,
    itemType: order === 1 ? ('title' as const) : ('course' as const),
    order,
    reason: 'You want to say difficult things well.',
  }));
  const takenAt = Date.now() - 60_000;
  await saveServerRecords(member, [
    buildPathway({ id: 'lowest', items, assessment: buildAssessment([1, 1, 1, 1, 1, 1], takenAt - 2) }),
    buildPathway({ id: 'past', items, createdAt: 2000, assessment: buildAssessment([2, 3, 3, 3, 4, 2], takenAt - 1) }),
    buildPathway({ id: 'current', items, createdAt: 3000, assessment: buildAssessment([2, 5, 4, 3, 3, 3], takenAt) }),
  ]);
  await launchAsMember(page, member, '/pathway');
  await page.getByText('Needs Strategist').first().waitFor();
  await captureState(page, 'pathway-locked');

  await getButton(page, /^Self-assessment result/).click();
  await captureState(page, 'assessment-result');

  await page.goto('/seasons/lowest/result');
  await page.getByText('Still ahead').waitFor();
  await captureState(page, 'assessment-result-lowest');

  await page.goto('/seasons/unknown/result');
  await getHeading(page, 'No result here').waitFor();
  await captureState(page, 'assessment-result-missing');
});

test('Pathway, failed and complete', async ({ page }) => {
  const member = await createMember();
  const itemId = 'your-first-team';
  await saveServerRecords(member, [
    buildPathway({ items: [{ itemId, itemType: 'title', order: 0, reason: 'You are new to managing.' }] }),
    buildProgress({ itemId, completed: true, completedAt: Date.now() - 1000, updatedAt: Date.now() - 500 }),
    buildCommitment({
      source: buildCommitmentSource({ itemId, sectionName: 'The First Week' }),
      localDate: getLocalDate(Date.now()),
      outcome: 'well',
      note: 'He ran it better than I do.',
    }),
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
