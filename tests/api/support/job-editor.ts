import { randomUUID } from 'node:crypto';

import { getEditableItemEndpoint } from '@/domain/admin/item-endpoints';
import type { FetchFunction } from '@/domain/api/endpoint-request';
import { createJobEndpoint, listJobsEndpoint, startJobEndpoint } from '@/domain/jobs/job-endpoints';
import type { JobInput } from '@/domain/jobs/job-input';
import { runJob } from '@/functions/src/jobs/run-job';
import type { AdminClient } from '@/publishing/admin-client';
import type { EditorFiles } from '@/tests/support/editor-files';

import type { TestServer } from './test-server';

/** Does what the site does with an editor's files. `options.files` are added to the uploads. */
export function createJobEditor({ server, client }: { server: TestServer; client: AdminClient }) {
  async function uploadFiles(files: EditorFiles, options: Partial<JobInput> = {}) {
    const jobId = randomUUID();
    const uploads = Object.entries(files).map(([path, content]) => ({ path, byteCount: Buffer.byteLength(content) }));
    const body = { name: 'Dropped files', ...options, files: [...uploads, ...(options.files ?? [])] };
    const { urlByPath } = await client.sendRequest(createJobEndpoint, { params: { jobId }, body });
    for (const [path, url] of Object.entries(urlByPath)) {
      await server.fetch(url, { method: 'PUT', body: Buffer.from(files[path]!) });
    }
    return jobId;
  }

  const startJob = async (jobId: string) => (await client.sendRequest(startJobEndpoint, { params: { jobId } })).job;
  const listJobs = async () => (await client.sendRequest(listJobsEndpoint, {})).jobs;
  const getJob = async (jobId: string) => (await listJobs()).find((job) => job.id === jobId)!;

  async function startAndRunJob(jobId: string, fetch: FetchFunction = server.fetch) {
    await startJob(jobId);
    await runJob(server.dependencies, jobId, fetch);
    return getJob(jobId);
  }

  return {
    uploadFiles,
    startJob,
    listJobs,
    getJob,
    startAndRunJob,
    publishByJob: async (files: EditorFiles, options?: Partial<JobInput>) =>
      startAndRunJob(await uploadFiles(files, options)),
    listUploadKeys: () => server.dependencies.objectStore.listKeys('uploads/'),
    getEditableItem: (itemId: string) => client.sendRequest(getEditableItemEndpoint, { params: { itemId } }),
  };
}
