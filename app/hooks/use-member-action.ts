import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useServices } from '@/contexts/ServicesContext';

import type { StackNavigation, StackParamList } from '../navigation/routes';

/**
 * Wraps an action that needs an account. For a guest it opens Sign-in, and runs the action afterwards with the new
 * member's services. Call it in a component that stays mounted while the account changes, such as the screen.
 */
export function useMemberAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => void,
  signInParams?: Pick<NonNullable<StackParamList['SignIn']>, 'isPurchase'>,
): (...actionArguments: Arguments) => void {
  const navigation = useNavigation<StackNavigation>();
  const isSignedIn = useServices().uid !== null;
  const pendingArgumentsRef = useRef<Arguments | null>(null);

  const runPendingAction = useEffectEvent(() => {
    const pendingArguments = pendingArgumentsRef.current;
    pendingArgumentsRef.current = null;
    if (pendingArguments && isSignedIn) action(...pendingArguments);
  });

  // `useIsFocused` would render the whole calling screen again in the frame that opens the next one.
  useEffect(() => navigation.addListener('focus', () => runPendingAction()), [navigation]);

  return (...actionArguments) => {
    if (isSignedIn) return action(...actionArguments);
    pendingArgumentsRef.current = actionArguments;
    navigation.navigate('SignIn', { ...signInParams, isContinuation: true });
  };
}
