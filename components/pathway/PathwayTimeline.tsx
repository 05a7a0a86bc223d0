import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SPACING } from '@/constants/layout';
import type { CatalogItem } from '@/domain/catalog/catalog';
import type { Pathway } from '@/domain/pathway/pathway';
import { useStepActions } from '@/hooks/pathway/use-pathway';
import { createStylesHook } from '@/hooks/theme/create-styles-hook';
import { getStepNumber, type PathwayStatus } from '@/services/pathway/pathway-status';

import { CurrentStepCard } from './CurrentStepCard';
import { PathwayStepRow } from './PathwayStepRow';
import { Entrance } from '../ui/Entrance';
import { Column } from '../ui/Stack';
import { StepMarker } from '../ui/StepMarker';

interface PathwayTimelineProps {
  pathway: Pathway;
  status: PathwayStatus;
  onOpenItem(item: CatalogItem): void;
  onStartItem(item: CatalogItem): void;
}

export function PathwayTimeline({ pathway, status, onOpenItem, onStartItem }: PathwayTimelineProps): ReactElement {
  const { steps, currentIndex } = status;
  const { skipStep, restoreStep } = useStepActions(pathway);
  const styles = useStyles();
  return (
    <Column>
      {steps.map((step, index) => (
        <Entrance key={step.itemId} index={index} style={styles.step}>
          <Column align="center">
            <View style={[styles.connector, index > 0 && styles.visibleConnector]} />
            <StepMarker
              isDone={step.completedAt !== null}
              isCurrent={index === currentIndex}
              label={step.state === 'open' ? getStepNumber(status, index) : '–'}
            />
            <View style={[styles.connector, index < steps.length - 1 && styles.visibleConnector]} />
          </Column>
          <Column fill style={[styles.content, index !== currentIndex && styles.indentedContent]}>
            {index === currentIndex ? (
              <CurrentStepCard
                step={step}
                stepNumber={getStepNumber(status, index)}
                onStart={onStartItem}
                onSkip={() => skipStep(step)}
              />
            ) : (
              <PathwayStepRow step={step} onPress={() => onOpenItem(step.item)} onRestore={() => restoreStep(step)} />
            )}
          </Column>
        </Entrance>
      ))}
    </Column>
  );
}

const useStyles = createStylesHook((palette) => ({
  step: { flexDirection: 'row', gap: SPACING.md },
  connector: { flex: 1, width: 2 },
  visibleConnector: { backgroundColor: palette.controlFill },
  content: { paddingVertical: SPACING.sm },
  // Aligns a row's cover with the cover inside `CurrentStepCard`.
  indentedContent: { paddingLeft: SPACING.md },
}));
