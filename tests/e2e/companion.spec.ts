import { askCompanion, getCitations } from './support/companion';
import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { createMember, launchAsMember } from './support/members';
import { readPlaybackState, waitForPlayback } from './support/playback';
import { getVisibleText, waitForBook } from './support/reader';

const BOOK_PATH = '/companion?scope=book&scopeId=hand-it-over';

test('check 10: a topic that the book lacks gets the not-found reply', { tag: '@acceptance' }, async ({ page }) => {
  await launchAsMember(page, await createMember({ plan: 'explorer' }), '/titles/hand-it-over');
  await getButton(page, 'Ask this book').click();

  await askCompanion(page, 'How should I negotiate with suppliers?');

  await expect(page.getByText("I couldn't find this in the library")).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Book' })).toBeChecked();
  await expect(getCitations(page)).toHaveCount(0);
});

test('a citation opens the Reader with its passage marked', async ({ page }) => {
  await launchAsMember(page, await createMember({ plan: 'explorer' }), BOOK_PATH);
  await askCompanion(page, 'Can I delegate delivering bad news?');

  await getCitations(page).first().click();

  await waitForBook(page);
  await expect.poll(() => getVisibleText(page, 'passage')).toContain('Never delegate the delivery of bad news');
});

test('a citation plays from its sentence', async ({ page }) => {
  await launchAsMember(page, await createMember({ plan: 'strategist' }), BOOK_PATH);
  const response = page.waitForResponse(
    (candidate) => candidate.url().endsWith('/messages') && candidate.status() === 200,
  );
  await askCompanion(page, 'Can I delegate delivering bad news?');
  const { startSec } = (await (await response).json()).messages[1].citations[0];

  await getButton(page, 'Listen to passage 1').click();

  await waitForPlayback(page);
  expect(Math.abs((await readPlaybackState(page))!.positionSec - startSec)).toBeLessThan(10);
});
