import { Box, Group, Text } from '@mantine/core';
import type { ReactElement } from 'react';

import { type CatalogItem, formatAuthorNames } from '@/domain/catalog/catalog';

import { Cover } from './Cover';
import classes from './ui.module.css';

export function QuotationText({ children }: { children: string }): ReactElement {
  return <blockquote className={classes.quotation}>{children}</blockquote>;
}

interface CitationSourceProps {
  /** Undefined for an item that has been deleted. */
  item: CatalogItem | undefined;
  sectionName: string;
}

export function CitationSource({ item, sectionName }: CitationSourceProps): ReactElement {
  return (
    <Group gap="sm" wrap="nowrap">
      {item && <Cover item={item} />}
      <Box miw={0}>
        <Text size="sm" fw={600} truncate>
          {sectionName}
        </Text>
        <Text size="sm" c="dimmed" truncate>
          {item ? `${item.name} · ${formatAuthorNames(item)}` : 'No longer in the catalog'}
        </Text>
      </Box>
    </Group>
  );
}
