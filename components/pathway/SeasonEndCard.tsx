import type { ReactElement } from 'react';

import { COVER_WIDTHS } from '@/constants/layout';
import type { Pathway } from '@/domain/pathway/pathway';
import { isSeasonComplete, type PathwayStatus } from '@/services/pathway/pathway-status';

import type { SeasonActions } from './season-actions';
import { TriedCommitments } from './TriedCommitments';
import { Cover } from '../catalog/Cover';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Celebration } from '../ui/Celebration';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface SeasonEndCardProps {
  pathway: Pathway;
  status: PathwayStatus;
  actions: SeasonActions;
  onStartAssessment(): void;
}

function getMessage(status: PathwayStatus): string {
  if (isSeasonComplete(status)) return 'You’re not where you started. Twelve questions will show what to work on next.';
  return status.skippedCount > 0
    ? 'Restore a step you skipped, or answer twelve questions to find a better fit.'
    : 'Its titles have left the library. Twelve questions will show what to work on next.';
}

function FinishedCovers({ status, actions }: Pick<SeasonEndCardProps, 'status' | 'actions'>): ReactElement {
  return (
    <Column gap="sm">
      <Text role="heading" variant="label" color="secondaryText">
        Finished · {status.finishedCount} of {status.stepCount}
      </Text>
      <Row wrap gap="sm">
        {status.steps
          .filter(({ state }) => state === 'finished')
          .map(({ item }) => (
            <Touchable key={item.id} aria-label={`Open ${item.name}`} onPress={() => actions.onOpenItem(item)}>
              <Cover item={item} width={COVER_WIDTHS.sm} />
            </Touchable>
          ))}
      </Row>
    </Column>
  );
}

/** Shown when no step is open. It has a `Celebration` only when every step is finished. */
export function SeasonEndCard({ pathway, status, actions, onStartAssessment }: SeasonEndCardProps): ReactElement {
  const isComplete = isSeasonComplete(status);
  return (
    <Card gap="xl">
      <Column gap="md">
        {isComplete && <Celebration isSilent />}
        <Text role="heading" variant="title" align="center">
          {isComplete ? 'Season complete' : 'No steps left'}
        </Text>
        <Text color="secondaryText" align="center">
          {getMessage(status)}
        </Text>
        <Button label="Start a new season" onPress={onStartAssessment} />
      </Column>
      {status.finishedCount > 0 && <FinishedCovers status={status} actions={actions} />}
      <TriedCommitments seasonInterval={{ startMs: pathway.createdAt, endMs: Infinity }} actions={actions} />
    </Card>
  );
}
