import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';

import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

/** Asks before a pathway made as a guest replaces the one that the account already has. */
export function GuestPathwayOffer(): ReactElement | null {
  const { pathways } = useServices();
  const { guestPathway, currentPathway } = useStore(pathways.store);
  if (!guestPathway || !currentPathway) return null;

  return (
    <Card outline="gold" gap="md">
      <Text role="heading" variant="heading">
        Switch to your new pathway?
      </Text>
      <Text color="secondaryText">
        You made {guestPathway.seasonName} before signing in. Switching moves the pathway that your account already has
        to your past seasons.
      </Text>
      <Row gap="sm" align="stretch">
        <Button isSmall fill label="Switch" onPress={() => pathways.adoptPathway(guestPathway)} />
        <Button isSmall fill variant="secondary" label="Keep current" onPress={() => pathways.declineGuestPathway()} />
      </Row>
    </Card>
  );
}
