import { Box, Group, Skeleton, Stack, Text } from '@mantine/core';
import type { ReactElement } from 'react';

import { COVER_ASPECT_RATIO, COVER_WIDTHS } from '@/constants/layout';
import type { ItemRow } from '@/domain/admin/item-endpoints';
import { formatByline } from '@/domain/catalog/catalog';

import { Cover } from '../ui/Cover';
import { StatusBadge } from '../ui/StatusBadge';

interface ItemSummaryProps {
  /** Undefined while it loads, and null when the item was deleted. */
  row: ItemRow | null | undefined;
  /** Replaces the item's name. */
  heading?: string;
  /** Replaces the byline. */
  detail?: string;
  /** A third line. */
  note?: string;
  size?: 'xs' | 'md';
}

/** A cover, a name and a byline, with a mark when members do not see the item. */
export function ItemSummary({ row, heading, detail, note, size = 'xs' }: ItemSummaryProps): ReactElement {
  if (row === undefined) return <Skeleton flex={1} h={COVER_WIDTHS[size] / COVER_ASPECT_RATIO} />;
  if (row === null) {
    return (
      <Text c="dimmed" flex={1}>
        A deleted draft
      </Text>
    );
  }
  return (
    <Group gap="sm" wrap="nowrap" flex={1} miw={0}>
      <Cover item={row} size={size} />
      <Box flex={1} miw={0}>
        <Text ff="heading" fw={600} fz={size === 'md' ? 'h3' : undefined} truncate title={heading ?? row.name}>
          {heading ?? row.name}
        </Text>
        <Text size="sm" c="dimmed" truncate>
          {detail ?? formatByline(row)}
        </Text>
        {note && (
          <Text size="sm" truncate>
            {note}
          </Text>
        )}
      </Box>
      {row.status !== 'listed' && (
        <Stack gap={0} align="flex-end" flex="none">
          <StatusBadge status={row.status} />
          <Text size="xs" c="dimmed">
            Not shown to members
          </Text>
        </Stack>
      )}
    </Group>
  );
}
