import type { SituationPage, SituationStep } from '@/domain/storefront/storefront';
import { buildProgressId } from '@/domain/sync/records';

import { getFinishedTitleIds } from '../progress/completion';
import type { RecordsByKind } from '../sync/record-table';

export type StepRecords = Pick<RecordsByKind, 'progress' | 'stepCompletion'>;

/** A lesson is done when it is complete. A chapter is done when its end was reached or its title is finished. */
export function listDoneStepIds(steps: readonly SituationStep[], { progress, stepCompletion }: StepRecords): string[] {
  const finishedTitleIds = getFinishedTitleIds([...progress.values()]);
  return steps
    .filter(({ id, item, section: { target } }) =>
      target.kind === 'lesson'
        ? progress.get(buildProgressId('lesson', target.lessonId))?.completed
        : stepCompletion.has(id) || finishedTitleIds.has(item.id),
    )
    .map(({ id }) => id);
}

/** Returns the first step after `afterStepId` that is not done, or else the first such step of `page`. */
export function findNextStep(
  { steps }: SituationPage,
  doneStepIds: readonly string[],
  afterStepId?: string,
): SituationStep | undefined {
  const laterSteps = steps.slice(steps.findIndex(({ id }) => id === afterStepId) + 1);
  return [...laterSteps, ...steps].find(({ id }) => !doneStepIds.includes(id));
}
