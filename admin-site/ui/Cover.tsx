import { Box } from '@mantine/core';
import type { ReactElement } from 'react';

import { COVER_ASPECT_RATIO, COVER_WIDTHS } from '@/constants/layout';
import type { CatalogItem } from '@/domain/catalog/catalog';

import classes from './ui.module.css';

interface CoverProps {
  item: Pick<CatalogItem, 'coverUrl' | 'coverColor'>;
  size?: keyof typeof COVER_WIDTHS;
}

/** Decorative: the item's name must be shown beside it. */
export function Cover({ item, size = 'xs' }: CoverProps): ReactElement {
  const width = COVER_WIDTHS[size];
  return (
    <Box className={classes.cover} w={width} h={width / COVER_ASPECT_RATIO} bg={item.coverColor}>
      {item.coverUrl && <img src={item.coverUrl} alt="" loading="lazy" />}
    </Box>
  );
}
