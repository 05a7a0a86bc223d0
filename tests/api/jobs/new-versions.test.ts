import { updateTitleEndpoint } from '@/domain/admin/admin-endpoints';
import { acceptJobResultEndpoint, getTitleFilesEndpoint } from '@/domain/jobs/job-endpoints';
import { buildPng, SILENT_M4A } from '@/tests/support/editor-files';
import { buildEpub } from '@/tests/support/epub-builder';

import { createJobEditor } from '../support/job-editor';
import { createTestEditor, type TestEditor } from '../support/test-editor';

const TITLE_ID = 'handing-over-ada-stone';
const params = { itemId: TITLE_ID };

let editor: TestEditor;
let site: ReturnType<typeof createJobEditor>;

beforeEach(async () => {
  editor = await createTestEditor();
  site = createJobEditor(editor);
});

function buildBookFiles(chapterName: string) {
  return { 'book.epub': buildEpub({ chapters: [{ name: chapterName, body: `<p>${chapterName} has words.</p>` }] }) };
}

/** A trailing `free` box of `byteCount` bytes makes the file distinct without changing its audio. */
function buildM4a(byteCount: number) {
  const box = Buffer.alloc(byteCount);
  box.writeUInt32BE(byteCount);
  box.write('free', 4);
  return Buffer.concat([SILENT_M4A, box]);
}

const acceptVersion = (jobId: string) =>
  editor.client.sendRequest(acceptJobResultEndpoint, { params: { jobId, ...params } });
const getFiles = () => editor.client.sendRequest(getTitleFilesEndpoint, { params });
const getMemberChapterName = async () => (await editor.getTitle(TITLE_ID)).ebook?.chapters[0]?.name;

describe('a title that members can see', () => {
  beforeEach(() => editor.publishFiles(buildBookFiles('First')));

  test('keeps its files until the new version is accepted', async () => {
    const { results } = await site.publishByJob(buildBookFiles('Second'));

    expect(results).toMatchObject([{ outcome: 'pending', itemId: TITLE_ID }]);
    expect(await getMemberChapterName()).toBe('First');
  });

  test('gets the new version when it is accepted', async () => {
    await acceptVersion((await site.publishByJob(buildBookFiles('Second'))).id);

    expect(await getMemberChapterName()).toBe('Second');
  });

  test('accepting removes the uploads', async () => {
    await acceptVersion((await site.publishByJob(buildBookFiles('Second'))).id);

    expect(await site.listUploadKeys()).toEqual([]);
  });

  test('two requests to accept a version both succeed', async () => {
    const { id } = await site.publishByJob(buildBookFiles('Second'));

    await Promise.all([acceptVersion(id), acceptVersion(id)]);

    expect((await site.getJob(id)).results).toMatchObject([{ outcome: 'updated' }]);
  });

  test('a version is refused when another editor has replaced the files since', async () => {
    const { id } = await site.publishByJob(buildBookFiles('Second'));
    await editor.publishFiles(buildBookFiles('Third'));

    const { job } = await acceptVersion(id);

    expect(job.results[0]?.notes[0]).toContain('Another editor has changed its files');
    expect(await getMemberChapterName()).toBe('Third');
  });

  test('keeps the details that an editor entered when its EPUB is replaced', async () => {
    await editor.client.sendRequest(updateTitleEndpoint, { params, body: { synopsis: 'Corrected.' } });

    await acceptVersion((await site.publishByJob({ 'new.epub': buildEpub({ name: 'Working Name' }) }, params)).id);

    expect(await editor.getTitle(TITLE_ID)).toMatchObject({ name: 'Handing Over', synopsis: 'Corrected.' });
  });
});

describe('a doubtful version', () => {
  const AUDIOBOOK_FILES = { 'title.yaml': 'name: Handing Over\nauthors: [Ada Stone]', '01 Opening.m4a': buildM4a(16) };
  let jobId: string;

  beforeEach(async () => {
    await editor.publishFiles(AUDIOBOOK_FILES);
    jobId = (await site.publishByJob({ 'Apples.m4a': buildM4a(32), 'Pears.m4a': buildM4a(48) }, params)).id;
  });

  test('is refused for a listed title', async () => {
    await expect(acceptVersion(jobId)).rejects.toMatchObject({ code: 'doubtful_version' });
  });

  test('is accepted once the title is unlisted', async () => {
    await editor.client.sendRequest(updateTitleEndpoint, { params, body: { isListed: false } });

    expect((await acceptVersion(jobId)).job.results).toMatchObject([{ outcome: 'updated' }]);
  });
});

test('a draft takes new files without a review', async () => {
  await site.publishByJob(buildBookFiles('First'));

  await site.publishByJob(buildBookFiles('Second'), params);

  expect((await site.getEditableItem(TITLE_ID)).item).toMatchObject({ ebook: { chapters: [{ name: 'Second' }] } });
});

describe('an audiobook', () => {
  beforeEach(async () => {
    await site.publishByJob({
      'title.yaml': 'name: Handing Over\nauthors: [Ada Stone]',
      'cover.png': await buildPng(),
      '01 Opening.m4a': buildM4a(16),
      '02 Ending.m4a': buildM4a(32),
    });
  });

  async function reverseChapters() {
    const chapters = (await getFiles()).audioChapters;
    const { bytesByFileKey } = (await site.getEditableItem(TITLE_ID)).item;
    const files = chapters.map(({ fileKey }, index) => ({
      path: `${index + 1}.m4a`,
      fileKey,
      byteCount: bytesByFileKey[fileKey]!,
    }));
    return site.publishByJob({}, { ...params, files, audioOrder: ['2.m4a', '1.m4a'] });
  }

  test('is reordered from its published files, with their names', async () => {
    await reverseChapters();

    expect((await getFiles()).audioChapters).toMatchObject([
      { name: 'Ending', fileName: '02 Ending.m4a' },
      { name: 'Opening', fileName: '01 Opening.m4a' },
    ]);
  });

  test('keeps its cover when it is reordered', async () => {
    const { coverUrl } = (await site.getEditableItem(TITLE_ID)).item;

    await reverseChapters();

    expect((await site.getEditableItem(TITLE_ID)).item.coverUrl).toBe(coverUrl);
  });
});
