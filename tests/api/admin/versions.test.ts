import { updateTitleEndpoint } from '@/domain/admin/admin-endpoints';
import { publishFiles, SILENT_M4A } from '@/tests/support/editor-files';
import { buildEpub } from '@/tests/support/epub-builder';

import { createTestEditor, type TestEditor } from '../support/test-editor';

const TITLE_ID = 'handing-over-ada-stone';
const ORIGINAL_FILES = { 'book.epub': buildEpub() };
const CORRECTED_FILES = { 'book.epub': buildEpub({ chapters: [{ name: 'Corrected', body: '<p>Fixed.</p>' }] }) };

let editor: TestEditor;

beforeEach(async () => {
  editor = await createTestEditor();
});

function createClientFailingAt(urlPart: string) {
  return editor.createClient((url, init) =>
    url.includes(urlPart) ? Promise.reject(new Error('offline')) : editor.server.fetch(url, init),
  );
}

test.each([
  ['an upload', 'media.test'],
  ['the final request', '/v1/titles/'],
])('a run interrupted at %s shows members nothing', async (_step, urlPart) => {
  await publishFiles(ORIGINAL_FILES, { client: createClientFailingAt(urlPart) });

  expect(await editor.searchItemIds()).toEqual([]);
});

test('a run after an interruption publishes without uploading again', async () => {
  await publishFiles(ORIGINAL_FILES, { client: createClientFailingAt('/v1/titles/') });

  await publishFiles(ORIGINAL_FILES, { client: createClientFailingAt('media.test') });

  expect(await editor.searchItemIds()).toEqual([TITLE_ID]);
});

test('an upload that receives status 500 is repeated', async () => {
  const fetchMedia = jest.fn(editor.server.fetch).mockResolvedValueOnce(new Response(null, { status: 500 }));
  const client = editor.createClient((url, init) =>
    url.includes('media.test') ? fetchMedia(url, init) : editor.server.fetch(url, init),
  );

  expect(await publishFiles(ORIGINAL_FILES, { client })).toMatchObject([{ outcome: 'created' }]);
});

describe('with a published title', () => {
  beforeEach(() => editor.publishFiles(ORIGINAL_FILES));

  test('a second run skips the unchanged files', async () => {
    const [result] = await publishFiles(ORIGINAL_FILES, { client: createClientFailingAt('/v1/titles/') });

    expect(result?.outcome).toBe('unchanged');
  });

  test('a forced run on a later day changes nothing', async () => {
    editor.server.clock.advanceTime(86_400_000);

    const [result] = await publishFiles(ORIGINAL_FILES, { client: editor.client, isForced: true });

    expect(result?.outcome).toBe('unchanged');
  });

  test('a corrected file is a new content version', async () => {
    const { contentVersion } = await editor.getTitle(TITLE_ID);

    await editor.publishFiles(CORRECTED_FILES);

    expect((await editor.getTitle(TITLE_ID)).contentVersion).not.toBe(contentVersion);
  });

  test('a corrected file makes no second title', async () => {
    await editor.publishFiles(CORRECTED_FILES);

    expect(await editor.searchItemIds()).toEqual([TITLE_ID]);
  });

  test('a new price is not a new content version', async () => {
    const { contentVersion } = await editor.getTitle(TITLE_ID);

    await editor.publishFiles({ ...ORIGINAL_FILES, 'title.yaml': 'price: 3' });

    expect(await editor.getTitle(TITLE_ID)).toMatchObject({ price: 3, contentVersion });
  });

  test('publishing the earlier file again restores its version', async () => {
    const { contentVersion } = await editor.getTitle(TITLE_ID);
    await editor.publishFiles(CORRECTED_FILES);

    await editor.publishFiles(ORIGINAL_FILES);

    expect((await editor.getTitle(TITLE_ID)).contentVersion).toBe(contentVersion);
  });

  test('a member who has the earlier version open can still load it', async () => {
    const { epubKey } = await editor.getTitle(TITLE_ID);

    await editor.publishFiles(CORRECTED_FILES);

    expect((await editor.downloadFile(epubKey)).status).toBe(200);
  });

  test('a corrected file keeps the price, tier and listing', async () => {
    const terms = { price: 3, minTier: { ebook: 'none' }, isListed: false };
    await editor.client.sendRequest(updateTitleEndpoint, { params: { itemId: TITLE_ID }, body: terms });

    await editor.publishFiles(CORRECTED_FILES);

    expect(await editor.getTitle(TITLE_ID)).toMatchObject({ ...terms, ebook: { chapters: [{ name: 'Corrected' }] } });
  });

  test('a version that would remove a format is refused', async () => {
    const [result] = await editor.publishFiles({
      'title.yaml': 'name: Handing Over\nauthors: Ada Stone',
      '1.m4a': SILENT_M4A,
    });

    expect(result).toMatchObject({ message: expect.stringContaining('has an ebook, which this version lacks') });
  });
});
