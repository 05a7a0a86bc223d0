import type { ReactElement } from 'react';

import type { DownloadStatus } from '@/services/downloads/download-status';

import { DownloadControl, type DownloadControlProps } from './DownloadControl';
import { DownloadStatusIcon } from './DownloadStatusIcon';
import { STATUS_APPEARANCES } from './status-appearance';
import { ActionBarItem } from '../ui/ActionBar';

function getLabel(status: DownloadStatus | null): string {
  if (!status) return 'Download';
  return status.kind === 'downloading' ? `${Math.floor(status.percent)}%` : STATUS_APPEARANCES[status.kind].shortLabel;
}

/** The download control of an `ActionBar`. */
export function DownloadAction(props: DownloadControlProps): ReactElement {
  return (
    <DownloadControl
      {...props}
      renderButton={(status, buttonProps) => (
        <ActionBarItem
          label={getLabel(status)}
          icon={<DownloadStatusIcon status={status} />}
          isActive={status?.kind === 'done'}
          {...buttonProps}
        />
      )}
    />
  );
}
