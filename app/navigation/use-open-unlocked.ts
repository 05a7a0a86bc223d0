import { useNavigation } from '@react-navigation/native';

import { useServices } from '@/contexts/ServicesContext';
import { canAccessFormat, type GatedItem } from '@/domain/entitlements';

import type { StackNavigation, StackParamList } from './routes';

/** Returns a function that replaces Plans with what it was opened for, or returns false if there is nothing to open. */
export function useOpenUnlocked(item: GatedItem | undefined, params: StackParamList['Plans'] = {}): () => boolean {
  const navigation = useNavigation<StackNavigation>();
  const services = useServices();
  const { format, lessonId, startSec, cfi, markedCfiRange, audioSec } = params;

  return () => {
    const { account } = services.account.store.getState();
    if (!account || !item || !format || !canAccessFormat(account, item, format)) return false;

    if (format === 'ebook') navigation.replace('Reader', { titleId: item.id, cfi, markedCfiRange, audioSec });
    else if (format === 'audio') navigation.replace('Player', { titleId: item.id, startSec });
    else if (format === 'course' && lessonId) navigation.replace('Lesson', { courseId: item.id, lessonId, startSec });
    else return false;
    return true;
  };
}
