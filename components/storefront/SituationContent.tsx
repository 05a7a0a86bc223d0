import { Fragment, type ReactElement } from 'react';

import { formatPageLength, type SituationPage, type SituationStep } from '@/domain/storefront/storefront';
import { useDoneStepIds } from '@/hooks/storefront/use-done-step-ids';
import { useFirstSync } from '@/hooks/sync/use-first-sync';
import type { Suggestion } from '@/services/practice/suggestions';
import { findNextStep } from '@/services/storefront/step-progress';

import { CollectionTitle } from './CollectionHeader';
import { StepButton } from './StepButton';
import { StepRow } from './StepRow';
import { TryStepButton } from './TryStepButton';
import { Banner } from '../ui/Banner';
import { ErrorBanner } from '../ui/ErrorBanner';
import { FixedContent } from '../ui/FixedContent';
import { GroupHeading } from '../ui/GroupHeading';
import { ScrollContent } from '../ui/ScrollContent';
import { Column } from '../ui/Stack';

interface SituationContentProps {
  page: SituationPage;
  onOpenStep(step: SituationStep): void;
  onTryThis(suggestion: Suggestion): void;
}

export function SituationContent({ page, onOpenStep, onTryThis }: SituationContentProps): ReactElement {
  const { name, steps } = page;
  const { failure } = useFirstSync();
  const doneStepIds = useDoneStepIds(page);
  const nextStep = findNextStep(page, doneStepIds);
  const lastStep = steps.at(-1);
  const isStarted = doneStepIds.length > 0;
  const description = isStarted ? `${formatPageLength(page)} · ${doneStepIds.length} done` : formatPageLength(page);

  return (
    <>
      <ScrollContent gap="md">
        <CollectionTitle name={name} description={description} />
        {failure && <ErrorBanner title="Your progress didn’t load" {...failure} />}
        {!nextStep && <Banner icon="trophy" title="Every step is done" message="Take one idea into your week." />}
        <Column>
          {steps.map((step, index) => (
            <Fragment key={step.id}>
              {step.groupName !== steps[index - 1]?.groupName && <GroupHeading>{step.groupName}</GroupHeading>}
              <StepRow
                step={step}
                number={index + 1}
                isDone={doneStepIds.includes(step.id)}
                isCurrent={step === nextStep}
                onPress={() => onOpenStep(step)}
              />
            </Fragment>
          ))}
        </Column>
      </ScrollContent>
      <FixedContent>
        {nextStep && <StepButton page={page} step={nextStep} onPress={() => onOpenStep(nextStep)} />}
        {!nextStep && lastStep && <TryStepButton step={lastStep} onTryThis={onTryThis} />}
      </FixedContent>
    </>
  );
}
