import { ApiError } from '@/domain/api/api-error';
import type { EndpointResponse } from '@/domain/api/endpoint';
import {
  createUploadingJob,
  hasOutcome,
  isJobActive,
  isJobRepeatable,
  type Job,
  type JobResult,
} from '@/domain/jobs/job';
import type { createJobEndpoint } from '@/domain/jobs/job-endpoints';
import type { JobInput } from '@/domain/jobs/job-input';

import { describeFailure, rewordMessage } from './editor-messages';
import { assertJobFilesExist, createJobUploadUrls, deleteJobFiles, loadJobInput, saveJobInput } from './job-files';
import type { JobRepository } from './job-repository';
import { loadPendingVersion, publishVersion } from './pending-versions';
import { saveTitleReport } from './title-reports';
import type { AdminContext } from '../admin/admin-context';

export interface JobContext extends AdminContext {
  jobs: JobRepository;
}

/** A run that is in progress stops at its next heartbeat. */
export async function deleteJob({ jobs, objectStore }: JobContext, jobId: string): Promise<void> {
  // The document goes last, so that `listExpiredJobIds` still finds any files that a failure leaves.
  await deleteJobFiles(objectStore, jobId);
  await jobs.deleteJob(jobId);
}

export async function deleteExpiredJobs(context: JobContext): Promise<void> {
  for (const jobId of await context.jobs.listExpiredJobIds()) await deleteJob(context, jobId);
}

export async function deleteUnneededFiles({ objectStore }: JobContext, job: Job): Promise<void> {
  if (job.state !== 'finished' || isJobRepeatable(job) || hasOutcome(job, 'pending')) return;
  await deleteJobFiles(objectStore, job.id);
}

export async function createJob(
  context: JobContext,
  editorUid: string,
  jobId: string,
  input: JobInput,
): Promise<EndpointResponse<typeof createJobEndpoint>> {
  const { jobs, objectStore, clock } = context;
  await deleteExpiredJobs(context);

  if (!(await jobs.findJob(jobId))) await saveJobInput(objectStore, jobId, input);
  const createdAt = clock.getNowMs();
  const newJob = createUploadingJob({ id: jobId, editorUid, createdAt }, input);
  const job = await jobs.createJob({ ...newJob, attemptCount: 0, heartbeatAt: createdAt });
  if (job.state !== 'uploading') return { job, urlByPath: {} };
  return { job, urlByPath: await createJobUploadUrls(objectStore, jobId, await loadJobInput(objectStore, jobId)) };
}

function isJobStartable(job: Job): boolean {
  return job.state === 'uploading' || isJobRepeatable(job);
}

/** A job that is already started stays as it is, so a repeated request starts one run. */
export async function startJob({ jobs, objectStore, jobRunner }: JobContext, jobId: string): Promise<Job> {
  if (isJobStartable(await jobs.getJob(jobId))) await assertJobFilesExist(objectStore, jobId);

  const queuedJob = await jobs.updateJob(jobId, (job) =>
    isJobStartable(job)
      ? { state: 'queued', progress: null, results: [], failure: null, attemptCount: job.attemptCount + 1 }
      : null,
  );
  if (!queuedJob) return jobs.getJob(jobId);

  try {
    await jobRunner.enqueueJob(jobId);
  } catch (error) {
    await jobs.updateJob(jobId, () => ({
      state: 'failed',
      failure: 'The server could not start. Your files are kept.',
    }));
    throw error;
  }
  return queuedJob;
}

export async function cancelJob({ jobs }: JobContext, jobId: string): Promise<Job> {
  await jobs.updateJob(jobId, (job) => (isJobActive(job) ? { state: 'cancelled' } : null));
  return jobs.getJob(jobId);
}

/** A refusal becomes the result's failure. Any other error is thrown, and leaves the version pending. */
async function publishPendingResult(context: JobContext, jobId: string, itemId: string): Promise<Partial<JobResult>> {
  try {
    const { outcome, notices } = await publishVersion(context, await loadPendingVersion(context, jobId, itemId));
    return { outcome, notes: notices.map(rewordMessage) };
  } catch (error) {
    if (!(error instanceof ApiError) || error.status >= 500) throw error;
    return { outcome: 'failed', notes: [describeFailure(error)] };
  }
}

export async function acceptJobResult(context: JobContext, jobId: string, itemId: string): Promise<Job> {
  const { jobs } = context;
  const isPendingResult = (result: JobResult): boolean => result.itemId === itemId && result.outcome === 'pending';
  const isListed = (await context.catalog.findAnyItem(itemId))?.isListed;
  // The state `running` is the lock that makes a repeated request do nothing.
  const lockedJob = await jobs.updateJob(jobId, ({ state, results }) => {
    const pendingResult = state === 'finished' && results.find(isPendingResult);
    if (!pendingResult) return null;
    if (pendingResult.doubts.length === 0 || !isListed) return { state: 'running' };
    throw new ApiError(409, 'doubtful_version', `the version of itemId "${itemId}" has doubts, and the item is listed`);
  });
  const result = lockedJob?.results.find(isPendingResult);
  if (!lockedJob || !result) return jobs.getJob(jobId);

  try {
    Object.assign(result, await publishPendingResult(context, jobId, itemId));
    await saveTitleReport(context, result);
  } finally {
    await jobs.updateJob(jobId, () => ({ state: 'finished', results: lockedJob.results }));
  }
  const acceptedJob = await jobs.getJob(jobId);
  await deleteUnneededFiles(context, acceptedJob);
  return acceptedJob;
}
