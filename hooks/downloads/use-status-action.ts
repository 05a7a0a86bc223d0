import { useServices } from '@/contexts/ServicesContext';
import type { TitleOrCourse } from '@/domain/catalog';
import type { DownloadStatus } from '@/domain/download-status';
import type { ContentFormat } from '@/domain/plans';
import { getErrorMessage } from '@/services/api/error-messages';

export interface DownloadActions {
  onDownload(item: TitleOrCourse): void;
  onOpenPlans(item: TitleOrCourse, format?: ContentFormat): void;
}

interface StatusAction {
  label: string;
  variant: 'secondary' | 'gold';
  onPress(): void;
}

/** Returns the button that resolves `status`, or null when the member has nothing to do. */
export function useStatusAction(
  item: TitleOrCourse,
  status: DownloadStatus | null,
  { onDownload, onOpenPlans }: DownloadActions,
): StatusAction | null {
  const { account, toasts } = useServices();

  function confirmPlan(): void {
    account.refreshAccount().catch((error: unknown) => toasts.showError(getErrorMessage(error)));
  }

  switch (status?.kind) {
    case 'failed':
      return { label: 'Retry', variant: 'secondary', onPress: () => onDownload(item) };
    case 'outdated':
      return { label: 'Update', variant: 'secondary', onPress: () => onDownload(item) };
    case 'expiring':
      return { label: 'Renew', variant: 'gold', onPress: () => onOpenPlans(item, status.format) };
    case 'locked':
      return { label: 'Unlock', variant: 'secondary', onPress: confirmPlan };
    default:
      return null;
  }
}
