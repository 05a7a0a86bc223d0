import { useIsFocused, useNavigation, useNavigationState } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import { StepEndSheet } from '@/components/storefront/StepEndSheet';
import { useOpenCommitmentSheet } from '@/contexts/CommitmentSheetContext';
import { useServices } from '@/contexts/ServicesContext';
import type { SituationStep } from '@/domain/storefront/storefront';
import { useAccountAction } from '@/hooks/sample/use-account-action';
import { useSituationPage } from '@/hooks/storefront/use-storefront';
import type { Suggestion } from '@/services/practice/suggestions';

import type { StackNavigation, StackParamList } from './routes';

function PageOffer({ pageId, itemId }: { pageId: string; itemId: string }): ReactElement | null {
  const navigation = useNavigation<StackNavigation>();
  const isFocused = useIsFocused();
  const { playback, stepTracker } = useServices();
  const { part: page } = useSituationPage(pageId);
  const [endedStep, setEndedStep] = useState<SituationStep | null>(null);
  const openCommitmentSheet = useAccountAction('tryStep', useOpenCommitmentSheet());

  const handleStepEnd = useEffectEvent((step: SituationStep) => {
    if (step.item.id === itemId && page?.steps.some(({ id }) => id === step.id)) setEndedStep(step);
  });
  useEffect(() => stepTracker.subscribeToStepEnd((step) => handleStepEnd(step)), [stepTracker]);

  function returnToPage(nextStep?: SituationStep): void {
    setEndedStep(null);
    playback.pausePlayback();
    navigation.popTo('Situation', { pageId, stepId: nextStep?.id });
  }

  function startCommitment(suggestion: Suggestion): void {
    setEndedStep(null);
    openCommitmentSheet(suggestion);
  }

  if (!page || endedStep === null || !isFocused) return null;
  return (
    <StepEndSheet
      page={page}
      endedStep={endedStep}
      onContinue={returnToPage}
      onTryThis={startCommitment}
      onClose={() => setEndedStep(null)}
    />
  );
}

/** In a Reader, Player or Lesson of `itemId` above a situation page, offers the next step at the end of one. */
export function NextStepOffer({ itemId }: { itemId: string }): ReactElement | null {
  const params = useNavigationState((state) => state.routes.findLast(({ name }) => name === 'Situation')?.params);
  return params ? <PageOffer pageId={(params as StackParamList['Situation']).pageId} itemId={itemId} /> : null;
}
