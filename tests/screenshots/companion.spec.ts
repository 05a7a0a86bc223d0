import { askCompanion, getCitations } from '@/tests/e2e/support/companion';
import { getButton, getHeading } from '@/tests/e2e/support/controls';
import { expect, test } from '@/tests/e2e/support/fixtures';
import { createMember, launchAsMember } from '@/tests/e2e/support/members';

import { captureState } from './support/capture-state';

const BOOK_PATH = '/companion?scope=book&scopeId=your-first-team';
const SITUATION = 'I have to tell a senior engineer on Thursday that his code reviews are too harsh. How do I start?';

test('Companion, General scope', async ({ page }) => {
  await launchAsMember(page, await createMember({ plan: 'strategist' }), '/companion');
  await getButton(page, 'More situations').waitFor();
  await captureState(page, 'companion-start');

  await getButton(page, 'More situations').click();
  await getButton(page, /Hard conversations/).click();
  await captureState(page, 'companion-situations');
  await getButton(page, 'Close sheet').click();

  await askCompanion(page, SITUATION);
  await getCitations(page).first().waitFor();
  await captureState(page, 'companion-answer');

  await getButton(page, 'Report answer').click();
  await captureState(page, 'companion-report');
  await getButton(page, 'Send report').click();
  await getButton(page, 'Done').click();

  await getButton(page, 'Key takeaways').click();
  await page.getByText('The key ideas').waitFor();
  await captureState(page, 'companion-takeaways');

  await getButton(page, 'Build learning path').click();
  await getButton(page, 'Make this my pathway').waitFor();
  await captureState(page, 'companion-learning-path');
});

test('Companion, not found, safety and history', async ({ page }) => {
  await launchAsMember(page, await createMember({ plan: 'strategist' }), '/companion');
  await getButton(page, 'Past conversations').click();
  await getHeading(page, 'No conversations yet').waitFor();
  await captureState(page, 'companion-history-empty');
  await page.keyboard.press('Escape');

  await askCompanion(page, 'How many stock options should I offer a new head of sales?');
  await expect(page.getByText(/find this in the library/)).toBeInViewport();
  await captureState(page, 'companion-not-found');

  await getButton(page, 'New conversation').click();
  await askCompanion(page, 'One of my team told me she has been thinking about ending it all.');
  await getHeading(page, 'This needs a person, not a book').waitFor();
  await captureState(page, 'companion-safety');

  await getButton(page, 'Past conversations').click();
  await getButton(page, /^Delete/)
    .first()
    .waitFor();
  await captureState(page, 'companion-history');

  await getButton(page, /^Delete/)
    .first()
    .click();
  await captureState(page, 'companion-delete');
});

test('Companion, Book and Author scope', async ({ page }) => {
  await launchAsMember(page, await createMember({ plan: 'strategist' }), '/companion');
  await getButton(page, /^Scope/).click();
  await captureState(page, 'companion-scope');

  await page.getByRole('radio', { name: /^Book/ }).click();
  await page.getByRole('searchbox').waitFor();
  await page.getByRole('dialog').getByRole('radio').first().waitFor();
  await captureState(page, 'companion-book-picker');

  await page.getByRole('searchbox').fill('Your First Team');
  await page.getByRole('radio', { name: /Your First Team/ }).click();
  await getButton(page, 'What is this book about?').waitFor();
  await captureState(page, 'companion-book');

  await getButton(page, 'What is this book about?').click();
  await getCitations(page).first().waitFor();
  await captureState(page, 'companion-summary');

  await askCompanion(page, 'What are good interview questions?');
  await getButton(page, 'Ask the whole library').waitFor();
  await captureState(page, 'companion-wider-scope');

  await page.goto('/companion?scope=author&scopeId=ruth-calloway-sen');
  await getButton(page, 'More situations').waitFor();
  await captureState(page, 'companion-author');

  await askCompanion(page, 'What if he gets defensive?');
  await getCitations(page).first().waitFor();
  await page.route('**/v1/companion/**', (route) => route.abort());
  await page.reload();
  await page.getByText('You can still read this conversation.').waitFor();
  await captureState(page, 'companion-offline-thread');
});

test('Companion, signed out and locked', async ({ page }) => {
  await page.goto('/companion');
  await getButton(page, 'Sign in to ask').waitFor();
  await captureState(page, 'companion-guest');

  await launchAsMember(page, await createMember(), '/companion');
  await askCompanion(page, SITUATION);
  await page.getByText('part of your plan').waitFor();
  await captureState(page, 'companion-locked');
});

test('Companion, waiting, offline and at the limit', async ({ page }) => {
  await launchAsMember(page, await createMember({ plan: 'explorer' }), BOOK_PATH);
  await getButton(page, 'What is this book about?').waitFor();
  await page.route('**/messages', () => {});
  await askCompanion(page, 'How do I earn trust in my first month?');
  await captureState(page, 'companion-waiting');

  await page.getByText('You’re offline').waitFor();
  await captureState(page, 'companion-offline');

  const usage = { limit: 20, remainingCount: 0, resetsAt: new Date().setUTCHours(24, 0, 0, 0) };
  await page.route('**/usage', (route) => route.fulfill({ json: usage }));
  await page.route('**/messages', (route) =>
    route.fulfill({ status: 429, json: { code: 'daily_limit_reached', message: '' } }),
  );
  await getButton(page, 'Retry').click();
  await page.getByText('You can ask again').waitFor();
  await captureState(page, 'companion-limit');
});
