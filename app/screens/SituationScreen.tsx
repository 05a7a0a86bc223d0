import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent } from 'react';

import { CollectionPlaceholder } from '@/components/storefront/CollectionPlaceholder';
import { SituationContent } from '@/components/storefront/SituationContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useSituationPage } from '@/hooks/storefront/use-storefront';

import { useOpenSection } from '../hooks/use-open-section';
import type { StackScreenProps } from '../navigation/routes';

export function SituationScreen({ navigation, route }: StackScreenProps<'Situation'>): ReactElement {
  const { pageId, stepId } = route.params;
  const result = useSituationPage(pageId);
  const page = result.part;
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
    <Screen tintColor={page?.steps[0]?.item.coverColor}>
      <ScreenHeader onBack={navigation.goBack} />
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
