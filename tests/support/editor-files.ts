import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import sharp from 'sharp';

import { type PublishOptions, publishSources } from '@/publishing/pipeline/publish-sources';
import { findSources } from '@/publishing/sources/find-sources';

/** File contents by relative path. */
export type EditorFiles = Record<string, string | Uint8Array>;

/** Ten seconds of AAC, which is published without ffmpeg. */
export const SILENT_M4A = readFileSync(path.join(__dirname, 'fixtures/silence-10s.m4a'));

const rootDirectory = mkdtempSync(path.join(tmpdir(), 'cairnway-editor-'));
afterAll(() => rmSync(rootDirectory, { recursive: true }));

/** Writes the files to a new temporary directory and returns its path. */
export function writeEditorFiles(files: EditorFiles) {
  const directory = mkdtempSync(path.join(rootDirectory, 'files-'));
  for (const [relativePath, content] of Object.entries(files)) {
    const filePath = path.join(directory, relativePath);
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, content);
  }
  return directory;
}

/** Runs what `npm run publish:catalog` runs. It is a dry run unless `options` has a client. */
export async function publishFiles(files: EditorFiles, options: PublishOptions = { client: null }) {
  return publishSources(await findSources([writeEditorFiles(files)]), options);
}

export function buildPng({ color = '#1848c8', width = 60, height = 90 } = {}) {
  return sharp({ create: { width, height, channels: 3, background: color } })
    .png()
    .toBuffer();
}

/** A course of one module, whose lessons share their files. */
export async function buildCourseFiles(lessonNames = ['Ask First', 'Then Listen']): Promise<EditorFiles> {
  const lessons = lessonNames.map(
    (name) => `{ name: ${name}, slide: slide.png, narration: narration.m4a, transcript: transcript.vtt }`,
  );
  return {
    'course.yaml': [
      'id: coaching',
      'name: Coaching',
      'authors: [Ada Stone]',
      'attachments: [{ name: Study guide, file: guides/guide.pdf }]',
      `modules: [{ name: Basics, lessons: [${lessons.join(', ')}] }]`,
    ].join('\n'),
    'slide.png': await buildPng(),
    'narration.m4a': SILENT_M4A,
    'transcript.vtt': 'WEBVTT\n\n00:01.000 --> 00:04.000\nAsk one question.\n',
    'guides/guide.pdf': '%PDF-1.4',
  };
}
