import { onTaskDispatched, type TaskQueueFunction } from 'firebase-functions/v2/tasks';

import { JOB_TIMEOUT_SEC } from './job-runner';
import type { AdminDependencies } from '../admin/admin-context';

export type JobFunction = TaskQueueFunction<{ jobId: string }>;

export function createJobFunction(getDependencies: () => AdminDependencies, secrets: string[]): JobFunction {
  return onTaskDispatched(
    {
      secrets,
      memory: '16GiB',
      cpu: 4,
      concurrency: 1,
      timeoutSeconds: JOB_TIMEOUT_SEC,
      // A further attempt only takes effect when no instance has claimed the job.
      retryConfig: { maxAttempts: 3, minBackoffSeconds: 10 },
    },
    async ({ data }) => {
      // Imported on demand, so that the other functions never load `publishing/` and its libraries.
      const { runJob } = await import('./run-job');
      await runJob(getDependencies(), data.jobId, fetch);
    },
  );
}
