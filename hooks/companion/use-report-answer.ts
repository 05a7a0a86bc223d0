import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import type { ReportReason } from '@/domain/companion/companion';
import { reportAnswerEndpoint } from '@/domain/companion/companion-endpoints';

export function useReportAnswer(threadId: string, messageId: string): UseMutationResult<unknown, Error, ReportReason> {
  const { api } = useServices();
  return useMutation({
    mutationFn: (reason) =>
      api.sendRequest(reportAnswerEndpoint, { params: { threadId, messageId }, body: { reason } }),
  });
}
