import { useIsFocused, useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement, type ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { ToastHost } from '@/components/ui/ToastHost';
import { useServices } from '@/contexts/ServicesContext';
import { useIsOverlayOpen } from '@/hooks/feedback/use-overlay-queue';

import type { StackNavigation } from './routes';

interface LayoutProps {
  children: ReactNode;
}

export function SignInRequired(): ReactElement {
  const navigation = useNavigation<StackNavigation>();
  return (
    <Screen>
      <ScreenHeader onBack={navigation.goBack} />
      <ScrollContent>
        <EmptyState
          icon="person-outline"
          title="Sign in to continue"
          message="An account keeps your place, your notes and your streak on every device."
          action={{ label: 'Sign in', onPress: () => navigation.navigate('SignIn', { isContinuation: true }) }}
        />
      </ScrollContent>
    </Screen>
  );
}

/** The focused screen hosts the toast, unless an overlay covers the screen and hosts it instead. */
export function PublicLayout({ children }: LayoutProps): ReactElement {
  const isFocused = useIsFocused();
  const isOverlayOpen = useIsOverlayOpen();
  return (
    <>
      {children}
      {isFocused && !isOverlayOpen && <ToastHost />}
    </>
  );
}

/** Shows a screen only to a member. A guest reaches one through a deep link or an expired session. */
export function MemberLayout({ children }: LayoutProps): ReactElement {
  const { uid } = useServices();
  return <PublicLayout>{uid === null ? <SignInRequired /> : <Fragment key={uid}>{children}</Fragment>}</PublicLayout>;
}
