import { readdirSync } from 'node:fs';
import { copyFile, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { test } from '@playwright/test';
import { z } from 'zod';

import { publishSources } from '@/admin/publishing/publish-sources';
import { findSources } from '@/admin/sources/find-sources';
import { getDevUrls } from '@/dev/addresses';
import { connectTestEditor } from '@/dev/seed/publish-sample-catalog';
import { updateTitleEndpoint } from '@/domain/admin-endpoints';
import { createSlug } from '@/domain/admin-ids';
import { type Title, titleSchema } from '@/domain/catalog';
import { getItemEndpoint } from '@/domain/catalog-endpoints';
import { sendEndpointRequest } from '@/domain/endpoint-request';
import { parseSettings } from '@/domain/validation';

const { CORPUS_DIRECTORY } = parseSettings(z.object({ CORPUS_DIRECTORY: z.string() }), process.env);

export function getCorpusPath(relativePath: string) {
  return path.resolve(CORPUS_DIRECTORY, relativePath);
}

/** Returns paths relative to the corpus, such as `books/south.epub`. */
export function listCorpusFiles(directory: 'books' | 'epub-conformance') {
  const fileNames = readdirSync(getCorpusPath(directory)).filter((name) => name.endsWith('.epub'));
  return fileNames.map((name) => `${directory}/${name}`);
}

/** Unlisting a title after its test keeps a reused development catalog clean. */
export async function setTitleListing(itemId: string, isListed: boolean) {
  const client = await connectTestEditor();
  await client.sendRequest(updateTitleEndpoint, { params: { itemId }, body: { isListed } });
}

/** Publishes one corpus file to the emulators as a listed title. Rejects with the editor's message if it is refused. */
export async function publishCorpusFile(relativePath: string): Promise<Title> {
  const { name, base } = path.parse(relativePath);
  // The default ID would be shared by several versions of one book, and by tests that run in parallel.
  const itemId = createSlug(`corpus ${test.info().parallelIndex} ${name}`);
  const directory = await mkdtemp(path.join(tmpdir(), 'cairnway-corpus-'));
  await copyFile(getCorpusPath(relativePath), path.join(directory, base));
  await writeFile(path.join(directory, 'title.yaml'), `id: ${itemId}`);

  const [result] = await publishSources(await findSources([directory]), { client: await connectTestEditor() });
  await rm(directory, { recursive: true });
  if (result?.outcome === 'failed') throw new Error(result.message);

  await setTitleListing(itemId, true);
  return titleSchema.parse(
    await sendEndpointRequest(getItemEndpoint, { params: { itemId } }, { fetch, baseUrl: getDevUrls().api }),
  );
}
