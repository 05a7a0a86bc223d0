import { useNavigation } from '@react-navigation/native';

import type { LibraryActions } from '@/components/library/library-actions';
import { useServices } from '@/contexts/ServicesContext';
import type { CatalogItem } from '@/domain/catalog/catalog';
import type { Bookmark } from '@/domain/sync/records';
import { useSampleFormats } from '@/hooks/sample/use-sample-formats';
import { getErrorMessage } from '@/services/api/error-messages';

import { useDownloadActions } from './use-download-actions';
import { useItemActions } from './use-item-actions';
import { useOpenContent } from './use-open-content';
import { useResumeItem } from './use-resume-item';
import type { ContentTarget } from '../navigation/content-target';
import type { TabScreenProps } from '../navigation/routes';

function getBookmarkTarget({ itemType, itemId, position, contentVersion }: Bookmark): ContentTarget {
  switch (itemType) {
    case 'ebook':
      return { format: 'ebook', params: { cfi: position, contentVersion } };
    case 'audio':
      return { format: 'audio', params: { startSec: Number(position), contentVersion, isVisit: true } };
    case 'lesson':
      return { format: 'course', params: { lessonId: itemId, startSec: Number(position), isVisit: true } };
  }
}

export function useLibraryActions(): LibraryActions {
  const navigation = useNavigation<TabScreenProps<'Library'>['navigation']>();
  const { itemCache, toasts } = useServices();
  const openContent = useOpenContent();
  const resumeItem = useResumeItem();
  const listSampleFormats = useSampleFormats();

  /** `CatalogItem` lacks the sample's range, so this needs the item's detail. */
  async function resumeFormat(item: CatalogItem, format: 'ebook' | 'audio'): Promise<void> {
    if (!listSampleFormats(item).includes(format)) return openContent(item, { format });
    try {
      const detail = itemCache.detailStore.getState().get(item.id) ?? (await itemCache.fetchDetail(item.id));
      if (navigation.isFocused()) resumeItem(detail);
    } catch (error) {
      toasts.showError(getErrorMessage(error));
    }
  }

  return {
    ...useDownloadActions(),
    onBrowseCatalog: () => navigation.navigate('Catalog'),
    onOpenAuthor: (authorId) => navigation.navigate('Author', { authorId }),
    onOpenBookmark: (item, bookmark) => openContent(item, getBookmarkTarget(bookmark)),
    onOpenFormat: (item, format) => openContent(item, { format }),
    // The title may not be loaded yet, so the Reader checks the entitlement.
    onOpenHighlight: ({ titleId, cfiRange, contentVersion }) =>
      navigation.navigate('Reader', { titleId, cfi: cfiRange, contentVersion }),
    onOpenItem: useItemActions().onOpenItem,
    onResumeFormat: resumeFormat,
    onResumeItem: resumeItem,
  };
}
