import { getFunctions } from 'firebase-admin/functions';

/** The longest that a task queue function may run. An event-driven function is limited to 540 s. */
export const JOB_TIMEOUT_SEC = 1800;

/** Has `runJob` called outside the current request. */
export interface JobRunner {
  enqueueJob(jobId: string): Promise<void>;
}

/** `functionName` is the name under which the entry point exports `runPublishingJob`. */
export function createTaskQueueRunner(functionName: string): JobRunner {
  return {
    enqueueJob: (jobId) =>
      getFunctions().taskQueue(functionName).enqueue({ jobId }, { dispatchDeadlineSeconds: JOB_TIMEOUT_SEC }),
  };
}
