import { useIsFocused, useNavigation, useNavigationState } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import { StepEndSheet } from '@/components/storefront/StepEndSheet';
import { useServices } from '@/contexts/ServicesContext';
import type { SituationStep } from '@/domain/storefront/storefront';
import { useSituationPage } from '@/hooks/storefront/use-storefront';

import type { StackNavigation, StackParamList } from './routes';

function PageOffer({ pageId, itemId }: { pageId: string; itemId: string }): ReactElement | null {
  const navigation = useNavigation<StackNavigation>();
  const isFocused = useIsFocused();
  const { playback, stepTracker } = useServices();
  const { part: page } = useSituationPage(pageId);
  const [endedStepId, setEndedStepId] = useState<string | null>(null);

  const handleStepEnd = useEffectEvent((step: SituationStep) => {
    if (step.item.id === itemId && page?.steps.some(({ id }) => id === step.id)) setEndedStepId(step.id);
  });
  useEffect(() => stepTracker.subscribeToStepEnd((step) => handleStepEnd(step)), [stepTracker]);

  function returnToPage(nextStep?: SituationStep): void {
    setEndedStepId(null);
    playback.pausePlayback();
    navigation.popTo('Situation', { pageId, stepId: nextStep?.id });
  }

  if (!page || endedStepId === null || !isFocused) return null;
  return (
    <StepEndSheet
      page={page}
      endedStepId={endedStepId}
      onContinue={returnToPage}
      onClose={() => setEndedStepId(null)}
    />
  );
}

/** In a Reader, Player or Lesson of `itemId` above a situation page, offers the next step at the end of one. */
export function NextStepOffer({ itemId }: { itemId: string }): ReactElement | null {
  const params = useNavigationState((state) => state.routes.findLast(({ name }) => name === 'Situation')?.params);
  return params ? <PageOffer pageId={(params as StackParamList['Situation']).pageId} itemId={itemId} /> : null;
}
