import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import { formatCount } from '@/domain/common/format';
import { getCheckoutErrorMessage } from '@/services/billing/checkout-messages';
import type { RestoreResult } from '@/services/billing/settlement-service';
import type { Toast } from '@/services/feedback/toast-service';

function createResultToast({ statuses, refusals }: RestoreResult): Toast {
  const restoredCount = statuses.filter((status) => status === 'paid').length;
  if (restoredCount > 0) return { message: `Restored ${formatCount(restoredCount, 'purchase')}.` };
  if (refusals.length > 0) return { message: getCheckoutErrorMessage(refusals[0]), isError: true };
  if (statuses.includes('pending')) return { message: 'A purchase is still processing. We’ll notify you.' };
  return { message: 'This store account has no purchases to restore.' };
}

/** Restores the store account's purchases and reports the result in a toast. */
export function useRestorePurchases(): UseMutationResult<RestoreResult, Error, void> {
  const { checkout, toasts } = useServices();
  return useMutation({
    mutationFn: () => checkout.restorePurchases(),
    onSuccess: (result) => toasts.showToast(createResultToast(result)),
    onError: (error) => toasts.showError(getCheckoutErrorMessage(error)),
  });
}
