import type { ReactElement } from 'react';

import { COVER_WIDTHS } from '@/constants/layout';
import type { CatalogItem } from '@/domain/catalog/catalog';
import { useIsNarrowWindow } from '@/hooks/theme/use-is-narrow-window';

import { CoverFan } from './CoverFan';
import { CenteredMessage } from '../ui/CenteredMessage';

interface CollectionHeaderProps {
  items: readonly CatalogItem[];
  name: string;
  description: string;
}

/** The top of a situation page or a shelf. */
export function CollectionHeader({ items, name, description }: CollectionHeaderProps): ReactElement {
  const isNarrowWindow = useIsNarrowWindow();
  return (
    <CenteredMessage
      illustration={<CoverFan items={items} coverWidth={isNarrowWindow ? COVER_WIDTHS.sm : COVER_WIDTHS.md} />}
      title={name}
      titleVariant={isNarrowWindow ? 'title' : 'largeTitle'}
      message={description}
    />
  );
}
