import { useServices } from '@/contexts/ServicesContext';
import { NetworkError } from '@/domain/api/api-error';
import { getErrorMessage } from '@/services/api/error-messages';

const OFFLINE_MESSAGE = 'Go online to unlock this download. We need a moment to confirm your plan.';

/** Returns the action that resolves the lock reason `planUnconfirmed`, and reports the result in a toast. */
export function useConfirmPlan(): () => void {
  const { account, toasts } = useServices();

  return () => {
    account.refreshAccount().then(
      () => toasts.showToast({ message: 'Your plan is up to date.' }),
      (error: unknown) => toasts.showError(error instanceof NetworkError ? OFFLINE_MESSAGE : getErrorMessage(error)),
    );
  };
}
