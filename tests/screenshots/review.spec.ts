import { getButton, getHeading, pressAfterDelay } from '@/tests/e2e/support/controls';
import { refuseRequests } from '@/tests/e2e/support/faults';
import { test } from '@/tests/e2e/support/fixtures';
import { createMember, launchAsMember } from '@/tests/e2e/support/members';
import { createReviewer } from '@/tests/e2e/support/review';
import { buildHighlight } from '@/tests/support/record-builders';

import { captureState } from './support/capture-state';

const HIGHLIGHT = buildHighlight({
  titleId: 'your-first-team',
  chapterName: 'Your Voice Is Louder Now',
  text: 'Tell people whether you are thinking aloud, asking for advice or making a decision.',
  note: 'Say this at Monday’s planning.',
});

test('Daily review', async ({ page }) => {
  await launchAsMember(page, await createReviewer(HIGHLIGHT));
  await getHeading(page, '4 ideas and 1 highlight to revisit').waitFor();
  await captureState(page, 'home-review');

  await getButton(page, 'Start review').click();
  await captureState(page, 'review-question');

  await getButton(page, 'Show the idea').click();
  await captureState(page, 'review-idea');

  await getButton(page, 'Got it').click();
  await captureState(page, 'review-highlight');

  await getButton(page, 'Retire this card').click();
  await captureState(page, 'review-retired');
});

test('The end of the daily review', async ({ page }) => {
  await launchAsMember(page, await createReviewer(), '/review');
  for (let cardIndex = 0; cardIndex < 5; cardIndex += 1) {
    await pressAfterDelay(page, 'Show the idea');
    await pressAfterDelay(page, 'Got it');
  }
  await captureState(page, 'review-finished');

  await page.reload();
  await getHeading(page, 'Done for today').waitFor();
  await captureState(page, 'review-done');
});

test('Daily review without cards', async ({ page }) => {
  await launchAsMember(page, await createMember(), '/review');
  await getHeading(page, 'Nothing to review yet').waitFor();
  await captureState(page, 'review-empty');
});

test('Daily review before its ideas have loaded', async ({ page }) => {
  await refuseRequests(page, '**/ideas', 503, 'unavailable');
  await launchAsMember(page, await createReviewer(), '/review');
  await getButton(page, 'Retry').waitFor();
  await captureState(page, 'review-failed');

  await page.route('**/ideas', () => {});
  await page.reload();
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await captureState(page, 'review-loading');
});
