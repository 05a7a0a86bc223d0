import { readFileSync } from 'node:fs';

import { syncMapSchema } from '@/domain/media/timed-text';
import type { PublishOptions } from '@/publishing/pipeline/publish-sources';
import { createTestEditor } from '@/tests/api/support/test-editor';
import { type EditorFiles, publishFiles } from '@/tests/support/editor-files';
import { buildEpub } from '@/tests/support/epub-builder';
import { CREDITS, FIRST_CHAPTER, SECOND_CHAPTER, THIRD_CHAPTER } from '@/tests/support/narration-builder';

import { writeNarrationMp3 } from './support/narration-mp3';

// Numeric code runs many times slower in Jest's sandbox than in the command.
jest.setTimeout(300_000);

const EPUB = buildEpub({
  chapters: [
    { name: 'The First Week', body: `<p>${FIRST_CHAPTER.join('</p><p>')}</p>` },
    { name: 'Handing Over', body: `<p>${SECOND_CHAPTER.join('</p><p>')}</p>` },
    { name: 'Saying No', body: `<p>${THIRD_CHAPTER.join('</p><p>')}</p>` },
  ],
});

async function buildTitleFiles(sentencesByFileName: Record<string, string[]>) {
  const files: EditorFiles = { 'title.yaml': 'id: book', 'book.epub': EPUB };
  for (const [fileName, sentences] of Object.entries(sentencesByFileName)) {
    files[fileName] = readFileSync((await writeNarrationMp3(sentences)).path);
  }
  return files;
}

async function checkTitle(sentencesByFileName: Record<string, string[]>, options: Partial<PublishOptions> = {}) {
  const [result] = await publishFiles(await buildTitleFiles(sentencesByFileName), { client: null, ...options });
  return result;
}

function describeOrder(...sourceFiles: string[]) {
  return { audioChapters: sourceFiles.map((sourceFile) => ({ sourceFile })) };
}

test('the text orders files whose names say nothing', async () => {
  const result = await checkTitle({ 'Week.mp3': FIRST_CHAPTER, 'Over.mp3': SECOND_CHAPTER, 'No.mp3': THIRD_CHAPTER });

  expect(result).toMatchObject({ item: { status: 'listed', ...describeOrder('Week.mp3', 'Over.mp3', 'No.mp3') } });
});

test('the text corrects misnumbered files, and leaves the credits first', async () => {
  const result = await checkTitle({
    '0.mp3': CREDITS,
    '2.mp3': FIRST_CHAPTER,
    '1.mp3': SECOND_CHAPTER,
    '3.mp3': THIRD_CHAPTER,
  });

  expect(result).toMatchObject({ item: { status: 'listed', ...describeOrder('0.mp3', '2.mp3', '1.mp3', '3.mp3') } });
});

test('an explicit order that contradicts the text is kept, as a draft', async () => {
  const audioOrder = ['3.mp3', '1.mp3', '2.mp3'];

  const result = await checkTitle(
    { '1.mp3': FIRST_CHAPTER, '2.mp3': SECOND_CHAPTER, '3.mp3': THIRD_CHAPTER },
    { audioOrder },
  );

  expect(result).toMatchObject({ item: { status: 'draft', ...describeOrder(...audioOrder) } });
});

test('two files of one chapter both take its name', async () => {
  const result = await checkTitle({
    '1.mp3': FIRST_CHAPTER.slice(0, 3),
    '2.mp3': FIRST_CHAPTER.slice(3),
    '3.mp3': SECOND_CHAPTER,
  });

  expect(result).toMatchObject({
    item: { audioChapters: [{ name: 'The First Week' }, { name: 'The First Week' }, { name: 'Handing Over' }] },
  });
});

test('a chapter without narration makes a draft', async () => {
  const result = await checkTitle({ '1.mp3': FIRST_CHAPTER, '2.mp3': SECOND_CHAPTER });

  expect(result).toMatchObject({
    item: { status: 'draft', doubts: ['The narration of these chapters is missing or incomplete: Saying No.'] },
  });
});

test('one long file is cut where each chapter starts', async () => {
  const editor = await createTestEditor();
  await editor.publishFiles(
    await buildTitleFiles({ 'book.mp3': [...FIRST_CHAPTER, ...SECOND_CHAPTER, ...THIRD_CHAPTER] }),
  );

  const { audioChapters, syncMapKey } = await editor.getTitle('book');
  const syncMap = syncMapSchema.parse(await (await editor.downloadFile(syncMapKey)).json());

  expect(audioChapters).toMatchObject([
    { name: 'The First Week', durationSec: syncMap.find(({ text }) => text === 'Chapter 2.')?.startSec },
    { name: 'Handing Over' },
    { name: 'Saying No' },
  ]);
});

test('an abort during alignment rejects with its reason', async () => {
  const controller = new AbortController();
  const onProgress: PublishOptions['onProgress'] = (_index, { step }) => {
    if (step === 'aligning') controller.abort(new Error('cancelled'));
  };

  await expect(checkTitle({ '1.mp3': FIRST_CHAPTER }, { signal: controller.signal, onProgress })).rejects.toThrow(
    'cancelled',
  );
});
