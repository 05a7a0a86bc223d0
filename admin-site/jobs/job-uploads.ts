import { createStore } from 'zustand';

import { createUploadingJob, type Job } from '@/domain/jobs/job';
import { createJobEndpoint, startJobEndpoint } from '@/domain/jobs/job-endpoints';
import type { JobFile, JobInput } from '@/domain/jobs/job-input';

import type { EditorSession } from '../session/editor-session';
import { putFiles } from '../uploads/upload-source-files';

export interface ChosenFile {
  /** Relative, with "/" as the separator. */
  path: string;
  file: File;
}

export interface JobRequest extends Omit<JobInput, 'files'> {
  uploads: ChosenFile[];
  publishedFiles?: Required<JobFile>[];
}

/** A job whose files this page is sending. */
export interface JobUpload {
  job: Job;
  request: JobRequest;
  fraction: number;
  error: Error | null;
  controller: AbortController;
}

/** By job ID. It is outside React, so that an upload continues while the editor opens other pages of the site. */
export const uploadStore = createStore<Record<string, JobUpload>>(() => ({}));

function confirmUnload(event: BeforeUnloadEvent): void {
  event.preventDefault();
}

uploadStore.subscribe((uploadById) => {
  if (Object.keys(uploadById).length > 0) addEventListener('beforeunload', confirmUnload);
  else removeEventListener('beforeunload', confirmUnload);
});

export function createJobInput({ uploads, publishedFiles = [], ...fields }: JobRequest): JobInput {
  const files = uploads.map(({ path, file }) => ({ path, byteCount: file.size }));
  return { ...fields, files: [...files, ...publishedFiles] };
}

function updateUpload(jobId: string, changes: Partial<JobUpload>): void {
  const upload = uploadStore.getState()[jobId];
  if (upload) uploadStore.setState({ [jobId]: { ...upload, ...changes } });
}

export function removeUpload(jobId: string): void {
  const { [jobId]: upload, ...otherUploads } = uploadStore.getState();
  upload?.controller.abort();
  uploadStore.setState(otherUploads, true);
}

/** Returns the upload of the same files instead when there is one, as after a double click. */
export function addUpload(request: JobRequest, editorUid: string): { upload: JobUpload; isNew: boolean } {
  const input = createJobInput(request);
  const sameUpload = Object.values(uploadStore.getState()).find(
    (upload) => JSON.stringify(createJobInput(upload.request)) === JSON.stringify(input),
  );
  if (sameUpload) return { upload: sameUpload, isNew: false };

  const job = createUploadingJob({ id: crypto.randomUUID(), editorUid, createdAt: Date.now() }, input);
  const upload = { job, request, fraction: 0, error: null, controller: new AbortController() };
  uploadStore.setState({ [job.id]: upload });
  return { upload, isNew: true };
}

/** Resolves to whether the job has started. After a failure, calling it again sends only the missing files. */
export async function sendUpload(session: EditorSession, { job, request, controller }: JobUpload): Promise<boolean> {
  const params = { jobId: job.id };
  const { signal } = controller;
  updateUpload(job.id, { error: null });
  try {
    const { urlByPath } = await session.sendRequest(
      createJobEndpoint,
      { params, body: createJobInput(request) },
      signal,
    );
    const uploads = request.uploads.map(({ path, file }) => ({ file, url: urlByPath[path] }));
    await putFiles(uploads, { signal, onProgress: (fraction) => updateUpload(job.id, { fraction }) });
    await session.sendRequest(startJobEndpoint, { params }, signal);
    return true;
  } catch (error) {
    updateUpload(job.id, { error: error as Error });
    return false;
  }
}
