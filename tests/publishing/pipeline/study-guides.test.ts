import path from 'node:path';

import { findSources } from '@/publishing/sources/find-sources';
import {
  buildCourseFiles,
  type EditorFiles,
  publishFiles,
  SILENT_M4A,
  writeEditorFiles,
} from '@/tests/support/editor-files';
import { buildEpub } from '@/tests/support/epub-builder';
import { buildGuideFile, GUIDED_CHAPTERS } from '@/tests/support/study-guide-builder';

const BOOK = { 'book.epub': buildEpub({ chapters: GUIDED_CHAPTERS }), 'title.yaml': 'id: letting-go' };
const AUDIOBOOK = { '01 Letting Go.m4a': SILENT_M4A, 'title.yaml': 'name: Spoken\nauthors: [Ada Stone]' };
const GUIDE = { 'study-guide.yaml': buildGuideFile() };

const runDryRun = async (files: EditorFiles) => (await publishFiles(files))[0];
const createFailure = (text: string) => ({ outcome: 'failed', message: expect.stringContaining(text) });

test('counts the ideas of a valid guide', async () => {
  expect(await runDryRun({ ...BOOK, ...GUIDE })).toMatchObject({
    details: [expect.any(String), 'study guide: 1 section, 5 ideas'],
  });
});

test("refuses a quotation that is not in the book's text", async () => {
  const guideFile = buildGuideFile().replace('Delegate the outcome', 'Zebras graze');

  expect(await runDryRun({ ...BOOK, 'study-guide.yaml': guideFile })).toMatchObject(
    createFailure('study-guide.yaml, line 12: this quotation'),
  );
});

test("refuses a quotation that is not in the lesson's transcript", async () => {
  expect(await runDryRun({ ...(await buildCourseFiles(['Letting Go'])), ...GUIDE })).toMatchObject(
    createFailure('study-guide.yaml, line 12: this quotation'),
  );
});

test('refuses the guide of an audiobook without a transcript', async () => {
  expect(await runDryRun({ ...AUDIOBOOK, ...GUIDE })).toMatchObject(createFailure('an EPUB or a transcript'));
});

test('refuses a transcript that is longer than the audio', async () => {
  const transcript = 'WEBVTT\n\n00:30.000 --> 00:34.000\nToo late.\n';

  expect(await runDryRun({ ...AUDIOBOOK, 'transcript.vtt': transcript })).toMatchObject(
    createFailure('transcript.vtt: a sentence starts at 30 s, after the narration ends'),
  );
});

test("refuses a guide that names another item than its directory's", async () => {
  expect(await runDryRun({ ...BOOK, 'study-guide.yaml': `id: other\n${buildGuideFile()}` })).toMatchObject(
    createFailure('"id: other" but lies beside "letting-go"'),
  );
});

test('refuses a guide on its own that names no item', async () => {
  expect(await runDryRun(GUIDE)).toMatchObject(createFailure('add a first line "id: <ID>"'));
});

test('says that the quotations of a guide on its own were not checked', async () => {
  expect(await runDryRun({ 'title.yaml': 'id: letting-go', ...GUIDE })).toMatchObject({
    outcome: 'valid',
    details: [expect.any(String), expect.stringContaining('quotations not checked')],
  });
});

test("the guide's own path selects only the guide", async () => {
  const guidePath = path.join(writeEditorFiles({ ...BOOK, ...GUIDE }), 'study-guide.yaml');

  expect(await findSources([guidePath])).toMatchObject([{ kind: 'guide' }]);
});
