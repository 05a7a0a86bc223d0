import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { buildSampleEpub } from '@/dev/sample-catalog/build-sample-catalog';
import { SOURCE_DIRECTORY } from '@/dev/sample-catalog/source-files';
import type { EditorFiles } from '@/tests/support/editor-files';

import { chooseImage, createUniqueWord, saveForm } from '../e2e/support/admin-catalog';
import { chooseDirectory, getChapterRows, getJobCards, test } from '../e2e/support/admin-jobs';
import { expect, openSite } from '../e2e/support/admin-site';
import { getButton } from '../e2e/support/controls';
import { waitForPlayback } from '../e2e/support/playback';
import { expectVisibleText, launchReader } from '../e2e/support/reader';

const TITLE_DIRECTORY = path.join(SOURCE_DIRECTORY, 'titles/hand-it-over');
const JOB_OPTIONS = { timeout: 120_000 };

/** A sample book with its narration as separate files. Its own `id` stops the server from refusing it as a copy. */
async function buildNarratedTitle() {
  const word = createUniqueWord();
  const title = { id: `narrated-${word}`, name: `Narrated ${word}` };
  const files: EditorFiles = {
    'title.yaml': JSON.stringify(title),
    'book.epub': await buildSampleEpub(TITLE_DIRECTORY),
  };
  const narrationDirectory = path.join(TITLE_DIRECTORY, 'narration');
  for (const fileName of (await readdir(narrationDirectory)).filter((name) => name.endsWith('.m4a'))) {
    files[`Track ${fileName}`] = await readFile(path.join(narrationDirectory, fileName));
  }
  return { ...title, files };
}

test.describe('publishing narration from the site', { tag: '@admin' }, () => {
  test('a member reads along with a title that an editor dropped, corrected and listed', async ({
    page,
    memberPage,
    editor,
  }) => {
    const title = await buildNarratedTitle();
    await openSite(page, editor);
    await chooseDirectory(page, title.files);
    await page.getByRole('link', { name: 'Open the draft' }).click(JOB_OPTIONS);
    await expect(getChapterRows(page)).toHaveText(Array(5).fill(/(9\d|100)%/));

    await page.getByRole('tab', { name: 'Details' }).click();
    await page.getByLabel('Synopsis').fill('Name the outcome, then step back.');
    await chooseImage(page, 'cover');
    await saveForm(page);
    await getButton(page, 'List in the app').click();
    await getButton(page, 'Unlist').waitFor();

    await launchReader(memberPage, title.id);
    await getButton(memberPage, 'Read along').click();
    await waitForPlayback(memberPage);
    await expectVisibleText(memberPage, 'sentence').not.toBe('');
  });

  test('a wrong order for a listed title cannot be accepted', async ({ page, editor }) => {
    const title = await buildNarratedTitle();
    await openSite(page, editor);
    await chooseDirectory(page, title.files);
    await page.getByRole('link', { name: 'Open the draft' }).click(JOB_OPTIONS);
    await getButton(page, 'List in the app').click();
    await getButton(page, 'Unlist').waitFor();

    await getChapterRows(page)
      .nth(2)
      .getByRole('button', { name: /^Move .* up$/ })
      .click();
    await getButton(page, 'Process changes').click();
    await getButton(page, 'Review new files').click(JOB_OPTIONS);

    await expect(page.getByRole('dialog')).toContainText('can’t replace those of a listed item');
    await expect(getButton(page, 'Accept new files')).toHaveCount(0);
  });

  test('a job that is cancelled on the server can be repeated', async ({ page, editor }) => {
    await openSite(page, editor);
    await chooseDirectory(page, (await buildNarratedTitle()).files);
    await page.getByText('You can close this page').waitFor();
    await getButton(page, 'Cancel').click();

    await getButton(page, 'Try again').click();

    await expect(getJobCards(page)).toContainText('Ready to list', JOB_OPTIONS);
  });
});
