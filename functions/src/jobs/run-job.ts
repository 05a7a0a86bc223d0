import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import pMap from 'p-map';

import type { FetchFunction } from '@/domain/api/endpoint-request';
import { calculateTotalDurationSec } from '@/domain/catalog/catalog';
import type { Job } from '@/domain/jobs/job';
import { readAudioFile } from '@/publishing/audio/audio-file';
import { publishSources } from '@/publishing/pipeline/publish-sources';
import { filterFiles } from '@/publishing/sources/file-names';
import { findSources, type Source } from '@/publishing/sources/find-sources';

import { downloadJobFiles, writeTitleYaml } from './download-files';
import { rewordMessage } from './editor-messages';
import { deleteUnneededFiles, type JobContext } from './job-actions';
import { createJobClient, type Submission } from './job-client';
import { deleteJobFiles, loadJobInput } from './job-files';
import { JobRepository, type StoredJob } from './job-repository';
import { convertResult } from './job-results';
import { JOB_TIMEOUT_SEC } from './job-runner';
import { getTitleFiles, saveTitleReport } from './title-reports';
import type { AdminDependencies } from '../admin/admin-context';
import { createContentRepositories } from '../catalog/content-repositories';
import { logError } from '../log-error';

const HEARTBEAT_INTERVAL_MS = 1000;
/** Leaves a minute of the function's time to record the failure. */
const RUN_TIMEOUT_MS = (JOB_TIMEOUT_SEC - 60) * 1000;
/** Alignment runs at about 120 times real time, so this takes half of `JOB_TIMEOUT_SEC`. */
const MAX_AUDIO_HOURS = 30;
const READ_CONCURRENCY = 8;

/** A failure of the whole job, whose message is in an editor's words. */
class JobFailure extends Error {}

interface JobRun {
  jobId: string;
  directory: string;
  fetch: FetchFunction;
  signal: AbortSignal;
  /** The fields that the next heartbeat stores. */
  report: Pick<Job, 'progress' | 'results'>;
}

async function findJobSources(directory: string): Promise<Source[]> {
  const sources = await findSources([directory]).catch((error: Error) => {
    throw new JobFailure(rewordMessage(error.message.replaceAll(directory + path.sep, '')));
  });
  const audioPaths = sources.flatMap((source) => filterFiles(source.filePaths, 'audio'));
  // A file that cannot be read fails its own source later.
  const readDuration = (filePath: string): Promise<{ durationSec: number }> =>
    readAudioFile(filePath).catch(() => ({ durationSec: 0 }));
  const hourCount =
    calculateTotalDurationSec(await pMap(audioPaths, readDuration, { concurrency: READ_CONCURRENCY })) / 3600;
  if (hourCount <= MAX_AUDIO_HOURS) return sources;
  throw new JobFailure(
    `These files hold ${Math.ceil(hourCount)} hours of audio, and the site takes ${MAX_AUDIO_HOURS} at a time. Drop fewer titles, or have a longer one published with the command.`,
  );
}

async function publishFiles(context: JobContext, { jobId, directory, fetch, signal, report }: JobRun): Promise<void> {
  const { objectStore, catalog } = context;
  const input = await loadJobInput(objectStore, jobId);
  await downloadJobFiles(jobId, input, {
    objectStore,
    fetch,
    directory,
    signal,
    onProgress(fraction) {
      report.progress = { step: 'downloading', fraction, sourceIndex: 0, sourceCount: 0 };
    },
  });
  const title = input.itemId ? await catalog.findItem('title', input.itemId) : null;
  if (title) await writeTitleYaml(directory, title);
  const publishedChapters = title ? (await getTitleFiles(context, title.id)).audioChapters : [];

  const sources = await findJobSources(directory);
  const submissionByItemId = new Map<string, Submission>();
  const onSubmit = (submission: Submission): unknown => submissionByItemId.set(submission.item.id, submission);
  await publishSources(sources, {
    client: createJobClient(context, { jobId, input, fetch, onSubmit }),
    isForced: input.itemId !== undefined,
    audioOrder: input.audioOrder,
    signal,
    onProgress(sourceIndex, { step, fraction = 0 }) {
      report.progress = { step, fraction, sourceIndex, sourceCount: sources.length };
    },
    onResult(_sourceIndex, result) {
      const submission = result.outcome === 'failed' ? undefined : submissionByItemId.get(result.id);
      report.results.push(convertResult(result, submission, { input, directory, publishedChapters }));
    },
  }).finally(() => pMap(report.results, (result) => saveTitleReport(context, result), { concurrency: 1 }));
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

  /** Aborts the run when the job has been cancelled, deleted or started again. */
  async function saveReport(changes: Partial<StoredJob> = {}): Promise<StoredJob | null> {
    const job = await jobs.updateJob(jobId, ({ state, attemptCount }) =>
      state === 'running' && attemptCount === claimedJob?.attemptCount ? { ...run.report, ...changes } : null,
    );
    if (!job) controller.abort(new JobFailure('Cancelled.'));
    return job;
  }

  let heartbeat: Promise<unknown> = Promise.resolve();
  const heartbeatTimer = setInterval(() => {
    heartbeat = heartbeat.then(() => saveReport()).catch((error: unknown) => logError('job heartbeat failed', error));
  }, HEARTBEAT_INTERVAL_MS);
  const timeoutTimer = setTimeout(
    () => controller.abort(new JobFailure('This took longer than the server allows. Drop fewer titles at a time.')),
    RUN_TIMEOUT_MS,
  );

  const failure = await publishFiles(context, run).then(
    () => null,
    (error: unknown) => describeRunFailure(error, run.signal),
  );
  clearInterval(heartbeatTimer);
  clearTimeout(timeoutTimer);
  await heartbeat;
  const endedJob = await saveReport({ state: failure ? 'failed' : 'finished', failure });
  controller.abort();
  await rm(directory, { recursive: true, force: true, maxRetries: 3 });
  if (endedJob) await deleteUnneededFiles(context, endedJob);
  else if (!(await jobs.findJob(jobId))) await deleteJobFiles(context.objectStore, jobId);
}
