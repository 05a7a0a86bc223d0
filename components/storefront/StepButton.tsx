import type { ReactElement } from 'react';

import type { SituationPage, SituationStep } from '@/domain/storefront/storefront';
import { useStepAccess } from '@/hooks/storefront/use-step-access';

import { Button } from '../ui/Button';

const ICON_BY_TARGET_KIND = { ebook: 'book', audio: 'headset', lesson: 'play' } as const;

interface StepButtonProps {
  page: SituationPage;
  step: SituationStep;
  onPress(): void;
}

export function StepButton({ page, step, onPress }: StepButtonProps): ReactElement {
  const number = page.steps.indexOf(step) + 1;
  return useStepAccess()(step) === 'locked' ? (
    <Button isAdvancing variant="gold" icon="lock-closed" label={`Unlock step ${number}`} onPress={onPress} />
  ) : (
    <Button
      isAdvancing
      icon={ICON_BY_TARGET_KIND[step.section.target.kind]}
      label={`Start step ${number}`}
      onPress={onPress}
    />
  );
}
