import type { ReactElement } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { TitleOrCourse } from '@/domain/catalog/catalog';
import { useDownloadStatus } from '@/hooks/downloads/use-download-status';
import { type DownloadActions, useStatusAction } from '@/hooks/downloads/use-status-action';
import { isInProgress } from '@/services/downloads/download-status';

import { DownloadStatusLine } from './DownloadStatusLine';
import { STATUS_APPEARANCES } from './status-appearance';
import { WifiOnlySwitch } from './WifiOnlySwitch';
import { ItemSummary } from '../catalog/ItemSummary';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

interface DownloadSheetProps extends DownloadActions {
  item: TitleOrCourse;
  onClose(): void;
}

/** Explains a download's status and offers what can be done about it. */
export function DownloadSheet({ item, onClose, ...actions }: DownloadSheetProps): ReactElement | null {
  const { downloads } = useServices();
  const status = useDownloadStatus(item.id);
  const statusAction = useStatusAction(item, status, actions);
  if (!status) return null;

  function runAction(action: () => void): void {
    onClose();
    action();
  }

  const removal = isInProgress(status)
    ? { label: 'Cancel download', onPress: () => downloads.cancelDownload(item.id) }
    : { label: 'Remove download', onPress: () => downloads.deleteDownload(item.id) };

  return (
    <Sheet isTitleHidden title={`Download of ${item.name}`} gap="md" onClose={onClose}>
      <ItemSummary item={item}>
        <DownloadStatusLine status={status} />
      </ItemSummary>
      <Text color="secondaryText">{STATUS_APPEARANCES[status.kind].explanation}</Text>
      {status.kind === 'waitingForWifi' && <WifiOnlySwitch />}
      {statusAction && <Button {...statusAction} onPress={() => runAction(statusAction.onPress)} />}
      <ListRow
        icon="trash-outline"
        color="danger"
        accessory={null}
        label={removal.label}
        onPress={() => runAction(removal.onPress)}
      />
    </Sheet>
  );
}
