import type { Page } from '@playwright/test';

import { seedHistory } from '@/dev/seed/seed-history';
import { getButton, getHeading, selectTab } from '@/tests/e2e/support/controls';
import { test } from '@/tests/e2e/support/fixtures';
import { createMember, launchAsMember, saveServerRecords } from '@/tests/e2e/support/members';
import {
  buildBookmark,
  buildFollow,
  buildHighlight,
  buildProgress,
  buildSavedTitle,
} from '@/tests/support/record-builders';

import { captureState } from './support/capture-state';

const LONG_PASSAGE =
  'Most managers wait for a better moment to say the hard thing, and the better moment never comes. Meanwhile the person keeps doing what they were doing, in good faith, because nobody has told them otherwise. By the time you speak you are carrying six months of examples and they are hearing the first. Say it while it is still small enough to fix in a week, and say it kindly enough that they can hear it.';

const RECORDS = [
  ...['hand-it-over', 'feedback-that-lands', 'decide-by-friday', 'steady-under-load'].map((titleId, index) =>
    buildSavedTitle({ titleId, createdAt: 900 - index }),
  ),
  buildFollow({ authorId: 'imani-thornbury', authorName: 'Imani Thornbury' }),
  buildFollow({ authorId: 'ruth-calloway-sen', authorName: 'Ruth Calloway-Sen' }),
  buildBookmark({ id: 'b1', itemId: 'your-first-team', position: '750', chapterName: 'The First Week' }),
  buildBookmark({
    id: 'b2',
    itemId: 'say-the-hard-thing',
    itemType: 'ebook',
    position: 'epubcfi(/6/4!/4/2/1:0)',
    percent: 40,
    chapterName: 'While It Is Small',
    excerpt: LONG_PASSAGE.slice(0, 200),
  }),
  buildHighlight({
    id: 'h1',
    titleId: 'hand-it-over',
    text: 'Hand over the outcome, and let them choose the route.',
    note: 'Read before Monday planning.',
  }),
  buildHighlight({
    id: 'h2',
    titleId: 'the-quiet-hour',
    color: 'blue',
    text: 'Your calendar is the only strategy document that your team believes.',
  }),
  buildHighlight({ id: 'h3', titleId: 'say-the-hard-thing', color: 'pink', text: LONG_PASSAGE }),
];

/** The ebooks that `seedHistory` does not start. */
const OTHER_TITLE_IDS = [
  'decide-by-friday',
  'hand-it-over',
  'hire-for-the-work',
  'meetings-worth-having',
  'one-more-question',
  'small-promises',
  'the-long-middle',
  'what-we-will-not-do',
];

async function launchWithRecords(page: Page, records = RECORDS) {
  const member = await createMember({ plan: 'explorer' });
  await saveServerRecords(member, records);
  await launchAsMember(page, member, '/library?section=saved');
}

test('Library', async ({ page }) => {
  await launchWithRecords(page);
  await getButton(page, 'Options for Hand It Over').waitFor();
  await captureState(page, 'library-saved');

  await getButton(page, 'Options for Hand It Over').click();
  await captureState(page, 'library-saved-options');
  await page.keyboard.press('Escape');

  await selectTab(page, 'Bookmarks');
  await page.getByText('The First Week').waitFor();
  await captureState(page, 'library-bookmarks');

  await selectTab(page, 'Following');
  await getButton(page, /^Ruth Calloway-Sen ./).waitFor();
  await captureState(page, 'library-following');
});

test('Library, reading', async ({ page }) => {
  const member = await createMember({ plan: 'strategist' });
  await seedHistory(member.idToken);
  await launchAsMember(page, member, '/library');
  await getButton(page, /^Continue Feedback That Lands/).waitFor();
  await captureState(page, 'library-reading');

  await saveServerRecords(
    member,
    OTHER_TITLE_IDS.map((itemId) => buildProgress({ itemId, itemType: 'ebook', percent: 30 })),
  );
  await page.reload();
  await getButton(page, /^See all 10/).waitFor();
  await captureState(page, 'library-reading-many');
});

test('Library, reading, loading and offline', async ({ page }) => {
  const member = await createMember();
  await saveServerRecords(member, [buildProgress({ itemId: 'hand-it-over' })]);
  await page.route('**/v1/catalog/lookup*', () => {});
  await launchAsMember(page, member, '/library');
  await page.getByRole('progressbar').waitFor();
  await captureState(page, 'library-reading-loading');

  await getHeading(page, 'You’re offline').waitFor();
  await captureState(page, 'library-reading-offline');
});

test('Library, highlights', async ({ page }) => {
  await launchWithRecords(page);
  await selectTab(page, 'Highlights');
  await page.getByText(/^Hand It Over/).waitFor();
  await captureState(page, 'library-highlights');

  await getButton(page, 'Share quote').first().click();
  await captureState(page, 'library-quote');
  await page.keyboard.press('Escape');

  await getButton(page, 'Share quote').last().click();
  await page.getByRole('radio', { name: 'Paper' }).click();
  await captureState(page, 'library-quote-long');
  await page.keyboard.press('Escape');

  await page.getByRole('searchbox').fill('zymurgy');
  await captureState(page, 'library-highlights-no-match');
});

test('Library, notes', async ({ page }) => {
  await launchWithRecords(page, [buildHighlight({ titleId: 'hand-it-over', note: 'Read before Monday planning.' })]);
  await selectTab(page, 'Highlights');
  await getButton(page, 'Edit note').click();
  await page.getByLabel('Your note').fill(`Read before Monday planning.\n\n${LONG_PASSAGE}`);
  await captureState(page, 'library-note-editor');

  await page.reload();
  await getButton(page, 'Finish your unsaved note').waitFor();
  await captureState(page, 'library-note-unsaved');

  await getButton(page, 'Finish your unsaved note').click();
  await getButton(page, 'Save note').click();
  await captureState(page, 'library-note-long');
});

test('Library, guest and empty', async ({ page }) => {
  await page.goto('/library');
  await getHeading(page, 'Keep what you learn').waitFor();
  await captureState(page, 'library-guest');

  await launchAsMember(page, await createMember(), '/library');
  await getHeading(page, 'Nothing started yet').waitFor();
  for (const section of ['Reading', 'Saved', 'Bookmarks', 'Highlights', 'Downloads', 'Following']) {
    await selectTab(page, section);
    await captureState(page, `library-${section.toLowerCase()}-empty`);
  }
});

test('Library, loading and offline', async ({ page }) => {
  await page.route('**/v1/catalog/lookup*', () => {});
  await launchWithRecords(page);
  await page.getByRole('progressbar').waitFor();
  await captureState(page, 'library-loading');

  await getHeading(page, 'You’re offline').waitFor();
  await captureState(page, 'library-offline');
});
