import type { ContentFormat } from '@/domain/billing/plans';
import type { TitleOrCourse } from '@/domain/catalog/catalog';
import type { DownloadStatus } from '@/services/downloads/download-status';

import { useConfirmPlan } from '../billing/use-confirm-plan';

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
  const confirmPlan = useConfirmPlan();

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
