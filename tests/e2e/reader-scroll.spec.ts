import type { Page } from '@playwright/test';

import { buildEpub } from '@/tests/support/epub-builder';

import { getButton } from './support/controls';
import { expect } from './support/fixtures';
import { publishEpub, setTitleListing } from './support/publish-epub';
import {
  changeReaderSettings,
  expectBodyStyle,
  expectVisibleText,
  getVisibleText,
  getVisibleWords,
  launchReader,
  listSectionFrames,
  openChapter,
  reopenReader,
  searchBook,
  selectWords,
  showControls,
  slideToPercent,
  swipePage,
  tapWord,
} from './support/reader';
import { buildParagraphs, test } from './support/reader-fixtures';
import { READER_SAMPLE_PATH } from './support/sample';

async function switchToScrolling(page: Page) {
  await expectVisibleText(page).not.toBe('');
  await changeReaderSettings(page, { mode: 'scroll' });
  await expect.poll(() => listSectionFrames(page).length).toBeGreaterThan(1);
}

async function launchScrolling(page: Page, titleId: string) {
  await launchReader(page, titleId);
  await switchToScrolling(page);
}

async function scrollBy(page: Page, distancePx: number) {
  await page.mouse.move(195, 400);
  await page.mouse.wheel(0, distancePx);
}

async function getWordY(page: Page, wordText: string) {
  const word = (await getVisibleWords(page)).find(({ text }) => text === wordText);
  return Math.round(word?.y ?? NaN);
}

function getStoredPosition(page: Page, titleId: string) {
  return page.evaluate((id) => cairnwayDev.getServices()?.records.getProgress('ebook', id)?.position, titleId);
}

test('the next chapter follows the end of this one on the same screen', async ({ page, testBook }) => {
  await launchScrolling(page, testBook.id);

  await expectVisibleText(page).toMatch(/^Letting Go .* first conversation\. Checking In/);
});

test('a scroll into the previous chapter moves the text by exactly its distance', async ({ page, testBook }) => {
  await launchScrolling(page, testBook.id);
  await openChapter(page, 2);
  await expectVisibleText(page).toMatch(/^Stepping Back/);
  const headingY = await getWordY(page, 'Stepping');

  await scrollBy(page, -300);

  await expect.poll(() => getStoredPosition(page, testBook.id)).toMatch(/^epubcfi\(\/6\/4!/);
  await expectVisibleText(page).toContain('Paragraph 2.20');
  expect(await getWordY(page, 'Stepping')).toBe(headingY + 300);
});

test('the book reopens at the line that a scroll into the next chapter left on top', async ({ page, testBook }) => {
  await launchScrolling(page, testBook.id);
  await scrollBy(page, 1000);
  await expect.poll(() => getStoredPosition(page, testBook.id)).toMatch(/^epubcfi\(\/6\/4!/);
  await showControls(page);
  const [paragraphNumber = ''] = /2\.\d+/.exec(await getVisibleText(page)) ?? [];

  await reopenReader(page);

  await expect.poll(async () => /2\.\d+/.exec(await getVisibleText(page))?.[0]).toBe(paragraphNumber);
});

test('a larger font keeps the first line on top', async ({ page, testBook }) => {
  await launchScrolling(page, testBook.id);
  await searchBook(page, 'Paragraph 3.30');
  await getButton(page, /Paragraph 3\.30/)
    .first()
    .click();
  await expectVisibleText(page, 'passage').toBe('Paragraph 3.30');

  await changeReaderSettings(page, { fontSizePt: 28 });

  await expectBodyStyle(page, 'font-size', '28px');
  await expectVisibleText(page).toMatch(/^Paragraph 3\.30 /);
});

test('words of the joined chapter can be highlighted, and their highlight tapped', async ({ page, testBook }) => {
  await launchScrolling(page, testBook.id);
  await expectVisibleText(page).toContain('Checking In');
  const wordIndex = (await getVisibleWords(page)).findIndex(({ text }) => text === 'Checking');

  await selectWords(page, wordIndex, 2);
  await getButton(page, 'Highlight yellow').click();
  await expectVisibleText(page, 'highlight').toBe('Checking In');

  await tapWord(page, wordIndex);
  await expect(getButton(page, 'Delete highlight')).toBeVisible();
});

test('chapters far from the view are unloaded', async ({ page }) => {
  const chapters = Array.from({ length: 12 }, (_, index) => ({
    name: `Part ${index + 1}`,
    body: `<h1>Part ${index + 1}</h1>${buildParagraphs(index + 1, 30)}`,
  }));
  const { id } = await publishEpub('reader-long-book', buildEpub({ chapters }));
  await launchScrolling(page, id);

  await expect(async () => {
    await scrollBy(page, 2000);
    expect(await getVisibleText(page)).toMatch(/Paragraph 1[12]\./);
  }).toPass({ intervals: [100] });

  await expect.poll(() => listSectionFrames(page).length).toBeLessThanOrEqual(5);
  await setTitleListing(id, false);
});

test('scrolling past the main text finishes the book', async ({ page, testBook }) => {
  await launchScrolling(page, testBook.id);
  await slideToPercent(page, 95);
  await expectVisibleText(page).toMatch(/3\.5\d .* Notes/);

  await scrollBy(page, 3000);

  await expect(page.getByText('You finished')).toBeVisible();
});

test('a pull past the end of a sample opens Plans', async ({ page }) => {
  await page.goto(READER_SAMPLE_PATH);
  await expectVisibleText(page).not.toBe('');
  await changeReaderSettings(page, { mode: 'scroll' });

  await expect(async () => {
    await scrollBy(page, 5000);
    await swipePage(page, 0, -200);
    expect(await page.getByText('End of your free sample').isVisible()).toBe(true);
  }).toPass();
});

test('read-along scrolls to the sentence that is spoken below the view', async ({ page }) => {
  await launchScrolling(page, 'your-first-team');
  await getButton(page, 'Read along').click();
  await expectVisibleText(page, 'sentence').not.toBe('');

  await tapWord(page, -8);

  await expectVisibleText(page).not.toContain('The Monday After');
  await expectVisibleText(page, 'sentence').not.toBe('');
});

test('switching back to pages keeps the position', async ({ page, testBook }) => {
  await launchScrolling(page, testBook.id);
  await openChapter(page, 2);
  await expectVisibleText(page).toMatch(/^Stepping Back/);

  await changeReaderSettings(page, { mode: 'pages' });

  await expect.poll(() => listSectionFrames(page).length).toBe(1);
  await expectVisibleText(page).toMatch(/^Stepping Back/);
});
