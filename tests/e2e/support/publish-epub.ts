import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { connectTestEditor } from '@/dev/seed/publish-sample-catalog';
import { updateTitleEndpoint } from '@/domain/admin/admin-endpoints';
import { publishSources } from '@/publishing/pipeline/publish-sources';
import { findSources } from '@/publishing/sources/find-sources';

import { fetchTitle } from './reader';

/** Unlisting a title after its test keeps a reused development catalog clean. */
export async function setTitleListing(itemId: string, isListed: boolean) {
  const client = await connectTestEditor();
  await client.sendRequest(updateTitleEndpoint, { params: { itemId }, body: { isListed } });
}

/** Publishes an EPUB to the emulators as a listed title. Rejects with the editor's message if it is refused. */
export async function publishEpub(itemId: string, epub: Uint8Array) {
  const directory = await mkdtemp(path.join(tmpdir(), 'cairnway-epub-'));
  await writeFile(path.join(directory, `${itemId}.epub`), epub);
  await writeFile(path.join(directory, 'title.yaml'), `id: ${itemId}`);

  const [result] = await publishSources(await findSources([directory]), { client: await connectTestEditor() });
  await rm(directory, { recursive: true });
  if (result?.outcome === 'failed') throw new Error(result.message);

  await setTitleListing(itemId, true);
  return fetchTitle(itemId);
}
