import type { ReactElement } from 'react';

import { isSeasonComplete, type PathwayStatus } from '@/services/pathway/pathway-status';

import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Celebration } from '../ui/Celebration';
import { Text } from '../ui/Text';

interface SeasonEndCardProps {
  status: PathwayStatus;
  onStartAssessment(): void;
}

function getMessage(status: PathwayStatus): string {
  if (isSeasonComplete(status)) return 'You’re not where you started. Twelve questions will show what to work on next.';
  return status.skippedCount > 0
    ? 'Restore a step you skipped, or answer twelve questions to find a better fit.'
    : 'Its titles have left the library. Twelve questions will show what to work on next.';
}

/** Shown when no step is open. Only a season whose steps were all finished is celebrated. */
export function SeasonEndCard({ status, onStartAssessment }: SeasonEndCardProps): ReactElement {
  const isComplete = isSeasonComplete(status);
  return (
    <Card gap="md">
      {isComplete && <Celebration />}
      <Text role="heading" variant="title" align="center">
        {isComplete ? 'Season complete' : 'No steps left'}
      </Text>
      <Text color="secondaryText" align="center">
        {getMessage(status)}
      </Text>
      <Button label="Start a new season" onPress={onStartAssessment} />
    </Card>
  );
}
