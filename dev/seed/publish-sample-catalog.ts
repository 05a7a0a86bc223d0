import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { getEditableRulesEndpoint } from '@/domain/pathway/rules-endpoints';
import { getStorefrontDefinitionEndpoint } from '@/domain/storefront/definition-endpoints';
import { AdminClient } from '@/publishing/admin-client';
import { publishSources } from '@/publishing/pipeline/publish-sources';
import { formatSummary } from '@/publishing/pipeline/report';
import { findSources } from '@/publishing/sources/find-sources';

import { requestIdToken } from './create-login';
import { getDevUrls } from '../addresses';
import { buildSampleCatalog } from '../sample-catalog/build-sample-catalog';
import { TEST_LOGINS } from '../test-logins';

/** Connects to the emulated admin API as the test editor, whose login must exist. */
export async function connectTestEditor(): Promise<AdminClient> {
  const idToken = await requestIdToken(TEST_LOGINS.editor.email);
  return new AdminClient({ baseUrl: getDevUrls().admin, fetch, getIdToken: async () => idToken });
}

/** Publishes the sample catalog through the admin API, once per database, so that an editor's later changes are kept. */
export async function publishSampleCatalog(client: AdminClient): Promise<void> {
  // The storefront is the last source, and the server refuses it until every sample item is published.
  const { definition } = await client.sendRequest(getStorefrontDefinitionEndpoint, {});
  if (definition) return;

  const directory = await mkdtemp(path.join(tmpdir(), 'cairnway-sample-catalog-'));
  try {
    await buildSampleCatalog(directory);
    // Data from release 1.0 has no storefront, but may have an editor's rules.
    const { definition: rules } = await client.sendRequest(getEditableRulesEndpoint, {});
    const sources = (await findSources([directory])).filter(({ kind }) => kind !== 'rules' || !rules);
    const results = await publishSources(sources, { client });
    if (results.some((result) => result.outcome === 'failed')) {
      throw new Error(`publishing the sample catalog failed. ${formatSummary(results)}`);
    }
  } finally {
    await rm(directory, { recursive: true });
  }
}
