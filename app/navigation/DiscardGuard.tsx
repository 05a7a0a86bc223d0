import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Dialog } from '@/components/ui/Dialog';

interface DiscardGuardProps {
  hasUnsavedInput: boolean;
  title: string;
  onDiscard?(): void;
}

/** Asks before Back, a swipe or Android's back button leaves a screen that has unsaved input. */
export function DiscardGuard({ hasUnsavedInput, title, onDiscard }: DiscardGuardProps): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedInput, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction || !hasUnsavedInput) return null;

  function discardInput(action: NavigationAction): void {
    setBlockedAction(null);
    onDiscard?.();
    navigation.dispatch(action);
  }

  return (
    <Dialog
      title={title}
      message="What you entered here will be lost."
      action={{ label: 'Discard', variant: 'danger', onPress: () => discardInput(blockedAction) }}
      closeLabel="Keep editing"
      onClose={() => setBlockedAction(null)}
    />
  );
}
