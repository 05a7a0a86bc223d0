import { type ReactElement, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { CatalogItem } from '@/domain/catalog/catalog';
import { useCurrentPathway } from '@/hooks/pathway/use-pathway';

import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';

const SEASON_NAME = 'Your Learning Path';

interface AdoptPathButtonProps {
  steps: readonly { item: CatalogItem; reason: string }[];
  onAdopted(): void;
}

export function AdoptPathButton({ steps, onAdopted }: AdoptPathButtonProps): ReactElement {
  const { pathways } = useServices();
  const currentPathway = useCurrentPathway();
  const [isConfirming, setIsConfirming] = useState(false);

  function adoptPath(): void {
    const items = steps.map(({ item, reason }, order) => ({ itemId: item.id, itemType: item.kind, order, reason }));
    pathways.adoptPathway({ seasonName: SEASON_NAME, items, assessment: null });
    setIsConfirming(false);
    onAdopted();
  }

  return (
    <>
      <Button
        icon="trail-sign-outline"
        label="Make this my pathway"
        onPress={currentPathway ? () => setIsConfirming(true) : adoptPath}
      />
      {isConfirming && currentPathway && (
        <Dialog
          title="Replace your pathway?"
          message={`“${currentPathway.seasonName}” moves to your past seasons. Your progress in every title stays.`}
          action={{ label: 'Replace pathway', onPress: adoptPath }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
