import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { SOURCE_DIRECTORY } from '@/dev/sample-catalog/source-files';

import { createUniqueWord, getRow, readItem, setListing } from '../support/admin-catalog';
import {
  buildUniqueBook,
  chooseDirectory,
  chooseFiles,
  getChapterRows,
  getJobCards,
  test,
} from '../support/admin-jobs';
import { expect, getSiteUrl, openSite } from '../support/admin-site';
import { getButton } from '../support/controls';
import { expectVisibleText, launchReader } from '../support/reader';

const UPLOAD_URL_PATTERN = '**/uploads/**';

/** AAC without an ebook is published without ffmpeg. A trailing `free` box makes the file unlike the sample's. */
async function readNarration(fileName: string) {
  const content = await readFile(path.join(SOURCE_DIRECTORY, 'titles/hand-it-over/narration', fileName));
  return Buffer.concat([content, Buffer.from(`\0\0\0\x11free${createUniqueWord()}`)]);
}

async function publishAudiobook(page: Page) {
  await getButton(page, 'New title').click();
  const dialog = page.getByRole('dialog');
  await chooseFiles(dialog, {
    '01 Opening.m4a': await readNarration('01.m4a'),
    '02 Ending.m4a': await readNarration('02.m4a'),
  });
  await dialog.getByLabel('Title', { exact: true }).fill(`Steady ${createUniqueWord()}`);
  await dialog.getByLabel('Author').fill('Ada Stone');
  await getButton(page, 'Make a draft').dblclick();
  await page.getByRole('link', { name: 'Open the draft' }).click();
}

test.describe('publishing from the site', { tag: '@admin' }, () => {
  test('a member reads an EPUB that an editor dropped, left to finish and listed', async ({
    page,
    context,
    memberPage,
    editor,
  }) => {
    const book = buildUniqueBook();
    await openSite(page, editor);
    const start = page.waitForResponse('**/v1/jobs/*/start');
    await chooseFiles(page, { 'book.epub': book.epub });
    await start;
    await page.close();

    const nextPage = await context.newPage();
    await nextPage.goto(getSiteUrl());
    await nextPage.getByRole('link', { name: 'Open the draft' }).click();
    await getButton(nextPage, 'List in the app').click();
    await getButton(nextPage, 'Unlist').waitFor();

    await launchReader(memberPage, book.id);
    await expectVisibleText(memberPage).toContain('Letting Go');
  });

  test('the new draft appears in the table', async ({ page, editor }) => {
    const book = buildUniqueBook();
    await openSite(page, editor);

    await chooseFiles(page, { 'book.epub': book.epub });

    await expect(getRow(page, book)).toContainText('Draft');
  });

  test('a directory reports each of its items', async ({ page, editor }) => {
    const book = buildUniqueBook();
    await openSite(page, editor);

    await chooseDirectory(page, { 'good/book.epub': book.epub, 'broken.epub': 'not a ZIP file' });

    await expect(getJobCards(page)).toContainText('2 items, 1 not published');
    await expect(getJobCards(page).getByRole('link')).toHaveText(book.name);
  });

  test('an upload that failed can be repeated', async ({ page, editor }) => {
    await openSite(page, editor);
    await page.route(UPLOAD_URL_PATTERN, (route) => route.abort());
    await chooseFiles(page, { 'book.epub': buildUniqueBook().epub });
    await page.getByText('Upload stopped').waitFor();
    await page.unrouteAll();

    await getButton(page, 'Try again').click();

    await expect(getJobCards(page)).toContainText('Ready to list');
  });

  test('cancelling an upload removes its job', async ({ page, editor }) => {
    await openSite(page, editor);
    await page.route(UPLOAD_URL_PATTERN, () => {});
    const upload = page.waitForRequest(UPLOAD_URL_PATTERN);
    await chooseFiles(page, { 'book.epub': buildUniqueBook().epub });
    await upload;

    const deletion = page.waitForResponse((response) => response.request().method() === 'DELETE');
    await getButton(page, 'Cancel').click();
    await deletion;

    await expect(getJobCards(page)).toHaveCount(0);
  });

  test('a double click on "Make a draft" makes one job', async ({ page, editor }) => {
    await openSite(page, editor);

    await publishAudiobook(page);

    await page.goto(getSiteUrl());
    await expect(getJobCards(page)).toHaveCount(1);
  });

  test('an editor reorders the chapters of a draft', async ({ page, editor }) => {
    await openSite(page, editor);
    await publishAudiobook(page);

    await getButton(page, 'Move Ending up').click();
    await getButton(page, 'Process changes').click();

    await expect(getJobCards(page)).toContainText('Ready to list');
    await expect(getChapterRows(page)).toHaveText([/Ending/, /Opening/]);
  });

  test('a chosen file outlasts a visit to another tab', async ({ page, editor }) => {
    await openSite(page, editor);
    await publishAudiobook(page);
    await getChapterRows(page).first().waitFor();
    await chooseFiles(page, { 'Afterword.m4a': await readNarration('03.m4a') });
    await getChapterRows(page).nth(2).waitFor();

    await page.getByRole('tab', { name: 'Details' }).click();
    await page.getByRole('tab', { name: 'Files' }).click();
    await getButton(page, 'Process changes').click();

    await expect(getJobCards(page)).toContainText('3 chapters');
  });

  test('an editor adds a transcript to an audiobook', async ({ page, editor }) => {
    await openSite(page, editor);
    await publishAudiobook(page);
    await getButton(page, 'Add a transcript').waitFor();

    await chooseFiles(page, { 'Captions.vtt': 'WEBVTT\n\n00:01.000 --> 00:04.000\nName the outcome.\n' });
    await getButton(page, 'Process changes').click();

    await expect(page.getByText('The study guide and the companion quote it.')).toBeVisible();
  });

  test('a listed title gets a new EPUB only when the editor accepts it', async ({ page, editor, createDraft }) => {
    const title = await createDraft();
    const readChapterName = async () => {
      const { item } = await readItem(editor, title);
      return item.kind === 'title' && item.ebook?.chapters[0]?.name;
    };
    await setListing(editor, [title], true);
    await openSite(page, editor, `/items/${title.id}/files`);
    await chooseFiles(page, { 'corrected.epub': buildUniqueBook('Foreword').epub });
    await getButton(page, 'Process changes').click();
    await getButton(page, 'Review new files').click();
    expect(await readChapterName()).toBe('Letting Go');

    await getButton(page, 'Accept new files').click();

    await expect(getJobCards(page)).toContainText('Published');
    expect(await readChapterName()).toBe('Foreword');
  });
});
