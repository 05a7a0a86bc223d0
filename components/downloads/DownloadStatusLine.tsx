import type { ReactElement } from 'react';

import type { DownloadStatus } from '@/services/downloads/download-status';

import { STATUS_APPEARANCES } from './status-appearance';
import { Icon } from '../ui/Icon';
import { ProgressBar } from '../ui/ProgressBar';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

export function DownloadStatusLine({ status }: { status: DownloadStatus }): ReactElement {
  const { icon, color } = STATUS_APPEARANCES[status.kind];
  const isDone = status.kind === 'done';
  return (
    <Column gap="xs">
      <Row gap="xs">
        {isDone && <Icon name={icon} size="sm" color={color} />}
        <Text variant="caption" color={isDone ? 'secondaryText' : color}>
          {status.description}
        </Text>
      </Row>
      {status.kind === 'downloading' && <ProgressBar label="Download progress" percent={status.percent} />}
    </Column>
  );
}
