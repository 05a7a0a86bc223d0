import { type ReactElement, useState } from 'react';

import type { TitleOrCourse } from '@/domain/catalog/catalog';
import { useDownloadStatus } from '@/hooks/downloads/use-download-status';
import type { DownloadActions } from '@/hooks/downloads/use-status-action';
import type { DownloadStatus } from '@/services/downloads/download-status';

import { DownloadSheet } from './DownloadSheet';
import { STATUS_APPEARANCES } from './status-appearance';
import type { TouchableProps } from '../ui/Touchable';

export interface DownloadControlProps extends DownloadActions {
  item: TitleOrCourse;
}

interface RenderProps {
  renderButton(status: DownloadStatus | null, buttonProps: TouchableProps): ReactElement;
}

/** The behaviour of a download button: a press starts the download, or opens its sheet once it exists. */
export function DownloadControl({ renderButton, ...props }: DownloadControlProps & RenderProps): ReactElement {
  const status = useDownloadStatus(props.item.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const buttonProps: TouchableProps = status
    ? {
        'aria-label': `${STATUS_APPEARANCES[status.kind].shortLabel}: ${status.description}`,
        onPress: () => setIsSheetOpen(true),
      }
    : { 'aria-label': 'Download', onPress: () => props.onDownload(props.item) };

  return (
    <>
      {renderButton(status, buttonProps)}
      {isSheetOpen && <DownloadSheet {...props} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
