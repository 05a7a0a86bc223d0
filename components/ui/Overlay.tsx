import { type ReactElement, type ReactNode, useLayoutEffect } from 'react';
import { type GestureResponderEvent, Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/layout';
import { DURATIONS_MS } from '@/constants/motion';
import { usePalette } from '@/contexts/PaletteContext';
import { useServices } from '@/contexts/ServicesContext';
import { useIsFirstOverlay } from '@/hooks/feedback/use-overlay-queue';
import { useEntranceProgress } from '@/hooks/theme/use-entrance-progress';

import { isSecondTap } from './double-tap-guard';
import { ToastHost } from './ToastHost';

interface OverlayProps {
  label: string;
  justify: 'center' | 'flex-end';
  /** False leaves the screen undimmed, so that the effect of a setting can be seen. */
  isDimmed?: boolean;
  onClose(): void;
  children: ReactNode;
}

/**
 * The base of sheets and dialogs. The backdrop and Android's Back close it, and it stays above the keyboard.
 * One that is mounted while another is open waits for that one to close, so do not nest them.
 */
export function Overlay({ label, justify, isDimmed = true, onClose, children }: OverlayProps): ReactElement | null {
  const { toasts } = useServices();
  const isPresented = useIsFirstOverlay();
  const { backdrop } = usePalette();
  const { top } = useSafeAreaInsets();
  const progress = useEntranceProgress(DURATIONS_MS.fast);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));

  // An earlier toast would cover the top of the overlay.
  useLayoutEffect(() => toasts.dismissToast(), [toasts]);

  function handleBackdropPress(event: GestureResponderEvent): void {
    if (!isSecondTap(event)) onClose();
  }

  if (!isPresented) return null;

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={label} onRequestClose={onClose}>
      {/* Android hosts a modal in its own window, outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.fill}>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.content, { justifyContent: justify, paddingTop: top + SPACING.xxl }]}
        >
          <Animated.View style={[StyleSheet.absoluteFill, isDimmed && { backgroundColor: backdrop }, backdropStyle]}>
            <Pressable role="button" aria-label="Dismiss" style={styles.fill} onPress={handleBackdropPress} />
          </Animated.View>
          {children}
        </KeyboardAvoidingView>
        <ToastHost />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flex: 1, alignItems: 'center' },
});
