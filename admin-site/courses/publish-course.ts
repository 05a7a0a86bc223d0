import { isJobActive, type Job, type JobResult } from '@/domain/jobs/job';
import {
  acceptJobResultEndpoint,
  createJobEndpoint,
  deleteJobEndpoint,
  listJobsEndpoint,
  startJobEndpoint,
} from '@/domain/jobs/job-endpoints';
import type { JobInput } from '@/domain/jobs/job-input';

import type { CourseSource } from './course-source';
import { findFilesProblem } from '../jobs/chosen-files';
import { POLL_INTERVAL_MS } from '../jobs/use-jobs';
import type { EditorSession } from '../session/editor-session';
import { EditorError } from '../ui/error-messages';
import { showErrorToast } from '../ui/toasts';
import { putFiles } from '../uploads/upload-source-files';

const COURSE_YAML_PATH = 'course.yaml';
const CANCELLED_MESSAGE = 'Saving was cancelled. Your changes are still here.';

export type CourseJobRequest = CourseSource & Pick<JobInput, 'name' | 'itemId' | 'expectedFilesRevision'>;

async function startJob(session: EditorSession, { courseYaml, files, ...fields }: CourseJobRequest): Promise<Job> {
  const file = new File([courseYaml], COURSE_YAML_PATH);
  const body = { ...fields, files: [{ path: COURSE_YAML_PATH, byteCount: file.size }, ...files] };
  const problem = findFilesProblem(body.files);
  if (problem) throw new EditorError(problem);

  const params = { jobId: crypto.randomUUID() };
  const { urlByPath } = await session.sendRequest(createJobEndpoint, { params, body });
  await putFiles([{ file, url: urlByPath[COURSE_YAML_PATH] }], {});
  return (await session.sendRequest(startJobEndpoint, { params })).job;
}

async function waitForJob(session: EditorSession, job: Job, onProgress: (job: Job) => void): Promise<Job> {
  if (!isJobActive(job)) return job;
  onProgress(job);
  await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  const { jobs } = await session.sendRequest(listJobsEndpoint, {});
  return waitForJob(session, jobs.find(({ id }) => id === job.id) ?? { ...job, state: 'cancelled' }, onProgress);
}

/** The builder has shown the editor every lesson, so a version without doubts needs no second review. */
async function acceptPendingResult(session: EditorSession, job: Job): Promise<Job> {
  const [result] = job.results;
  if (job.state !== 'finished' || result?.outcome !== 'pending' || !result.itemId || result.doubts.length > 0) {
    return job;
  }
  const params = { jobId: job.id, itemId: result.itemId };
  return (await session.sendRequest(acceptJobResultEndpoint, { params })).job;
}

function getPublishedResult({ state, failure, results: [result] }: Job): JobResult {
  if (state !== 'finished' || !result) throw new EditorError(failure ?? CANCELLED_MESSAGE);
  if (result.outcome === 'failed') throw new EditorError(result.notes.join(' '));
  if (result.outcome === 'pending') throw new EditorError(`${result.doubts.join(' ')} Nothing was changed.`);
  return result;
}

/**
 * Runs a publishing job to its end and deletes it, because the form reports the outcome and can repeat it. If the page
 * closes or a request fails first, the job continues and appears as a card.
 */
export async function publishCourse(
  session: EditorSession,
  request: CourseJobRequest,
  onProgress: (job: Job) => void,
): Promise<JobResult> {
  const endedJob = await waitForJob(session, await startJob(session, request), onProgress);
  const job = await acceptPendingResult(session, endedJob);
  // A failure to delete the job must not hide its outcome.
  await session.sendRequest(deleteJobEndpoint, { params: { jobId: job.id } }).catch(showErrorToast);
  return getPublishedResult(job);
}
