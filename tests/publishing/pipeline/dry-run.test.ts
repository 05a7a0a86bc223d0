import { truncateSync } from 'node:fs';
import path from 'node:path';

import { publishSources } from '@/publishing/pipeline/publish-sources';
import { findSources } from '@/publishing/sources/find-sources';
import {
  buildCourseFiles,
  type EditorFiles,
  publishFiles,
  SILENT_M4A,
  writeEditorFiles,
} from '@/tests/support/editor-files';
import { buildEpub } from '@/tests/support/epub-builder';

const AUDIO_TITLE_FILES = { 'title.yaml': 'name: Steady\nauthors: Ada Stone' };

async function findFailureMessage(files: EditorFiles) {
  return (await publishFiles(files)).find((result) => result.outcome === 'failed')?.message;
}

test.each<[string, EditorFiles, string]>([
  ['a damaged EPUB', { 'book.epub': 'text' }, 'book.epub: archive is damaged or is not a ZIP file'],
  ['an unpacked EPUB', { 'book.epub/mimetype': '' }, 'this EPUB is unpacked'],
  [
    'an incomplete rules file',
    { 'pathway-rules.yaml': 'rules: []' },
    'pathway-rules.yaml, line 1: "seasonNames" is missing',
  ],
  ['a damaged cover', { 'book.epub': buildEpub(), 'cover.jpg': 'text' }, 'cover.jpg: image cannot be decoded'],
  ['a file that is not audio', { ...AUDIO_TITLE_FILES, '1.mp3': 'text' }, '1.mp3: file is damaged or is not audio'],
  ['an empty audio file', { ...AUDIO_TITLE_FILES, '1.m4a': '' }, '1.m4a: file is damaged or is not audio'],
  ['a truncated M4A', { ...AUDIO_TITLE_FILES, '1.m4a': SILENT_M4A.subarray(0, -300) }, '1.m4a: file is damaged'],
  ['audio without a name', { '1.m4a': SILENT_M4A }, 'the files do not state "name"; add it to title.yaml'],
  ['a title without content', AUDIO_TITLE_FILES, 'directory has no EPUB and no audio file'],
  ['two EPUBs for one title', { 'a.epub': '', 'b.epub': '', 'title.yaml': '' }, 'keep only one of "a.epub", "b.epub"'],
  ['audio with DRM', { 'book.epub': buildEpub(), 'book.aax': '' }, 'book.aax: audio has DRM'],
  ['a partial download', { '1.m4a': SILENT_M4A, '2.m4a.crdownload': '' }, '2.m4a.crdownload: file has not finished'],
  ['a copy of a chapter', { '1.m4a': SILENT_M4A, '1 (2).m4a': SILENT_M4A }, '"1 (2).m4a" duplicates "1.m4a"'],
  ['a chapter in two formats', { '1.m4a': SILENT_M4A, '1.aac': SILENT_M4A }, '"1.m4a" duplicates "1.aac"'],
  [
    'an M4B beside other audio',
    { ...AUDIO_TITLE_FILES, 'a.m4b': '', 'b.mp3': '' },
    'keep either the M4B files or the other',
  ],
  [
    'two items with one ID',
    { 'a.epub': buildEpub(), 'b.epub': buildEpub() },
    'id "handing-over-ada-stone" is also that of',
  ],
])('reports %s', async (_fault, files, expectedMessage) => {
  expect(await findFailureMessage(files)).toContain(expectedMessage);
});

test('reports more than 500 audio chapters', async () => {
  const audioFiles = Object.fromEntries(Array.from({ length: 501 }, (_, index) => [`${index}.m4a`, SILENT_M4A]));

  expect(await findFailureMessage({ ...AUDIO_TITLE_FILES, ...audioFiles })).toBe(
    'audiobook has 501 chapters; the limit is 500',
  );
});

test('reports an EPUB over 100 MB', async () => {
  const directory = writeEditorFiles({ 'book.epub': '' });
  truncateSync(path.join(directory, 'book.epub'), 100_000_001);

  const [result] = await publishSources(await findSources([directory]), { client: null });

  expect(result).toMatchObject({ message: 'book.epub: file is 100000001 bytes; the limit is 100 MB' });
});

test('reports a file that a course names and lacks', async () => {
  const files = await buildCourseFiles();
  delete files['slide.png'];

  expect(await findFailureMessage(files)).toBe('course.yaml: "slide.png" is not a file in the course directory');
});

test('reports a transcript that is longer than its narration', async () => {
  const files = { ...(await buildCourseFiles()), 'transcript.vtt': 'WEBVTT\n\n01:00.000 --> 01:02.000\nLate.' };

  expect(await findFailureMessage(files)).toContain(
    'transcript.vtt: a sentence starts at 60 s, after the narration ends',
  );
});

test('accepts a course path typed on Windows', async () => {
  const files = await buildCourseFiles();
  files['course.yaml'] = String(files['course.yaml']).replace('guides/guide.pdf', '.\\Guides\\Guide.PDF');

  expect(await publishFiles(files)).toMatchObject([{ outcome: 'valid' }]);
});

test('lists the files of a title that are not used', async () => {
  const [result] = await publishFiles({ 'book.epub': buildEpub(), 'Front.jpg': '', 'metadata.yaml': 'price: 5' });

  expect(result).toMatchObject({ details: expect.arrayContaining(['2 files not used: Front.jpg; metadata.yaml']) });
});
