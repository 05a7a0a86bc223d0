import type { FetchFunction } from '@/domain/api/endpoint-request';
import { courseSchema, titleSchema } from '@/domain/catalog/catalog';
import { getItemEndpoint, searchCatalogEndpoint } from '@/domain/catalog/catalog-endpoints';
import { createMediaUrlEndpoint } from '@/domain/media/media';
import { createSampleUrlEndpoint } from '@/domain/sample/sample-files';
import { AdminClient } from '@/publishing/admin-client';
import { type EditorFiles, publishFiles } from '@/tests/support/editor-files';

import { createTestServer, type TestMember } from './test-server';

export type TestEditor = Awaited<ReturnType<typeof createTestEditor>>;

/** An editor on an empty in-process server, with shortcuts to what members then see. */
export async function createTestEditor(server = createTestServer()) {
  const account = await server.createMember({ isEditor: true, plan: 'visionary' });
  const createClient = (fetch: FetchFunction) =>
    new AdminClient({ baseUrl: 'http://admin.test', fetch, getIdToken: async () => account.idToken });
  const client = createClient(server.fetch);
  const getItem = (itemId: string) => server.sendRequest(getItemEndpoint, { params: { itemId } });

  return {
    server,
    client,
    createClient,
    publishFiles: (files: EditorFiles) => publishFiles(files, { client }),
    getTitle: async (itemId: string) => titleSchema.parse(await getItem(itemId)),
    getCourse: async (itemId: string) => courseSchema.parse(await getItem(itemId)),

    async searchItemIds(text?: string) {
      const { items } = await server.sendRequest(searchCatalogEndpoint, { query: { text } });
      return items.map((item) => item.id);
    },

    async downloadFile(fileKey: string | null | undefined, member: TestMember = account) {
      const { url } = await server.sendRequest(createMediaUrlEndpoint, { body: { fileKey: fileKey! } }, member);
      return server.fetch(url);
    },

    /** Fetches a file as a guest. */
    async downloadSampleFile(fileKey: string | null | undefined) {
      const { url } = await server.sendRequest(createSampleUrlEndpoint, { body: { fileKey: fileKey! } });
      return server.fetch(url);
    },
  };
}
