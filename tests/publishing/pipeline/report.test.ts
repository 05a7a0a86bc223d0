import { formatJsonSummary, formatResult } from '@/publishing/pipeline/report';
import { publishFiles, SILENT_M4A } from '@/tests/support/editor-files';
import { buildEpub } from '@/tests/support/epub-builder';

const AUDIOBOOK_FILES = {
  'title.yaml': 'id: steady\nname: Steady\nauthors: Ada Stone',
  'Chapter 1.m4a': SILENT_M4A,
  'Preface.m4a': SILENT_M4A,
};

test('prints the duration in seconds and the chapter order', async () => {
  const [result] = await publishFiles(AUDIOBOOK_FILES);

  expect(formatResult(result!).split('\n    ')).toEqual([
    'valid title "Steady" (steady)',
    'audio: 2 chapters, 20 s',
    'chapter order:',
    '  1. Preface (0:10, Preface.m4a)',
    '  2. Chapter 1 (0:10, Chapter 1.m4a)',
  ]);
});

test('prints why an item is a draft', async () => {
  const [result] = await publishFiles({ ...AUDIOBOOK_FILES, 'Interview.m4a': SILENT_M4A });

  expect(formatResult(result!)).toContain('check: The names and tags do not say where these play: Interview.m4a.');
});

test('the JSON line describes an audiobook', async () => {
  expect(formatJsonSummary(await publishFiles(AUDIOBOOK_FILES))).toBe(
    '{"items":[{"id":"steady","status":"listed","hasCover":false,"ebookChapterNames":[],"audioChapters":[{"name":"Preface","durationSec":10},{"name":"Chapter 1","durationSec":10}]}]}',
  );
});

test('the JSON line has only the titles and courses that did not fail', async () => {
  const results = await publishFiles({ 'a.epub': buildEpub(), 'b.epub': '', 'topics.yaml': 'topics: [Trust]' });

  expect(JSON.parse(formatJsonSummary(results)).items).toMatchObject([
    { ebookChapterNames: ['Letting Go', 'Checking In'] },
  ]);
});
