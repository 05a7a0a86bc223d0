import type { ReactElement } from 'react';

import { COVER_COLORS } from '@/constants/palettes';
import type { CatalogItem } from '@/domain/catalog/catalog';
import type { CommitmentSource } from '@/domain/practice/commitment';

import { Cover } from '../catalog/Cover';

interface SourceCoverProps {
  source: CommitmentSource;
  /** Undefined while the device lacks the item's list entry. */
  item: CatalogItem | undefined;
  width: number;
}

export function SourceCover({ source, item, width }: SourceCoverProps): ReactElement {
  const fallback = { id: source.itemId, name: source.itemName, coverUrl: null, coverColor: COVER_COLORS.fallbackFill };
  return <Cover item={item ?? fallback} width={width} />;
}
