import { useNavigation } from '@react-navigation/native';

import { useServices } from '@/contexts/ServicesContext';
import type { CatalogItem } from '@/domain/catalog/catalog';
import { useConfirmPlan } from '@/hooks/billing/use-confirm-plan';
import { useLockReason } from '@/hooks/billing/use-is-format-locked';
import { useIsItemAvailable } from '@/hooks/catalog/use-is-item-available';

import { useMemberAction } from './use-member-action';
import type { StackNavigation, StackParamList } from '../navigation/routes';

export type ContentTarget =
  | { format: 'ebook'; params?: Omit<StackParamList['Reader'], 'titleId'> }
  | { format: 'audio'; params?: Omit<StackParamList['Player'], 'titleId'> }
  | { format: 'course'; params: Omit<StackParamList['Lesson'], 'courseId'> };

/** Opens the Reader, the Player or a lesson. A guest signs in first, and a format outside the plan opens Plans. */
export function useOpenContent(): (item: CatalogItem, target: ContentTarget) => void {
  const navigation = useNavigation<StackNavigation>();
  const getLockReason = useLockReason();
  const { toasts } = useServices();
  const isItemAvailable = useIsItemAvailable();
  const confirmPlan = useConfirmPlan();

  return useMemberAction((item: CatalogItem, { format, params }: ContentTarget) => {
    const lockReason = getLockReason(item, format);
    if (!isItemAvailable(item)) toasts.showError(`${item.name} is no longer in the library.`);
    else if (lockReason === 'planUnconfirmed') confirmPlan();
    else if (lockReason === 'notInPlan') navigation.navigate('Plans', { ...params, itemId: item.id, format });
    else if (format === 'ebook') navigation.navigate('Reader', { ...params, titleId: item.id });
    else if (format === 'audio') navigation.navigate('Player', { ...params, titleId: item.id });
    else navigation.navigate('Lesson', { ...params, courseId: item.id });
  });
}
