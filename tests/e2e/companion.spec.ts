import type { Page } from '@playwright/test';

import type { Citation } from '@/domain/companion/companion';

import { askCompanion, getCitations } from './support/companion';
import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { createMember, launchAsMember } from './support/members';
import { readPlaybackState, waitForPlayback } from './support/playback';
import { getVisibleText, waitForBook } from './support/reader';

const BOOK_PATH = '/companion?scope=book&scopeId=hand-it-over';
const BOOK_QUESTION = 'Can I delegate the delivery of bad news?';

async function askForCitation(page: Page, question: string): Promise<Citation> {
  const response = page.waitForResponse(
    (candidate) => candidate.url().endsWith('/messages') && candidate.status() === 200,
  );
  await askCompanion(page, question);
  return (await (await response).json()).messages[1].citations[0];
}

test('check 10: a topic that the book lacks gets the not-found reply', { tag: '@acceptance' }, async ({ page }) => {
  await launchAsMember(page, await createMember({ plan: 'explorer' }), '/titles/hand-it-over');
  await getButton(page, 'Ask this book').click();

  await askCompanion(page, 'How should I negotiate with suppliers?');

  await expect(page.getByText("I couldn't find this in the library")).toBeVisible();
  await expect(getButton(page, 'Scope: Hand It Over')).toBeVisible();
  await expect(getCitations(page)).toHaveCount(0);
});

test('a citation opens the Reader with its passage marked', async ({ page }) => {
  await launchAsMember(page, await createMember({ plan: 'explorer' }), BOOK_PATH);
  await askCompanion(page, BOOK_QUESTION);

  await getCitations(page).first().click();

  await waitForBook(page);
  await expect.poll(() => getVisibleText(page, 'passage')).toContain('Never delegate the delivery of bad news');
});

for (const [source, path, question] of [
  ['a book', BOOK_PATH, BOOK_QUESTION],
  ['a lesson', '/companion', 'How do I run a one-to-one?'],
  ['an audio-only title', '/companion', "I can't switch off after work"],
] as const) {
  test(`a citation of ${source} plays from its sentence`, async ({ page }) => {
    await launchAsMember(page, await createMember({ plan: 'strategist' }), path);
    const { startSec } = await askForCitation(page, question);

    await getButton(page, /^Listen( from .*)?$/).click();

    await waitForPlayback(page);
    expect(Math.abs((await readPlaybackState(page))!.positionSec - startSec!)).toBeLessThan(5);
  });
}

test('a double tap on a situation asks once', async ({ page }) => {
  await launchAsMember(page, await createMember({ plan: 'explorer' }), '/companion');

  await getButton(page, 'I keep doing it all myself').dblclick();

  await getCitations(page).first().waitFor();
  await page.reload();
  await expect(page.getByText('19 of 20 left today')).toBeVisible();
});

test('the last thread and an unsent question reopen without the server', async ({ page }) => {
  await launchAsMember(page, await createMember({ plan: 'explorer' }), '/companion');
  await askCompanion(page, 'I keep doing everything myself');
  await getCitations(page).first().waitFor();
  await page.getByLabel('Your question').fill('And what if');

  await page.route('**/v1/**', (route) => route.abort());
  await page.reload();

  await expect(page.getByText('You can still read this conversation.')).toBeVisible();
  await expect(getCitations(page).first()).toBeVisible();
  await expect(page.getByLabel('Your question')).toHaveValue('And what if');
});
