import { Badge } from '@mantine/core';
import { IconEdit, IconEye, IconEyeOff } from '@tabler/icons-react';
import type { ReactElement } from 'react';

import { ICON_SIZES } from '@/constants/layout';

import classes from './ui.module.css';

export const STATUS_LABELS = { draft: 'Draft', listed: 'Listed', unlisted: 'Unlisted' };
const STATUS_ICONS = { draft: IconEdit, listed: IconEye, unlisted: IconEyeOff };

export function StatusBadge({ status }: { status: keyof typeof STATUS_LABELS }): ReactElement {
  const StatusIcon = STATUS_ICONS[status];
  return (
    <Badge
      className={classes.statusBadge}
      data-status={status}
      color={status === 'listed' ? 'accent' : 'gray'}
      leftSection={<StatusIcon size={ICON_SIZES.xs} aria-hidden />}
    >
      {STATUS_LABELS[status]}
    </Badge>
  );
}
