import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';

import { SubscriptionDetails, SubscriptionSkeleton } from '@/components/billing/SubscriptionDetails';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useServices } from '@/contexts/ServicesContext';
import { useCurrentPlan } from '@/hooks/billing/use-current-plan';

import type { StackScreenProps } from '../navigation/routes';

export function SubscriptionScreen({ navigation }: StackScreenProps<'Subscription'>): ReactElement {
  const { toasts } = useServices();
  const { currentPlan, error, refetch } = useCurrentPlan();

  return (
    <Screen>
      <ScreenHeader title="Subscription" onBack={navigation.goBack} />
      <ScrollContent>
        {currentPlan && error && <ErrorBanner title="This may be out of date" error={error} onRetry={refetch} />}
        {currentPlan && (
          <SubscriptionDetails
            {...currentPlan}
            onOpenPlans={() => navigation.navigate('Plans')}
            onResumePlan={() => navigation.navigate('Plans', { reason: 'resume' })}
            onOpenStorePage={(url) => void openURL(url).catch(() => toasts.showError('Couldn’t open the store.'))}
          />
        )}
        {!currentPlan && (error ? <ErrorState error={error} onRetry={refetch} /> : <SubscriptionSkeleton />)}
      </ScrollContent>
    </Screen>
  );
}
