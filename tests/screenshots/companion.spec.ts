import { askCompanion, getCitations } from '@/tests/e2e/support/companion';
import { getButton, getHeading } from '@/tests/e2e/support/controls';
import { expect, test } from '@/tests/e2e/support/fixtures';
import { createMember, launchAsMember } from '@/tests/e2e/support/members';

import { captureState } from './support/capture-state';

const BOOK_PATH = '/companion?scope=book&scopeId=your-first-team';

test('Companion, Book scope', async ({ page }) => {
  await launchAsMember(page, await createMember({ plan: 'strategist' }), '/companion?scope=book');
  await page.getByText('left today').waitFor();
  await captureState(page, 'companion-no-book');

  await getButton(page, 'Browse books').click();
  await page.getByRole('dialog').getByRole('radio').first().waitFor();
  await captureState(page, 'companion-book-picker');

  await page.getByRole('searchbox').fill('Your First Team');
  await page.getByRole('radio', { name: /Your First Team/ }).click();
  await getButton(page, 'What is this book about?').waitFor();
  await captureState(page, 'companion-start');

  await askCompanion(page, 'How do I manage someone who used to be my friend?');
  await getCitations(page).first().waitFor();
  await captureState(page, 'companion-answer');

  await getButton(page, 'Report answer').click();
  await captureState(page, 'companion-report');
  await getButton(page, 'Send report').click();

  await getButton(page, 'New conversation').click();
  await askCompanion(page, 'How do I bake sourdough?');
  await expect(page.getByText(/find this in the library/)).toBeInViewport();
  await captureState(page, 'companion-not-found');

  await getButton(page, 'Key takeaways').click();
  await page.getByText('The key ideas').waitFor();
  await captureState(page, 'companion-takeaways');
});

test('Companion, Author and General scope', async ({ page }) => {
  await launchAsMember(
    page,
    await createMember({ plan: 'explorer' }),
    '/companion?scope=author&scopeId=ruth-calloway-sen',
  );
  await getButton(page, 'Past conversations').click();
  await getHeading(page, 'No conversations yet').waitFor();
  await captureState(page, 'companion-history-empty');
  await page.keyboard.press('Escape');

  await askCompanion(page, 'How do I become a better listener?');
  await getCitations(page).first().waitFor();
  await captureState(page, 'companion-author');

  await page.getByRole('radio', { name: 'General' }).click();
  await askCompanion(page, 'How do I build trust?');
  await getCitations(page).first().waitFor();
  await captureState(page, 'companion-general');

  await getButton(page, 'Build learning path').click();
  await getButton(page, 'Make this my pathway').waitFor();
  await captureState(page, 'companion-learning-path');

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

test('Companion, signed out and locked', async ({ page }) => {
  await page.goto('/companion');
  await getButton(page, 'Sign in to ask').waitFor();
  await captureState(page, 'companion-guest');

  await launchAsMember(page, await createMember(), BOOK_PATH);
  await getButton(page, 'Key takeaways').click();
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
