import pMap from 'p-map';

import { ApiError } from '@/domain/api/api-error';
import { type JobFile, type JobInput, jobInputSchema } from '@/domain/jobs/job-input';

import { REQUEST_LIMIT, UPLOAD_URL_LIFETIME_SEC } from '../admin/uploaded-files';
import type { ObjectStore } from '../storage/object-store';
import { readPublishedJson } from '../storage/published-files';

interface LocatedFile extends JobFile {
  key: string;
}

export function getJobKey(jobId: string, name: string): string {
  return `uploads/${jobId}/${name}`;
}

/** An upload's key holds its index and not its path, so no path reaches the object store. */
export function locateJobFiles(jobId: string, { files }: JobInput): LocatedFile[] {
  return files.map((file, index) => ({ ...file, key: file.fileKey ?? getJobKey(jobId, `files/${index}`) }));
}

/** The list of files can exceed the size of a Firestore document. */
export async function saveJobInput(objectStore: ObjectStore, jobId: string, input: JobInput): Promise<void> {
  await objectStore.writeObject(getJobKey(jobId, 'input.json'), JSON.stringify(input), 'application/json');
}

export async function loadJobInput(objectStore: ObjectStore, jobId: string): Promise<JobInput> {
  return jobInputSchema.parse(await readPublishedJson(objectStore, getJobKey(jobId, 'input.json')));
}

/** A signed URL does not limit an upload's size, so a file of another size than its `byteCount` counts as missing. */
async function listMissingFiles(objectStore: ObjectStore, jobId: string, input: JobInput): Promise<LocatedFile[]> {
  const files = locateJobFiles(jobId, input);
  const byteCounts = await pMap(files, ({ key }) => objectStore.getObjectSize(key), REQUEST_LIMIT);
  return files.filter((file, index) => file.byteCount !== byteCounts[index]);
}

export async function createJobUploadUrls(
  objectStore: ObjectStore,
  jobId: string,
  input: JobInput,
): Promise<Record<string, string>> {
  const uploads = (await listMissingFiles(objectStore, jobId, input)).filter((file) => !file.fileKey);
  return Object.fromEntries(
    await pMap(uploads, async ({ path, key }) => [
      path,
      await objectStore.createUploadUrl(key, UPLOAD_URL_LIFETIME_SEC),
    ]),
  );
}

export async function assertJobFilesExist(objectStore: ObjectStore, jobId: string): Promise<void> {
  const [file] = await listMissingFiles(objectStore, jobId, await loadJobInput(objectStore, jobId));
  if (file) throw new ApiError(409, 'file_missing', `path "${file.path}" has no upload of ${file.byteCount} bytes`);
}

export async function deleteJobFiles(objectStore: ObjectStore, jobId: string): Promise<void> {
  await pMap(await objectStore.listKeys(getJobKey(jobId, '')), (key) => objectStore.deleteObject(key), REQUEST_LIMIT);
}
