import { useServices } from '@/contexts/ServicesContext';
import type { ContentFormat } from '@/domain/billing/plans';
import type { TitleOrCourse } from '@/domain/catalog/catalog';
import type { DownloadStatus } from '@/services/downloads/download-status';

import { useAccount } from '../account/use-account';
import { useConfirmPlan } from '../billing/use-confirm-plan';
import { useLatestItem } from '../catalog/use-item';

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
  const { downloads } = useServices();
  const confirmPlan = useConfirmPlan();
  const isListed = useLatestItem(item.id).item?.isListed ?? item.isListed;
  const isPurchased = useAccount()?.purchasedTitleIds.includes(item.id);
  const canDownload = isListed || isPurchased;

  switch (status?.kind) {
    case 'waitingForWifi':
      return { label: 'Download anyway', variant: 'secondary', onPress: () => downloads.allowMeteredNetwork(item.id) };
    case 'failed':
      return canDownload ? { label: 'Retry', variant: 'secondary', onPress: () => onDownload(item) } : null;
    case 'outdated':
      return canDownload ? { label: 'Update', variant: 'secondary', onPress: () => onDownload(item) } : null;
    case 'expiring':
      return { label: 'Renew', variant: 'gold', onPress: () => onOpenPlans(item, status.format) };
    case 'locked':
      return { label: 'Unlock', variant: 'secondary', onPress: confirmPlan };
    default:
      return null;
  }
}
