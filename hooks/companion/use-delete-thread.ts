import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import { deleteThreadEndpoint } from '@/domain/companion/companion-endpoints';

export function useDeleteThread(
  threadId: string,
  onDeleted: () => Promise<void>,
): UseMutationResult<unknown, Error, void> {
  const { api } = useServices();
  return useMutation({
    mutationFn: () => api.sendRequest(deleteThreadEndpoint, { params: { threadId } }),
    onSuccess: onDeleted,
  });
}
