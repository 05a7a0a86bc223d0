import type { ReactElement } from 'react';

import { ItemRow } from '@/components/catalog/ItemRow';
import { CollectionHeader, CollectionTitle } from '@/components/storefront/CollectionHeader';
import { CollectionPlaceholder } from '@/components/storefront/CollectionPlaceholder';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Column } from '@/components/ui/Stack';
import { useShelf } from '@/hooks/storefront/use-storefront';

import { useItemActions } from '../hooks/use-item-actions';
import type { StackScreenProps } from '../navigation/routes';

export function ShelfScreen({ navigation, route }: StackScreenProps<'Shelf'>): ReactElement {
  const result = useShelf(route.params.shelfId);
  const shelf = result.part;
  const itemActions = useItemActions();

  return (
    <Screen tintColor={shelf?.items[0]?.coverColor}>
      <CollectionHeader items={shelf?.items ?? []} onBack={navigation.goBack} />
      {shelf ? (
        <ScrollContent>
          <CollectionTitle name={shelf.name} description={shelf.description} />
          <Column>
            {shelf.items.map((item) => (
              <ItemRow key={item.id} item={item} {...itemActions} />
            ))}
          </Column>
        </ScrollContent>
      ) : (
        <CollectionPlaceholder
          result={result}
          removedTitle="This shelf is no longer here"
          onOpenCatalog={() => navigation.popTo('Tabs', { screen: 'Catalog' })}
        />
      )}
    </Screen>
  );
}
