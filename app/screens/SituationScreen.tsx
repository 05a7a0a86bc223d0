import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent } from 'react';

import { CollectionHeader } from '@/components/storefront/CollectionHeader';
import { CollectionPlaceholder } from '@/components/storefront/CollectionPlaceholder';
import { SituationContent } from '@/components/storefront/SituationContent';
import { Screen } from '@/components/ui/Screen';
import { useSituationPage } from '@/hooks/storefront/use-storefront';
import { listPageItems } from '@/services/storefront/select-covers';

import { useOpenSection } from '../hooks/use-open-section';
import type { StackScreenProps } from '../navigation/routes';

export function SituationScreen({ navigation, route }: StackScreenProps<'Situation'>): ReactElement {
  const { pageId, stepId } = route.params;
  const result = useSituationPage(pageId);
  const page = result.part;
  const items = page ? listPageItems(page) : [];
  const isFocused = useIsFocused();
  const openSection = useOpenSection();

  const openRequestedStep = useEffectEvent(() => {
    navigation.setParams({ stepId: undefined });
    const step = page?.steps.find(({ id }) => id === stepId);
    if (step) openSection(step);
  });
  useEffect(() => {
    if (isFocused && stepId !== undefined) openRequestedStep();
  }, [isFocused, stepId]);

  return (
    <Screen tintColor={items[0]?.coverColor}>
      <CollectionHeader items={items} onBack={navigation.goBack} />
      {page ? (
        <SituationContent page={page} onOpenStep={openSection} />
      ) : (
        <CollectionPlaceholder
          result={result}
          removedTitle="This page is no longer here"
          onOpenCatalog={() => navigation.popTo('Tabs', { screen: 'Catalog' })}
        />
      )}
    </Screen>
  );
}
