import { Center } from '@mantine/core';
import { IconBook2 } from '@tabler/icons-react';
import type { ReactElement } from 'react';

import { COVER_ASPECT_RATIO, COVER_WIDTHS } from '@/constants/layout';
import { COVER_COLORS } from '@/constants/palettes';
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
    <Center className={classes.cover} w={width} h={width / COVER_ASPECT_RATIO} bg={item.coverColor}>
      {item.coverUrl ? (
        <img src={item.coverUrl} alt="" loading="lazy" />
      ) : (
        <IconBook2 size={width / 2} color={COVER_COLORS.labelFill} aria-hidden />
      )}
    </Center>
  );
}
