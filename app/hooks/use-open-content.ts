import { useNavigation } from '@react-navigation/native';

import { useServices } from '@/contexts/ServicesContext';
import type { CatalogItem } from '@/domain/catalog/catalog';
import { useConfirmPlan } from '@/hooks/billing/use-confirm-plan';
import { useLockReason } from '@/hooks/billing/use-is-format-locked';
import { useIsItemAvailable } from '@/hooks/catalog/use-is-item-available';

import { useMemberAction } from './use-member-action';
import { type ContentTarget, navigateToContent } from '../navigation/content-target';
import type { StackNavigation } from '../navigation/routes';

/** Opens the Reader, the Player or a lesson. A guest signs in first, and a format outside the plan opens Plans. */
export function useOpenContent(): (item: CatalogItem, target: ContentTarget) => void {
  const navigation = useNavigation<StackNavigation>();
  const getLockReason = useLockReason();
  const { toasts } = useServices();
  const isItemAvailable = useIsItemAvailable();
  const confirmPlan = useConfirmPlan();

  return useMemberAction((item: CatalogItem, target: ContentTarget) => {
    const { format, params } = target;
    const lockReason = getLockReason(item, format);
    if (!isItemAvailable(item)) toasts.showError(`${item.name} is no longer in the library.`);
    else if (lockReason === 'planUnconfirmed') confirmPlan();
    else if (lockReason === 'notInPlan') navigation.navigate('Plans', { ...params, itemId: item.id, format });
    else navigateToContent(navigation, item.id, target);
  });
}
