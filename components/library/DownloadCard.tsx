import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useServices } from '@/contexts/ServicesContext';
import type { TitleOrCourse } from '@/domain/catalog/catalog';
import { useDownloadStatus } from '@/hooks/downloads/use-download-status';
import { type DownloadActions, useStatusAction } from '@/hooks/downloads/use-status-action';
import { useIsNarrowWindow } from '@/hooks/theme/use-is-narrow-window';
import { isInProgress } from '@/services/downloads/download-status';

import { LibraryCard } from './LibraryCard';
import { OptionsButton } from './OptionsButton';
import { ItemSummary } from '../catalog/ItemSummary';
import { DownloadStatusLine } from '../downloads/DownloadStatusLine';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';

interface DownloadCardProps {
  item: TitleOrCourse;
  actions: DownloadActions;
  onOpen(): void;
  onOpenOptions(): void;
}

export function DownloadCard({ item, actions, onOpen, onOpenOptions }: DownloadCardProps): ReactElement | null {
  const { downloads } = useServices();
  const isNarrowWindow = useIsNarrowWindow();
  const status = useDownloadStatus(item.id);
  const statusAction = useStatusAction(item, status, actions);
  if (!status) return null;

  const actionButton = statusAction && <Button isSmall {...statusAction} />;
  const controls = isInProgress(status) ? (
    <IconButton
      icon="close"
      label={`Cancel download of ${item.name}`}
      style={styles.cancelButton}
      onPress={() => downloads.cancelDownload(item.id)}
    />
  ) : (
    <>
      {!isNarrowWindow && actionButton}
      <OptionsButton subject={item.name} onPress={onOpenOptions} />
    </>
  );

  return (
    <LibraryCard onPress={onOpen} controls={controls} footer={(isNarrowWindow || isInProgress(status)) && actionButton}>
      <ItemSummary item={item}>
        <DownloadStatusLine status={status} />
      </ItemSummary>
    </LibraryCard>
  );
}

const styles = StyleSheet.create({ cancelButton: { marginLeft: SPACING.sm } });
