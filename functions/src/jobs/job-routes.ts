import {
  acceptJobResultEndpoint,
  cancelJobEndpoint,
  createJobEndpoint,
  deleteJobEndpoint,
  getTitleFilesEndpoint,
  listJobsEndpoint,
  startJobEndpoint,
} from '@/domain/jobs/job-endpoints';

import { acceptJobResult, cancelJob, createJob, deleteJob, startJob } from './job-actions';
import { JobRepository } from './job-repository';
import { getTitleFiles } from './title-reports';
import type { AdminContext } from '../admin/admin-context';
import { createRoute, type Route } from '../http/route';

export function createJobRoutes(adminContext: AdminContext): Route[] {
  const context = { ...adminContext, jobs: new JobRepository(adminContext.firestore, adminContext.clock) };
  return [
    createRoute(listJobsEndpoint, async () => ({ jobs: await context.jobs.listJobs() })),
    createRoute(createJobEndpoint, ({ member, params, body }) => createJob(context, member.uid, params.jobId, body)),
    createRoute(startJobEndpoint, async ({ params }) => ({ job: await startJob(context, params.jobId) })),
    createRoute(cancelJobEndpoint, async ({ params }) => ({ job: await cancelJob(context, params.jobId) })),

    createRoute(acceptJobResultEndpoint, async ({ params }) => ({
      job: await acceptJobResult(context, params.jobId, params.itemId),
    })),

    createRoute(deleteJobEndpoint, async ({ params }) => {
      await deleteJob(context, params.jobId);
      return {};
    }),

    createRoute(getTitleFilesEndpoint, ({ params }) => getTitleFiles(context, params.itemId)),
  ];
}
