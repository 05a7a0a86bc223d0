import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { SIZES, SPACING } from '@/constants/layout';
import { useServices } from '@/contexts/ServicesContext';

import { NoticeBar } from './NoticeBar';

/** A toast sits below the header, where it covers neither navigation nor playback controls nor the keyboard. */
const HEADER_HEIGHT = SIZES.touchTarget + 2 * SPACING.sm;

export function ToastHost(): ReactElement | null {
  const { top } = useSafeAreaInsets();
  const { toasts } = useServices();
  const { toast } = useStore(toasts.store);

  if (!toast) return null;
  const { message, isError, action } = toast;

  function handleAction(): void {
    toasts.dismissToast();
    action?.onPress();
  }

  return (
    <View style={[styles.host, { top: top + HEADER_HEIGHT }]}>
      <NoticeBar
        key={message}
        icon={isError ? 'alert-circle' : 'checkmark-circle'}
        iconColor={isError ? 'danger' : 'accent'}
        message={message}
        action={action && { label: action.label, onPress: handleAction }}
        closeLabel="Hide message"
        onClose={() => toasts.dismissToast()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: SPACING.md, right: SPACING.md, pointerEvents: 'box-none' },
});
