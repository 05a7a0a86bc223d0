import { seedHistory } from '@/dev/seed/seed-history';
import { answerQuestions } from '@/tests/e2e/support/assessment';
import { getButton, getHeading } from '@/tests/e2e/support/controls';
import { test } from '@/tests/e2e/support/fixtures';
import { createMember, launchAsMember } from '@/tests/e2e/support/members';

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

  while (await getButton(page, 'Skip').isVisible()) await getButton(page, 'Skip').click();
  await getButton(page, 'Hide message').click();
  await captureState(page, 'pathway-complete');

  await getButton(page, 'Past seasons').click();
  await page.getByText('Season of Candour').waitFor();
  await captureState(page, 'past-seasons');
});
