import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import { getErrorMessage } from '@/services/api/error-messages';

const EXPORT_MESSAGE_BY_CODE = { rate_limited: 'You’ve made several exports already. Try again in an hour.' };

export function useExportAccount(): UseMutationResult<void, Error, void> {
  const { accountData, toasts } = useServices();
  return useMutation({
    mutationFn: () => accountData.shareExport(),
    onError: (error) => toasts.showError(getErrorMessage(error, EXPORT_MESSAGE_BY_CODE)),
  });
}

export function useDeleteAccount(onDeleted: () => void): UseMutationResult<void, Error, void> {
  const { accountData, toasts } = useServices();
  return useMutation({
    mutationFn: () => accountData.deleteAccount(),
    onSuccess() {
      onDeleted();
      toasts.showToast({ message: 'Your account has been deleted.' });
    },
  });
}
