import { useNavigation } from '@react-navigation/native';

import type { ItemActions } from '@/components/catalog/ItemRow';
import { useSetSaved } from '@/hooks/library/use-saved-state';

import { useMemberAction } from './use-member-action';
import type { StackNavigation } from '../navigation/routes';

export function useItemActions(): ItemActions {
  const navigation = useNavigation<StackNavigation>();
  return {
    onSavedChange: useMemberAction(useSetSaved()),
    onOpenItem({ id, kind }) {
      if (kind === 'course') navigation.navigate('Course', { courseId: id });
      else navigation.navigate('TitleDetail', { titleId: id });
    },
  };
}
