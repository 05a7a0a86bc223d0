import { useNavigation } from '@react-navigation/native';

import type { CommitmentSource } from '@/domain/practice/commitment';

import type { StackNavigation } from '../navigation/routes';

/** Opens a passage as a visit. The device may lack the item's list entry, so the opened screen checks the entitlement. */
export function useOpenSource(): (source: CommitmentSource) => void {
  const navigation = useNavigation<StackNavigation>();

  return ({ itemId, location }) => {
    if (location === null) {
      navigation.navigate('TitleDetail', { titleId: itemId });
    } else if (location.format === 'ebook') {
      const { cfiRange, contentVersion } = location;
      navigation.navigate('Reader', { titleId: itemId, markedCfiRange: cfiRange, contentVersion });
    } else if (location.format === 'audio') {
      const { startSec, contentVersion } = location;
      navigation.navigate('Player', { titleId: itemId, startSec, contentVersion, isVisit: true });
    } else {
      const { lessonId, startSec } = location;
      navigation.navigate('Lesson', { courseId: itemId, lessonId, startSec, isVisit: true });
    }
  };
}
