import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

import type { FetchFunction } from '@/domain/api/endpoint-request';

import { deleteUnneededFiles, type JobContext } from './job-actions';
import { deleteJobFiles } from './job-files';
import { JobRepository, type StoredJob } from './job-repository';
import { JOB_TIMEOUT_SEC } from './job-runner';
import { JobFailure, type JobRun, publishJobFiles } from './publish-job-files';
import type { AdminDependencies } from '../admin/admin-context';
import { createContentRepositories } from '../catalog/content-repositories';
import { logError } from '../log-error';

const HEARTBEAT_INTERVAL_MS = 1000;
/** Leaves a minute of the function's time to record the failure. */
const RUN_TIMEOUT_MS = (JOB_TIMEOUT_SEC - 60) * 1000;

/** Returns null when the job has been cancelled, deleted or started again since `claimedJob`. */
function saveRunChanges(
  { jobs }: JobContext,
  claimedJob: StoredJob,
  changes: Partial<StoredJob>,
): Promise<StoredJob | null> {
  return jobs.updateJob(claimedJob.id, ({ state, attemptCount }) =>
    state === 'running' && attemptCount === claimedJob.attemptCount ? changes : null,
  );
}

/** Stores `run.report` until the run ends. It aborts a run that has lost its job or exceeded `RUN_TIMEOUT_MS`. */
async function sendHeartbeats(
  context: JobContext,
  claimedJob: StoredJob,
  run: JobRun,
  controller: AbortController,
): Promise<void> {
  const deadlineMs = context.clock.getNowMs() + RUN_TIMEOUT_MS;
  while (!run.signal.aborted) {
    try {
      await setTimeout(HEARTBEAT_INTERVAL_MS, undefined, { signal: run.signal });
      if (!(await saveRunChanges(context, claimedJob, run.report))) controller.abort(new JobFailure('Cancelled.'));
    } catch (error) {
      if (!run.signal.aborted) logError('job heartbeat failed', error);
    }
    if (context.clock.getNowMs() > deadlineMs) {
      controller.abort(new JobFailure('This took longer than the server allows. Drop fewer titles at a time.'));
    }
  }
}

function describeRunFailure(error: unknown, signal: AbortSignal): string {
  const cause: unknown = signal.aborted ? signal.reason : error;
  if (cause instanceof JobFailure) return cause.message;
  logError('publishing job failed', cause);
  return 'Something went wrong on the server. Your files are kept.';
}

/** Runs a queued job to its end. It does nothing for a job in another state, since a task can be delivered twice. */
export async function runJob(dependencies: AdminDependencies, jobId: string, fetch: FetchFunction): Promise<void> {
  const jobs = new JobRepository(dependencies.firestore, dependencies.clock);
  const context = { ...dependencies, ...createContentRepositories(dependencies, 'editors'), jobs };
  const claimedJob = await jobs.updateJob(jobId, ({ state }) => (state === 'queued' ? { state: 'running' } : null));
  if (!claimedJob) return;

  const controller = new AbortController();
  const directory = await mkdtemp(path.join(tmpdir(), 'cairnway-job-'));
  const run: JobRun = { jobId, directory, fetch, signal: controller.signal, report: { progress: null, results: [] } };

  const heartbeats = sendHeartbeats(context, claimedJob, run, controller);
  const failure = await publishJobFiles(context, run).then(
    () => null,
    (error: unknown) => describeRunFailure(error, run.signal),
  );
  controller.abort();
  await heartbeats;
  await rm(directory, { recursive: true, force: true, maxRetries: 3 });

  const endedJob = await saveRunChanges(context, claimedJob, {
    ...run.report,
    state: failure ? 'failed' : 'finished',
    failure,
  });
  if (endedJob) await deleteUnneededFiles(context, endedJob);
  // A deleted job's run may have stored a pending version since.
  else if (!(await jobs.findJob(jobId))) await deleteJobFiles(context.objectStore, jobId);
}
