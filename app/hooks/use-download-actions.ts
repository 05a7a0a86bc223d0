import { useNavigation } from '@react-navigation/native';

import { useServices } from '@/contexts/ServicesContext';
import type { ContentFormat } from '@/domain/billing/plans';
import type { TitleOrCourse } from '@/domain/catalog/catalog';
import type { DownloadActions } from '@/hooks/downloads/use-status-action';
import { getErrorMessage } from '@/services/api/error-messages';
import { listItemFormats } from '@/services/downloads/downloads';

import { useMemberAction } from './use-member-action';
import type { StackNavigation } from '../navigation/routes';

/** The callbacks of a download control. A guest signs in first, and a member with no format of the item sees Plans. */
export function useDownloadActions(): DownloadActions {
  const navigation = useNavigation<StackNavigation>();
  const { downloads, toasts } = useServices();

  function openPlans(item: TitleOrCourse, format?: ContentFormat): void {
    navigation.navigate('Plans', { itemId: item.id, format, isDownload: true });
  }

  async function requestDownload(item: TitleOrCourse): Promise<void> {
    try {
      const isQueued = await downloads.requestDownload(item);
      if (!isQueued) openPlans(item, listItemFormats(item)[0]);
      else if (downloads.isWaitingForWifi()) {
        const action = { label: 'Download anyway', onPress: () => downloads.allowMeteredNetwork(item.id) };
        toasts.showToast({ message: 'This will download on Wi-Fi', action });
      }
    } catch (error) {
      toasts.showError(getErrorMessage(error));
    }
  }

  return { onDownload: useMemberAction(requestDownload), onOpenPlans: openPlans };
}
