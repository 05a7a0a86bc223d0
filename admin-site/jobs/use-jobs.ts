import { useMutation, type UseMutationResult, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useStore } from 'zustand';

import { refreshQueries } from '@/domain/api/refresh-queries';
import { isJobActive, type Job } from '@/domain/jobs/job';
import { listJobsEndpoint } from '@/domain/jobs/job-endpoints';

import { findFilesProblem } from './chosen-files';
import {
  addUpload,
  createJobInput,
  type JobRequest,
  type JobUpload,
  removeUpload,
  sendUpload,
  uploadStore,
} from './job-uploads';
import { useEndpointQuery } from '../hooks/use-endpoint-query';
import { useAccount, useSession } from '../session/SessionContext';
import { EditorError } from '../ui/error-messages';

export const POLL_INTERVAL_MS = 1000;

export interface JobList {
  /** Newest first, with the jobs whose files this page is still sending. */
  jobs: Job[];
  query: UseQueryResult<unknown>;
}

/** Polls while a job that passes `isIncluded` is active, and refetches the page's other queries when one ends. */
export function useJobs(isIncluded: (job: Job) => boolean): JobList {
  const queryClient = useQueryClient();
  const uploadById = useStore(uploadStore);
  const query = useEndpointQuery(
    listJobsEndpoint,
    {},
    {
      refetchInterval: ({ state }) =>
        state.data?.jobs.filter(isIncluded).some(isJobActive) === true && POLL_INTERVAL_MS,
    },
  );
  const uploadingJobs = Object.values(uploadById).map((upload) => upload.job);
  const storedJobs = query.data?.jobs.filter((job) => !uploadById[job.id]) ?? [];
  const jobs = [...uploadingJobs.reverse(), ...storedJobs].filter(isIncluded);

  const finishedJobIds = query.data && jobs.flatMap(({ id, state }) => (state === 'finished' ? id : [])).join();
  const previousJobIds = useRef(finishedJobIds);
  useEffect(() => {
    if (previousJobIds.current !== undefined && finishedJobIds !== previousJobIds.current) {
      void refreshQueries(queryClient);
    }
    previousJobIds.current = finishedJobIds;
  }, [finishedJobIds, queryClient]);

  return { jobs, query };
}

export function useItemJobs(itemId: string): JobList {
  return useJobs(
    (job) =>
      job.itemId === itemId || job.results.some((result) => result.itemId === itemId && result.outcome === 'pending'),
  );
}

export function useSendUpload(): (upload: JobUpload) => Promise<void> {
  const session = useSession();
  const queryClient = useQueryClient();
  return async (upload) => {
    if (!(await sendUpload(session, upload))) return;
    await refreshQueries(queryClient);
    removeUpload(upload.job.id);
  };
}

/** Succeeds once the job's card shows, which then reports the upload. It fails for files that the server would refuse. */
export function useStartJob(): UseMutationResult<void, Error, JobRequest> {
  const { uid } = useAccount();
  const sendJobUpload = useSendUpload();
  return useMutation({
    mutationFn: async (request) => {
      const problem = findFilesProblem(createJobInput(request).files);
      if (problem) throw new EditorError(problem);
      const { upload, isNew } = addUpload(request, uid);
      if (isNew || upload.error) void sendJobUpload(upload);
    },
  });
}
