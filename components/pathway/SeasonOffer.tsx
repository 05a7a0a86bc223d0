import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';

import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

/** Asks before a season that was made as a guest, or before the first sync, replaces the account's own. */
export function SeasonOffer(): ReactElement | null {
  const { pathways } = useServices();
  const offeredPathway = useStore(pathways.store, (state) => state.offeredPathway);
  if (!offeredPathway) return null;

  return (
    <Card outline="gold" gap="md">
      <Text role="heading" variant="heading">
        Switch to your new season?
      </Text>
      <Text color="secondaryText">
        You made a new {offeredPathway.seasonName}, and your account already has a season. The one you don’t choose
        moves to your past seasons.
      </Text>
      <Row gap="sm" align="stretch">
        <Button isSmall fill isAdvancing label="Switch" onPress={() => pathways.acceptOffer(offeredPathway)} />
        <Button
          isSmall
          fill
          isAdvancing
          variant="secondary"
          label="Keep current"
          onPress={() => pathways.discardSeason(offeredPathway)}
        />
      </Row>
    </Card>
  );
}
