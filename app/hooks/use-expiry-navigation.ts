import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { useServices } from '@/contexts/ServicesContext';

import type { StackParamList } from '../navigation/routes';

/** Opens Sign-in when a session expires. The same uid keeps its navigation state, and another uid starts on Home. */
export function useExpiryNavigation(navigation: NavigationContainerRef<StackParamList>, isAfterExpiry: boolean): void {
  const { uid } = useServices();
  const previousUidRef = useRef(uid);

  useEffect(() => {
    if (isAfterExpiry) {
      navigation.navigate('SignIn', { isContinuation: true });
      return;
    }
    const isOtherMember = uid !== null && previousUidRef.current !== null && uid !== previousUidRef.current;
    if (isOtherMember) navigation.resetRoot({ routes: [{ name: 'Tabs' }] });
    previousUidRef.current = uid;
  }, [navigation, isAfterExpiry, uid]);
}
