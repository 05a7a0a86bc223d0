import { cancelJobEndpoint, deleteJobEndpoint, startJobEndpoint } from '@/domain/jobs/job-endpoints';

import { removeUpload } from './job-uploads';
import { useEndpointMutation } from '../hooks/use-endpoint-mutation';
import { showErrorToast } from '../ui/toasts';

interface JobActions {
  isPending: boolean;
  repeatJob(): void;
  cancelJob(): void;
  deleteJob(): void;
}

export function useJobActions(jobId: string): JobActions {
  const start = useEndpointMutation(startJobEndpoint);
  const cancellation = useEndpointMutation(cancelJobEndpoint);
  const deletion = useEndpointMutation(deleteJobEndpoint);
  const input = { params: { jobId } };
  return {
    isPending: start.isPending || cancellation.isPending || deletion.isPending,
    repeatJob: () => void start.mutateAsync(input).catch(showErrorToast),
    cancelJob: () => void cancellation.mutateAsync(input).catch(showErrorToast),
    deleteJob() {
      removeUpload(jobId);
      deletion.mutateAsync(input).catch(showErrorToast);
    },
  };
}
