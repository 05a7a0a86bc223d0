import type { Page } from '@playwright/test';

import { buildProgress } from '@/tests/support/record-builders';

import { getButton, getHeading, selectTab } from './support/controls';
import { expect } from './support/fixtures';
import { createMember, launchAsMember, readServerRecords, saveServerRecords } from './support/members';
import { publishEpub, setTitleListing } from './support/publish-epub';
import {
  changeReaderSettings,
  expectBodyStyle,
  expectPercent,
  expectVisibleText,
  getPositionSlider,
  getSectionFrame,
  getVisibleText,
  getVisibleWord,
  launchReader,
  openChapter,
  openReader,
  reopenReader,
  searchBook,
  selectWords,
  slideToPercent,
  swipePage,
  tapEdge,
  tapWord,
  turnPage,
  waitForBook,
} from './support/reader';
import { buildTestBook, test } from './support/reader-fixtures';

function getStoredProgress(page: Page, titleId: string) {
  return page.evaluate((id) => cairnwayDev.getServices()?.records.getProgress('ebook', id), titleId);
}

async function highlightWords(page: Page, firstIndex: number, wordCount: number) {
  const text = await selectWords(page, firstIndex, wordCount);
  await getButton(page, 'Highlight yellow').click();
  await expectVisibleText(page, 'highlight').toBe(text);
}

test('check 1: Explorer opens the ebook, and Listen opens Plans', { tag: '@acceptance' }, async ({ page }) => {
  await launchAsMember(page, await createMember({ plan: 'explorer' }), '/titles/your-first-team');

  await openReader(page);
  await expectVisibleText(page).toContain('On a Friday in March');

  await getButton(page, 'Listen from here').click();
  await expect(getHeading(page, 'Listen to Your First Team')).toBeVisible();
});

test('check 2: dark theme, size 20 and scroll mode persist', { tag: '@acceptance' }, async ({ page }) => {
  await launchReader(page, 'your-first-team');
  await getButton(page, 'Reader settings').click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await getButton(page, 'Increase size').click();
  await getButton(page, 'Increase size').click();
  await page.getByRole('radio', { name: 'Scroll' }).click();

  await page.reload();
  await waitForBook(page);

  const root = getSectionFrame(page).locator('html');
  await expect(root.locator('p').first()).toHaveCSS('color', 'rgb(217, 221, 216)');
  await expect(root.locator('p').first()).toHaveCSS('font-size', '20px');
  await expect(root).toHaveCSS('column-width', 'auto');
});

test('check 4: a second device opens at 40%', { tag: '@acceptance' }, async ({ page, secondDevice }) => {
  const member = await launchReader(page, 'your-first-team');
  await slideToPercent(page, 40);
  await expectPercent(page, 40);
  const expectedText = await getVisibleText(page);
  await getButton(page, 'Back').click();
  await expect.poll(() => readServerRecords(member, 'progress')).toHaveLength(1);

  await launchAsMember(secondDevice, member, '/titles/your-first-team/read');

  await expectPercent(secondDevice, 40);
  await expectVisibleText(secondDevice).toBe(expectedText);
});

test('check 8: a highlight deleted in Library is gone in the Reader', { tag: '@acceptance' }, async ({ page }) => {
  await launchReader(page, 'your-first-team');
  await highlightWords(page, 3, 5);
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();

  await selectTab(page, 'Library');
  await selectTab(page, 'Highlights');
  await expect(page.getByText('On a Friday in March')).toBeVisible();
  await getButton(page, 'Delete highlight').click();
  await page.goto('/titles/your-first-team/read');
  await waitForBook(page);

  await tapWord(page, 6);
  await expect(getPositionSlider(page)).toBeHidden();
  expect(await getVisibleText(page, 'highlight')).toBe('');
});

test('at size 32 the same paragraph is visible after each of five reopenings', async ({ page, testBook }) => {
  const member = await createMember({ plan: 'explorer' });
  const position = 'epubcfi(/6/6!/4/82/1:0)';
  await saveServerRecords(member, [buildProgress({ itemId: testBook.id, itemType: 'ebook', position, percent: 74 })]);
  await launchAsMember(page, member, `/titles/${testBook.id}`);
  await changeReaderSettings(page, { fontSizePt: 32 });
  await openReader(page);

  for (let openCount = 0; openCount < 5; openCount += 1) {
    await reopenReader(page);
    await expectVisibleText(page).toContain('Paragraph 3.40');
  }
  expect(await getStoredProgress(page, testBook.id)).toMatchObject({ position, updatedAt: 1000 });
});

test('a highlight covers the same six words after the text reflows', async ({ page, testBook }) => {
  const member = await launchReader(page, testBook.id);
  await changeReaderSettings(page, { fontSizePt: 12 });
  await expect(getSectionFrame(page).locator('body')).toHaveCSS('font-size', '12px');
  await highlightWords(page, 2, 6);

  await changeReaderSettings(page, { fontSizePt: 28, lineSpacing: 2, mode: 'scroll' });

  await expectBodyStyle(page, 'line-height', '56px');
  await expectVisibleText(page, 'highlight').toBe('Name the outcome before you name');
  await expect
    .poll(() => readServerRecords(member, 'highlight'))
    .toMatchObject([{ cfiRange: 'epubcfi(/6/2!/4/4,/1:0,/1:32)' }]);
});

test('a highlight follows its text into a corrected edition', async ({ page }) => {
  const { id } = await publishEpub('reader-corrected-book', buildTestBook());
  await launchReader(page, id);
  await highlightWords(page, 2, 6);

  await publishEpub(id, buildTestBook('<p>This paragraph is new in the second edition of the book.</p>'));
  await page.reload();

  await expectVisibleText(page).toContain('second edition');
  await expectVisibleText(page, 'highlight').toBe('Name the outcome before you name');
  await setTitleListing(id, false);
});

test('a long press selects a word, and a tap on its highlight opens the menu again', async ({ page, testBook }) => {
  await launchReader(page, testBook.id);
  const { x, y } = await getVisibleWord(page, 4);

  await page.mouse.move(x, y);
  await page.mouse.down();
  await getButton(page, 'Highlight green').waitFor();
  await page.mouse.up();
  await getButton(page, 'Highlight green').click();
  await expectVisibleText(page, 'highlight').toBe('outcome');

  await tapWord(page, 4);
  await getButton(page, 'Delete highlight').click();
  await expectVisibleText(page, 'highlight').toBe('');
});

test('taps and swipes turn one page at a time, across chapters', async ({ page, testBook }) => {
  await launchReader(page, testBook.id);

  await turnPage(page);
  await expectVisibleText(page).toMatch(/^Checking In Paragraph 2\.1 /);
  await swipePage(page, 240, 0);
  await expectVisibleText(page).toMatch(/^Letting Go/);
  await expect.poll(() => getStoredProgress(page, testBook.id)).toMatchObject({ percent: 0 });
});

test('the first scroll in a chapter is saved', async ({ page, testBook }) => {
  await launchReader(page, testBook.id);
  await changeReaderSettings(page, { mode: 'scroll' });
  await openChapter(page, 1);
  await expectVisibleText(page).toMatch(/^Checking In/);

  await page.mouse.move(195, 400);
  await page.mouse.wheel(0, 1000);

  await expect.poll(async () => (await getStoredProgress(page, testBook.id))?.percent).toBeGreaterThan(8);
});

test('search ignores accents and apostrophes, and marks the result', async ({ page, testBook }) => {
  await launchReader(page, testBook.id);
  await openChapter(page, 2);

  await searchBook(page, "CAFE'S manager");
  await getButton(page, /café’s manager/).click();

  await expectVisibleText(page, 'passage').toBe('café’s manager');
});

test('a footnote opens in a sheet, without its back link', async ({ page, testBook }) => {
  await launchReader(page, testBook.id);

  await getSectionFrame(page).getByRole('link', { name: '1' }).click();

  await expect(
    page.getByText('An outcome is something that a colleague could check without asking you.', { exact: true }),
  ).toBeVisible();
});

test('the theme overrides a publisher’s colours', async ({ page, testBook }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await launchReader(page, testBook.id);

  const paragraph = getSectionFrame(page).locator('p[style]');
  await expect(paragraph).toHaveCSS('color', 'rgb(217, 221, 216)');
  await expect(paragraph).toHaveCSS('background-color', 'rgba(0, 0, 0, 0)');
});

test('turning past the main text finishes the book', async ({ page, testBook }) => {
  await launchReader(page, testBook.id);
  await slideToPercent(page, 100);
  await expectVisibleText(page).toContain('3.60');

  await tapEdge(page, 'right');

  await expect(page.getByText('You finished')).toBeVisible();
  await expect.poll(() => getStoredProgress(page, testBook.id)).toMatchObject({ completed: true, percent: 100 });
});

test('a book’s scripts do not run', async ({ page, consoleErrors }) => {
  const scriptSource = "document.querySelector('h1').textContent = 'Script ran'";
  const { id } = await publishEpub(
    'reader-scripted-book',
    buildTestBook(`<script>${scriptSource}</script><img src="data:," onerror="${scriptSource}"/>`),
  );

  await launchReader(page, id);

  await expect(getSectionFrame(page).locator('h1')).toHaveText('Letting Go');
  expect(consoleErrors.splice(0)).toContainEqual(expect.stringContaining('Content Security Policy'));
  await setTitleListing(id, false);
});
