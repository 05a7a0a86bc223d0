import { getButton } from './support/controls';
import { expect } from './support/fixtures';
import { createMember, launchAsMember } from './support/members';
import {
  expectVisibleText,
  getSectionFrame,
  launchReader,
  openChapter,
  openReader,
  turnPage,
  waitForBook,
  waitForEmptyPage,
  waitForPreparedBook,
  waitForStoredBook,
} from './support/reader';
import { test } from './support/reader-fixtures';

const EPUB_URL_PATTERN = /\.epub\?/;

test.describe('a prepared page', () => {
  test.beforeEach(async ({ page, testBook }) => {
    await launchAsMember(page, await createMember({ plan: 'explorer' }), `/titles/${testBook.id}`);
    await waitForPreparedBook(page);
  });

  test('is hidden from screen readers, as is the empty page', async ({ page }) => {
    await expect(page.locator('[aria-hidden="true"] iframe')).toHaveCount(2);
  });

  test('moves into the Reader without a reload, and takes taps there', async ({ page }) => {
    const preparedFrame = getSectionFrame(page);

    await openReader(page);

    expect(getSectionFrame(page)).toBe(preparedFrame);
    await turnPage(page);
  });
});

test('a chapter opens in the empty page without a reload, and takes taps there', async ({ page, testBook }) => {
  await launchAsMember(page, await createMember({ plan: 'explorer' }), `/titles/${testBook.id}`);
  await waitForPreparedBook(page);
  await waitForEmptyPage(page);
  const emptyFrame = page
    .mainFrame()
    .childFrames()
    .find((frame) => frame.childFrames().length === 0);

  await getButton(page, /Stepping Back/).click();

  await waitForBook(page);
  await expectVisibleText(page).toContain('Stepping Back');
  expect(getSectionFrame(page).parentFrame()).toBe(emptyFrame);
  await turnPage(page);
});

test('a book opens and changes chapter while the rest of its file has not arrived', async ({ page, testBook }) => {
  await page.route(EPUB_URL_PATTERN, (route) => route.request().headers().range && route.continue());
  await launchReader(page, testBook.id);

  await openChapter(page, 2);

  await expectVisibleText(page).toContain('Stepping Back');
});

test('a book opens when the media host ignores Range', async ({ page, testBook }) => {
  await page.route(EPUB_URL_PATTERN, async (route) =>
    route.fulfill({ response: await route.fetch({ headers: { range: '' } }) }),
  );

  await launchReader(page, testBook.id);

  await expectVisibleText(page).toContain('Letting Go');
  await waitForStoredBook(page, testBook);
});
