import type { ReactElement } from 'react';

import type { SituationPage, SituationStep } from '@/domain/storefront/storefront';
import { useDoneStepIds } from '@/hooks/storefront/use-done-step-ids';
import type { Suggestion } from '@/services/practice/suggestions';
import { findNextStep } from '@/services/storefront/step-progress';

import { StepButton } from './StepButton';
import { StepRow } from './StepRow';
import { TryStepButton } from './TryStepButton';
import { Celebration } from '../ui/Celebration';
import { CenteredMessage } from '../ui/CenteredMessage';
import { GroupHeading } from '../ui/GroupHeading';
import { ProgressBar } from '../ui/ProgressBar';
import { Sheet } from '../ui/Sheet';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';

interface StepEndSheetProps {
  page: SituationPage;
  endedStep: SituationStep;
  /** Returns to the page, which then opens `nextStep`. */
  onContinue(nextStep?: SituationStep): void;
  onTryThis(suggestion: Suggestion): void;
  onClose(): void;
}

export function StepEndSheet({ page, endedStep, onContinue, onTryThis, onClose }: StepEndSheetProps): ReactElement {
  const { name, steps } = page;
  const doneStepIds = useDoneStepIds(page);
  const nextStep = findNextStep(page, doneStepIds, endedStep.id);

  if (!nextStep) {
    const title = 'Every step is done';
    return (
      <Sheet isTitleHidden title={title} gap="md" onClose={onClose}>
        <CenteredMessage
          illustration={<Celebration icon="trophy" />}
          title={title}
          message={`You finished “${name}”. Take one idea into your week.`}
        />
        <TryStepButton step={endedStep} onTryThis={onTryThis} />
        <TextButton isAdvancing label="See all steps" onPress={() => onContinue()} />
      </Sheet>
    );
  }

  const endedNumber = steps.findIndex(({ id }) => id === endedStep.id) + 1;
  const openNextStep = (): void => onContinue(nextStep);
  return (
    <Sheet title={`Step ${endedNumber} of ${steps.length} done`} gap="sm" onClose={onClose}>
      <Text color="secondaryText">{name}</Text>
      <ProgressBar label="Steps done" percent={(100 * doneStepIds.length) / steps.length} />
      <Column>
        <GroupHeading>Up next</GroupHeading>
        <StepRow isCurrent isDone={false} step={nextStep} number={steps.indexOf(nextStep) + 1} onPress={openNextStep} />
      </Column>
      <StepButton page={page} step={nextStep} onPress={openNextStep} />
      <TextButton label="Stay here" onPress={onClose} />
    </Sheet>
  );
}
