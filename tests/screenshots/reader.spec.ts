import { expect } from '@playwright/test';

import { getButton, getHeading } from '@/tests/e2e/support/controls';
import { createMember, launchAsMember, saveServerRecords } from '@/tests/e2e/support/members';
import {
  changeReaderSettings,
  expectVisibleText,
  getPositionSlider,
  getSectionFrame,
  launchReader,
  openChapter,
  searchBook,
  selectWords,
  slideToPercent,
  tapEdge,
  tapWord,
  turnPage,
  waitForBook,
} from '@/tests/e2e/support/reader';
import { test } from '@/tests/e2e/support/reader-fixtures';
import { buildProgress } from '@/tests/support/record-builders';

import { captureState } from './support/capture-state';

test('Reader, highlights and sheets', async ({ page }) => {
  await launchReader(page, 'your-first-team');
  await selectWords(page, 20, 11);
  await getButton(page, 'Note').waitFor();
  await captureState(page, 'reader-highlight-menu');

  await getButton(page, 'Note').click();
  await page.getByRole('textbox').fill('Ask Nadia how her first week felt.');
  await captureState(page, 'reader-note');
  await page.keyboard.press('Escape');
  await getHeading(page, 'Discard what you wrote?').waitFor();
  await captureState(page, 'reader-note-discard');
  await getButton(page, 'Keep writing').click();
  await getButton(page, 'Save note').click();
  await getButton(page, 'Add bookmark').click();
  await captureState(page, 'reader');

  await tapWord(page, 22);
  await captureState(page, 'reader-highlight-edit');
  await getButton(page, 'Highlight blue').click();

  await getButton(page, 'Reader settings').click();
  await captureState(page, 'reader-settings');
  await page.keyboard.press('Escape');

  await getButton(page, 'Contents').click();
  for (const name of ['Chapters', 'Bookmarks', 'Highlights']) {
    await page.getByRole('radio', { name }).click();
    await captureState(page, `reader-${name.toLowerCase()}`);
  }
  await page.keyboard.press('Escape');

  await searchBook(page, 'zymurgy');
  await getHeading(page, 'Not in this book').waitFor();
  await captureState(page, 'reader-search-empty');
  await page.getByRole('searchbox').fill('refund');
  await page.getByText(/\d results/).waitFor();
  await captureState(page, 'reader-search');
});

test('Reader, positions and narration', async ({ page }) => {
  const member = await createMember({ plan: 'strategist' });
  await saveServerRecords(member, [buildProgress({ itemId: 'your-first-team', position: '750', percent: 34 })]);
  await launchAsMember(page, member, '/titles/your-first-team/read');
  await getButton(page, 'Go there').waitFor();
  await captureState(page, 'reader-position-offer');

  await getButton(page, 'Go there').click();
  await expectVisibleText(page, 'passage').not.toBe('');
  await getButton(page, 'Read along').click();
  await expectVisibleText(page, 'sentence').not.toBe('');
  await captureState(page, 'reader-read-along');
  await getButton(page, 'Pause narration').click();

  await slideToPercent(page, 100);
  await page.getByText('100%').waitFor();
  await tapEdge(page, 'right');
  await page.getByText(/^More on /).waitFor();
  await captureState(page, 'reader-finished');
});

test('Reader, visit', async ({ page }) => {
  await launchReader(page, 'your-first-team');
  await slideToPercent(page, 62);
  await searchBook(page, 'refund');
  await getButton(page, /refund/)
    .first()
    .click();
  await getButton(page, 'Continue here').waitFor();
  await captureState(page, 'reader-visit');

  await turnPage(page);
  await captureState(page, 'reader-visit-without-controls');
});

test('Reader, sepia without controls', async ({ page }) => {
  await launchReader(page, 'small-promises');
  await changeReaderSettings(page, { themeName: 'sepia' });
  await openChapter(page, 1);
  await getButton(page, /^Return to/).waitFor();
  await turnPage(page);
  await captureState(page, 'reader-sepia');
});

test('Reader, links', async ({ page, testBook }) => {
  await launchReader(page, testBook.id);
  await getSectionFrame(page).getByRole('link', { name: '1' }).click();
  await getHeading(page, 'Note 1').waitFor();
  await captureState(page, 'reader-footnote');
  await getButton(page, 'Dismiss').click();

  await getSectionFrame(page).getByRole('link', { name: 'checklist' }).click();
  await getHeading(page, 'Open this link?').waitFor();
  await captureState(page, 'reader-external-link');
});

test('Reader, loading and offline', async ({ page }) => {
  await page.route('**/v1/media-urls', () => {});
  await launchAsMember(page, await createMember({ plan: 'explorer' }), '/titles/small-promises/read');
  await page.getByRole('progressbar').waitFor();
  await captureState(page, 'reader-loading');

  await getHeading(page, 'You’re offline').waitFor();
  await captureState(page, 'reader-offline');
});

test('Reader when a position cannot be moved to a new version', async ({ page }) => {
  const member = await createMember({ plan: 'strategist' });
  const progress = {
    itemId: 'hand-it-over',
    itemType: 'ebook',
    position: 'epubcfi(/6/6!/4/4/1:0)',
    percent: 40,
  } as const;
  await saveServerRecords(member, [buildProgress({ ...progress, contentVersion: 'earlier' })]);
  await page.route('**/v1/anchor-moves', (route) => route.fulfill({ status: 503, json: {} }));
  await launchAsMember(page, member, '/titles/hand-it-over');
  await getButton(page, /^(Read|Continue reading)$/).click();
  await getButton(page, 'Retry').waitFor();
  await captureState(page, 'reader-move-failed');

  await page.evaluate(async () => {
    const { downloads, itemCache } = cairnwayDev.getServices()!;
    await downloads.requestDownload(await itemCache.fetchDetail('hand-it-over'));
  });
  await page.getByText('your place may be a little off').waitFor();
  await waitForBook(page);
  await captureState(page, 'reader-approximate-position');
});

test('Reader, scrolled to the end of a chapter', async ({ page }) => {
  await launchReader(page, 'your-first-team');
  await changeReaderSettings(page, { mode: 'scroll' });
  await openChapter(page, 2);
  await getButton(page, /^Return to/).waitFor();

  await page.mouse.move(195, 400);
  await page.mouse.wheel(0, -250);

  await expect(getPositionSlider(page)).toBeHidden();
  await captureState(page, 'reader-scroll');
});
