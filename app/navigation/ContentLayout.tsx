import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useStore } from 'zustand';

import { PageSkeleton } from '@/components/reader/PagePlaceholder';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { type DeferredAction, DeferredActionContext } from '@/contexts/DeferredActionContext';
import { useServices } from '@/contexts/ServicesContext';
import { useAccount, useAccountQuery } from '@/hooks/account/use-account';

import { NextStepOffer } from './NextStepOffer';
import type { StackNavigation, StackScreenProps } from './routes';
import { PublicLayout, SignInRequired } from './screen-layouts';
import { useMemberAction } from '../hooks/use-member-action';

function LoadingScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader onBack={useNavigation<StackNavigation>().goBack} />
      <PageSkeleton />
    </Screen>
  );
}

/** True while a sign-in has yet to settle the position and, for a route with `isSample`, the edition. */
function useIsSignInSettling(isSample: boolean): boolean {
  const { isAdopting } = useStore(useServices().guestProgress.store);
  const account = useAccount();
  const { isLoading } = useAccountQuery();
  return isAdopting || (isSample && account === null && isLoading);
}

/**
 * Shows the Reader, the Player or the Lesson to a member, and to a guest who opens a sample. After a change of account
 * it mounts the screen again once it is focused, so that no audio starts beneath Sign-in or Plans.
 */
export function ContentLayout({ children }: { children: ReactNode }): ReactElement {
  const { uid } = useServices();
  const { params } = useRoute<StackScreenProps<'Reader' | 'Player' | 'Lesson'>['route']>();
  const { isSample = false } = params;
  const isFocused = useIsFocused();
  const isSettling = useIsSignInSettling(isSample);
  const [mountedUid, setMountedUid] = useState<string | null>();
  if (mountedUid !== uid && isFocused && !isSettling) setMountedUid(uid);

  const [dueAction, setDueAction] = useState<DeferredAction | null>(null);
  const deferAction = useMemberAction((action: DeferredAction) => setDueAction(action));

  function renderContent(): ReactElement {
    if (uid === null && !isSample) return <SignInRequired />;
    if (mountedUid !== uid) return <LoadingScreen />;
    return (
      <DeferredActionContext key={uid} value={{ dueAction, deferAction, clearAction: () => setDueAction(null) }}>
        {children}
        <NextStepOffer itemId={'courseId' in params ? params.courseId : params.titleId} />
      </DeferredActionContext>
    );
  }

  return <PublicLayout>{renderContent()}</PublicLayout>;
}
