import { parseSettings } from '@/domain/common/validation';
import { readEpub } from '@/epub/read-epub';
import { createS3ObjectStore, s3SettingsSchema } from '@/functions/src/storage/s3-object-store';
import type { SourceResult } from '@/publishing/pipeline/publish-sources';
import { createJobEditor } from '@/tests/api/support/job-editor';
import { createTestEditor, type TestEditor } from '@/tests/api/support/test-editor';
import { createTestServer } from '@/tests/api/support/test-server';
import { buildPng, SILENT_M4A } from '@/tests/support/editor-files';
import { buildEpub } from '@/tests/support/epub-builder';

import { startSeaweedFs } from './support/seaweedfs';

let seaweedFs: Awaited<ReturnType<typeof startSeaweedFs>>;
let editor: TestEditor;
let results: SourceResult[];

beforeAll(async () => {
  seaweedFs = await startSeaweedFs();
  const settings = parseSettings(s3SettingsSchema, seaweedFs.environment);
  const server = createTestServer(
    { objectStore: createS3ObjectStore(settings) },
    (fetchInProcess) => (url, init) =>
      url.startsWith(settings.S3_BUCKET_URL) ? fetch(url, init) : fetchInProcess(url, init),
  );
  editor = await createTestEditor(server);
  results = await editor.publishFiles({
    'ebook/title.yaml': 'id: ebook',
    'ebook/book.epub': buildEpub(),
    'ebook/cover.png': await buildPng(),
    'steady/title.yaml': 'id: audiobook\nname: Steady\nauthors: Ada Stone',
    'steady/1.m4a': SILENT_M4A,
  });
});

afterAll(() => seaweedFs?.stopServer());

test('an ebook and an audiobook are published to the bucket', () => {
  expect(results).toEqual(Array(2).fill(expect.objectContaining({ outcome: 'created' })));
});

test('a member downloads the published EPUB from the bucket', async () => {
  const response = await editor.downloadFile((await editor.getTitle('ebook')).epubKey);

  expect((await readEpub(new Uint8Array(await response.arrayBuffer()))).metadata.name).toBe('Handing Over');
});

test('a member downloads the uploaded audio with its bytes and its type', async () => {
  const response = await editor.downloadFile((await editor.getTitle('audiobook')).audioChapters[0]?.audioKey);

  expect([response.headers.get('Content-Type'), Buffer.from(await response.arrayBuffer())]).toEqual([
    'audio/mp4',
    SILENT_M4A,
  ]);
});

test('a guest loads the cover from the bucket', async () => {
  const response = await fetch((await editor.getTitle('ebook')).coverUrl!);

  expect([response.status, response.headers.get('Content-Type')]).toEqual([200, 'image/jpeg']);
});

test('a job publishes uploads from the bucket, an empty one among them, and removes them', async () => {
  const site = createJobEditor(editor);

  const job = await site.publishByJob({ 'title.yaml': 'id: dropped', 'Zoë’s book.epub': buildEpub(), 'notes.txt': '' });

  expect(job.results).toMatchObject([{ outcome: 'created' }]);
  expect(await site.listUploadKeys()).toEqual([]);
});
