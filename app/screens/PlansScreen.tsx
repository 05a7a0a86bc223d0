import type { ReactElement } from 'react';

import { CheckoutProgress, isFullScreenStep } from '@/components/billing/CheckoutProgress';
import { PlansContent } from '@/components/billing/PlansContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { TextButton } from '@/components/ui/TextButton';
import { useServices } from '@/contexts/ServicesContext';
import type { Product } from '@/domain/billing/products';
import { useCheckout } from '@/hooks/billing/use-checkout';
import { useOffers } from '@/hooks/billing/use-offers';
import { usePlansTrigger } from '@/hooks/billing/use-plans-trigger';
import { useRestorePurchases } from '@/hooks/billing/use-restore-purchases';
import { useIsNarrowWindow } from '@/hooks/theme/use-is-narrow-window';

import { useLeaveWhenUnlocked } from '../hooks/use-leave-when-unlocked';
import { useMemberAction } from '../hooks/use-member-action';
import { useOpenUnlocked } from '../hooks/use-open-unlocked';
import type { StackScreenProps } from '../navigation/routes';

export function PlansScreen({ navigation, route }: StackScreenProps<'Plans'>): ReactElement {
  const services = useServices();
  const { trigger, itemFailure, isLoading } = usePlansTrigger(route.params ?? {});
  const selection = useOffers(trigger);
  const checkout = useCheckout();
  const restore = useRestorePurchases();
  const restoreLabel = useIsNarrowWindow() ? 'Restore' : 'Restore purchases';
  const openUnlocked = useOpenUnlocked(trigger.item, route.params);
  const startCheckout = useMemberAction(
    (product: Product, isGuestChoice: boolean) => void services.checkout.startCheckout(product, { isGuestChoice }),
    { isPurchase: true },
  );
  const restorePurchases = useMemberAction(() => restore.mutate());

  function leaveForUnlocked(): void {
    if (!openUnlocked()) navigation.goBack();
  }

  function closePlans(): void {
    if (checkout?.status === 'succeeded') leaveForUnlocked();
    else navigation.goBack();
  }

  // While `isCheckingOut`, the checkout closes the screen after its success message.
  const isCheckingOut = checkout !== null && checkout.status !== 'cancelled' && checkout.status !== 'failed';
  useLeaveWhenUnlocked(trigger, !isCheckingOut, leaveForUnlocked);

  if (checkout && isFullScreenStep(checkout)) {
    return (
      <Screen isForm>
        <ScreenHeader backButton="close" onBack={closePlans} />
        <CheckoutProgress checkout={checkout} onClose={closePlans} />
      </Screen>
    );
  }

  return (
    <Screen isForm>
      <ScreenHeader
        backButton="close"
        onBack={closePlans}
        actions={<TextButton isSmall label={restoreLabel} disabled={restore.isPending} onPress={restorePurchases} />}
      />
      <PlansContent
        trigger={trigger}
        itemFailure={itemFailure}
        selection={selection}
        checkout={checkout}
        isLoading={isLoading || selection.isLoading}
        onPurchase={(product) => startCheckout(product, services.uid === null)}
        onClose={closePlans}
        onOpenLegal={(document) => navigation.navigate('Legal', { document })}
      />
    </Screen>
  );
}
