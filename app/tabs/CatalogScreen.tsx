import { type ReactElement, useState } from 'react';

import { CatalogFilterBar, NO_FILTERS } from '@/components/catalog/CatalogFilterBar';
import { CatalogResults } from '@/components/catalog/CatalogResults';
import { CatalogSearchField } from '@/components/catalog/CatalogSearchField';
import { GroupedResultRow } from '@/components/catalog/GroupedResultRow';
import { CatalogShelves } from '@/components/storefront/CatalogShelves';
import { SituationResult } from '@/components/storefront/SituationResult';
import { EmptyState } from '@/components/ui/EmptyState';
import { FixedContent } from '@/components/ui/FixedContent';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { searchCatalogEndpoint } from '@/domain/catalog/catalog-endpoints';
import { getStorefrontEndpoint } from '@/domain/storefront/storefront-endpoints';
import { useCatalogSearch } from '@/hooks/catalog/use-catalog-search';
import { useStorefront } from '@/hooks/storefront/use-storefront';

import { useItemActions } from '../hooks/use-item-actions';
import { useOpenSection } from '../hooks/use-open-section';
import { useRefetchOnFocus } from '../hooks/use-refetch-on-focus';
import type { TabScreenProps } from '../navigation/routes';

export function CatalogScreen({ navigation, route }: TabScreenProps<'Catalog'>): ReactElement {
  const filters = route.params ?? NO_FILTERS;
  const [text, setText] = useState('');
  const [clearCount, setClearCount] = useState(0);
  const query = { ...filters, text: text || undefined };
  const search = useCatalogSearch(query);
  const storefrontResult = useStorefront();
  const itemActions = useItemActions();
  const openSection = useOpenSection();
  useRefetchOnFocus(getStorefrontEndpoint);
  useRefetchOnFocus(searchCatalogEndpoint);

  function renderHeader(): ReactElement | undefined {
    const { error, isFetchNextPageError, situationPage } = search;
    if (error && !isFetchNextPageError) return undefined;
    if (!Object.values(query).some(Boolean)) {
      const openShelf = (shelfId: string): void => navigation.navigate('Shelf', { shelfId });
      return <CatalogShelves result={storefrontResult} onOpenItem={itemActions.onOpenItem} onOpenShelf={openShelf} />;
    }
    if (!situationPage) return undefined;
    const openPage = (): void => navigation.navigate('Situation', { pageId: situationPage.id });
    return <SituationResult page={situationPage} onPress={openPage} />;
  }

  function clearSearch(): void {
    setText('');
    setClearCount(clearCount + 1);
    navigation.setParams(NO_FILTERS);
  }

  return (
    <Screen isTab>
      <TabHeader title="Catalog" />
      <FixedContent>
        <CatalogSearchField key={clearCount} onSearch={setText} />
        <CatalogFilterBar filters={filters} onChange={navigation.setParams} />
      </FixedContent>
      <CatalogResults
        search={search}
        header={renderHeader()}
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
            title={search.situationPage ? 'No titles match' : 'Nothing matches'}
            message="Describe it in other words, or use fewer filters."
            action={{ label: 'Show everything', onPress: clearSearch }}
          />
        }
      />
    </Screen>
  );
}
