import { useIsFocused } from '@react-navigation/native';
import { type ComponentProps, type ReactElement, useDeferredValue } from 'react';

import { AccountErrorBanner } from '@/components/account/AccountErrorBanner';
import { VerifyEmailBanner } from '@/components/account/VerifyEmailBanner';
import { UpdateBanner } from '@/components/app-update/UpdateBanner';
import { FollowedAuthorsSection } from '@/components/catalog/FollowedAuthorsSection';
import { ItemRowsSkeleton } from '@/components/catalog/ItemRowsSkeleton';
import { AssessmentPrompt } from '@/components/home/AssessmentPrompt';
import { ContinueLearning } from '@/components/home/ContinueLearning';
import { GuestHeader } from '@/components/home/GuestHeader';
import { MemberHeader } from '@/components/home/MemberHeader';
import { Today } from '@/components/home/Today';
import { SeasonOffer } from '@/components/pathway/SeasonOffer';
import { SeasonRecommendation } from '@/components/pathway/SeasonRecommendation';
import { HomeShelves } from '@/components/storefront/HomeShelves';
import { SituationGrid } from '@/components/storefront/SituationGrid';
import { StorageLimitBanner } from '@/components/sync/StorageLimitBanner';
import { Entrance } from '@/components/ui/Entrance';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Section } from '@/components/ui/Section';
import { useServices } from '@/contexts/ServicesContext';
import { listNewestByAuthorsEndpoint } from '@/domain/catalog/catalog-endpoints';
import { getStorefrontEndpoint } from '@/domain/storefront/storefront-endpoints';
import { useFollowedAuthorItems } from '@/hooks/catalog/use-followed-author-items';
import { useResumableItem } from '@/hooks/home/use-resumable-item';
import { useCurrentPathway, usePathwayStatus } from '@/hooks/pathway/use-pathway';
import { useContinueLearningIds } from '@/hooks/progress/use-continue-learning-ids';
import { useFirstSync } from '@/hooks/sync/use-first-sync';

import { useItemActions } from '../hooks/use-item-actions';
import { useRefetchOnFocus } from '../hooks/use-refetch-on-focus';
import { useResumeItem } from '../hooks/use-resume-item';
import type { TabScreenProps } from '../navigation/routes';

/** A separate component, so that a change of focus does not re-render the rest of Home. */
function FocusAwareToday(props: Omit<ComponentProps<typeof Today>, 'isFocused'>): ReactElement {
  return <Today {...props} isFocused={useIsFocused()} />;
}

export function HomeScreen({ navigation }: TabScreenProps<'Home'>): ReactElement {
  const { uid } = useServices();
  const firstSync = useFirstSync();
  const continueIds = useContinueLearningIds();
  const resumableItem = useResumableItem(continueIds);
  const pathway = useCurrentPathway();
  const { status: season } = usePathwayStatus(pathway);
  const resumeItem = useResumeItem();
  const { onOpenItem } = useItemActions();
  // False in the first render, so that a launch does not wait for the sections below the fold.
  const hasRendered = useDeferredValue(true, false);
  useRefetchOnFocus(getStorefrontEndpoint);
  useRefetchOnFocus(listNewestByAuthorsEndpoint);

  const hasProgress = continueIds.length > 0;
  const otherContinueIds = continueIds.filter((itemId) => itemId !== resumableItem?.id);
  const currentStep = season?.steps[season.currentIndex];
  const shownItemIds = currentStep ? [...continueIds, currentStep.itemId] : continueIds;
  const followed = useFollowedAuthorItems(shownItemIds);
  const startsFromSituations = uid === null || !hasProgress;
  const openPage = (pageId: string): void => navigation.navigate('Situation', { pageId });
  const startAssessment = (): void => navigation.navigate('Assessment');

  return (
    <Screen isTab>
      {uid === null ? (
        <GuestHeader onSignIn={() => navigation.navigate('SignIn')} />
      ) : (
        <MemberHeader
          onOpenProgress={() => navigation.navigate('Progress')}
          onOpenProfile={() => navigation.navigate('Profile')}
        />
      )}
      <ScrollContent>
        <AccountErrorBanner />
        <UpdateBanner />
        <StorageLimitBanner />
        <VerifyEmailBanner />
        <SeasonOffer />
        {firstSync.failure && <ErrorBanner title="Your progress didn’t load" {...firstSync.failure} />}
        {firstSync.isLoading && !hasProgress && <ItemRowsSkeleton rowCount={2} />}
        <FocusAwareToday
          resumableItem={resumableItem}
          onFollowUp={(commitmentId) => navigation.navigate('FollowUp', { commitmentId })}
          onReview={() => navigation.navigate('Review')}
          onResume={resumeItem}
        />
        {otherContinueIds.length > 0 && (
          <Entrance index={1}>
            <ContinueLearning itemIds={otherContinueIds} onResume={resumeItem} />
          </Entrance>
        )}
        {startsFromSituations && <SituationGrid isLeading onOpenPage={openPage} />}
        <Entrance index={2}>
          {pathway ? (
            <Section
              title="Next in your season"
              action={{ label: 'Pathway', onPress: () => navigation.navigate('Pathway') }}
            >
              <SeasonRecommendation
                pathway={pathway}
                shownItemIds={continueIds}
                onOpenItem={onOpenItem}
                onStartAssessment={startAssessment}
              />
            </Section>
          ) : (
            firstSync.isDone && <AssessmentPrompt onStart={startAssessment} />
          )}
        </Entrance>
        {hasRendered && (
          <>
            <FollowedAuthorsSection {...followed} onOpenItem={onOpenItem} />
            {!startsFromSituations && <SituationGrid onOpenPage={openPage} />}
            <Entrance index={3}>
              <HomeShelves
                isFirstTitle={firstSync.isDone && !hasProgress}
                excludedItemIds={[...shownItemIds, ...followed.items.map(({ id }) => id)]}
                onOpenItem={onOpenItem}
                onOpenShelf={(shelfId) => navigation.navigate('Shelf', { shelfId })}
                onOpenCatalog={() => navigation.navigate('Catalog')}
              />
            </Entrance>
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
