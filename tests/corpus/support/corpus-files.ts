import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { test } from '@playwright/test';
import { z } from 'zod';

import { createSlug } from '@/domain/admin/admin-ids';
import { parseSettings } from '@/domain/common/validation';
import { publishEpub } from '@/tests/e2e/support/publish-epub';

const { CORPUS_DIRECTORY } = parseSettings(z.object({ CORPUS_DIRECTORY: z.string() }), process.env);

export function readCorpusFile(relativePath: string) {
  return readFileSync(path.resolve(CORPUS_DIRECTORY, relativePath));
}

/** Returns paths relative to the corpus, such as `books/south.epub`. */
export function listCorpusFiles(directory: 'books' | 'epub-conformance') {
  const fileNames = readdirSync(path.resolve(CORPUS_DIRECTORY, directory)).filter((name) => name.endsWith('.epub'));
  return fileNames.map((name) => `${directory}/${name}`);
}

/** Publishes one corpus file to the emulators as a listed title. Rejects with the editor's message if it is refused. */
export function publishCorpusFile(relativePath: string) {
  // The default ID would be shared by several versions of one book, and by tests that run in parallel.
  const itemId = createSlug(`corpus ${test.info().parallelIndex} ${path.parse(relativePath).name}`);
  return publishEpub(itemId, readCorpusFile(relativePath));
}
