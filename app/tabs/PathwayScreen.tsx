import type { ReactElement } from 'react';

import { ItemRowsSkeleton } from '@/components/catalog/ItemRowsSkeleton';
import { AssessmentPrompt } from '@/components/home/AssessmentPrompt';
import { PathwayContent } from '@/components/pathway/PathwayContent';
import { PathwayIntroduction } from '@/components/pathway/PathwayIntroduction';
import { SeasonOffer } from '@/components/pathway/SeasonOffer';
import { Banner } from '@/components/ui/Banner';
import { ErrorState } from '@/components/ui/ErrorState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { TabHeader } from '@/components/ui/TabHeader';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useServices } from '@/contexts/ServicesContext';
import type { CatalogItem } from '@/domain/catalog/catalog';
import { useCurrentPathway, usePathwayStatus } from '@/hooks/pathway/use-pathway';
import { useFirstSync } from '@/hooks/sync/use-first-sync';
import { findNewestTitleProgress } from '@/services/progress/progress-summary';

import { useOpenContent } from '../hooks/use-open-content';
import { useSeasonActions } from '../hooks/use-season-actions';
import type { TabScreenProps } from '../navigation/routes';

export function PathwayScreen({ navigation }: TabScreenProps<'Pathway'>): ReactElement {
  const { uid, records } = useServices();
  const firstSync = useFirstSync();
  const pathway = useCurrentPathway();
  const { status } = usePathwayStatus(pathway);
  const actions = useSeasonActions();
  const openContent = useOpenContent();
  const startAssessment = (): void => navigation.navigate('Assessment');

  function startItem(item: CatalogItem): void {
    if (item.kind === 'course') return actions.onOpenItem(item);
    const wasListening = findNewestTitleProgress(item.id, records.store.getState().progress)?.itemType === 'audio';
    openContent(item, { format: item.hasEbook && !wasListening ? 'ebook' : 'audio' });
  }

  if (!pathway) {
    return (
      <Screen isTab>
        <TabHeader title="Pathway" />
        <ScrollContent>
          {firstSync.failure && <ErrorState {...firstSync.failure} />}
          {firstSync.isLoading && <ItemRowsSkeleton />}
          {firstSync.isDone && (
            <>
              <AssessmentPrompt onStart={startAssessment} />
              <PathwayIntroduction />
            </>
          )}
        </ScrollContent>
      </Screen>
    );
  }

  return (
    <Screen isTab>
      <TabHeader
        title={pathway.seasonName}
        overline={
          <Text isCompact variant="label" color="goldText">
            Your pathway{status && ` · ${status.finishedCount} of ${status.stepCount} done`}
          </Text>
        }
        actions={<IconButton icon="refresh" label="Retake the assessment" onPress={startAssessment} />}
      />
      {/* `key` resets the scroll offset when the pathway is replaced or its last step ends. */}
      <ScrollContent key={`${pathway.id}:${status?.currentIndex === -1}`} gap="md">
        <SeasonOffer />
        <PathwayContent
          pathway={pathway}
          actions={actions}
          onStartItem={startItem}
          onStartAssessment={startAssessment}
        />
        {uid === null && (
          <Banner
            tone="accent"
            icon="phone-portrait-outline"
            title="Saved on this phone"
            message="A free account keeps it on every device."
            action={{ label: 'Sign in', onPress: () => navigation.navigate('SignIn', { isContinuation: true }) }}
          />
        )}
        <TextButton label="Past seasons" onPress={() => navigation.navigate('PastSeasons')} />
      </ScrollContent>
    </Screen>
  );
}
