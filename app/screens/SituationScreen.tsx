import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent } from 'react';

import { MiniPlayer } from '@/components/playback/MiniPlayer';
import { CollectionHeader } from '@/components/storefront/CollectionHeader';
import { CollectionPlaceholder } from '@/components/storefront/CollectionPlaceholder';
import { SituationContent } from '@/components/storefront/SituationContent';
import { Screen } from '@/components/ui/Screen';
import { useLoadedSource } from '@/hooks/playback/use-playback';
import { useSituationPage } from '@/hooks/storefront/use-storefront';
import { listPageItems } from '@/services/storefront/select-covers';

import { useOpenPlayer } from '../hooks/use-open-player';
import { useOpenSection } from '../hooks/use-open-section';
import { useTryThis } from '../hooks/use-try-this';
import { ReaderPreparation } from '../navigation/ReaderPreparation';
import type { StackScreenProps } from '../navigation/routes';

export function SituationScreen({ navigation, route }: StackScreenProps<'Situation'>): ReactElement {
  const { pageId, stepId } = route.params;
  const result = useSituationPage(pageId);
  const page = result.part;
  const items = page ? listPageItems(page) : [];
  const isFocused = useIsFocused();
  const openSection = useOpenSection();
  const openPlayer = useOpenPlayer();
  const tryThis = useTryThis();
  const loadedItemId = useLoadedSource()?.item.id;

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
        <SituationContent page={page} onOpenStep={openSection} onTryThis={tryThis} />
      ) : (
        <CollectionPlaceholder
          result={result}
          removedTitle="This page is no longer here"
          onOpenCatalog={() => navigation.popTo('Tabs', { screen: 'Catalog' })}
        />
      )}
      {items.some(({ id }) => id === loadedItemId) && <MiniPlayer onOpen={openPlayer} />}
      <ReaderPreparation />
    </Screen>
  );
}
