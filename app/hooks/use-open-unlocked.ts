import { useNavigation } from '@react-navigation/native';

import { useServices } from '@/contexts/ServicesContext';
import { canAccessFormat } from '@/domain/billing/entitlements';
import type { TitleOrCourse } from '@/domain/catalog/catalog';

import { useDownloadActions } from './use-download-actions';
import type { StackNavigation, StackParamList } from '../navigation/routes';

/**
 * Returns a function that replaces Plans with the content that `params` names, or returns false while that is locked.
 */
export function useOpenUnlocked(item: TitleOrCourse | undefined, params: StackParamList['Plans'] = {}): () => boolean {
  const navigation = useNavigation<StackNavigation>();
  const services = useServices();
  const { onDownload } = useDownloadActions();
  const { format, isDownload, lessonId, startSec, isVisit, cfi, markedCfiRange, startCfi, audioSec, contentVersion } =
    params;
  const readerTarget = { cfi, markedCfiRange, startCfi, audioSec, contentVersion };
  const leavePlans = params.isFromSample ? navigation.popTo : navigation.replace;

  function startDownload(unlockedItem: TitleOrCourse): void {
    onDownload(unlockedItem);
    navigation.goBack();
  }

  return () => {
    const { account } = services.account.store.getState();
    if (!account || !item || !format || !canAccessFormat(account, item, format)) return false;

    if (isDownload) startDownload(item);
    else if (format === 'ebook') leavePlans('Reader', { titleId: item.id, ...readerTarget });
    else if (format === 'audio') leavePlans('Player', { titleId: item.id, startSec, isVisit, contentVersion });
    else if (format === 'course' && lessonId) {
      leavePlans('Lesson', { courseId: item.id, lessonId, startSec, isVisit });
    } else return false;
    return true;
  };
}
