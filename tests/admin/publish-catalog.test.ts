import { spawnSync } from 'node:child_process';

import { REPOSITORY_ROOT } from '@/dev/stack/paths';
import { type EditorFiles, SILENT_M4A, writeEditorFiles } from '@/tests/support/editor-files';
import { buildEpub } from '@/tests/support/epub-builder';

/** Runs the command from the files' directory, with one real setting and no PATH, and so without ffmpeg. */
function runPublishCommand(files: EditorFiles, ...options: string[]) {
  return spawnSync(process.execPath, ['--import', 'tsx', 'admin/publish-catalog.ts', '.', ...options], {
    cwd: REPOSITORY_ROOT,
    env: { NODE_ENV: 'test', PATH: '', INIT_CWD: writeEditorFiles(files), EDITOR_EMAIL: 'ada@example.com' },
    encoding: 'utf8',
  });
}

test('a dry run of an EPUB and of AAC audio needs no login and no ffmpeg', () => {
  const files = {
    'book.epub': buildEpub(),
    'steady/title.yaml': 'name: Steady\nauthors: Ada',
    'steady/1.m4a': SILENT_M4A,
  };

  expect(runPublishCommand(files, '--dry-run')).toMatchObject({
    status: 0,
    stdout: expect.stringContaining('Summary: 2 valid'),
  });
});

test('--json ends a dry run of a draft with one line of JSON', () => {
  const { stdout } = runPublishCommand({ 'book.epub': buildEpub() }, '--dry-run', '--draft', '--json');

  expect(stdout.trim().split('\n').at(-1)).toBe(
    '{"items":[{"id":"handing-over-ada-stone","status":"draft","hasCover":false,"ebookChapterNames":["Letting Go","Checking In"],"audioChapters":[]}]}',
  );
});

test('a bad item gives exit code 1 after the others are processed', () => {
  expect(runPublishCommand({ 'a.epub': 'text', 'b.epub': buildEpub() }, '--dry-run')).toMatchObject({
    status: 1,
    stdout: expect.stringContaining('Summary: 1 valid, 1 failed'),
  });
});

test('audio that needs ffmpeg says to install it', () => {
  const files = { 'book.epub': buildEpub(), '1.m4a': SILENT_M4A };

  expect(runPublishCommand(files, '--dry-run').stdout).toContain('install ffmpeg');
});

test('a missing setting is named and has no default', () => {
  expect(runPublishCommand({ 'book.epub': buildEpub() }).stderr).toContain('EDITOR_PASSWORD: is not set');
});
