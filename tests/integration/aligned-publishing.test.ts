import { readFileSync } from 'node:fs';
import path from 'node:path';

import { buildSampleCatalog } from '@/dev/sample-catalog/build-sample-catalog';
import { syncMapSchema, type TimedSentence } from '@/domain/media/timed-text';
import { readEpub } from '@/epub/read-epub';
import { parseWebVtt } from '@/publishing/sources/transcripts';
import { createTestEditor } from '@/tests/api/support/test-editor';
import { buildCourseFiles, type EditorFiles, publishFiles, writeEditorFiles } from '@/tests/support/editor-files';

// Numeric code runs many times slower in Jest's sandbox than in the command.
jest.setTimeout(300_000);

const sampleDirectory = writeEditorFiles({});

beforeAll(() => buildSampleCatalog(sampleDirectory));

function readSampleEpub(titleId: string) {
  return readFileSync(path.join(sampleDirectory, 'titles', titleId, `${titleId}.epub`));
}

/** Takes the narration out of a sample EPUB, as files named "Track 1.m4a" and so on. */
async function extractTracks(titleId: string) {
  const { archive, overlayChapters } = await readEpub(readSampleEpub(titleId));
  const tracks: EditorFiles = {};
  for (const [index, { audioPath }] of overlayChapters.entries()) {
    tracks[`Track ${index + 1}.m4a`] = await archive.readFile(audioPath);
  }
  return tracks;
}

async function publishTitle(audioFiles: EditorFiles) {
  const editor = await createTestEditor();
  const [result] = await editor.publishFiles({
    'title.yaml': 'id: book',
    'book.epub': readSampleEpub('hand-it-over'),
    ...audioFiles,
  });
  const title = await editor.getTitle('book');
  return { result, title, syncMap: syncMapSchema.parse(await (await editor.downloadFile(title.syncMapKey)).json()) };
}

function calculateMatchRate(sentences: TimedSentence[], referenceSentences: TimedSentence[]) {
  const matches = referenceSentences.filter((reference) =>
    sentences.some(({ text, startSec }) => text === reference.text && Math.abs(startSec - reference.startSec) <= 1),
  );
  return matches.length / referenceSentences.length;
}

describe('an EPUB with separate audio', () => {
  let aligned: Awaited<ReturnType<typeof publishTitle>>;
  let reference: typeof aligned;

  beforeAll(async () => {
    aligned = await publishTitle(await extractTracks('hand-it-over'));
    reference = await publishTitle({});
  });

  test('gets a sync map within a second of its Media Overlays', () => {
    expect(calculateMatchRate(aligned.syncMap, reference.syncMap)).toBeGreaterThan(0.95);
  });

  test("gets the ebook's chapter names for its numbered tracks", () => {
    expect(aligned.title.audioChapters).toEqual(reference.title.audioChapters);
  });

  test('has the confidence of each chapter in its summary', () => {
    const lines = reference.title.audioChapters.map(({ name }) => expect.stringContaining(`% confidence: ${name}`));

    expect(aligned.result).toMatchObject({ details: expect.arrayContaining(lines) });
  });
});

test("another book's audio is refused", async () => {
  const tracks = await extractTracks('the-quiet-hour');

  const [result] = await publishFiles({ 'book.epub': readSampleEpub('hand-it-over'), '1.m4a': tracks['Track 1.m4a']! });

  expect(result).toMatchObject({ message: expect.stringContaining('The audio does not narrate this ebook.') });
});

test('a plain transcript is timed against its narration', async () => {
  const lessonPath = path.join(sampleDirectory, 'courses/feedback-that-lands/01-from-verdict-to-fact');
  const referenceSentences = parseWebVtt(readFileSync(`${lessonPath}.vtt`, 'utf8'));
  const courseFiles = await buildCourseFiles(['One']);
  const editor = await createTestEditor();

  await editor.publishFiles({
    ...courseFiles,
    'course.yaml': String(courseFiles['course.yaml']).replace('.vtt', '.txt'),
    'narration.m4a': readFileSync(`${lessonPath}.m4a`),
    'transcript.txt': referenceSentences.map((sentence) => sentence.text).join(' '),
  });

  const response = await editor.downloadFile((await editor.getCourse('coaching')).lessons[0]?.transcriptKey);
  expect(calculateMatchRate(await response.json(), referenceSentences)).toBeGreaterThan(0.95);
});
