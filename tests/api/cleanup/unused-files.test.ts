import { millisecondsInDay } from 'date-fns/constants';

import { publishSampleCatalog } from '@/dev/seed/publish-sample-catalog';
import { deleteUnusedFiles } from '@/functions/src/cleanup/delete-unused-files';
import { publishFiles, SILENT_M4A } from '@/tests/support/editor-files';
import { buildEpub } from '@/tests/support/epub-builder';

import { createTestEditor, type TestEditor } from '../support/test-editor';

const TITLE_ID = 'handing-over-ada-stone';
const CORRECTED_FILES = { 'book.epub': buildEpub({ chapters: [{ name: 'Corrected', body: '<p>Fixed.</p>' }] }) };

let editor: TestEditor;

beforeEach(async () => {
  editor = await createTestEditor();
});

function listKeys(prefix: string) {
  return editor.server.dependencies.objectStore.listKeys(prefix);
}

/** Runs the cleanup now, and again after `dayCount` days. */
async function runCleanupsApart(dayCount: number) {
  await deleteUnusedFiles(editor.server.dependencies);
  editor.server.clock.nowMs += dayCount * millisecondsInDay;
  await deleteUnusedFiles(editor.server.dependencies);
}

test('keeps an uploaded source for 29 days', async () => {
  await editor.publishFiles({ 'book.epub': buildEpub() });

  await runCleanupsApart(29);

  expect(await listKeys('sources/')).toHaveLength(1);
});

test('deletes an uploaded source after 30 days', async () => {
  await editor.publishFiles({ 'book.epub': buildEpub() });

  await runCleanupsApart(30);

  expect(await listKeys('sources/')).toEqual([]);
});

test('deletes the companion index of a replaced version', async () => {
  await editor.publishFiles({ 'book.epub': buildEpub() });
  const replacedKeys = await listKeys('companion/');
  await editor.publishFiles(CORRECTED_FILES);

  await runCleanupsApart(30);

  expect((await listKeys('companion/')).filter((key) => replacedKeys.includes(key))).toEqual([]);
});

test('keeps the EPUB of a replaced version, into which anchors point', async () => {
  await editor.publishFiles({ 'book.epub': buildEpub() });
  await editor.publishFiles(CORRECTED_FILES);

  await runCleanupsApart(30);

  expect(await listKeys(`content/${TITLE_ID}/ebook/`)).toHaveLength(2);
});

test('deletes audio that no version uses', async () => {
  await editor.publishFiles({ 'book.epub': buildEpub() });
  await editor.server.dependencies.objectStore.writeObject(`content/${TITLE_ID}/audio/old.m4a`, 'audio', 'audio/mp4');

  await runCleanupsApart(30);

  expect(await listKeys(`content/${TITLE_ID}/audio/`)).toEqual([]);
});

test('keeps the audio of a draft', async () => {
  const files = { 'title.yaml': 'name: Quiet\nauthors: [Ada Stone]', '01.m4a': SILENT_M4A };
  await publishFiles(files, { client: editor.client, isDraft: true });

  await runCleanupsApart(30);

  expect(await listKeys('content/')).toHaveLength(1);
});

test('keeps a file that is used again before it expires', async () => {
  await editor.publishFiles({ 'book.epub': buildEpub() });
  const originalKeys = await listKeys('companion/');
  await editor.publishFiles(CORRECTED_FILES);
  await runCleanupsApart(29);
  await editor.publishFiles({ 'book.epub': buildEpub() });

  await runCleanupsApart(1);

  expect(await listKeys('companion/')).toEqual(expect.arrayContaining(originalKeys));
});

test('deletes nothing of the sample catalog but its uploaded sources', async () => {
  const listPublishedKeys = async () => (await listKeys('')).filter((key) => !/^(sources|cleanup)\//.test(key));
  await publishSampleCatalog(editor.client);
  const expectedKeys = await listPublishedKeys();

  await runCleanupsApart(30);

  expect(await listPublishedKeys()).toEqual(expectedKeys);
}, 180_000);

test('keeps the transcript of a title without an ebook', async () => {
  const transcript = 'WEBVTT\n\n00:00.000 --> 00:00.500\nHand it over.\n';
  const titleYaml = 'id: quiet\nname: Quiet\nauthors: [Ada Stone]';
  await editor.publishFiles({ 'title.yaml': titleYaml, '01.m4a': SILENT_M4A, 'transcript.vtt': transcript });

  await runCleanupsApart(30);

  expect(await listKeys('sources/')).toEqual([expect.stringMatching(/\.json$/)]);
});
