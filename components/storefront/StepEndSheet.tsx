import type { ReactElement } from 'react';

import type { SituationPage, SituationStep } from '@/domain/storefront/storefront';
import { useDoneStepIds } from '@/hooks/storefront/use-done-step-ids';
import { findNextStep } from '@/services/storefront/step-progress';

import { StepButton } from './StepButton';
import { StepRow } from './StepRow';
import { Button } from '../ui/Button';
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
  endedStepId: string;
  /** Returns to the page, which then opens `nextStep`. */
  onContinue(nextStep?: SituationStep): void;
  onClose(): void;
}

export function StepEndSheet({ page, endedStepId, onContinue, onClose }: StepEndSheetProps): ReactElement {
  const { name, steps } = page;
  const doneStepIds = useDoneStepIds(page);
  const nextStep = findNextStep(page, doneStepIds, endedStepId);
  const closeButton = <TextButton label="Stay here" onPress={onClose} />;

  if (!nextStep) {
    const title = 'Every step is done';
    return (
      <Sheet isTitleHidden title={title} gap="md" onClose={onClose}>
        <CenteredMessage
          illustration={<Celebration icon="trophy" />}
          title={title}
          message={`You finished “${name}”. Pick one idea and try it this week.`}
        />
        <Button isAdvancing label="See all steps" onPress={() => onContinue()} />
        {closeButton}
      </Sheet>
    );
  }

  const endedNumber = steps.findIndex(({ id }) => id === endedStepId) + 1;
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
      {closeButton}
    </Sheet>
  );
}
