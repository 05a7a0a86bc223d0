import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/layout';
import { DURATIONS_MS } from '@/constants/motion';
import { usePalette } from '@/contexts/PaletteContext';
import { useEntranceProgress } from '@/hooks/theme/use-entrance-progress';

interface OverlayProps {
  label: string;
  justify: 'center' | 'flex-end';
  /** False leaves the screen undimmed, so that the effect of a setting can be seen. */
  isDimmed?: boolean;
  onClose(): void;
  children: ReactNode;
}

/** The base of sheets and dialogs. The backdrop and Android's Back close it, and it stays above the keyboard. */
export function Overlay({ label, justify, isDimmed = true, onClose, children }: OverlayProps): ReactElement {
  const { backdrop } = usePalette();
  const { top } = useSafeAreaInsets();
  const progress = useEntranceProgress(DURATIONS_MS.fast);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={label} onRequestClose={onClose}>
      {/* Android hosts a modal in its own window, outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.fill}>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.content, { justifyContent: justify, paddingTop: top + SPACING.xxl }]}
        >
          <Animated.View style={[StyleSheet.absoluteFill, isDimmed && { backgroundColor: backdrop }, backdropStyle]}>
            <Pressable role="button" aria-label="Dismiss" style={styles.fill} onPress={onClose} />
          </Animated.View>
          {children}
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flex: 1, alignItems: 'center' },
});
