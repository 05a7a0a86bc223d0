import { Box, Group, Skeleton, Text } from '@mantine/core';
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
}

/** A cover, a name and a byline, with a mark when members do not see the item. */
export function ItemSummary({ row, heading, detail }: ItemSummaryProps): ReactElement {
  if (row === undefined) return <Skeleton flex={1} h={COVER_WIDTHS.xs / COVER_ASPECT_RATIO} />;
  if (row === null) {
    return (
      <Text c="dimmed" flex={1}>
        A deleted draft
      </Text>
    );
  }
  return (
    <Group gap="sm" wrap="nowrap" flex={1} miw={0}>
      <Cover item={row} />
      <Box flex={1} miw={0}>
        <Text ff="heading" fw={600} truncate title={heading ?? row.name}>
          {heading ?? row.name}
        </Text>
        <Text size="sm" c="dimmed" truncate>
          {detail ?? formatByline(row)}
        </Text>
      </Box>
      {row.status !== 'listed' && (
        <Group gap="xs" wrap="nowrap" flex="none">
          <Text size="sm" c="dimmed">
            Not shown to members
          </Text>
          <StatusBadge status={row.status} />
        </Group>
      )}
    </Group>
  );
}
