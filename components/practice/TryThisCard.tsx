import type { ReactElement } from 'react';

import { useOpenCommitmentSheet } from '@/contexts/CommitmentSheetContext';
import type { Title } from '@/domain/catalog/catalog';
import { useItemSuggestion } from '@/hooks/practice/use-item-suggestion';

import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

/** Invites a commitment at the end of a title. `onPress` closes a sheet that holds the card. */
export function TryThisCard({ title, onPress }: { title: Title; onPress?(): void }): ReactElement {
  const openSheet = useOpenCommitmentSheet();
  const { isLoading, getSuggestion } = useItemSuggestion(title);

  function startCommitment(): void {
    onPress?.();
    openSheet(getSuggestion());
  }

  return (
    <Card>
      <Row gap="md">
        <Column fill gap="xs">
          <Text variant="label" color="accent">
            Put it to work
          </Text>
          <Text variant="caption" color="secondaryText">
            Take one idea into your week.
          </Text>
        </Column>
        <Button isSmall isAdvancing icon="flag" label="Try this" isLoading={isLoading} onPress={startCommitment} />
      </Row>
    </Card>
  );
}
