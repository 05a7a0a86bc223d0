import { useNavigation } from '@react-navigation/native';

import type { SeasonActions } from '@/components/pathway/season-actions';

import { useItemActions } from './use-item-actions';
import type { StackNavigation } from '../navigation/routes';

export function useSeasonActions(): SeasonActions {
  const navigation = useNavigation<StackNavigation>();
  return {
    onOpenCommitment: ({ id }) => navigation.navigate('FollowUp', { commitmentId: id }),
    onOpenItem: useItemActions().onOpenItem,
    onOpenJournal: () => navigation.navigate('Journal'),
    onOpenResult: ({ id }) => navigation.navigate('AssessmentResult', { pathwayId: id }),
  };
}
