import { randomUUID } from 'node:crypto';

import { buildManuscriptEpub } from '@/tests/support/book-versions';

import { getButton } from './support/controls';
import { expect, test as appTest } from './support/fixtures';
import { launchAsMember } from './support/members';
import { publishEpub, setTitleListing } from './support/publish-epub';
import {
  expectVisibleText,
  getVisibleText,
  launchReader,
  openChapter,
  selectWords,
  showControls,
  turnPage,
  waitForBook,
} from './support/reader';

function buildParagraphs(topic: string) {
  return Array.from({ length: 20 }, (_value, index) => `Rule ${index + 1} of ${topic} names the outcome and the date.`);
}

const READ_BUTTON_NAME = /^(Read|Continue reading)$/;
const ORIGINAL = { 'Letting Go': buildParagraphs('delegation'), 'Checking In': buildParagraphs('reviews') };
const WITH_FOREWORD = { Foreword: buildParagraphs('the second edition'), ...ORIGINAL };

const test = appTest.extend<{ titleId: string }>({
  titleId: async ({}, provideFixture) => {
    const { id } = await publishEpub(`republished-${randomUUID()}`, buildManuscriptEpub(ORIGINAL));
    await provideFixture(id);
    await setTitleListing(id, false);
  },
});

test('the position, a bookmark and a highlight stay on their words after a republish', async ({ page, titleId }) => {
  await launchReader(page, titleId);
  await openChapter(page, 1);
  await expectVisibleText(page).toContain('Checking In');
  await turnPage(page);
  await showControls(page);
  await getButton(page, 'Add bookmark').click();
  const expectedWords = await selectWords(page, 0, 6);
  await getButton(page, 'Highlight yellow').click();
  await expectVisibleText(page, 'highlight').toBe(expectedWords);

  await publishEpub(titleId, buildManuscriptEpub(WITH_FOREWORD));
  await page.goto(`/titles/${titleId}`);
  await page.getByText('Foreword').waitFor();
  await getButton(page, READ_BUTTON_NAME).click();

  await expectVisibleText(page, 'highlight').toBe(expectedWords);
  await expect(getButton(page, 'Remove bookmark')).toBeVisible();
});

test('a second device offers Retry when the move fails, and then opens the same page', async ({
  page,
  browser,
  titleId,
}) => {
  const member = await launchReader(page, titleId);
  await openChapter(page, 1);
  await expectVisibleText(page).toContain('Checking In');
  const expectedText = await getVisibleText(page);
  await getButton(page, 'Back').click();
  await publishEpub(titleId, buildManuscriptEpub(WITH_FOREWORD));
  const otherPage = await (await browser.newContext()).newPage();
  await otherPage.route('**/v1/anchor-moves', (route) => route.fulfill({ status: 503, json: {} }));
  await launchAsMember(otherPage, member, `/titles/${titleId}`);

  await getButton(otherPage, READ_BUTTON_NAME).click();
  await getButton(otherPage, 'Retry').waitFor();
  await otherPage.unrouteAll();

  await waitForBook(otherPage);
  await expectVisibleText(otherPage).toBe(expectedText);
});
