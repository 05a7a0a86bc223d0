import { Worker } from 'node:worker_threads';

import type { JobRunner } from '@/functions/src/jobs/job-runner';
import { logError } from '@/functions/src/log-error';

/** The emulator serves requests in turn, so each job runs `scriptPath` in a thread, with its ID as `workerData`. */
export function createWorkerJobRunner(scriptPath: string): JobRunner {
  return {
    async enqueueJob(jobId) {
      new Worker(scriptPath, { workerData: jobId }).on('error', (error) => logError('job worker failed', error));
    },
  };
}
