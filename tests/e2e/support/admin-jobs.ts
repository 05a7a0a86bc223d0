import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { listJobsEndpoint } from '@/domain/jobs/job-endpoints';
import type { EditorFiles } from '@/tests/support/editor-files';
import { buildEpub } from '@/tests/support/epub-builder';

import { createUniqueWord, removeItems, test as catalogTest } from './admin-catalog';
import { sendApiRequest } from './members';

/** Deletes or unlists the items that the test's editor published. */
export const test = catalogTest.extend({
  editor: async ({ editor }, provideFixture) => {
    await provideFixture(editor);
    const { jobs } = await sendApiRequest(listJobsEndpoint, {}, editor);
    const results = jobs.filter((job) => job.editorUid === editor.uid).flatMap((job) => job.results);
    await removeItems(
      editor,
      results.flatMap(({ itemId, name, outcome }) => (itemId && outcome === 'created' ? { id: itemId, name } : [])),
    );
  },
});

/** The text is unique too, because the server refuses a copy of a published book. */
export function buildUniqueBook(firstChapterName = 'Letting Go') {
  const word = createUniqueWord();
  const name = `Handing Over ${word}`;
  const chapters = [firstChapterName, 'Checking In'].map((chapterName) => ({
    name: chapterName,
    body: `<h1>${chapterName}</h1><p>Name the ${word}. Agree on the ${word}. Ask about the ${word}.</p>`,
  }));
  return { id: `handing-over-${word}-ada-stone`, name, epub: buildEpub({ name, chapters }) };
}

export function chooseFiles(scope: Pick<Page, 'getByLabel'>, files: EditorFiles) {
  const payloads = Object.entries(files).map(([name, content]) => ({
    name,
    mimeType: '',
    buffer: Buffer.from(content),
  }));
  return scope.getByLabel('Files to publish').setInputFiles(payloads);
}

/** Writes `files` to a directory called "Spring list", and chooses it. */
export async function chooseDirectory(page: Page, files: EditorFiles) {
  const directory = test.info().outputPath('Spring list');
  for (const [relativePath, content] of Object.entries(files)) {
    await mkdir(path.dirname(path.join(directory, relativePath)), { recursive: true });
    await writeFile(path.join(directory, relativePath), content);
  }
  await page.getByLabel('Folder to publish').setInputFiles(directory);
}

export function getJobCards(page: Page) {
  return page.getByRole('complementary', { name: 'Publishing' }).getByRole('article');
}

export function getChapterRows(page: Page) {
  return page.getByRole('tabpanel').locator('tbody').getByRole('row');
}
