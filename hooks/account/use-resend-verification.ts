import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import { getErrorMessage } from '@/services/api/error-messages';

const MESSAGE_BY_CODE = { rate_limited: 'We sent a link a moment ago. Check your inbox and spam folder.' };

/** Sends the verification link again and reports the result in a toast. */
export function useResendVerification(): UseMutationResult<void, Error, void> {
  const { auth, toasts } = useServices();
  return useMutation({
    mutationFn: () => auth.sendVerificationEmail(),
    onSuccess: () => toasts.showToast({ message: 'We sent you a new link. Open it, then come back.' }),
    onError: (error) => toasts.showError(getErrorMessage(error, MESSAGE_BY_CODE)),
  });
}
