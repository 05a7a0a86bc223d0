import type { Title } from '@/domain/catalog/catalog';
import { createMediaUrlEndpoint } from '@/domain/media/media';
import { createSampleUrlEndpoint } from '@/domain/sample/sample-files';
import { expect, test } from '@/tests/e2e/support/fixtures';
import { sendApiRequest } from '@/tests/e2e/support/members';
import { setTitleListing } from '@/tests/e2e/support/publish-epub';
import { expectVisibleText, waitForBook } from '@/tests/e2e/support/reader';
import { inspectSample, NO_SAMPLE_FAULTS } from '@/tests/support/inspect-sample';

import { listCorpusFiles, publishCorpusFile, readCorpusFile } from './support/corpus-files';

/** Text on the first page of each sample. The conformance book has its first chapter in the middle of a document. */
const FIRST_TEXT_BY_FILE: Record<string, string> = {
  'books/analects.epub': 'The Master said',
  'books/art-of-war.epub': 'The art of war is of vital',
  'books/douglass-narrative.epub': 'I was born in',
  'books/emerson-essays.epub': 'There is no great',
  'books/epictetus-short-works.epub': 'Of things some are',
  'books/franklin-autobiography.epub': 'Twyford',
  'books/grant-memoirs.epub': 'My family is American',
  'books/keller-story-of-my-life.epub': 'It is with a',
  'books/meditations.epub': 'From my grandfather Verus',
  'books/nicomachean-ethics.epub': 'Every art and every',
  'books/south.epub': 'I decided to leave',
  'books/the-new-state.epub': 'Politics must have a',
  'books/the-prince.epub': 'All states, all powers,',
  'books/up-from-slavery.epub': 'I was born a',
  'books/wealth-of-nations.epub': 'The greatest improvement',
  'epub-conformance/epub2-ncx-alice.epub': 'was beginning to get very tired',
};

async function downloadSampleFile(fileKey: string) {
  const { url } = await sendApiRequest(createSampleUrlEndpoint, { body: { fileKey } });
  return (await fetch(url)).bytes();
}

for (const file of [...listCorpusFiles('books'), 'epub-conformance/epub2-ncx-alice.epub']) {
  test.describe(`the sample of ${file}`, () => {
    // The tests share one worker, so the book is published once.
    test.describe.configure({ mode: 'default' });
    let title: Title;

    test.beforeAll(async () => {
      title = await publishCorpusFile(file);
    });

    test.afterAll(() => setTitleListing(title.id, false));

    test('holds nothing beyond its limit', async () => {
      const ebook = title.sample!.ebook!;

      const sample = await inspectSample(readCorpusFile(file), await downloadSampleFile(ebook.epubKey), ebook);

      expect(sample.faults).toEqual(NO_SAMPLE_FAULTS);
      expect(sample.wordCount).toBeLessThanOrEqual(sample.maxWordCount);
    });

    test('is all that a guest gets of the book', async () => {
      const body = { fileKey: title.epubKey! };

      await expect(sendApiRequest(createSampleUrlEndpoint, { body })).rejects.toMatchObject({ status: 403 });
      await expect(sendApiRequest(createMediaUrlEndpoint, { body })).rejects.toMatchObject({ status: 401 });
    });

    test('opens for a guest at the first chapter', async ({ page }) => {
      await page.goto(`/titles/${title.id}/read?isSample=true`);
      await waitForBook(page);

      await expectVisibleText(page).toContain(FIRST_TEXT_BY_FILE[file]);
    });
  });
}
