import type { ReactElement } from 'react';

import { COVER_WIDTHS } from '@/constants/layout';
import type { CatalogItem } from '@/domain/catalog/catalog';
import { useIsNarrowWindow } from '@/hooks/theme/use-is-narrow-window';

import { CoverFan } from './CoverFan';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

/** The header of a situation page or a shelf. `items` is empty until it has loaded. */
export function CollectionHeader({ items, onBack }: { items: readonly CatalogItem[]; onBack(): void }): ReactElement {
  const coverWidth = useIsNarrowWindow() ? COVER_WIDTHS.sm : COVER_WIDTHS.md;
  return (
    <ScreenHeader onBack={onBack}>
      <Column align="center">
        <CoverFan items={items} coverWidth={coverWidth} />
      </Column>
    </ScreenHeader>
  );
}

export function CollectionTitle({ name, description }: { name: string; description: string }): ReactElement {
  return (
    <Column gap="sm">
      <Text role="heading" variant={useIsNarrowWindow() ? 'title' : 'largeTitle'} align="center">
        {name}
      </Text>
      <Text color="secondaryText" align="center">
        {description}
      </Text>
    </Column>
  );
}
