import type { ReactElement } from 'react';

import type { CatalogItem } from '@/domain/catalog/catalog';
import type { Pathway } from '@/domain/pathway/pathway';
import { usePathwayStatus } from '@/hooks/pathway/use-pathway';
import { formatStepCounts, getStepNumber, isSeasonComplete } from '@/services/pathway/pathway-status';

import { Cover } from '../catalog/Cover';
import { ItemRowsSkeleton } from '../catalog/ItemRowsSkeleton';
import { Banner } from '../ui/Banner';
import { ErrorBanner } from '../ui/ErrorBanner';
import { Icon } from '../ui/Icon';
import { IconCircle } from '../ui/IconCircle';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface SeasonRecommendationProps {
  pathway: Pathway;
  /** The items whose covers the screen already shows. */
  shownItemIds: readonly string[];
  onOpenItem(item: CatalogItem): void;
  onStartAssessment(): void;
}

export function SeasonRecommendation({
  pathway,
  shownItemIds,
  onOpenItem,
  onStartAssessment,
}: SeasonRecommendationProps): ReactElement {
  const { status, error, refetch } = usePathwayStatus(pathway);
  const { seasonName } = pathway;

  if (error) return <ErrorBanner title={seasonName} error={error} onRetry={refetch} />;
  if (!status) return <ItemRowsSkeleton rowCount={1} />;

  const step = status.steps[status.currentIndex];
  if (!step) {
    const isComplete = isSeasonComplete(status);
    return (
      <Banner
        icon={isComplete ? 'trophy' : 'trail-sign-outline'}
        tone={isComplete ? 'gold' : 'accent'}
        title={isComplete ? `${seasonName} is complete` : `No steps left in ${seasonName}`}
        message={isComplete ? 'Find out what to work on next.' : formatStepCounts(status)}
        action={{ label: 'New season', onPress: onStartAssessment }}
      />
    );
  }

  return (
    <Touchable onPress={() => onOpenItem(step.item)}>
      <Row gap="md">
        {shownItemIds.includes(step.itemId) ? <IconCircle icon="trail-sign" tone="gold" /> : <Cover item={step.item} />}
        <Column fill gap="xs">
          <Text variant="label" color="goldText" numberOfLines={2}>
            {seasonName} · {getStepNumber(status, status.currentIndex)} of {status.stepCount}
          </Text>
          <Text variant="smallTitle" numberOfLines={3}>
            {step.item.name}
          </Text>
          <Text variant="caption" color="secondaryText">
            {step.reason}
          </Text>
        </Column>
        <Icon name="chevron-forward" size="sm" color="tertiaryText" />
      </Row>
    </Touchable>
  );
}
