import { format } from 'date-fns/format';
import type { ReactElement } from 'react';

import { HabitChart } from '@/components/pathway/HabitChart';
import { ResultFindings } from '@/components/pathway/ResultFindings';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { FixedContent } from '@/components/ui/FixedContent';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { TabHeader } from '@/components/ui/TabHeader';
import { Text } from '@/components/ui/Text';
import { SIZES } from '@/constants/layout';
import { useAssessmentResult } from '@/hooks/pathway/use-assessment-result';
import { useCurrentPathway } from '@/hooks/pathway/use-pathway';
import { useFirstSync } from '@/hooks/sync/use-first-sync';
import { useRecord } from '@/hooks/sync/use-records';

import type { StackScreenProps } from '../navigation/routes';

function ResultPlaceholder({ onOpenPathway }: { onOpenPathway(): void }): ReactElement {
  const { failure, isLoading } = useFirstSync();
  if (failure) return <ErrorState {...failure} />;
  if (isLoading) {
    return (
      <Skeleton gap="md">
        <SkeletonBlock height={7 * SIZES.control} radius="card" />
        <SkeletonBlock height={2.5 * SIZES.control} radius="card" />
      </Skeleton>
    );
  }
  return (
    <EmptyState
      icon="compass-outline"
      title="No result here"
      message="A result stays with the account or the phone that took the assessment."
      action={{ label: 'Go to Pathway', onPress: onOpenPathway }}
    />
  );
}

export function AssessmentResultScreen({ navigation, route }: StackScreenProps<'AssessmentResult'>): ReactElement {
  const pathway = useRecord('pathway', route.params.pathwayId);
  const result = useAssessmentResult(pathway);
  const isCurrent = useCurrentPathway()?.id === route.params.pathwayId;
  const openPathway = (): void => navigation.popTo('Tabs', { screen: 'Pathway' });

  return (
    <Screen isForm>
      <TabHeader
        title="Your six habits"
        overline={
          <Text isCompact variant="label" color="secondaryText">
            Self-assessment result
          </Text>
        }
        actions={<IconButton icon="close" label="Close" onPress={navigation.goBack} />}
      />
      <ScrollContent gap="md">
        {result ? (
          <>
            <HabitChart result={result} />
            <ResultFindings result={result} />
            <Text variant="caption" color="secondaryText" align="center">
              A self-rating from {format(result.takenAt, 'PP')}, not a test. Ask a colleague if they see the same.
            </Text>
          </>
        ) : (
          <ResultPlaceholder onOpenPathway={openPathway} />
        )}
      </ScrollContent>
      {result && isCurrent && (
        <FixedContent>
          <Button label="See your pathway" onPress={openPathway} />
        </FixedContent>
      )}
    </Screen>
  );
}
