import { ActionIcon, Group, Text } from '@mantine/core';
import { IconChevronLeft, IconChevronRight } from '@tabler/icons-react';
import type { ReactElement } from 'react';

import { ICON_SIZES } from '@/constants/layout';

import { PAGE_SIZE } from './use-catalog-rows';

interface CatalogPagerProps {
  page: number;
  totalCount: number;
  onChange(page: number): void;
}

export function CatalogPager({ page, totalCount, onChange }: CatalogPagerProps): ReactElement {
  const firstNumber = (page - 1) * PAGE_SIZE + 1;
  const lastNumber = Math.min(page * PAGE_SIZE, totalCount);
  const [first, last, total] = [firstNumber, lastNumber, totalCount].map((number) => number.toLocaleString('en'));
  return (
    <Group gap={0} ml="auto" wrap="nowrap">
      <Text role="status" size="sm" c="dimmed" mr="xs">
        {first}–{last} of {total}
      </Text>
      {totalCount > PAGE_SIZE && (
        <ActionIcon.Group>
          <ActionIcon
            variant="default"
            aria-label="Previous page"
            disabled={page === 1}
            onClick={() => onChange(page - 1)}
          >
            <IconChevronLeft size={ICON_SIZES.sm} aria-hidden />
          </ActionIcon>
          <ActionIcon
            variant="default"
            aria-label="Next page"
            disabled={lastNumber === totalCount}
            onClick={() => onChange(page + 1)}
          >
            <IconChevronRight size={ICON_SIZES.sm} aria-hidden />
          </ActionIcon>
        </ActionIcon.Group>
      )}
    </Group>
  );
}
