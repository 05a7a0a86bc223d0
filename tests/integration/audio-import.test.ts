import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parseBuffer } from 'music-metadata';

import { createTestEditor, type TestEditor } from '@/tests/api/support/test-editor';
import { buildPng, publishFiles, SILENT_M4A, writeEditorFiles } from '@/tests/support/editor-files';

const TITLE_FILES = { 'title.yaml': 'id: steady\nname: Steady\nauthors: Ada Stone' };

let editor: TestEditor;

beforeEach(async () => {
  editor = await createTestEditor();
});

/** Encodes silence, which is many times faster than sound. `metadata` is in ffmpeg's metadata file format. */
function encodeSilence(fileName: string, durationSec: number, metadata = '') {
  const cwd = writeEditorFiles({ 'metadata.txt': `;FFMETADATA1\n${metadata}` });
  const inputOptions = [
    '-f',
    'lavfi',
    '-i',
    `anullsrc=channel_layout=mono:sample_rate=8000:duration=${durationSec}`,
    '-i',
    'metadata.txt',
  ];
  execFileSync('ffmpeg', ['-v', 'fatal', ...inputOptions, '-map_metadata', '1', fileName], { cwd });
  return readFileSync(path.join(cwd, fileName));
}

function formatChapter(name: string, startSec: number, endSec: number) {
  return `[CHAPTER]\nTIMEBASE=1/1\nSTART=${startSec}\nEND=${endSec}\ntitle=${name}\n`;
}

async function downloadChapter(index: number) {
  const { audioChapters } = await editor.getTitle('steady');
  return Buffer.from(await (await editor.downloadFile(audioChapters[index]?.audioKey)).arrayBuffer());
}

test('the chapters of an M4B are ordered by start time and not by ID', async () => {
  const chapters = formatChapter('Middle', 200, 500) + formatChapter('End', 500, 900) + formatChapter('Start', 0, 200);

  await editor.publishFiles({ ...TITLE_FILES, 'book.m4b': encodeSilence('book.m4b', 900, chapters) });

  expect((await editor.getTitle('steady')).audioChapters).toMatchObject([
    { name: 'Start', durationSec: 200 },
    { name: 'Middle', durationSec: 300 },
    { name: 'End', durationSec: 400 },
  ]);
});

test('each chapter of an M4B becomes a file of its own length', async () => {
  const chapters = formatChapter('One', 0, 5) + formatChapter('Two', 5, 12) + formatChapter('Three', 12, 20);
  await editor.publishFiles({ ...TITLE_FILES, 'book.m4b': encodeSilence('book.m4b', 20, chapters) });

  const { format } = await parseBuffer(await downloadChapter(1), 'audio/mp4');

  expect(format.duration).toBeCloseTo(7, 0);
});

test('an M4A with chapter marks is split too', async () => {
  const chapters = formatChapter('One', 0, 5) + formatChapter('Two', 5, 10);

  await editor.publishFiles({ ...TITLE_FILES, 'book.m4a': encodeSilence('book.m4a', 10, chapters) });

  expect((await editor.getTitle('steady')).audioChapters).toMatchObject([{ name: 'One' }, { name: 'Two' }]);
});

test('an M4B on its own is named by its tags', async () => {
  await editor.publishFiles({ 'book.m4b': encodeSilence('book.m4b', 5, 'title=Calm\nartist=Bo Reed\n') });

  expect(await editor.searchItemIds()).toEqual(['calm-bo-reed']);
});

test('an MP3 becomes an M4A whose index precedes its audio', async () => {
  await editor.publishFiles({ ...TITLE_FILES, '-1 100% Trust.MP3': encodeSilence('silence.mp3', 5) });

  expect((await downloadChapter(0)).toString('latin1')).toMatch(/^.{4}ftypM4A.*moov.*mdat/s);
});

test('encoding the same MP3 again makes no new version', async () => {
  const files = { ...TITLE_FILES, '1.mp3': encodeSilence('silence.mp3', 5) };
  await editor.publishFiles(files);

  expect(await publishFiles(files, { client: editor.client, isForced: true })).toMatchObject([
    { outcome: 'unchanged' },
  ]);
});

test('a truncated MP3 is refused', async () => {
  const mp3 = encodeSilence('silence.mp3', 60);

  const [result] = await editor.publishFiles({ ...TITLE_FILES, '1.mp3': mp3.subarray(0, mp3.length / 2) });

  expect(result).toMatchObject({ message: expect.stringContaining('1.mp3: file is damaged') });
});

test('files without numbers in their names are ordered by their track tags', async () => {
  await editor.publishFiles({
    ...TITLE_FILES,
    'Epilogue.m4a': encodeSilence('silence.m4a', 1, 'track=2\n'),
    'Preface.m4a': encodeSilence('silence.m4a', 1, 'track=1\n'),
  });

  expect((await editor.getTitle('steady')).audioChapters).toMatchObject([{ name: 'Preface' }, { name: 'Epilogue' }]);
});

test("the art in an M4B's tags becomes the cover", async () => {
  const cwd = writeEditorFiles({ 'audio.m4a': SILENT_M4A, 'art.png': await buildPng({ color: '#b83828' }) });
  const ffmpegArguments = '-v fatal -i audio.m4a -i art.png -map 0 -map 1 -c copy -disposition:v attached_pic book.m4b';
  execFileSync('ffmpeg', ffmpegArguments.split(' '), { cwd });

  await editor.publishFiles({ ...TITLE_FILES, 'book.m4b': readFileSync(path.join(cwd, 'book.m4b')) });

  expect((await editor.getTitle('steady')).coverColor).toBe('#b83828');
});

test('several M4Bs are one book', async () => {
  const encodePart = (name: string) =>
    encodeSilence('part.m4b', 9, formatChapter(`${name} plan`, 0, 4) + formatChapter(`${name} review`, 4, 9));

  await editor.publishFiles({ ...TITLE_FILES, 'Part 1.m4b': encodePart('Spring'), 'Part 2.m4b': encodePart('Autumn') });

  expect((await editor.getTitle('steady')).audioChapters.map(({ name }) => name)).toEqual([
    'Spring plan',
    'Spring review',
    'Autumn plan',
    'Autumn review',
  ]);
});

test.each(['mp3', 'm4a'])("each %s file that has the whole book's marks is cut only at its own", async (extension) => {
  const chapters = formatChapter('Plan', 0, 10) + formatChapter('Act', 10, 18) + formatChapter('Check', 18, 30);

  await editor.publishFiles({
    ...TITLE_FILES,
    [`1.${extension}`]: encodeSilence(`part.${extension}`, 10, chapters),
    [`2.${extension}`]: encodeSilence(`part.${extension}`, 20, chapters),
  });

  expect((await editor.getTitle('steady')).audioChapters).toMatchObject([
    { name: 'Plan', durationSec: expect.closeTo(10, 0) },
    { name: 'Act', durationSec: expect.closeTo(8, 0) },
    { name: 'Check', durationSec: expect.closeTo(12, 0) },
  ]);
});

test('files whose tags name different books make a draft', async () => {
  const [result] = await editor.publishFiles({
    ...TITLE_FILES,
    '1.m4b': encodeSilence('part.m4b', 1, 'album=South\n'),
    '2.m4b': encodeSilence('part.m4b', 1, 'album=Essays\n'),
  });

  expect(result).toMatchObject({ item: { doubts: ["The audio files' tags name different books: South; Essays."] } });
});

test('Ctrl-C leaves no temporary directory', async () => {
  const titleDirectory = writeEditorFiles({ ...TITLE_FILES, '1.mp3': encodeSilence('silence.mp3', 3600) });
  const temporaryDirectory = writeEditorFiles({});
  const command = spawn(process.execPath, ['--import=tsx', 'admin/publish-catalog.ts', '--dry-run', titleDirectory], {
    env: { ...process.env, TMPDIR: temporaryDirectory },
  });

  command.stderr.on('data', (status) => String(status).includes('preparing audio') && command.kill('SIGINT'));
  const [exitCode] = await once(command, 'close');

  const remainingNames = readdirSync(temporaryDirectory).filter((name) => name.startsWith('cairnway'));
  expect({ exitCode, remainingNames }).toEqual({ exitCode: 1, remainingNames: [] });
}, 120_000);
