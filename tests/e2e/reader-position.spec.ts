import type { Page } from '@playwright/test';

import { buildHighlight } from '@/tests/support/record-builders';

import { getButton } from './support/controls';
import { expect } from './support/fixtures';
import { createMember, launchAsMember, readServerRecords, saveServerRecords } from './support/members';
import {
  expectPercent,
  expectVisibleText,
  getSectionFrame,
  getVisibleText,
  launchReader,
  openChapter,
  openReader,
  reopenReader,
  searchBook,
  selectWords,
  showControls,
  slideToPercent,
  tapWord,
  turnPage,
  waitForBook,
} from './support/reader';
import { test } from './support/reader-fixtures';

async function visitSearchResult(page: Page) {
  await slideToPercent(page, 62);
  await expectPercent(page, 62);
  await searchBook(page, 'Paragraph 2.3 says');
  await getButton(page, /Paragraph 2\.3 says/).click();
  await expectVisibleText(page, 'passage').toBe('Paragraph 2.3 says');
}

test('a search result and one page turn leave the position at 62%', async ({ page, testBook }) => {
  await launchReader(page, testBook.id);
  await visitSearchResult(page);

  await turnPage(page);
  await expect(getButton(page, 'Return to 62%')).toBeVisible();
  await showControls(page);
  await reopenReader(page);

  await expectPercent(page, 62);
});

test('five pages after a search result move the position', async ({ page, testBook }) => {
  await launchReader(page, testBook.id);
  await visitSearchResult(page);

  for (let turnCount = 0; turnCount < 5; turnCount += 1) await turnPage(page);
  await expect(getButton(page, 'Continue here')).toBeHidden();
  const expectedText = await getVisibleText(page);
  await showControls(page);
  await reopenReader(page);

  await expectVisibleText(page).toBe(expectedText);
});

test('a double tap on the return button returns to the position and stays there', async ({ page, testBook }) => {
  await launchReader(page, testBook.id);
  await visitSearchResult(page);

  // Without `delay`, the second press precedes the layout that puts the slider under it.
  await getButton(page, 'Return to 62%').dblclick({ delay: 60 });

  await expectPercent(page, 62);
  await expect(getButton(page, /^Return to/)).toBeHidden();
});

test('a note shown in the book does not become the position', async ({ page, testBook }) => {
  await launchReader(page, testBook.id);
  await getSectionFrame(page).getByRole('link', { name: '1' }).click();
  await getButton(page, 'Show in the book').click();
  await expectVisibleText(page).toMatch(/^Notes/);
  await expect(getButton(page, 'Continue here')).toBeHidden();

  await reopenReader(page);

  await expectVisibleText(page).toMatch(/^Letting Go/);
});

test('Undo of a slider move returns to the chapter that Contents opened', async ({ page, testBook }) => {
  await launchReader(page, testBook.id);
  await openChapter(page, 2);
  await expectVisibleText(page).toMatch(/^Stepping Back/);
  await slideToPercent(page, 60);
  await expectPercent(page, 60);

  await getButton(page, /^Return to/).click();

  await expectVisibleText(page).toMatch(/^Stepping Back/);
});

test('a chapter opened from Title Detail becomes the position', async ({ page, testBook }) => {
  await launchAsMember(page, await createMember({ plan: 'explorer' }), `/titles/${testBook.id}`);
  await getButton(page, /Stepping Back/).click();
  await waitForBook(page);

  await getButton(page, 'Back').click();
  await getButton(page, /^(Read|Continue reading)$/).click();

  await expectVisibleText(page).toMatch(/^Stepping Back/);
});

test('a passage that starts with the last word of a page opens on the next page', async ({ page, testBook }) => {
  await launchReader(page, testBook.id);
  await openChapter(page, 2);
  await expectVisibleText(page).toMatch(/^Stepping Back/);
  const lastWord = (await getVisibleText(page)).split(' ').at(-1);
  await turnPage(page);
  const nextWords = (await getVisibleText(page)).split(' ').slice(0, 24).join(' ');
  await showControls(page);
  await openChapter(page, 0);

  await searchBook(page, `${lastWord} ${nextWords}`);
  await page.getByText('1 result').waitFor();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Paragraph/ })
    .click();

  await expectVisibleText(page, 'passage').toBe(nextWords);
});

test('search finds a phrase that crosses a footnote number', async ({ page, testBook }) => {
  await launchReader(page, testBook.id);

  await searchBook(page, 'the owner. A café');

  await expect(page.getByText('1 result')).toBeVisible();
});

test('highlighting overlapping words extends the highlight and keeps its note', async ({ page, testBook }) => {
  const member = await launchReader(page, testBook.id);
  await selectWords(page, 2, 3);
  await getButton(page, 'Note').click();
  await page.getByRole('textbox').fill('Try on Monday.');
  await getButton(page, 'Save note').click();
  await expectVisibleText(page, 'highlight').toBe('Name the outcome');

  await selectWords(page, 4, 3);
  await getButton(page, 'Highlight blue').click();

  await expect
    .poll(() => readServerRecords(member, 'highlight'))
    .toMatchObject([{ text: 'Name the outcome before you', color: 'blue', note: 'Try on Monday.' }]);
});

test('a tap shows the notes of two devices that highlighted the same words', async ({ page, testBook }) => {
  const member = await createMember({ plan: 'explorer' });
  const { id: titleId, contentVersion } = testBook;
  const fields = { titleId, contentVersion, cfiRange: 'epubcfi(/6/2!/4/4,/1:0,/1:16)', text: 'Name the outcome' };
  await saveServerRecords(member, [
    buildHighlight({ ...fields, id: 'highlight-1', note: 'From the phone.' }),
    buildHighlight({ ...fields, id: 'highlight-2', note: 'From the tablet.' }),
  ]);
  await launchAsMember(page, member, `/titles/${titleId}`);
  await openReader(page);
  await expectVisibleText(page, 'highlight').toBe('Name the outcome');

  await tapWord(page, 3);
  await getButton(page, 'Note').click();

  await expect(page.getByRole('textbox')).toHaveValue('From the phone.\n\nFrom the tablet.');
});
