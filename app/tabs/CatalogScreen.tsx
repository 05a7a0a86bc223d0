import { type ReactElement, useState } from 'react';

import { CatalogFilterBar, NO_FILTERS } from '@/components/catalog/CatalogFilterBar';
import { CatalogResults } from '@/components/catalog/CatalogResults';
import { GroupedResultRow } from '@/components/catalog/GroupedResultRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { FixedContent } from '@/components/ui/FixedContent';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { TabHeader } from '@/components/ui/TabHeader';
import { useDebouncedText } from '@/hooks/api/use-debounced-text';
import { useCatalogSearch } from '@/hooks/catalog/use-catalog-search';

import { useItemActions } from '../hooks/use-item-actions';
import { useOpenSection } from '../hooks/use-open-section';
import type { TabScreenProps } from '../navigation/routes';

export function CatalogScreen({ navigation, route }: TabScreenProps<'Catalog'>): ReactElement {
  const filters = route.params ?? NO_FILTERS;
  const [text, setText] = useState('');
  const search = useCatalogSearch({ ...filters, text: useDebouncedText(text) || undefined });
  const itemActions = useItemActions();
  const openSection = useOpenSection();

  function clearSearch(): void {
    setText('');
    navigation.setParams(NO_FILTERS);
  }

  return (
    <Screen isTab>
      <TabHeader title="Catalog" />
      <FixedContent>
        <SearchField
          label="Search the catalog"
          placeholder="A problem, title or author"
          value={text}
          onChangeText={setText}
        />
        <CatalogFilterBar filters={filters} onChange={navigation.setParams} />
      </FixedContent>
      <CatalogResults
        search={search}
        renderRow={(item) => (
          <GroupedResultRow item={item} search={search} onOpenSection={openSection} {...itemActions} />
        )}
        errorAction={{
          label: 'Go to Downloads',
          onPress: () => navigation.navigate('Library', { section: 'downloads' }),
        }}
        emptyState={
          <EmptyState
            icon="search-outline"
            title="Nothing matches"
            message="Describe it in other words, or use fewer filters."
            action={{ label: 'Show everything', onPress: clearSearch }}
          />
        }
      />
    </Screen>
  );
}
