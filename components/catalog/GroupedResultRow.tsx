import type { ReactElement } from 'react';

import type { CatalogItem } from '@/domain/catalog/catalog';
import type { SectionResult } from '@/domain/catalog/catalog-endpoints';
import type { CatalogSearch } from '@/hooks/catalog/use-catalog-search';

import { type ItemActions, ItemRow } from './ItemRow';
import { SectionResultRow } from './SectionResultRow';
import { GroupHeading } from '../ui/GroupHeading';

/** Section results are inserted after this many items, so that they stay near the top of a long list. */
const LEADING_ITEM_COUNT = 3;

interface GroupedResultRowProps extends ItemActions {
  item: CatalogItem;
  search: Pick<CatalogSearch, 'items' | 'sections'>;
  onOpenSection(result: SectionResult): void;
}

/** A row of the catalog list. When a search also found sections, it adds the headings and sections that adjoin it. */
export function GroupedResultRow({ item, search, onOpenSection, ...itemActions }: GroupedResultRowProps): ReactElement {
  const { items = [], sections } = search;
  const leadingItems = sections.length > 0 ? items.slice(0, LEADING_ITEM_COUNT) : [];
  return (
    <>
      {item === leadingItems[0] && <GroupHeading>Titles</GroupHeading>}
      <ItemRow item={item} {...itemActions} />
      {item === leadingItems.at(-1) && (
        <>
          <GroupHeading>Chapters and lessons</GroupHeading>
          {sections.map((result) => (
            <SectionResultRow
              key={`${result.item.id}/${result.section.index}`}
              result={result}
              onPress={() => onOpenSection(result)}
            />
          ))}
          {items.length > LEADING_ITEM_COUNT && <GroupHeading>More titles</GroupHeading>}
        </>
      )}
    </>
  );
}
