import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { SIZES, SPACING, type SpacingName } from '@/constants/layout';

/** Room below the focused field for its error and the form's main button. */
const KEYBOARD_CLEARANCE = 2 * SIZES.control + SPACING.xxl;

interface ScrollContentProps extends ComponentProps<typeof KeyboardAwareScrollView> {
  gap?: SpacingName;
}

/** The scrolling body of a screen, with the screen margins. It keeps the focused field above the keyboard. */
export function ScrollContent({ gap = 'lg', contentContainerStyle, ...props }: ScrollContentProps): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { gap: SPACING[gap] }, contentContainerStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SIZES.screenMargin, paddingTop: SPACING.sm, paddingBottom: SPACING.xxl },
});
