import path from 'node:path';

import pMap from 'p-map';

import type { FetchFunction } from '@/domain/api/endpoint-request';
import { calculateTotalDurationSec } from '@/domain/catalog/catalog';
import type { Job, JobResult } from '@/domain/jobs/job';
import { readAudioFile } from '@/publishing/audio/audio-file';
import { publishSources } from '@/publishing/pipeline/publish-sources';
import { filterFiles } from '@/publishing/sources/file-names';
import { findSources, type Source } from '@/publishing/sources/find-sources';

import { downloadJobFiles, writeTitleYaml } from './download-files';
import { rewordMessage } from './editor-messages';
import type { JobContext } from './job-actions';
import { createJobClient, type Submission } from './job-client';
import { loadJobInput } from './job-files';
import { convertResult, createEmptyResult } from './job-results';
import { getTitleFiles, saveTitleReport } from './title-reports';

/** At 32 times real time, the slowest measured speed of encoding and alignment, this fits in `JOB_TIMEOUT_SEC`. */
const MAX_AUDIO_HOURS = 15;
const READ_CONCURRENCY = 8;

/** Publishing one of these would replace what members see without a review or a revision check. */
const PAGE_NAME_BY_SKIPPED_KIND: Partial<Record<Source['kind'], string>> = {
  rules: 'Pathway rules',
  storefront: 'Shelves',
  topics: 'Topics',
};

/** A failure of the whole job, whose message is in an editor's words. */
export class JobFailure extends Error {}

export interface JobRun {
  jobId: string;
  directory: string;
  fetch: FetchFunction;
  signal: AbortSignal;
  /** The fields that the next heartbeat stores. */
  report: Pick<Job, 'progress' | 'results'>;
}

function createSkippedResults(sources: readonly Source[]): JobResult[] {
  return sources.flatMap(({ kind, path: sourcePath }) => {
    const pageName = PAGE_NAME_BY_SKIPPED_KIND[kind];
    return pageName
      ? createEmptyResult('skipped', path.basename(sourcePath), [`Make this change on the ${pageName} page.`])
      : [];
  });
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

export async function publishJobFiles(
  context: JobContext,
  { jobId, directory, fetch, signal, report }: JobRun,
): Promise<void> {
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

  const allSources = await findJobSources(directory);
  const sources = allSources.filter(({ kind }) => !PAGE_NAME_BY_SKIPPED_KIND[kind]);
  report.results.push(...createSkippedResults(allSources));
  const submissionByItemId = new Map<string, Submission>();
  const onSubmit = (submission: Submission): unknown => submissionByItemId.set(submission.item.id, submission);
  const submittedResults: JobResult[] = [];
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
      const jobResult = convertResult(result, submission, { input, directory, publishedChapters });
      report.results.push(jobResult);
      if (submission) submittedResults.push(jobResult);
    },
  }).finally(() => pMap(submittedResults, (result) => saveTitleReport(context, result)));
}
