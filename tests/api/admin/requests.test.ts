import { setImmediate } from 'node:timers/promises';

import {
  createUploadUrlsEndpoint,
  getOpenApiDocumentEndpoint,
  publishCourseEndpoint,
  publishTitleEndpoint,
} from '@/domain/admin/admin-endpoints';
import type { EndpointInput } from '@/domain/api/endpoint';
import { buildEpub } from '@/tests/support/epub-builder';

import { createTestEditor, type TestEditor } from '../support/test-editor';

const HASH = 'a'.repeat(64);
const EPUB_KEY = `sources/${HASH}.epub`;

let editor: TestEditor;

beforeEach(async () => {
  editor = await createTestEditor();
});

async function uploadFile(fileKey: string, content: string | Uint8Array) {
  const { urlByFileKey } = await editor.client.sendRequest(createUploadUrlsEndpoint, { body: { fileKeys: [fileKey] } });
  await editor.server.fetch(urlByFileKey[fileKey]!, { method: 'PUT', body: Buffer.from(content) });
}

function publishTitle(body: EndpointInput<typeof publishTitleEndpoint>['body']) {
  return editor.client.sendRequest(publishTitleEndpoint, { params: { itemId: 'book' }, body });
}

function publishAudiobook(audioKey: string, durationSec = 60) {
  return publishTitle({ name: 'Book', authors: ['Ada'], audioChapters: [{ name: 'One', audioKey, durationSec }] });
}

test('the server takes omitted metadata from the EPUB', async () => {
  await uploadFile(EPUB_KEY, buildEpub());

  expect((await publishTitle({ epubKey: EPUB_KEY })).item).toMatchObject({
    name: 'Handing Over',
    authors: [{ name: 'Ada Stone' }],
  });
});

test('the server refuses a damaged EPUB', async () => {
  await uploadFile(EPUB_KEY, 'not a ZIP file');

  await expect(publishTitle({ epubKey: EPUB_KEY })).rejects.toMatchObject({ status: 422, code: 'invalid_epub' });
});

test.each([
  ['coverKey', `sources/${HASH}.png`],
  ['syncMapKey', `content/book/audio/${HASH}.json`],
])('the server refuses a %s whose file is of another type', async (field, fileKey) => {
  await uploadFile(EPUB_KEY, buildEpub());
  await uploadFile(fileKey, 'plain text');

  await expect(publishTitle({ epubKey: EPUB_KEY, [field]: fileKey })).rejects.toMatchObject({ code: 'invalid_file' });
});

test('a title cannot name a file that was not uploaded', async () => {
  await expect(publishAudiobook(`content/book/audio/${HASH}.m4a`)).rejects.toMatchObject({ code: 'file_missing' });
});

test("a title cannot name another title's audio", async () => {
  await expect(publishAudiobook(`content/other/audio/${HASH}.m4a`)).rejects.toThrow(
    'must start with "content/book/audio/"',
  );
});

test('an audiobook over 60 hours is refused', async () => {
  await expect(publishAudiobook(`content/book/audio/${HASH}.m4a`, 61 * 3600)).rejects.toThrow(
    '61.0 hours; the limit is 60',
  );
});

test('a course that is too large for one Firestore document is refused', async () => {
  const [lessonKey, fileKey] = [`content/large/course/${HASH}.json`, `content/large/worksheet/${HASH}.pdf`];
  await uploadFile(lessonKey, '[]');
  await uploadFile(fileKey, '%PDF');
  const attachments = Array(10).fill({ name: '表'.repeat(200), fileKey });
  const fileKeys = { slideKey: lessonKey, narrationKey: lessonKey, transcriptKey: lessonKey };
  const lessons = Array(200).fill({ ...fileKeys, name: 'Lesson', durationSec: 60, attachments });
  const body = { name: 'Large', authors: ['Ada'], modules: [{ name: 'Module', lessons }] };

  const request = editor.client.sendRequest(publishCourseEndpoint, { params: { itemId: 'large' }, body });

  await expect(request).rejects.toMatchObject({ status: 413, code: 'item_too_large' });
});

test('signing 100 upload URLs makes 16 object store requests at a time', async () => {
  let activeCount = 0;
  let maxActiveCount = 0;
  jest.spyOn(editor.server.dependencies.objectStore, 'getObjectSize').mockImplementation(async () => {
    activeCount += 1;
    maxActiveCount = Math.max(maxActiveCount, activeCount);
    await setImmediate();
    activeCount -= 1;
    return null;
  });
  const fileKeys = Array.from({ length: 100 }, (_, index) => `sources/${String(index).padStart(64, '0')}.png`);

  await editor.client.sendRequest(createUploadUrlsEndpoint, { body: { fileKeys } });

  expect(maxActiveCount).toBe(16);
});

test.each([`public/covers/${HASH}.jpg`, `sources/../${HASH}.epub`, 'sources/book.epub'])(
  'no upload URL is signed for %s',
  async (fileKey) => {
    await expect(uploadFile(fileKey, 'content')).rejects.toMatchObject({ status: 400 });
  },
);

test('the OpenAPI document describes a route from its declaration', async () => {
  const document = await editor.client.sendRequest(getOpenApiDocumentEndpoint, {});

  expect(document.paths).toMatchObject({
    '/v1/authors/{authorId}': {
      put: {
        parameters: [{ name: 'authorId', in: 'path', required: true }],
        requestBody: { required: true, content: { 'application/json': { schema: { required: ['name'] } } } },
      },
    },
  });
});
