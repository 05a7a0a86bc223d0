import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import { hasErrorCode } from '@/domain/api/api-error';
import type { Attachment } from '@/domain/catalog/catalog';

export function useShareAttachment(
  { fileKey, name }: Attachment,
  onLocked: () => void,
): UseMutationResult<void, Error, void> {
  const { contentFiles } = useServices();
  return useMutation({
    mutationFn: () => contentFiles.shareContentFile(fileKey, name),
    onError: (error) => {
      if (hasErrorCode(error, 'entitlement_required')) onLocked();
    },
  });
}
